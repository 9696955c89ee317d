// A search in a few words, for where there is no room for them all.
import { CITY_NAMES } from '../basics/cities.js';
import { valuesOf } from './comma-lists.js';
import { reachOf, reachText } from './near.js';
import { activeFilters, whatText, whereText } from './wording.js';

const NAMES_SHOWN = 2;
const FILTERS_SHOWN = 3;

const namesOf = ({ society, locality }) => [...valuesOf(society), ...valuesOf(locality)];

function filtersOf(search) {
  const reach = search.near ? [`Within ${reachText(reachOf(search))}`] : [];
  return [...activeFilters(search).map(({ text }) => text), ...reach];
}

/** The `count` items that the fewest of the other lists share, in their own order. */
function mostTelling(items, others, count) {
  const sharers = (item) => others.filter((list) => list.includes(item)).length;
  const chosen = [...items].sort((one, other) => sharers(one) - sharers(other)).slice(0, count);
  return items.filter((item) => chosen.includes(item));
}

/** "Baner, Aundh and 3 more". */
function namesText(search, others) {
  const names = namesOf(search);
  const shown = mostTelling(names, others.map(namesOf), NAMES_SHOWN).join(', ');
  return names.length > NAMES_SHOWN ? `${shown} and ${names.length - NAMES_SHOWN} more` : shown;
}

const placesText = ([first, second]) => (second ? `${first} and ${second}` : first);

/**
 * Where a search looks and what for, cut short. What is kept is what tells it from the `others`.
 * @param {string[]} placeNames Those of the places that it is near.
 * @returns {{ where: string, what: string }}
 */
export function briefLines(search, placeNames, others) {
  const near = search.near && `Near ${placesText(placeNames)}`;
  const where = [namesText(search, others), near].filter(Boolean).join(' · ') || whereText(search);

  const filters = filtersOf(search);
  const alike = others.filter(
    (other) => whereText({ ...other, withinKm: search.withinKm }) === whereText(search),
  );
  const shown = mostTelling(filters, alike.map(filtersOf), FILTERS_SHOWN);
  const more = filters.length > FILTERS_SHOWN ? [`${filters.length - FILTERS_SHOWN} more`] : [];
  return { where, what: [whatText(search), ...shown, ...more].join(' · ') };
}

/** "2 BHK in Baner", "Plots for sale in Pune", "3 BHK near Manyata Tech Park". */
export function briefText(search, placeNames) {
  const rooms = activeFilters(search).find(({ names }) => names.includes('rooms'));
  const what = rooms?.text ?? whatText(search);
  const names = namesText(search, []);
  if (names) return `${what} in ${names}`;
  if (search.near) return `${what} near ${placesText(placeNames)}`;
  return search.bbox ? `${what} · ${whereText(search)}` : `${what} in ${CITY_NAMES[search.cityId]}`;
}
