import { CITIES } from './cities.js';
import { parseName } from './parse.js';
import { foldTransliteration } from './transliteration.js';

/**
 * @typedef {object} Entry A listed place.
 * @property {import('../localities.js').Locality} locality
 * @property {string[]} aliases
 * @property {string} stemKey
 * @property {import('./parse.js').Part[]} parts
 *
 * @typedef {object} CityIndex
 * @property {Entry[]} entries Best known first.
 * @property {Map<string, Entry>} byKey Holds the keys of aliases too.
 * @property {(stem: string) => string} stemKeyOf
 * @property {string[]} addressEndings
 * @property {string[]} unlistedEndings Those that are not also places, as Thane is.
 */

/**
 * @param {string} stemKey
 * @param {import('./parse.js').Part[]} parts
 */
export function keyOf(stemKey, parts) {
  return stemKey + parts.map(({ kind, label }) => `/${kind}:${label}`).join('');
}

/** Listed names that fold alike are different places, so each keeps its exact spelling. */
function stemKeyRule(listedStems) {
  const unique = new Set(listedStems);
  const folds = new Set();
  const contested = new Set();
  for (const stem of unique) {
    const folded = foldTransliteration(stem);
    (folds.has(folded) ? contested : folds).add(folded);
  }
  return (stem) => {
    const folded = foldTransliteration(stem);
    return contested.has(folded) ? `=${stem}` : folded;
  };
}

/** "Mayur Vihar 1" means Phase 1, unless the place also lists, say, a Block 1. */
function bareNumberKeys(entries) {
  const claims = new Map();
  for (const entry of entries.filter(({ parts }) => parts.length === 1)) {
    const key = keyOf(entry.stemKey, [{ kind: '', label: entry.parts[0].label }]);
    claims.set(key, claims.has(key) ? undefined : entry);
  }
  return [...claims].filter(([, entry]) => entry);
}

const SWAPPED_KINDS = { phase: 'stage', stage: 'phase' };

/** Kannada has one word for both, and JP Nagar's phases are often called stages in English too. */
function phaseOrStageKeys(entries) {
  return entries
    .filter(({ parts }) => parts.length === 1 && parts[0].kind in SWAPPED_KINDS)
    .map((entry) => {
      const [{ kind, label }] = entry.parts;
      return [keyOf(entry.stemKey, [{ kind: SWAPPED_KINDS[kind], label }]), entry];
    });
}

/** A place known only by its number often follows its city's name: "Noida Sector 62". */
function afterCityKeys(entries, cityStemKeys) {
  return entries
    .filter(({ stemKey }) => !stemKey)
    .flatMap((entry) => cityStemKeys.map((city) => [keyOf(city, entry.parts), entry]));
}

/**
 * @param {{ rows: import('./cities.js').LocalityRow[], names?: string[], addressEndings: string[] }} city
 * @returns {CityIndex}
 */
export function buildIndex({ rows, names: cityNames = [], addressEndings }) {
  const names = rows.map(([name]) => parseName(name));
  const stemKeyOf = stemKeyRule(names.map(({ stem }) => stem));
  const entries = rows.map(([name, lat, lng, ...aliases], row) => ({
    locality: Object.freeze({ name, lat, lng }),
    aliases,
    stemKey: stemKeyOf(names[row].stem),
    parts: names[row].parts,
  }));
  const aliasKeys = entries.flatMap((entry) =>
    entry.aliases.map(parseName).map(({ stem, parts }) => [keyOf(stemKeyOf(stem), parts), entry]),
  );
  const nameKeys = entries.map((entry) => [keyOf(entry.stemKey, entry.parts), entry]);
  const cityStemKeys = cityNames.map((name) => stemKeyOf(parseName(name).stem));
  // Later keys win, so nothing can take over a listed name.
  const byKey = new Map([
    ...bareNumberKeys(entries),
    ...phaseOrStageKeys(entries),
    ...afterCityKeys(entries, cityStemKeys),
    ...aliasKeys,
    ...nameKeys,
  ]);
  const unlistedEndings = addressEndings.filter(
    (ending) => !byKey.has(stemKeyOf(parseName(ending).stem)),
  );
  return { entries, byKey, stemKeyOf, addressEndings, unlistedEndings };
}

const UNKNOWN_CITY = { rows: [], addressEndings: [] };
const indexes = new Map();

/**
 * Built on first use, since a phone rarely needs more than one city.
 * @param {string} cityId
 * @returns {CityIndex}
 */
export function cityIndex(cityId) {
  const city = CITIES.get(cityId) ?? UNKNOWN_CITY;
  if (!indexes.has(city)) indexes.set(city, buildIndex(city));
  return indexes.get(city);
}
