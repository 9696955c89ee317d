// How a search reads. Each function takes the strings of its query.
import { CITY_NAMES, neighboursOf } from '../basics/cities.js';
import { capitalise, groupDigits } from '../basics/words.js';
import { nearestLocalities } from '../localities.js';
import { landmarkAt } from '../places/landmarks.js';
import { edgesOf } from './boxes.js';
import { CATEGORIES } from './changes.js';
import { valuesOf } from './comma-lists.js';
import { FACT_FILTERS, filterOn } from './fact-filters.js';
import { MAX_EXACT_TOTAL } from './filters.js';
import { placesOf, reachOf, reachText } from './near.js';

const NOUNS = {
  [CATEGORIES.homes]: ['home', 'homes'],
  [CATEGORIES.commercial]: ['shop or office', 'shops and offices'],
  [CATEGORIES.plots]: ['plot', 'plots'],
};

const nounsOf = ({ type }) => NOUNS[type] ?? ['property', 'properties'];

/** "Homes for rent". */
export const whatText = (search) => `${capitalise(nounsOf(search)[1])} for ${search.purpose}`;

const localityAt = (cityId, point) => nearestLocalities(cityId, point, 1)[0].name;

function centreOf(bbox) {
  const [west, south, east, north] = edgesOf(bbox);
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** What one of a search's places is called: the landmark there, or else the locality around it. */
export function placeName(cityId, point) {
  const [closest] = [cityId, ...neighboursOf(cityId)]
    .map((id) => nearestLocalities(id, point, 1)[0])
    .sort((one, other) => one.distanceKm - other.distanceKm);
  const isCentre = closest.lat === point.lat && closest.lng === point.lng;
  return landmarkAt(point)?.name ?? (isCentre ? closest.name : `a pin near ${closest.name}`);
}

/**
 * "Within 3 km of Manyata Tech Park".
 * @param {string[]} [names] Those of its places, if the caller knows better ones.
 */
export function nearText(search, names = placeNamesOf(search)) {
  const reach = reachText(reachOf(search));
  const [first, second] = names;
  return second ? `Within ${reach} of ${first} and ${second}` : `Within ${reach} of ${first}`;
}

const placeNamesOf = (search) => placesOf(search).map((point) => placeName(search.cityId, point));

/** "Baner, Aundh", "Near Baner", "All of Pune". It stays true after the user has moved. */
export function whereText(search, placeNames) {
  const { cityId, locality, society, near, bbox } = search;
  const named = [society, ...valuesOf(locality)].filter(Boolean).join(', ');
  if (near) return [named, nearText(search, placeNames)].filter(Boolean).join(' · ');
  if (named) return named;
  return bbox ? `Near ${localityAt(cityId, centreOf(bbox))}` : `All of ${CITY_NAMES[cityId]}`;
}

/** "14", "1,000+". */
export const countText = (total) =>
  total > MAX_EXACT_TOTAL ? `${groupDigits(MAX_EXACT_TOTAL)}+` : groupDigits(total);

/** "1 plot", "1,000+ homes". */
export const foundText = (search, total) =>
  `${countText(total)} ${nounsOf(search)[total === 1 ? 0 : 1]}`;

/** "1 plot for sale", "1,000+ homes for rent". */
export const totalText = (search, total) => `${foundText(search, total)} for ${search.purpose}`;

/** Of the listings that would match, but say nothing of a fact that is filtered. */
export const unstatedText = (count) =>
  count === 1
    ? '1 listing is left out for not stating what you filtered by.'
    : `${countText(count)} listings are left out for not stating what you filtered by.`;

/** "₹8,000 – ₹15,000", "Up to ₹50 L". */
export const budgetText = filterOn('price').text;

/**
 * The filters that narrow a search, each with the parameters that hold it. A whole category of
 * types is not one, since `whatText` names it.
 * @returns {{ text: string, names: string[] }[]}
 */
export function activeFilters({ type, ...others }) {
  const narrowing = type in NOUNS ? others : { type, ...others };
  return FACT_FILTERS.filter(({ names }) => names.some((name) => narrowing[name])).map(
    ({ text, names }) => ({ text: text(narrowing), names }),
  );
}
