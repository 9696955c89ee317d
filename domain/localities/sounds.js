// Compares what is heard in an Indian script with what a name in Latin letters says.
import { romanise } from './romanise.js';

const LETTER_NAMES =
  'e bi si di i ef ji ech ai je ke el em en o pi kyu ar es ti yu vi dablyu eks vai jed'.split(' ');

const rewritten = (text, rules) =>
  rules.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);

/** English spellings that are far from what is said. */
const ENGLISH = [
  // East and West sound too alike to be left to the ear, so each becomes a mark of its own.
  [/\beast\b/g, '<'],
  [/\bwest\b/g, '>'],
  // The Tamil word is translated, so the names that keep it must be too.
  [/salai/g, 'road'],
  [/\bkn/g, 'n'],
  [/chr/g, 'kr'],
  [/tech/g, 'tek'],
  [/ight|(?<=h|l|s|wh)ite(?=\b|f)/g, 'ait'],
  [/(?<=\b(?:l|sh|dr)|sh)i(?=[nv]es?\b)/g, 'ai'],
  [/(?<=g|st|cl|pl|\bw|par|sp)a(?=[tvcdk]es?\b)/g, 'e'],
  [/aught/g, 'ot'],
  [/george/g, 'jorj'],
  [/[ae]ge\b/g, 'ej'],
  [/dge\b/g, 'j'],
  [/our(?=[st]|\b)/g, 'or'],
  [/\B[st]ion/g, 'san'],
  [/way\b/g, 've'],
  [/ew\b/g, 'yu'],
  [/ee|ea(?=[^r]|$)|ie(?=l|\b)/g, 'i'],
  [/oo/g, 'u'],
  [/oa/g, 'o'],
  [/air\b/g, 'er'],
  [/gaon/g, 'gav'],
  // The w of Lower is not said.
  [/\blower/g, 'loar'],
  [/[ao]w(?![aeio])|ou/g, 'au'],
  [/c(?=[eiy])/g, 's'],
  [/c(?!c?h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/zh/g, 'l'],
  [/w/g, 'v'],
];

// Marathi, and Hindi typed in haste, leave out the dot of the d that English may spell r.
const UNDOTTED_D = /(?<=[\u0904-\u094c])[डढ](?!\u093c)/g;

/** Leaves one letter for each sound. Spellings differ too much in breath and doubling to keep those. */
const EITHER_SCRIPT = [
  [/gAMv|gAvM/g, 'gAv'],
  [/(?<=[aA])vu/g, 'u'],
  [/ /g, ''],
  [/ph/g, 'f'],
  // An opening breath is kept, since spellings agree on it: कार is not Khar.
  [/(?<=[bcdgjkstR])(?<!^[bgjk])h+/g, ''],
  [/y/g, 'i'],
  [/(\D)\1+/g, '$1'],
];

/**
 * The sounds of a text, one letter each, with the capitals of `romanise`.
 * @param {string} text Lower case, in any script.
 */
export function soundsOf(text) {
  const respelt = rewritten(text, ENGLISH).replace(UNDOTTED_D, '$&\u093c');
  return rewritten(romanise(respelt), EITHER_SCRIPT);
}

/**
 * The ways of saying a name: "HAL" may be a word or three letters.
 * @param {string} name In Latin letters.
 */
export function soundsOfName(name) {
  const letterName = (capital) => ` ${LETTER_NAMES[capital.charCodeAt(0) - 'A'.charCodeAt(0)]} `;
  const ways = new Set([name, name.replace(/[A-Z](?![a-z])/g, letterName)]);
  return [...ways].map((way) => soundsOf(way.toLowerCase().replace(/[^a-z\d]+/g, ' ')));
}

const FAMILIES = Object.fromEntries(
  ['kgK', 'tdrTR', 'pbfP', 'scjzS'].flatMap((family) => [...family].map((one) => [one, family[0]])),
);

/** The consonants that no spelling loses, each as its family. Names that sound alike share these. */
export const outlineOf = (sounds) =>
  sounds
    .replace(/[aeiouAEIOhvmnM]/g, '')
    .replace(/./g, (sound) => FAMILIES[sound] ?? sound)
    .replace(/(.)\1+/g, '$1');

/** How unusual it is for each sound to be spelt with another letter. What is not here never is. */
const SPELT_AS = {
  a: { e: 2, u: 2, o: 2.5 },
  A: { a: 0, o: 2 },
  e: { i: 2 },
  E: { a: 0, e: 0 },
  i: { e: 2 },
  I: { i: 0, u: 0 },
  o: { u: 3 },
  O: { o: 0, a: 0 },
  u: { o: 2, v: 1 },
  f: { p: 1 },
  j: { z: 0, s: 3 },
  p: { f: 1 },
  s: { z: 1 },
  v: { u: 1, o: 1 },
  K: { k: 0, g: 0 },
  M: { m: 0, n: 0 },
  P: { p: 0, b: 0, f: 0 },
  R: { r: 0, d: 0 },
  S: { s: 0, c: 0, j: 0, z: 0 },
  T: { t: 0, d: 0 },
};

const VOWELS = new Set('aeiouAEIO');
const isVowel = (sound) => VOWELS.has(sound);

/** How unusual it is for a sound to go unspelt. */
function unspeltCost(heard, at) {
  const [before, sound, after] = [heard[at - 1], heard[at], heard[at + 1]];
  if (at === 0) return sound === 'a' && isVowel(after) ? 1 : Infinity;
  // English drops the sounds that close southern names: Saidapettai, Begampeta, Rayadurgam.
  if (!after && (/[aeuM]/.test(sound) || heard.endsWith('tai'))) return sound === 'a' ? 0 : 0.5;
  if (sound === 'a') return isVowel(after) ? 1 : 0.25;
  if (sound === 'h') return 1;
  // The long i of English: Cyber, Fighters.
  if (sound === 'A' && after === 'i') return 1.5;
  // Vimana Nagar loses a vowel to become Vimannagar, whose n's count as one.
  if (before === 'a' && heard[at - 2] === sound) return 1;
  // Tamil parts the consonants of a borrowed word: Kurompet for Chromepet.
  if (/^[KPT][iu][rl]/.test(heard.slice(at - 1))) return 1.5;
  // One of two vowels may go, unless they open the name, where they may be an initial.
  if (at > 1 && isVowel(sound) && (isVowel(before) || isVowel(after))) return 3;
  return /[AvM]/.test(sound) ? 4 : Infinity;
}

/** How unusual it is for a letter to go unsaid. */
function unsaidCost(said, at) {
  const [before, letter, after] = [said[at - 1], said[at], said[at + 1]];
  if (at === 0) return isVowel(letter) && isVowel(after) ? 2 : Infinity;
  if (letter === 'e' && !after) return 0.25;
  if (letter === 'h' && at === 1) return 3;
  // The y of Shyam is always said.
  if (letter === 'i' && !isVowel(before) && after === 'a') return Infinity;
  // A d slips in between n and r: Kundrathur.
  if (letter === 'h' || said.startsWith('ndr', at - 1)) return 1;
  if (isVowel(letter) && (isVowel(before) || isVowel(after))) return 2.5;
  return letter === 'a' || letter === 'e' ? 1 : Infinity;
}

const speltCost = (sound, letter) =>
  sound === letter ? 0 : (SPELT_AS[sound]?.[letter] ?? Infinity);

/** Rules most names out before the full table, which is slow on a phone's interpreter. */
const opensAlike = (heard, said) =>
  speltCost(heard[0], said[0]) < Infinity || (isVowel(heard[0]) && isVowel(said[0]));

/**
 * How unusual it would be to spell the sounds heard as each beginning of a name: none of it, its
 * first sound, and so on to all of it. 0 is letter for letter.
 * @param {string} heard
 * @param {string} said
 * @param {number} most Gives up with an empty list once every answer must be above this.
 * @returns {number[]}
 */
export function spellingCosts(heard, said, most) {
  if (!opensAlike(heard, said)) return [];
  const unsaid = [...said].map((_, at) => unsaidCost(said, at));
  let row = [0];
  unsaid.forEach((cost, at) => row.push(row[at] + cost));
  for (let i = 0; i < heard.length; i++) {
    const unspelt = unspeltCost(heard, i);
    const next = [row[0] + unspelt];
    for (let j = 0; j < said.length; j++) {
      const spelt = speltCost(heard[i], said[j]);
      next.push(Math.min(row[j] + spelt, row[j + 1] + unspelt, next[j] + unsaid[j]));
    }
    if (Math.min(...next) > most) return [];
    row = next;
  }
  return row;
}
