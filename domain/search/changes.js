// What the app does to a search, which it holds as the strings of its query.
import { COMMERCIAL_TYPES, RESIDENTIAL_TYPES, isOfferedFor } from '../listings/kinds.js';
import { choicesIn } from './comma-lists.js';
import { boxAround, queryOf, searchSchema } from './filters.js';

const NEARBY_KM = 3;

/** The types that Home's tiles search. */
export const CATEGORIES = {
  homes: RESIDENTIAL_TYPES.join(),
  commercial: COMMERCIAL_TYPES.join(),
  plots: 'plot',
};

/** A link's params as a search: of homes to rent unless they say otherwise, less any that are wrong. */
export function readSearch(params, cityId) {
  const usual = { cityId, purpose: 'rent', type: CATEGORIES.homes };
  const asked = { ...usual, ...queryOf(params ?? {}) };
  const { data, error } = searchSchema.safeParse(asked);
  if (data) return { ...usual, ...queryOf(data) };
  const wrong = error.issues.map(({ path: [name] }) => [name, undefined]);
  return readSearch({ ...asked, ...Object.fromEntries(wrong) }, cityId);
}

export const typesOfferedFor = (types, purpose) =>
  types.filter((type) => isOfferedFor(type, purpose));

/** A monthly budget means nothing for a sale, nor a price for a rental. */
export const withPurpose = (search, purpose) =>
  queryOf({
    ...search,
    purpose,
    type: typesOfferedFor(choicesIn(search.type), purpose),
    priceMin: null,
    priceMax: null,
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
