// What is kept of a search that found nothing: words of our own, and nothing that anyone typed.
import { CITY_NAMES } from '../basics/cities.js';
import { findLocality, nearestLocalities } from '../localities.js';
import { valuesOf } from '../search/comma-lists.js';
import { queryOf } from '../search/filters.js';
import { placesOf } from '../search/near.js';
import { activeFilters, whatText } from '../search/wording.js';

/** How many different searches are kept for a city and week, and how many the desk shows. */
export const EMPTY_SEARCHES = { kept: 200, shown: 20 };

const UNLISTED = 'A locality that we do not list';

function placeOf(query) {
  const { cityId, locality, bbox } = query;
  const [typed] = valuesOf(locality);
  if (typed) return findLocality(cityId, typed)?.name ?? UNLISTED;
  const [point] = placesOf(query);
  if (point) return `Near ${nearestLocalities(cityId, point, 1)[0].name}`;
  return bbox ? 'An area of the map' : `All of ${CITY_NAMES[cityId]}`;
}

/** @param {import('../search/filters.js').Filters} filters */
export function gistOf(filters) {
  const query = queryOf(filters);
  const { purpose, type, rooms, priceMax, society } = query;
  const kept = { type, rooms, priceMax };
  const isOther = ({ names }) => !names.some((name) => kept[name]);
  return {
    purpose,
    place: placeOf(query),
    type,
    rooms,
    priceMax: priceMax && String(Number(Number(priceMax).toPrecision(2))),
    hasMore: Boolean(society) || activeFilters(query).some(isOther),
  };
}

/** "Homes for rent · 2 BHK · Up to ₹15,000". */
export const gistText = ({ hasMore, ...search }) =>
  [whatText(search), ...activeFilters(search).map(({ text }) => text), hasMore && 'More filters']
    .filter(Boolean)
    .join(' · ');
