// Finds the listed names in a search. Each becomes one term, so that Rajouri Garden asks for no garden.
import { societyKey } from '../../listings/societies.js';
import { localityCovers } from '../../localities.js';
import { placeNamed } from './look-ups.js';
import { LINKS, has, sensesIn, withPhrases, wordingOf } from './phrases.js';
import { belongsToNext, runsFrom } from './runs.js';

const MOST_BEDROOMS = 6;
// Stations have names such as Beach and Airport, so a bare one needs one of these beside it.
const POINTS_AHEAD = sensesIn('near in between workplace km minutes of from to and');
const POINTS_BACK = sensesIn('nearAfter inAfter to');
const LAST_PART = /(\d+[a-d]?|east|west)$/i;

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

/** The Navi Mumbai of "Kharghar, Navi Mumbai" adds no locality. */
function endsAddress({ locality }, earlier, cityId) {
  const inner = earlier.at(earlier.at(-1)?.is.comma ? -2 : -1)?.is.place?.locality;
  return locality && inner && localityCovers(cityId, locality.name, inner.name);
}

function sensesOfRun(run, after, earlier, { cityId, societyByKey }) {
  const [name, before] = [wordingOf(run), earlier.at(-1)];
  const { city } = run.length === 1 ? run[0].is : {};
  // The city's own name narrows nothing, and no filter stands for "South Delhi".
  if (city) return city === cityId && (before?.is.direction ? { unread: true } : { filler: true });
  const place = placeNamed(cityId, name);
  const mayBeSociety = societyByKey.size > 0 && run.some(({ is }) => is.unknown || is.builder);
  const society = mayBeSociety && societyByKey.get(societyKey(name));
  // A township may be a society and an office park too.
  if (society && !place?.locality && !(place && before?.is.near)) return { society };
  if (!place || (place.isBareStation && !has(before, POINTS_AHEAD) && !has(after, POINTS_BACK)))
    return undefined;
  return endsAddress(place, earlier, cityId) ? { filler: true } : { place };
}

function nameAt(terms, at, earlier, known) {
  const sister = sisterPlace(terms, at, earlier, known.cityId);
  for (const run of runsFrom(terms, at).filter(({ length }) => length > 1 || !sister)) {
    const end = at + run.length;
    const is = sensesOfRun(run, terms[end], earlier, known);
    if (is) return { is, end };
  }
  return sister ? { is: { place: sister }, end: at + 1 } : undefined;
}

/**
 * Gives names the sense `place` or `society`.
 * @param {import('./phrases.js').Term[]} terms
 * @param {string} cityId
 * @param {string[]} societies
 */
export function withNames(terms, cityId, societies) {
  const societyByKey = new Map(societies.map((name) => [societyKey(name), name]));
  return withPhrases(terms, (at, earlier) => nameAt(terms, at, earlier, { cityId, societyByKey }));
}
