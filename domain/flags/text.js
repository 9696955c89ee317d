import { phoneNumbersIn } from '../input/phones-in-text.js';
import { plainDigits } from '../input/typed-numbers.js';

const FEE = String.raw`\b(?:brokerages?|brokrage|brokers?|commission|dalali?|(?:agent|agency|consultancy|visit|visiting) (?:fees?|charges?)|property (?:dealers?|consultants?)|estate agents?)\b|दलाली?|ब्रोकर(?:ेज)?|कमीशन`;
const FEES = `(?:${FEE})(?: ?(?:or|and|/|&)? ?(?:${FEE}))*`;
const DENIED_BEFORE =
  /(\b(no|not|zero|nil|0|without|save|avoid)( (a|an|any|on|for))?|बिना)[ %:-]*$/;
const DENIED_AFTER =
  /^( (fees?|charges?))?[ :-]*(free|nil|none|zero|0(?![\d.])|not\b|nahi|नहीं|((please|pls|kindly) )?(excuse|stay away|do not|don['’]?t))/;

/** Honest owners write "no brokerage" and "brokers excuse" all the time. */
const brokerageTalkIn = (text) =>
  [...text.matchAll(new RegExp(FEES, 'g'))]
    .filter(({ index }) => !DENIED_BEFORE.test(text.slice(0, index)))
    .filter(({ 0: words, index }) => !DENIED_AFTER.test(text.slice(index + words.length)))
    .map(([words]) => words);

/** The phone numbers, and the words about brokerage, in what an owner wrote for the public. */
export function suspectPhrases({ title, description, locality }) {
  const texts = [title, description, locality].map((text) => plainDigits(text ?? '').toLowerCase());
  const numbers = texts.flatMap(phoneNumbersIn).map(({ digits }) => digits);
  return [...new Set([...numbers, ...texts.flatMap(brokerageTalkIn)])];
}

export const quotePhrases = (phrases) => phrases.map((phrase) => `“${phrase}”`).join(', ');
