// Names that the city's lists lack: another city or a place there, or else a society.
import { neighboursOf } from '../../basics/cities.js';
import { capitalise } from '../../basics/words.js';
import { citiesListing } from './look-ups.js';
import { has, past, sensesIn, withPhrases, wordingOf } from './phrases.js';
import { runsFrom } from './runs.js';

const SHORTEST_SOCIETY_WORD = 4;
const IN_SOCIETY_NAMES = ['unknown', 'builder', 'societyEnding'];
const LEADS_TO_LANDMARK = sensesIn('near between workplace km minutes walk');
// "Tennis court", "quiet society" and "sea view apartment" only end as names do.
const SURE_ENDING = /^(heights|residency|greens|meadows|enclave|towers|county|chs|cghs|हाइट्स)$/i;
const ENDING_AFTER_IN = /(s|tower|paradise|plaza|court|टावर|रेजीडेंसी)$/i;

/** "Prestige Sample Vista", "Sample Heights", "in Sample Apartments". */
function looksLikeSociety(terms, start, run) {
  const [first, last, after] = [run[0], run.at(-1), terms[start + run.length]];
  const isName =
    run.length > 1 &&
    run.every((term) => has(term, IN_SOCIETY_NAMES) && !term.is.part) &&
    run.some(({ is }) => is.unknown || is.builder);
  const lead = past(terms, start - 1, -1, (term) =>
    has(term, ['filler', 'in', 'of', 'from', 'to']),
  );
  const isLandmark = has(terms[lead], LEADS_TO_LANDMARK) || terms[lead]?.is.type === 'office';
  const isCutShort =
    has(terms[start - 1], ['unknown']) || has(after, ['nearAfter', 'streetEnding']);
  if (!isName || isLandmark || isCutShort) return false;

  if (first.is.builder) return last.written.length >= SHORTEST_SOCIETY_WORD;
  const isIntroduced =
    terms.slice(lead + 1, start).some(({ is }) => is.in) || has(after, ['inAfter']);
  const endsAsOne =
    SURE_ENDING.test(last.written) || (isIntroduced && ENDING_AFTER_IN.test(last.written));
  return Boolean(last.is.societyEnding && endsAsOne);
}

/** A neighbour that lists the name, or else the only city that does. */
function otherCityListing(name, cityId) {
  const cities = citiesListing(name).filter((id) => id !== cityId);
  return (
    neighboursOf(cityId).find((id) => cities.includes(id)) ?? (cities.length === 1 && cities[0])
  );
}

/** "Moving from Pune" and "office in Noida" do not say where to live. */
function isAside(terms, at) {
  const lead = terms[past(terms, at - 1, -1, (term) => has(term, ['filler', 'in']))];
  const isForHome = terms.some((term) => has(term, ['bhk', 'rk', 'bedrooms']));
  const isLed =
    has(lead, ['leaving', 'workplace', 'no']) || (lead?.is.type === 'office' && isForHome);
  return isLed && !terms[at + 1]?.is.place;
}

function unlistedAt(terms, at, cityId) {
  for (const run of runsFrom(terms, at)) {
    if (run.some(({ is }) => is.place || is.society)) continue;
    const [name, end] = [wordingOf(run), at + run.length];
    const elsewhere = otherCityListing(name, cityId);
    if (elsewhere) return { is: { elsewhere }, end };
    if (looksLikeSociety(terms, at, run))
      return { is: { society: name.split(' ').map(capitalise).join(' ') }, end };
  }
  const { city } = terms[at].is;
  // "Delhi Public School" names no city.
  const standsAlone = city && !has(terms[at + 1], ['unknown', 'city', 'streetEnding']);
  if (!standsAlone) return undefined;
  return { is: isAside(terms, at) ? { unread: true } : { elsewhere: city, city }, end: at + 1 };
}

/** People say "Indirapuram, Noida", though only Ghaziabad has one. Numbered names recur unlisted. */
const mayLieIn = (other, name, cityId) =>
  !neighboursOf(cityId).includes(other) || /\d/.test(name) || citiesListing(name).includes(other);

/**
 * Gives such names the sense `society`, or `elsewhere` with the city that has them.
 * @param {import('./phrases.js').Term[]} listed With their listed names.
 * @param {string} cityId
 */
export function withUnlistedNames(listed, cityId) {
  const terms = withPhrases(listed, (at) => unlistedAt(listed, at, cityId));
  // "Sector 62 Noida" is not Gurgaon's Sector 62. Landmarks are shared across borders.
  const elsewhere = terms.find(({ is }) => is.city && is.elsewhere)?.is.elsewhere;
  const isMisplaced = ({ is: { place } }) =>
    elsewhere && place && !place.landmark && mayLieIn(elsewhere, place.locality.name, cityId);
  return terms.map((term) => (isMisplaced(term) ? { ...term, is: { elsewhere } } : term));
}
