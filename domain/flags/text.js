import { phoneNumbersIn } from '../input/phones-in-text.js';
import { plainDigits } from '../input/typed-numbers.js';
import { freeTextsOf } from '../listings/facts.js';
import { brokerTalkIn } from './broker-talk.js';

/** The phone numbers, and the words about brokerage, in what an owner wrote for the public. */
export function suspectPhrases(listing) {
  const texts = [...freeTextsOf(listing), listing.locality].filter(Boolean);
  const numbers = texts.flatMap(phoneNumbersIn).map(({ digits }) => digits);
  const talk = texts.flatMap((text) => brokerTalkIn(plainDigits(text).toLowerCase()));
  return [...new Set([...numbers, ...talk])];
}

export const quotePhrases = (phrases) => phrases.map((phrase) => `“${phrase}”`).join(', ');
