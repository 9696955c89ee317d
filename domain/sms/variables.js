// Turns a sentence's values into variables that a carrier accepts.
import { UNNAMED, allowedPartOf } from '../accounts/names.js';
import { figuresIn } from '../input/figures-in-text.js';
import { SMS_LIMITS, isPlain } from './limits.js';

const NOT_SHOWN = '(see the app)';

// Enough for "Sector 137", and too few for a code or a number to call.
const MOST_DIGITS = 3;

const inPlainLetters = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/₹/g, 'Rs ')
    .replace(/[‘’]/g, "'")
    .replace(/[−–—·]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

const withoutLooseEnd = (text) => text.replace(/( in|[ ,&('-])+$/, '');

/** Cuts between words, unless that would lose more than half of the room. */
function shortened(text) {
  const room = SMS_LIMITS.valueLength;
  if (text.length <= room) return text;
  const lastSpace = text.lastIndexOf(' ', room);
  return withoutLooseEnd(text.slice(0, lastSpace > room / 2 ? lastSpace : room));
}

/** "Whitefield 560066" gives "Whitefield". */
function beforeLongNumber(text) {
  let digits = 0;
  const excess = figuresIn(text).find((figure) => (digits += figure.digits.length) > MOST_DIGITS);
  return text.slice(0, excess?.start);
}

/**
 * As much of what someone typed as may go out under our name: no link, number, code or sales pitch.
 * @returns {string | undefined} Nothing, if it is in another script or none of it may.
 */
export function harmlessWords(typed) {
  const allowed = allowedPartOf(inPlainLetters(typed));
  // Phones make a link of any two words with a dot between them.
  const words = withoutLooseEnd(beforeLongNumber(allowed.replace(/ ?[./][ ./]*/g, ' '))).trim();
  const isHarmless = /^[a-z\d][a-z\d ,&()'-]*$/i.test(words) && !/\b(code|otp|pin)\b/i.test(words);
  return isHarmless && allowed !== UNNAMED ? words : undefined;
}

/** Phones offer any six digits in an SMS as a sign-in code. */
const spacedOut = (text) => text.replace(/\d{6,}/g, (digits) => digits.match(/\d{1,3}/g).join(' '));

/** A value of a sentence, given its kind: see `ValueKind` in ../notices/sentences.js. */
export function variableOf({ say, inSms = say, isExact }, value) {
  if (isExact) return say(value);
  const text = spacedOut(inPlainLetters(inSms(value) ?? ''));
  return (isPlain(text) && shortened(text)) || NOT_SHOWN;
}
