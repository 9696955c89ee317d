// What the app does to a search, which it holds as the strings of its query.
import { isRuledOut } from '../listings/facts.js';
import { COMMERCIAL_TYPES, RESIDENTIAL_TYPES, isOfferedFor } from '../listings/kinds.js';
import { choicesIn } from './comma-lists.js';
import { FACT_FILTERS } from './fact-filters.js';
import { boxAround, queryOf, searchSchema } from './filters.js';
import { usualReachKm } from './near.js';

const NEARBY_KM = 3;

/** The types that Home's tiles search. */
export const CATEGORIES = {
  homes: RESIDENTIAL_TYPES.join(),
  commercial: COMMERCIAL_TYPES.join(),
  plots: 'plot',
};

/** A link's params as a search: of homes to rent unless they say otherwise, less any that are wrong. */
export function searchFromLink(params, cityId) {
  const usual = { cityId, purpose: 'rent', type: CATEGORIES.homes };
  const asked = { ...usual, ...queryOf(params ?? {}) };
  const { data, error } = searchSchema.safeParse(asked);
  if (data) return { ...usual, ...queryOf(data) };
  const wrong = error.issues.map(({ path: [name] }) => [name, undefined]);
  return searchFromLink({ ...asked, ...Object.fromEntries(wrong) }, cityId);
}

export const typesOfferedFor = (types, purpose) =>
  types.filter((type) => isOfferedFor(type, purpose));

const paramsThatNeedOtherThan = (purpose) =>
  FACT_FILTERS.filter(({ fact }) => isRuledOut(fact, { purpose })).flatMap(({ names }) => names);

/** A search without these parameters. */
export const without = (search, names) =>
  queryOf({ ...search, ...Object.fromEntries(names.map((name) => [name, null])) });

/**
 * A monthly budget means nothing for a sale, nor a price for a rental. All homes stay all homes, so
 * that PGs are there again on the way back.
 */
export const withPurpose = (search, purpose) =>
  queryOf({
    ...without(search, ['priceMin', 'priceMax', ...paramsThatNeedOtherThan(purpose)]),
    purpose,
    type:
      search.type === CATEGORIES.homes
        ? search.type
        : typesOfferedFor(choicesIn(search.type), purpose),
  });

export const BUDGET = ['priceMin', 'priceMax', 'totalMax'];

/** Spread over a search, it makes that one of the whole city. */
export const ANYWHERE = { locality: null, society: null, near: null, bbox: null };

export const hasPlace = (search) => Object.keys(ANYWHERE).some((name) => search[name]);

export const withLocalities = (search, locality) => queryOf({ ...search, bbox: null, locality });

/**
 * Within a distance of each of these places, nearest first. With none, at any distance.
 * @param {import('./near.js').Point[]} places
 */
export const withPlaces = (search, places, withinKm) =>
  places.length === 0
    ? without(search, ['near'])
    : queryOf({
        ...search,
        bbox: null,
        near: places,
        withinKm: withinKm ?? usualReachKm(places),
        sort: search.near ? search.sort : 'nearest',
      });

/** The whole city again, within the same category. */
export function withoutFilters({ cityId, purpose, type, sort }) {
  const holdsAll = (category) => choicesIn(type).every((one) => choicesIn(category).includes(one));
  return queryOf({ cityId, purpose, sort, type: Object.values(CATEGORIES).find(holdsAll) });
}

/** Rounded to about 100 metres, so that a drifting position stays the same search. */
export const nearbyBox = (position) =>
  boxAround(position, NEARBY_KM)
    .map((degrees) => Number(degrees.toFixed(3)))
    .join();
