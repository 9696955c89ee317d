import { withCrossesInWords } from '../input/crosses.js';
import { phoneNumbersIn } from '../input/phones-in-text.js';
import { plainDigits } from '../input/typed-numbers.js';
import { freeTextsOf, namesOf } from '../listings/facts.js';
import { brokerTalkIn } from './broker-talk.js';
import { conditionsIn } from './conditions.js';

const plain = (text) => plainDigits(text).toLowerCase();

/** The phone numbers, and the words about brokerage, in what an owner wrote for the public. */
export function suspectPhrases(listing) {
  const texts = [...freeTextsOf(listing), listing.locality].filter(Boolean);
  const numbers = texts.flatMap(phoneNumbersIn).map(({ digits }) => digits);
  const talk = [...texts, ...namesOf(listing)].map(plain).flatMap(brokerTalkIn);
  return [...new Set([...numbers, ...talk])];
}

/** The words in which an owner asks for, or bars, people of a religion, a caste or a diet. */
export function unfairConditions(listing) {
  const lines = [...freeTextsOf(listing), ...namesOf(listing)].flatMap((text) => text.split('\n'));
  return [...new Set(lines.map(withCrossesInWords).map(plain).flatMap(conditionsIn))];
}

export const flaggedPhrases = (listing) => [
  ...suspectPhrases(listing),
  ...unfairConditions(listing),
];

export const quotePhrases = (phrases) => phrases.map((phrase) => `“${phrase}”`).join(', ');
