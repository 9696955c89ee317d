// People paste card details and one-time codes into a request for help. Staff need neither, while
// they do need the amounts, dates, phone numbers, PIN codes and bank references beside them.
import { HIDDEN } from '../input/phones-in-text.js';
import { plainDigits } from '../input/typed-numbers.js';
import { hasChecksum, networkOf } from '../payments/card.js';

const anyOf = (...patterns) => `(?:${patterns.join('|')})`;
const finding = (pattern) => new RegExp(pattern, 'giu');
const word = (...words) => `(?<![\\p{L}\\p{M}])${anyOf(...words)}(?![\\p{L}\\p{M}])`;

const D = '\\p{Nd}';
const GAP = '[\\s.‐-–\\-]{1,3}';

const CARD_NUMBER = anyOf(
  `${D}{4}(?:${GAP}${D}{4}){3,5}`,
  `${D}{4}${GAP}${D}{6}${GAP}${D}{4,5}`,
  `${D}{8}${GAP}${D}{8}`,
  `${D}{13,19}`,
);
const EXPIRY = `${D}{1,2} ?/ ?(?:${D}{4}|${D}{2})(?![/${D}])`;
const REST_OF_CARD = `[\\s,|]{1,3}${EXPIRY}(?:[\\s,|]{1,3}${D}{3,4}(?!${D}))?`;
const CARD = finding(`(?<!${D})(${CARD_NUMBER})(?!${D})(?:${REST_OF_CARD})?`);
const CARD_WORD = finding(word('cards?', 'visa', 'mastercard', 'rupay', 'amex', 'कार्ड'));

const OTHER_CODE = '(?<!(?:pin|postal|zip|ifsc|error|std|area|branch|country)[ \\-]?)';
const CODE_WORD = word('otps?', `${OTHER_CODE}(?:codes?|कोड)`, 'passcode', 'password', 'ओटीपी');
const SECRET_WORD = anyOf(
  CODE_WORD,
  word('cvv2?', 'cvc', '(?:upi|atm|card|m) ?pin'),
  word('exp', 'expiry', 'valid (?:thru|till)') + `(?=\\D{1,12}${EXPIRY})`,
);
const LINK = `(?:[\\s:=.#"'“‘(\\-]|${word('is', 'was', 'no', 'number', 'date', 'hai', 'tha', 'है')}){0,8}`;
const NOT_PART_OF_MORE = `(?!${D}|[,./:\\-]${D}| ${D}{5}(?!${D}))`;
const NAMED_SECRET = finding(
  `(${SECRET_WORD}${LINK})${anyOf(EXPIRY, `${D}{3}[ \\-]${D}{3}`, `${D}{3,8}`)}${NOT_PART_OF_MORE}`,
);

const NOT_A_CODE = `(?<!(?:₹|${word('rs', 'inr', 'rent', 'deposit', 'paid', 'pin ?code')})\\D{0,4})`;
const SIX_DIGITS = finding(
  `(?<![\\p{L}${D}]|${D}[ ,./\\-])${NOT_A_CODE}${D}{6}${NOT_PART_OF_MORE}(?!\\p{L}| ?(?:rupees|rs|/-))`,
);
const SPEAKS_OF_CODE = finding(CODE_WORD);
const ONLY_A_CODE = new RegExp(`^${D}{3} ?${D}{3}$`, 'u');

const digitsOf = (typed) => plainDigits(typed).replace(/\D/g, '');

/** A year or an amount may stand just before or after the card's four groups. */
const readingsOf = (digits) => [
  digits,
  digits.slice(0, 16),
  digits.slice(4, 20),
  digits.slice(-16),
];

function hideCards(text) {
  // A card with one wrong digit is as good as the card.
  const speaksOfCard = text.search(CARD_WORD) >= 0;
  const isCard = (digits) =>
    digits.length >= 13 && networkOf(digits) && (hasChecksum(digits) || speaksOfCard);
  return text.replace(CARD, (whole, number) => {
    const readings = readingsOf(digitsOf(number)).filter(isCard);
    const card = readings.find(hasChecksum) ?? readings[0];
    return card ? `[•••• ${card.slice(-4)}]` : whole;
  });
}

function hideCodes(text) {
  if (ONLY_A_CODE.test(text)) return HIDDEN;
  const rest = text.replace(NAMED_SECRET, `$1${HIDDEN}`);
  return text.search(SPEAKS_OF_CODE) >= 0 ? rest.replace(SIX_DIGITS, HIDDEN) : rest;
}

/** A message with its card details and one-time codes taken out. A card keeps its last four digits. */
export const withoutSecrets = (text) => hideCodes(hideCards(text));
