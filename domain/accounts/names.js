// An account's name shows on its listings and in threads at once, and staff never verify it.
import * as field from '../input/fields.js';
import { figuresIn } from '../input/figures-in-text.js';
import { plainDigits } from '../input/typed-numbers.js';

/** Stands for someone who has no name that can be shown. */
export const UNNAMED = 'Chaabi member';

// Enough for "24x7 Homes 2020", and too few for a phone number.
const MAX_DIGITS = 7;

// Initials and degrees have dots too, as in "K.S.Rao B.Com", so an address needs a known ending.
const ENDINGS =
  'com|in|net|org|io|me|ly|gl|gg|ai|cc|tk|us|uk|app|dev|xyz|top|biz|info|link|live|club|site|shop|store|online|homes|example';
const ADDRESS = new RegExp(
  [
    String.raw`\S*(?:@\S|://|www\.)`,
    String.raw`\S*[a-z\d-]{2}(?:\.| ?[[(](?:\.|dot)[\])] ?| dot | \. ?)(?:${ENDINGS})\b`,
    String.raw`\S+\.[a-z]{2,}/\w`,
  ].join('|'),
  'i',
);
const PITCH =
  /\b\d\d?(?:\.\d+)? ?(?:%|percent\b)|\bpercent\b|₹|\b(?:whats ?app|brokerage|(?:call|contact|pay|dm|sms)[ :]+(?:(?:me|us|now|at|on|to|via|for|advance|token)\b|[+\d]))/i;

function numberStart(name) {
  const figures = figuresIn(name);
  return figures.map(({ digits }) => digits).join('').length > MAX_DIGITS ? figures[0].start : -1;
}

const RULES = [
  { startOf: numberStart, problem: 'Leave phone numbers out of your name' },
  {
    startOf: (name) => name.search(ADDRESS),
    problem: 'Leave websites, email addresses and UPI IDs out of your name',
  },
  { startOf: (name) => name.search(PITCH), problem: 'Enter only your name, or your firm’s' },
];

const faultsIn = (name) =>
  RULES.map(({ startOf, problem }) => ({ start: startOf(plainDigits(name)), problem })).filter(
    ({ start }) => start >= 0,
  );

export const accountName = field.personName('Enter your name').superRefine((name, context) => {
  const [fault] = context.issues.length === 0 ? faultsIn(name) : [];
  if (fault) context.addIssue(fault.problem);
});

/** A stored name as far as today's rules allow it: "Ravi 91234 56789" gives "Ravi". */
export function allowedPartOf(name) {
  const starts = faultsIn(name).map(({ start }) => start);
  if (starts.length === 0) return name;
  const part = plainDigits(name).slice(0, Math.min(...starts));
  return part.replace(/[^\p{L}\p{M}]+$/u, '') || UNNAMED;
}
