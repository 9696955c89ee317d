// In a shorter name one letter is too often the whole difference: Kalas and Kalsa, Pali and Palli.
const SHORTEST_FOLDED_NAME = 6;

// A run of consonants that no word starts with is initials, and "KK Nagar" is not "K Nagar".
const INITIALS_OR_FIRST_LETTER = /^(?!chh|.h[rv])[b-df-hj-np-tv-xz]{3,}|^./;

// A side makes a short name no longer: Vashi East is not Vasai East.
export const SIDE = /(^(?:east|west)|(?:east|west)$)/;

/**
 * Removes the differences that come from writing an Indian name in Latin letters: doubled letters,
 * ee and i, oo and u, y and i, w and v, and a dropped a or h.
 * @param {string} stem Lower case, without spaces.
 */
export const foldTransliteration = (stem) => stem.split(SIDE).map(foldName).join('');

function foldName(stem) {
  if (stem.length < SHORTEST_FOLDED_NAME) return stem;
  const respelled = stem
    .replace(/ee|e$/g, 'i')
    .replace(/oo/g, 'u')
    .replace(/w/g, 'v')
    .replace(/([^aeiouy])y(?![aeiou])/g, '$1i');
  const [opening] = respelled.match(INITIALS_OR_FIRST_LETTER);
  const rest = opening.slice(-1) + respelled.slice(opening.length).replace(/[ah]/g, '');
  return opening.slice(0, -1) + rest.replace(/([a-z])\1+/g, '$1');
}
