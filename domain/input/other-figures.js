// An advertisement is full of figures that happen to make ten digits when they are read together.

const DAY_AND_MONTH = String.raw`(?:[0-2]?\d|3[01])[./-](?:0?\d|1[0-2])`;
const standingAlone = (shape) => String.raw`(?<!\d[,.:/-]?)(?:${shape})(?![,.:/-]?\d)`;

const SHAPES = {
  date: standingAlone(String.raw`${DAY_AND_MONTH}[./-](?:20)?\d\d|20\d\d-\d\d-\d\d`),
  time: String.raw`(?<!\d:?)[0-2]?\d:[0-5][05](?!:?\d)`,
  amount: standingAlone(String.raw`\d\d?(?:,\d\d){0,2},\d{3}`),
  roundAmount: String.raw`(?<!\d)\d{1,3}(?:,\d{2,3}){0,2},[05]00(?!\d)`,
  coordinates: String.raw`(?<!\d)[0-3]?\d\.\d{4,15}, ?\d\d\.\d{4,15}`,
};
const SELF_EXPLANATORY = new RegExp(String.raw`(?=\d)(?:${Object.values(SHAPES).join('|')})`, 'g');

/** The text at its own length, with dates, times, amounts and coordinates struck out. */
export const withoutPlainFigures = (text) =>
  text.replace(SELF_EXPLANATORY, (figure) => 'x'.repeat(figure.length));

const UNIT =
  /^(?:\/-|(?:st|nd|rd|th)\b| ?(?:%|sq|square|(?:sft|ft|feet|yards?|yds?|ga[jz]|acres?|cents?|bhk|rk|kms?|mtrs?|met(?:er|re)s?|la(?:kh|c)s?|cr|crores?|rupees|[ap]m|floors)\b|वर्ग|गज))/i;
const LIST_NAME =
  /\b(?:sec(?:tors?)?|sizes?|areas|floors|phases|routes?|buses|(?:plot|flat|shop|unit|door|house|bus|room)s? ?(?:nos?|numbers?))[ .:-]*$/i;
const RECORD_NAME =
  /(?:rera|\b(?:survey|sy|khasra|khata|gat|cts|pid|reg|registration|licen[cs]e|approval|pin|pin ?code))\b(?:[ .:-]*(?:nos?|numbers?|id|approved|registered)\b)*[ .:#-]*(?:[a-z\d]+[/-])*[a-z]*$/i;
const RECORD_PREFIX = /(?:\b[A-Z]{2,}\/(?:[A-Z\d]+\/)+|\bP)$/;
// Only Chennai, of our cities, has PIN codes that begin as a mobile number does.
const PIN_CODE_FIRST = /^60[0-3] ?\d{3} /;

/** As prices and sizes are, and the parts of a phone number seldom. */
export const isRound = (digits) => /^[1-9](?:\d?0|\d[05]0|\d+[05]00)$/.test(digits);

const risesGently = (parts) =>
  parts.length > 2 &&
  parts.slice(1).every((part, index) => +part > +parts[index] && +part <= 2 * parts[index]);

/** A list's items differ from each other, and are about as long as its first. */
const continuesList = (parts, { before, digits: first }) =>
  LIST_NAME.test(before) &&
  new Set(parts).size === parts.length &&
  parts.every((part) => !part.startsWith('0') && Math.abs(part.length - first.length) <= 1);

/**
 * Whether digits that could be dialled are better read as prices, sizes, sectors or a record's number.
 * @param {{ parts: string[], before: string, after: string }} stretch Its figures' digits, and the
 *   words on either side.
 * @param {{ digits: string, before: string }} opening The first figure of the row that it stands in.
 */
export const meansSomethingElse = ({ parts, before, after }, opening) =>
  UNIT.test(after) ||
  PIN_CODE_FIRST.test(parts.join(' ')) ||
  parts.every(isRound) ||
  risesGently(parts) ||
  continuesList(parts, opening) ||
  RECORD_NAME.test(before) ||
  RECORD_PREFIX.test(before);
