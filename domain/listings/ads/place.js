import { capitalise } from '../../basics/words.js';
import { cityIndex } from '../../localities/city-index.js';
import { isListed, readName } from '../../localities/read-name.js';
import { findLocality, localityCovers } from '../../localities.js';
import { agreed } from '../../vocabulary/patterns.js';

/** @typedef {import('../../vocabulary/terms.js').Term} Term */

const MOST_TERMS_IN_A_NAME = 5;
// Looking a name up is the dear part of reading, and no ad is still to name its place after this many.
const MOST_LOOKUPS = 600;

const IN_NAMES = [
  'unknown',
  'city',
  'direction',
  'societyEnding',
  'streetEnding',
  'praise',
  'numbered',
  'ordinal',
  'authority',
];
const isInNames = ({ is }) => IN_NAMES.some((sense) => is[sense] !== undefined);
const isNumberedPart = ({ written }) => /\d/.test(written);

// A comma may set off a numbered part: "Sector 2, HSR Layout".
const continuesName = (term, at, run) =>
  term.is.comma
    ? Boolean(run[at + 1]) &&
      isInNames(run[at + 1]) &&
      [run[at - 1], run[at + 1]].some(isNumberedPart)
    : isInNames(term) || term.is.number < 100 || term.is.of;

function runFrom(terms, start, belongs) {
  const run = terms.slice(start, start + MOST_TERMS_IN_A_NAME);
  const end = run.findIndex((term, at) => !belongs(term, at, run));
  return end < 0 ? run : run.slice(0, end);
}

const nameOf = (run) => run.map(({ written }) => written).join(' ');

/** Each listed place becomes one term, so that Rajouri Garden has no garden. */
function withPlaces(terms, cityId) {
  const index = cityIndex(cityId);
  const looked = new Map();
  function isPlace(run) {
    const name = nameOf(run);
    if (!looked.has(name) && looked.size < MOST_LOOKUPS) {
      const reading = readName(index, name);
      // Sector 37C need not be listed, if Sector 37 is.
      looked.set(
        name,
        isListed(reading) || Boolean(run.length === 1 && run[0].is.part && reading.centre),
      );
    }
    return looked.get(name);
  }

  const marked = [];
  for (let start = 0; start < terms.length;) {
    const run = isInNames(terms[start]) ? runFrom(terms, start, continuesName) : [];
    while (run.length > 0 && !isPlace(run)) run.pop();
    const written = nameOf(run);
    marked.push(written ? { written, is: { place: true } } : terms[start]);
    start += run.length || 1;
  }
  return marked;
}

/** Places that stand together, as in "Balewadi, Baner", are one address. */
function addressesIn(terms) {
  const addresses = [];
  terms.forEach(({ written, is }, at) => {
    if (!is.place) return;
    const last = addresses.at(-1);
    const goesOn = last && (last.end === at || (last.end === at - 1 && terms[at - 1].is.comma));
    if (!goesOn) addresses.push({ names: [written], start: at, end: at + 1 });
    else {
      if (last.names.length < MOST_TERMS_IN_A_NAME) last.names.push(written);
      last.end = at + 1;
    }
  });
  return addresses;
}

/** Whether "in" leads up to it, perhaps by way of a society's name, or "में" follows it. */
function isIntroduced(terms, { start, end }) {
  const lead = terms
    .slice(Math.max(0, start - MOST_TERMS_IN_A_NAME - 2), start)
    .findLast((term) => !isInNames(term) && !term.is.place && !term.is.comma && !term.is.colon);
  return Boolean(lead?.is.in || terms[end]?.is.inAfter);
}

const preferring = (items, isBetter) => (items.some(isBetter) ? items.filter(isBetter) : items);

/** The smallest of the places, provided that each lies within the next. */
function localityIn(terms, cityId) {
  const introduced = preferring(addressesIn(terms), (address) => isIntroduced(terms, address));
  // The DLF of "DLF New Town Heights" only starts a longer name.
  const endsThere = ({ end }) => !terms[end] || terms[end].is.city || !isInNames(terms[end]);
  const texts = new Set(preferring(introduced, endsThere).map(({ names }) => names.join(', ')));
  if (texts.size > MOST_TERMS_IN_A_NAME) return undefined;
  const names = [...texts].map((text) => findLocality(cityId, text)?.name).filter(Boolean);
  return names.find((name) => names.every((other) => localityCovers(cityId, other, name)));
}

const isInSocietyNames = (term) => isInNames(term) && !term.is.streetEnding && !term.is.city;
const isCapitalised = ({ written }) => /^[A-Z]/.test(written);

/** "In Sample Greens", "Society: Sample Vista", "at Sample Vista, Wakad", "सैंपल हाइट्स में". */
function societyAt(terms, start) {
  const before = terms[start - 1]?.is ?? { stop: true };
  const isLabelled = before.colon && terms[start - 2]?.is.societyLabel;
  const isIn = before.in || (before.colon && terms[start - 2]?.is.in);
  if (!isLabelled && !isIn && !before.stop && !before.comma) return [];
  const run = runFrom(terms, start, isInSocietyNames);
  const [next, afterNext] = terms
    .slice(start + run.length, start + run.length + 2)
    .map(({ is }) => is);
  const isName = run.some(({ is }) => is.unknown) && !run[0].is.praise && !run.some(isNumberedPart);
  if (!isName || next?.streetEnding || (next && isInSocietyNames({ is: next }))) return [];

  const isBeforePlace = next?.place || (next?.comma && afterNext?.place);
  const endsAsOne = run.length > 1 && run.at(-1).is.societyEnding;
  const looksLikeOne = run.length > 1 && run.every(isCapitalised);
  const isSociety =
    isLabelled ||
    (endsAsOne && (isIn || isBeforePlace || next?.inAfter)) ||
    (looksLikeOne && isIn && isBeforePlace);
  return isSociety
    ? [{ start, size: run.length, name: nameOf(run).split(' ').map(capitalise).join(' ') }]
    : [];
}

/** The ad's own city, where it names one and that is not the owner's. */
function otherCityIn(terms, cityId) {
  // "Delhi Public School" and "Mumbai Pune highway" name no city.
  const standsAlone = (at) =>
    !terms[at - 1]?.is.city && !(terms[at + 1] && isInNames(terms[at + 1]));
  if (terms.some(({ is }) => is.city === cityId)) return undefined;
  const cities = new Set(
    terms.filter(({ is }, at) => is.city && standsAlone(at)).map(({ is }) => is.city),
  );
  return cities.size === 1 ? [...cities][0] : undefined;
}

/**
 * Where an ad puts the property.
 * @param {Term[]} words
 * @param {string} ownCityId
 * @returns {{ facts: object, terms: Term[] }} Those terms have lost the senses of words in names.
 */
export function readPlace(words, ownCityId) {
  const otherCityId = otherCityIn(words, ownCityId);
  const cityId = otherCityId ?? ownCityId;
  const terms = withPlaces(words, cityId);
  const locality = localityIn(terms, cityId);
  const societies = terms.flatMap((_, start) => societyAt(terms, start));
  const named = new Set(
    societies.flatMap(({ start, size }) => Array.from({ length: size }, (_, step) => start + step)),
  );
  return {
    facts: {
      cityId: locality && otherCityId,
      locality,
      society: agreed(societies.map(({ name }) => name)),
    },
    terms: terms.map((term, at) => (named.has(at) ? { ...term, is: { unknown: true } } : term)),
  };
}
