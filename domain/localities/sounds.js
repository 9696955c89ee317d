// Finds the listed name that a name in an Indian script sounds like.
import { slipsFromPrefix } from './edit-distance.js';
import { parseName } from './parse.js';
import { romanise } from './romanise.js';

const LETTER_NAMES =
  'e bi si di i ef ji ech ai je ke el em en o pi kyu ar es ti yu vi dablyu eks vai jed'.split(' ');

/** Spellings that are far from what is said. */
const SAID = {
  college: 'kolej',
  enclave: 'enklev',
  estate: 'estet',
  gaon: 'gav',
  gate: 'get',
  george: 'jorj',
  knowledge: 'nolej',
  new: 'nyu',
  place: 'ples',
  salai: 'road',
  tech: 'tek',
  tension: 'tenshan',
  tion: 'shan',
  village: 'vilej',
};
const SPELT_OTHERWISE = new RegExp(Object.keys(SAID).join('|'), 'g');

// The "a" keeps one letter's name from running into the next.
const letterName = (capital) => `${LETTER_NAMES[capital.charCodeAt(0) - 'A'.charCodeAt(0)]}a`;

const asSaid = (name) =>
  name
    .replace(/[A-Z](?![a-z])/g, letterName)
    .toLowerCase()
    .replace(SPELT_OTHERWISE, (spelling) => SAID[spelling]);

/** Leaves one letter for each sound, and none for the a, h or doubling that spellings differ in. */
const outline = (latin) =>
  latin
    .replace(/c(?=[eiy])/g, 's')
    .replace(/c(?!c?h)|q/g, 'k')
    .replace(/x/g, 'ks')
    .replace(/zh/g, 'l')
    .replace(/gaMv/g, 'gav')
    .replace(/(?!^)a|h/g, '')
    .replace(/(.)\1+/g, '$1');

/** What each letter of a listed name may be in `romanise`. English often writes e, o or u for "a". */
const HEARD_AS = {
  b: '[bP]',
  c: '[cS]',
  d: '[dTR]',
  e: '[eiy]?',
  f: '[pP]',
  g: '[gK]',
  i: '(?:y?[ie]y?|y)',
  j: '[jS]',
  k: '[kK]',
  m: '[mM]',
  n: '[nM]',
  o: '[ou]?',
  p: '[pP]',
  r: '[rR]',
  s: '[sS]',
  t: '[tT]',
  u: '[ou]?',
  w: '(?:v|u(?![eiou]))',
  y: '(?:i?yi?|[ie])',
  z: '[jsS]',
};

// The southern languages close many names with a vowel that English drops.
const patternOf = (said) =>
  new RegExp(`^${outline(said).replace(/./g, (letter) => HEARD_AS[letter] ?? letter)}[eiu]?$`);

const spokenByIndex = new WeakMap();

/** Built on first use, since most people type in Latin letters. */
function spokenNames(index) {
  if (!spokenByIndex.has(index)) {
    const byStem = new Map();
    const names = index.entries.flatMap(({ locality, aliases }) => [locality.name, ...aliases]);
    for (const name of names) {
      const { stem } = parseName(name);
      if (!stem || byStem.has(stem)) continue;
      const said = parseName(asSaid(name)).stem;
      byStem.set(stem, { stem, said, pattern: patternOf(said) });
    }
    spokenByIndex.set(index, [...byStem.values()]);
  }
  return spokenByIndex.get(index);
}

/**
 * The stem of the listed name that sounds like this one, if any does.
 * @param {import('./city-index.js').CityIndex} index
 * @param {string} stem
 * @returns {string | undefined}
 */
export function listedStemLike(index, stem) {
  const latin = romanise(stem);
  const heard = outline(latin);
  const slips = ({ said }) => slipsFromPrefix(said, latin.toLowerCase(), said.length);
  // Vashi and Vasai have one outline.
  return spokenNames(index)
    .filter(({ pattern }) => heard && pattern.test(heard))
    .sort((a, b) => slips(a) - slips(b))[0]?.stem;
}
