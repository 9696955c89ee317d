const WORD = /[\p{L}\p{M}]+|\p{N}+/gu;
const PIN_CODE = /^[1-9]\d\d ?\d{3}$/;
const LONGEST_ENDING_IN_WORDS = 3;

// After one of these alone the city is part of the name, as in "Old Faridabad".
const QUALIFIER = /^(old|new|navi|greater|central|(north|south)( east| west)?|east|west)$/;

const phraseOf = (words) => words.map(([word]) => word.toLowerCase()).join(' ');

function isPinCode(phrase) {
  // "560 087" is a PIN code, but "Sector 143 144" ends in two numbers.
  return PIN_CODE.test(phrase) && !/ [1-9]/.test(phrase);
}

function withoutAddressEnding(words, endings) {
  for (let size = Math.min(LONGEST_ENDING_IN_WORDS, words.length - 1); size > 0; size--) {
    const ending = phraseOf(words.slice(-size));
    if (ending === 'india' || endings.includes(ending) || isPinCode(ending)) {
      const rest = words.slice(0, -size);
      return QUALIFIER.test(phraseOf(rest)) ? words : withoutAddressEnding(rest, endings);
    }
  }
  return words;
}

function capitalise(text) {
  return text.replace(/(^|[ .(-])[a-z]/g, (start) => start.toUpperCase());
}

/**
 * Typed text without stray spaces, punctuation at its ends, or a trailing city, state or PIN code.
 * @param {string | null | undefined} typed
 * @param {string[]} addressEndings
 */
export function tidy(typed, addressEndings) {
  const text = (typed ?? '').normalize('NFKC').replace(/\s+/g, ' ').trim();
  const words = withoutAddressEnding([...text.matchAll(WORD)], addressEndings);
  if (words.length === 0) return text;

  const last = words[words.length - 1];
  const kept = text.slice(words[0].index, last.index + last[0].length);
  const closed = kept.lastIndexOf('(') > kept.lastIndexOf(')') ? `${kept})` : kept;
  return closed === closed.toLowerCase() ? capitalise(closed) : closed;
}
