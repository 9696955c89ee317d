import * as z from 'zod';
import * as field from '../input/fields.js';
import { FACTS } from '../listings/facts.js';
import { commaList, repeated, valuesOf } from './comma-lists.js';
import { FACT_FILTERS } from './fact-filters.js';
import { placesField, pointText, reachField } from './near.js';

/** A larger total only means "more than this". */
export const MAX_EXACT_TOTAL = 1000;
/** How far into one search a guest may page. */
export const GUEST_DEPTH = 200;
export const MAX_PINS = 300;
export const MAX_LOCALITIES = 5;

const USUAL_SORTS = {
  newest: 'Newest',
  price_asc: 'Lowest price',
  price_desc: 'Highest price',
  area_desc: 'Largest',
  area_asc: 'Smallest',
};

export const SORTS = { nearest: 'Nearest', ...USUAL_SORTS };

/** The orders that a search can have. */
export const sortsFor = ({ near }) => (near ? SORTS : USUAL_SORTS);

const KM_PER_DEGREE = 111;

/** The `[west, south, east, north]` box that holds everything within `km` of a point. */
export function boxAround({ lat, lng }, km) {
  const northward = km / KM_PER_DEGREE;
  const eastward = northward / Math.cos((lat * Math.PI) / 180);
  return [lng - eastward, lat - northward, lng + eastward, lat + northward];
}

const NO_BOX = 'Give the map area in degrees, as west,south,east,north';
const EDGE_LIMITS = [180, 90, 180, 90];

export const boxField = commaList(NO_BOX)
  .transform((edges) => edges.map(Number))
  .refine(
    (edges) =>
      edges.length === 4 && edges.every((edge, side) => Math.abs(edge) <= EDGE_LIMITS[side]),
    NO_BOX,
  )
  .refine(
    ([west, south, east, north]) => west <= east && south <= north,
    'The map area is reversed: give it as west,south,east,north',
  );

const RANGES = FACT_FILTERS.filter(({ test }) => test === 'between');

function checkRanges(filters, context) {
  for (const { names, reversed } of RANGES) {
    const [min, max] = names;
    if ((filters[min] ?? -Infinity) > (filters[max] ?? Infinity)) {
      context.addIssue({ code: 'custom', path: [min], message: reversed });
    }
  }
}

function checkOrder(filters, context) {
  if (filters.sort !== 'nearest' || filters.near) return;
  const message = 'Choose a place to sort by distance from';
  context.addIssue({ code: 'custom', path: ['sort'], message });
}

const localitiesField = repeated(field.locality, {
  most: MAX_LOCALITIES,
  missing: 'Enter the locality',
  tooMany: `Choose at most ${MAX_LOCALITIES} localities`,
});

const societyField = field.text({ missing: 'Enter the name of the society', max: 80 });

/** A search, as a query string or as the filter sheet holds it. */
export const searchSchema = z
  .object({
    cityId: field.cityId,
    purpose: FACTS.purpose.schema,
    locality: field.optional(localitiesField),
    society: field.optional(societyField),
    near: field.optional(placesField),
    withinKm: field.optional(reachField),
    ...Object.assign({}, ...FACT_FILTERS.map(({ params }) => params)),
    bbox: field.optional(boxField),
    sort: field.optional(field.choice(SORTS, `Choose from ${Object.keys(SORTS).join(', ')}`)),
  })
  .superRefine(checkRanges)
  .superRefine(checkOrder);

/** @typedef {z.output<typeof searchSchema>} Filters */

const aloneOrList = (texts) => (texts.length > 1 ? texts : texts[0]);

/**
 * A search as the strings of its query, without what is empty, is no part of a search, or needs
 * a place that it lacks. Several localities or places are a list.
 * @returns {Record<string, string | string[]>}
 */
export function queryOf(filters) {
  const near = aloneOrList(valuesOf(filters.near).map(pointText));
  const query = {
    ...Object.fromEntries(
      Object.keys(searchSchema.shape).map((name) => [name, String(filters[name] ?? '')]),
    ),
    locality: aloneOrList(valuesOf(filters.locality).map(String)),
    near,
    ...(!near && { withinKm: '', ...(filters.sort === 'nearest' && { sort: '' }) }),
  };
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value));
}

/** That query as the text after a path's "?". */
export const queryString = (search) =>
  Object.entries(search)
    .flatMap(([name, given]) => valuesOf(given).map((one) => `${name}=${encodeURIComponent(one)}`))
    .join('&');
