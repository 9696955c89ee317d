// Finds the names in a search. Each becomes one term, so that Rajouri Garden asks for no garden.
import { neighboursOf } from '../../basics/cities.js';
import { capitalise } from '../../basics/words.js';
import { societyKey } from '../../listings/societies.js';
import { localityCovers } from '../../localities.js';
import { citiesListing, placeNamed } from './look-ups.js';
import { LINKS, has, past, withPhrases, wordingOf } from './phrases.js';

const MOST_TERMS_IN_A_NAME = 6;
const MOST_BEDROOMS = 6;
const SHORTEST_SOCIETY_WORD = 4;

const NEVER_IN_NAMES = [
  ...[
    'stop',
    'or',
    'no',
    'absent',
    'with',
    'in',
    'near',
    'nearAfter',
    'between',
    'bound',
    'purpose',
  ],
  ...['rupees', 'sqft', 'bhk', 'rk', 'bedrooms', 'km', 'charge', 'furnishing', 'floor', 'facing'],
];
// Any other word of the vocabulary is a name only together with more.
const NAMES_ALONE = ['unknown', 'builder', 'city'];
// Stations have names such as Beach and Airport, so a bare one needs one of these beside it.
const POINTS_TO_PLACE = [
  'near',
  'in',
  'between',
  'workplace',
  'km',
  'minutes',
  'of',
  'from',
  'to',
  'and',
];
const POINTS_BACK = ['nearAfter', 'inAfter', 'to'];
const IN_SOCIETY_NAMES = ['unknown', 'builder', 'societyEnding'];
// "Quiet society" and "sea view apartment" end as names do.
const LOOSE_ENDINGS = /^(ap+artments?|apts?|society|park|garden|complex|homes|अपार्टमेंट|सोसा.टी)$/i;
const LAST_PART = /(\d+[a-d]?|east|west)$/i;

/** The 2 of "Hinjewadi 2 or 3 bhk" is no phase, and the East of "Malad east facing" no side. */
function belongsToNext(terms, at) {
  const [{ is }, next, afterNext] = terms.slice(at, at + 3);
  if (is.direction) return has(next, ['facing']);
  if (is.number === undefined && is.ordinal === undefined) return false;
  const isListed =
    has(next, ['to', 'or', 'and']) && has(afterNext, ['bhk', 'bedrooms', 'rupees', 'sharing']);
  return (
    isListed ||
    has(next, ['floor', 'month']) ||
    (has(next, ['plus']) && has(afterNext, ['counted']))
  );
}

/** Every run of terms that could be a name from here, the longest first. */
function runsFrom(terms, start) {
  const runs = [];
  for (let at = start; terms[at] && at < start + MOST_TERMS_IN_A_NAME; at += 1) {
    // A comma may set off a numbered part: "Sector 2, HSR Layout".
    const isBreak = terms[at].is.comma && !terms[at - 1]?.is.part && !terms[at + 1]?.is.part;
    if (isBreak || has(terms[at], NEVER_IN_NAMES) || belongsToNext(terms, at)) break;
    const isMark = has(terms[at], [...LINKS, 'colon', 'of']);
    if (isMark && at === start) break;
    if (!isMark) runs.unshift(terms.slice(start, at + 1));
  }
  return runs.filter(
    (run) => run.length > 1 || has(run[0], NAMES_ALONE) || / /.test(run[0].written),
  );
}

/** The 46 of "Sector 45 or 46", and the West of "Andheri East or West". */
function sisterPlace(terms, at, earlier, cityId) {
  const { written, is } = terms[at];
  const isLinked = has(earlier.at(-1), LINKS);
  const elder = earlier.at(isLinked ? -2 : -1)?.is.place?.locality?.name;
  const isPart = isLinked
    ? is.number !== undefined || is.direction || is.part
    : is.number > MOST_BEDROOMS;
  const startsList = has(terms[at + 1], ['comma']) && terms[at + 2]?.is.bhk === is.number + 1;
  if (!elder || !isPart || startsList || belongsToNext(terms, at) || !LAST_PART.test(elder))
    return undefined;
  const label = LAST_PART.exec(written)?.[0];
  return label && placeNamed(cityId, elder.replace(LAST_PART, label));
}

/** "Prestige Sample Vista", "Sample Heights", "in Sample Apartments". */
function looksLikeSociety(run, before, after) {
  const [first, last] = [run[0], run.at(-1)];
  const isName =
    run.length > 1 &&
    run.every((term) => has(term, IN_SOCIETY_NAMES) && !term.is.part) &&
    run.some(({ is }) => is.unknown || is.builder) &&
    last.written.length >= (last.is.societyEnding ? 0 : SHORTEST_SOCIETY_WORD);
  if (!isName || has(before, ['near', 'unknown']) || has(after, ['nearAfter', 'streetEnding']))
    return false;
  const isIntroduced = has(before, ['in']) || has(after, ['inAfter']);
  const isPlural = /s$/i.test(last.written);
  const endsAsOne =
    last.is.societyEnding && (!LOOSE_ENDINGS.test(last.written) || (isIntroduced && isPlural));
  return Boolean(first.is.builder || endsAsOne);
}

/** The Navi Mumbai of "Kharghar, Navi Mumbai" adds no locality. */
function endsAddress({ locality }, earlier, cityId) {
  const inner = earlier.at(earlier.at(-1)?.is.comma ? -2 : -1)?.is.place?.locality;
  return locality && inner && localityCovers(cityId, locality.name, inner.name);
}

function nameAt(terms, at, earlier, { cityId, societyByKey }) {
  const runs = runsFrom(terms, at);
  const phraseOf = (run, is) => ({ is, end: at + run.length });
  const sister = sisterPlace(terms, at, earlier, cityId);
  const placeOf = (run) => placeNamed(cityId, wordingOf(run));
  if (sister && !runs.some((run) => run.length > 1 && placeOf(run)))
    return phraseOf([terms[at]], { place: sister });

  for (const run of runs) {
    const isOwnCity = run.length === 1 && run[0].is.city === cityId;
    if (isOwnCity) return phraseOf(run, { filler: true });
    const place = placeOf(run);
    const isMeant =
      place &&
      (!place.isBareStation ||
        has(earlier.at(-1), POINTS_TO_PLACE) ||
        has(terms[at + run.length], POINTS_BACK));
    if (isMeant)
      return phraseOf(run, endsAddress(place, earlier, cityId) ? { filler: true } : { place });
    const society =
      run.some(({ is }) => is.unknown || is.builder) &&
      societyByKey.size > 0 &&
      societyByKey.get(societyKey(wordingOf(run)));
    if (society) return phraseOf(run, { society });
  }
  return undefined;
}

/** A name that the city's lists lack: another city or its place, or else a society. */
function unlistedAt(terms, at, cityId) {
  for (const run of runsFrom(terms, at)) {
    if (run.some(({ is }) => is.place || is.society)) continue;
    const end = at + run.length;
    const name = wordingOf(run);
    const cities = citiesListing(name);
    const otherCity =
      neighboursOf(cityId).find((id) => cities.includes(id)) ??
      (cities.length === 1 ? cities[0] : undefined);
    if (otherCity && otherCity !== cityId) return { is: { elsewhere: otherCity }, end };
    const before = terms[past(terms, at - 1, -1, ({ is }) => is.filler)];
    if (looksLikeSociety(run, before, terms[end]))
      return { is: { society: name.split(' ').map(capitalise).join(' ') }, end };
  }
  // "Delhi Public School" names no city.
  const { city } = terms[at].is;
  return city && !has(terms[at + 1], ['unknown', 'city', 'streetEnding'])
    ? { is: { elsewhere: city, city }, end: at + 1 }
    : undefined;
}

/**
 * Gives names the sense `place`, `society`, or `elsewhere` with the city that has it.
 * @param {import('./phrases.js').Term[]} words
 * @param {string} cityId
 * @param {string[]} societies
 */
export function withNames(words, cityId, societies) {
  const societyByKey = new Map(societies.map((name) => [societyKey(name), name]));
  const listed = withPhrases(words, (at, earlier) =>
    nameAt(words, at, earlier, { cityId, societyByKey }),
  );
  const terms = withPhrases(listed, (at) => unlistedAt(listed, at, cityId));
  // "Sector 62 Noida" is not Gurgaon's Sector 62. Landmarks are shared across borders.
  const otherCity = terms.find(({ is }) => is.city && is.elsewhere)?.is.elsewhere;
  const isMisplaced = ({ is }) => otherCity && is.place && !is.place.landmark;
  return terms.map((term) =>
    isMisplaced(term) ? { ...term, is: { elsewhere: otherCity } } : term,
  );
}
