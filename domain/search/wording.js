// How a search reads. Each function takes the strings of its query.
import { CITY_NAMES } from '../basics/cities.js';
import { capitalise, countOf, groupDigits } from '../basics/words.js';
import { nearestLocalities } from '../localities.js';
import { CATEGORIES } from './changes.js';
import { FACT_FILTERS, filterOn } from './fact-filters.js';
import { MAX_EXACT_TOTAL } from './filters.js';

const NOUNS = {
  [CATEGORIES.homes]: ['home', 'homes'],
  [CATEGORIES.commercial]: ['shop or office', 'shops and offices'],
  [CATEGORIES.plots]: ['plot', 'plots'],
};

const nounsOf = ({ type }) => NOUNS[type] ?? ['property', 'properties'];

/** "Homes for rent". */
export const whatText = (search) => `${capitalise(nounsOf(search)[1])} for ${search.purpose}`;

/** The listed locality that is closest to the middle of a search's box. */
function localityAtCentre({ cityId, bbox }) {
  const [west, south, east, north] = bbox.split(',').map(Number);
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  return nearestLocalities(cityId, centre, 1)[0].name;
}

/** "Baner", "Near Baner", "All of Pune". It stays true after the user has moved. */
export function whereText(search) {
  const { cityId, locality, bbox } = search;
  return locality ?? (bbox ? `Near ${localityAtCentre(search)}` : `All of ${CITY_NAMES[cityId]}`);
}

/** "1 plot for sale", "1,000+ homes for rent". */
export function totalText(search, total) {
  const [one, many] = nounsOf(search);
  const count =
    total > MAX_EXACT_TOTAL
      ? `${groupDigits(MAX_EXACT_TOTAL)}+ ${many}`
      : countOf(total, one, many);
  return `${count} for ${search.purpose}`;
}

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
