import { plainPhrase, WORD } from './words.js';

const PIN_CODE = /^[1-9]\d\d ?\d{3}$/;
const LONGEST_ENDING_IN_WORDS = 3;

const ZONE = '(?:central|east|west|(?:north|south)(?: east| west)?)';
const ZONE_OF_CITY = new RegExp(`, ?${ZONE} ([a-z]+)`, 'gi');

// After these the city is part of the name: "Old Faridabad", "Chirag Delhi", "South Mumbai".
const NEEDS_CITY = new RegExp(`(?:^${ZONE}|(?:^| )(?:old|new|navi|greater|chirag))$`);

const phraseOf = (words) => plainPhrase(words.map(([word]) => word).join(' '));

function isPinCode(phrase) {
  // "560 087" is a PIN code, but "Sector 143 144" ends in two numbers.
  return PIN_CODE.test(phrase) && !/ [1-9]/.test(phrase);
}

function withoutAddressEnding(words, endings) {
  for (let size = Math.min(LONGEST_ENDING_IN_WORDS, words.length - 1); size > 0; size--) {
    const ending = phraseOf(words.slice(-size));
    if (ending === 'india' || endings.includes(ending) || isPinCode(ending)) {
      const rest = words.slice(0, -size);
      return NEEDS_CITY.test(phraseOf(rest)) ? words : withoutAddressEnding(rest, endings);
    }
  }
  return words;
}

/** "Saket, South Delhi" is Saket, while "Nizamuddin East Delhi" keeps its East. */
function withoutZone(text, endings) {
  return text.replace(ZONE_OF_CITY, (phrase, city) =>
    endings.includes(city.toLowerCase()) ? `, ${city}` : phrase,
  );
}

function titleCase(text) {
  return text.replace(/(^|[ .(-])[a-z]/g, (start) => start.toUpperCase());
}

/**
 * Typed text without stray spaces, punctuation at its ends, or a trailing city, state or PIN code.
 * @param {string | null | undefined} typed
 * @param {string[]} addressEndings
 */
export function tidy(typed, addressEndings) {
  const spaced = (typed ?? '').normalize('NFKC').replace(/[\s\p{Cc}]+/gu, ' ');
  const text = withoutZone(spaced.trim(), addressEndings);
  const words = withoutAddressEnding([...text.matchAll(WORD)], addressEndings);
  if (words.length === 0) return text;

  const last = words[words.length - 1];
  const kept = text.slice(words[0].index, last.index + last[0].length);
  const closed = kept.lastIndexOf('(') > kept.lastIndexOf(')') ? `${kept})` : kept;
  return closed === closed.toLowerCase() ? titleCase(closed) : closed;
}
