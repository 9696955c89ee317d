// Dates and RERA numbers have shapes of their own, and their digits would pass for amounts.
import { toIsoDate } from '../../input/dates.js';
import { hidePhoneNumbers } from '../../input/phones-in-text.js';
import { agreed } from '../../vocabulary/patterns.js';

const RERA =
  /\b(?:[a-z]{1,4}[ -]?)?rera\b(?:[ .:#-]{0,3}(?:reg(?:d|istration|istered)?|approved|no|number|id)\b){0,3}[ .:#-]{0,4}(?=[a-z/-]{0,30}\d)([a-z\d][a-z\d/-]{6,58}[a-z\d])/gi;
const DAY = String.raw`\d\d?(?:st|nd|rd|th)?[ ./-]{1,2}(?:\d\d?|[a-z]{3,9})[ ,./-]{1,2}20\d\d|[a-z]{3,9} \d\d?(?:st|nd|rd|th)?,? 20\d\d|\d\d?[./-]\d\d?[./-]\d\d`;
const AVAILABLE = new RegExp(
  String.raw`\b(?:available|avl|vacant|occupy|move[ -]in)(?:[ :-]{1,3}(?:from|on|by|date))?[ :-]{1,3}(?:[a-z]{3}, )?(${DAY})(?!\d)`,
  'gi',
);
const LINK = /https?:\/\/\S+|www\.\S+/gi;

const captured = (text, pattern) => Array.from(text.matchAll(pattern), ([, value]) => value);

/** @returns {{ facts: object, rest: string }} `rest` also lacks the ad's links and phone numbers. */
export function readRecords(text) {
  return {
    facts: {
      reraId: agreed(captured(text, RERA).map((id) => id.toUpperCase())),
      availableFrom: agreed(captured(text, AVAILABLE).map(toIsoDate)),
    },
    rest: hidePhoneNumbers(text.replace(LINK, ';').replace(RERA, ';').replace(AVAILABLE, ';')),
  };
}
