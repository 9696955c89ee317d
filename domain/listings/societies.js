import { withoutDoors } from '../localities/doors.js';
import { usualSpelling } from '../localities/romanise.js';
import { spelledOut, wordsOf } from '../localities/words.js';

// Words that one owner adds to a name and the next leaves out. "Towers" and "Residency" are not
// among them: a builder's Towers and Residency are different places.
const FILLER =
  /^(the|and|phase|ap+art?ments?|apts?|society|soc|socy|chsl?|cghs|co|op|coop|operative|cooperative|group|housing|hsg|ltd|limited|rwa|अपार्टमेंट्?स?|सोसा(इ|य)टी)$/;

// What owners type when there is no society.
const NO_NAME =
  /^(na|no|nil|none|notapplicable|onrequest|(standalone|independent)(house|building)?)$/;

const NUMERALS = new Map(
  [
    ['i', 'one'],
    ['ii', 'two'],
    ['iii', 'three'],
    ['iv', 'four'],
  ].flatMap((words, index) => words.map((word) => [word, String(index + 1)])),
);

// An apostrophe, or a stop between initials: "C.H.S." is one word.
const UNSPOKEN = /['’]|(?<=\b[a-z])\.(?=[a-z]\b)/gi;
const PLURAL = /(?<=.{3})[sz]$/;
// Ashirwad is also Ashirwada, and Town is Towne.
const LAST_VOWEL = /(?<=\D{4})[ae]$/;

/** Evens out what spellings of one sound differ in, so that Shree, Shri and Sri meet. */
const evened = (letters) =>
  letters
    // Sanskrit's ri is ru in the west and south: Kripa and Krupa, Amrit and Amrut, Rishi and Rushi.
    .replace(/(?<=[bdghkmpstvw]r)u|(?<=^r)u(?=sh|t)/g, 'i')
    .replace(/ee|y/g, 'i')
    .replace(/oo/g, 'u')
    .replace(/w/g, 'v')
    .replace(/z|c(?=[ei])/g, 's')
    .replace(/x/g, 'ks')
    .replace(/ph/g, 'f')
    .replace(/(?<=[bdgkst])h/g, '')
    .replace(/(\D)\1+/g, '$1');

/**
 * What every spelling of a society's name has in common: "The Sri Sai Apts." and "Shree Sai
 * Apartment" share a key. Phases keep their numbers, and doors do not. It tells nothing apart across a city, so
 * compare it among neighbours.
 * @param {string | null} [name]
 * @returns {string | null} Null for no name.
 */
export function societyKey(name) {
  const words = wordsOf(withoutDoors(name ?? '').replace(UNSPOKEN, '')).map(spelledOut);
  if (NO_NAME.test(words.join(''))) return null;
  const telling = words.filter((word) => !FILLER.test(word));
  const spelt = (telling.length > 0 ? telling : words).map(
    (word) => NUMERALS.get(word) ?? usualSpelling(word).replace(PLURAL, ''),
  );
  return evened(spelt.join('')).replace(LAST_VOWEL, '') || null;
}

const HALF_TYPED_FILLERS = ['apartments', 'appartments', 'society', 'housing', 'cooperative'];
const SHORTEST_START = 3;

/**
 * How the key of a half-typed name is sure to begin, or null while too little is typed. The last
 * letter is left off, since the next can change it: "Palac" has a k's sound, and "Palace" an s's.
 */
export function societyKeyStart(typed) {
  // A last "e" may be half of an "ee", which is an i.
  const words = wordsOf(typed.replace(UNSPOKEN, '').replace(/(?<!e)e$/i, ''));
  const mayBeFiller =
    words.length > 1 && HALF_TYPED_FILLERS.some((filler) => filler.startsWith(words.at(-1)));
  const key = societyKey((mayBeFiller ? words.slice(0, -1) : words).join(' ')) ?? '';
  return key.length < SHORTEST_START
    ? null
    : key.slice(0, Math.max(SHORTEST_START, key.length - 1));
}

const MOST_SUGGESTIONS = 8;

/** Those of `names` that hold what has been typed so far, however it is spelt, in their order. */
export function suggestSocieties(names, typed) {
  const [key, letters] = [societyKey(typed), wordsOf(typed).join('')];
  // A word that is half typed, such as "Apartm", is not yet known for a filler.
  const matches = (name) =>
    (key && societyKey(name)?.includes(key)) || wordsOf(name).join('').includes(letters);
  return names.filter(matches).slice(0, MOST_SUGGESTIONS);
}
