// Errors quote what they were given. These keep an error's cause, and drop what may be personal.
import querystring from 'node:querystring';

const MASK = '•••';

const RECOGNISABLE = [
  /(?<=:\/\/)[^\s/]+(?=@)/g, // A password in an address
  /(?<=\?)[\w.-]+=\S*/g, // A query string
  /[^\s@"'<(/•]+@[\w.-]+/g, // An email or UPI address
  /\b(?=[\w-]*\d)[\w-]{20,}/g, // A token or key
  /\b[a-z]{5}\d{4}[a-z]\b/gi, // A PAN
  /\+?\p{Nd}(?:[ -]?\p{Nd}){5,}/gu, // A code, or a phone, card or account number
];

const LONGEST_READ = 4000;
const LONGEST_KEPT = 500;

/** Hides what can be told by its form. */
export const maskRecognisable = (message) =>
  RECOGNISABLE.reduce(
    (text, pattern) => text.replace(pattern, MASK),
    message.slice(0, LONGEST_READ),
  ).slice(0, LONGEST_KEPT);

/** Node and PostgreSQL put values in quotes, and a value may hold quotes of its own. */
export const maskQuoted = (message) => message.replace(/(?<!\p{L})["'`](.*["'`]|.*)/su, MASK);

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const PLAIN_WORD = /^[a-z]+$/;
const LONGEST_NAME_IN_WORDS = 5;

const wordsOf = (text) => text.match(WORD) ?? [];

const textsIn = (value) =>
  typeof value === 'object' && !Buffer.isBuffer(value)
    ? Object.values(value ?? {}).flatMap(textsIn)
    : [String(value ?? '')];

const pairAt = (words, index) => `${words[index]} ${words[index + 1]}`;

/** A sentence's plain words count only in pairs, or "out of credit" would lose its "of". */
function tracesOf(text) {
  const words = wordsOf(text);
  const isSentence = words.length > LONGEST_NAME_IN_WORDS;
  return [
    ...words.filter((word) => !(isSentence && PLAIN_WORD.test(word))),
    ...words.slice(1).map((word, index) => pairAt(words, index)),
  ];
}

const unescaped = (text) =>
  text
    .replace(/(%[\da-f]{2})+/gi, (escapes) => querystring.unescape(escapes))
    .replace(/\\u[\da-fA-F]{4}|\\[nrt]/g, (escape) => JSON.parse(`"${escape}"`));

/** Hides what a message repeats of the values in `sent`, even in part, in capitals or escaped. */
export function maskEchoes(message, sent) {
  const traces = new Set(
    textsIn(sent)
      .flatMap(tracesOf)
      .map((trace) => trace.toLowerCase()),
  );
  const text = unescaped(message);
  const words = wordsOf(text);
  const isEcho = words.map((word, index) =>
    [word, pairAt(words, index - 1), pairAt(words, index)].some((trace) =>
      traces.has(trace.toLowerCase()),
    ),
  );
  let index = 0;
  return text.replace(WORD, (word) => (isEcho[index++] ? MASK : word));
}

const SECRET_SETTING = /KEY|SECRET|TOKEN|PASS|AUTH/i;
const SHORTEST_SECRET = 8;

/** Hides the keys that an adapter reads from the environment. */
export const maskSecrets = (message, environment) =>
  Object.entries(environment)
    .filter(([name, value]) => SECRET_SETTING.test(name) && value.length >= SHORTEST_SECRET)
    .reduce((text, [, secret]) => text.replaceAll(secret, MASK), message);
