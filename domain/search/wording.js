// How a search reads. Each function takes the strings of its query.
import { CITY_NAMES } from '../basics/cities.js';
import { formatRupeesShort } from '../basics/rupees.js';
import { formatDate } from '../basics/time.js';
import { capitalise, countOf, groupDigits } from '../basics/words.js';
import { AMENITIES, FURNISHINGS, TYPES } from '../listings/kinds.js';
import { nearestLocalities } from '../localities.js';
import { CATEGORIES, choicesIn } from './changes.js';
import { MAX_EXACT_TOTAL, ROOM_CHOICES } from './filters.js';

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

function rangeText(min, max, format, unit = '') {
  if (min && max) return `${format(min)} – ${format(max)}${unit}`;
  if (min) return `From ${format(min)}${unit}`;
  return max && `Up to ${format(max)}${unit}`;
}

/** "₹8,000 – ₹15,000", "Up to ₹50 L". */
export const budgetText = ({ priceMin, priceMax }) =>
  rangeText(priceMin, priceMax, (amount) => formatRupeesShort(Number(amount)));

const labelsText = (chosen, labels) =>
  choicesIn(chosen)
    .map((key) => labels[key])
    .join(', ');

/**
 * The filters that narrow a search, each with the parameters that hold it.
 * @returns {{ text: string, names: string[] }[]}
 */
export function activeFilters(search) {
  const { type, rooms, areaMin, areaMax, furnishing, amenities, availableFrom } = search;
  return [
    [!(type in NOUNS) && labelsText(type, TYPES), 'type'],
    [budgetText(search), 'priceMin', 'priceMax'],
    [rooms && `${labelsText(rooms, ROOM_CHOICES)} ${rooms === '1' ? 'room' : 'rooms'}`, 'rooms'],
    [rangeText(areaMin, areaMax, groupDigits, ' sq ft'), 'areaMin', 'areaMax'],
    [labelsText(furnishing, FURNISHINGS), 'furnishing'],
    [labelsText(amenities, AMENITIES), 'amenities'],
    [availableFrom && `Available by ${formatDate(availableFrom)}`, 'availableFrom'],
  ].flatMap(([text, ...names]) => (text ? { text, names } : []));
}
