import * as z from 'zod';
import * as field from '../input/fields.js';
import { FACTS } from '../listings/facts.js';
import { commaList } from './comma-lists.js';
import { FACT_FILTERS } from './fact-filters.js';

/** A larger total only means "more than this". */
export const MAX_EXACT_TOTAL = 1000;
export const MAX_PINS = 300;

export const SORTS = {
  newest: 'Newest',
  price_asc: 'Lowest price',
  price_desc: 'Highest price',
  area_desc: 'Largest',
  area_asc: 'Smallest',
};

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

/** A search, as a query string or as the filter sheet holds it. */
export const searchSchema = z
  .object({
    cityId: field.cityId,
    purpose: FACTS.purpose.schema,
    locality: field.optional(field.locality),
    ...Object.assign({}, ...FACT_FILTERS.map(({ params }) => params)),
    bbox: field.optional(boxField),
    sort: field.optional(field.choice(SORTS, `Choose from ${Object.keys(SORTS).join(', ')}`)),
  })
  .superRefine(checkRanges);

/** @typedef {z.output<typeof searchSchema>} Filters */

/**
 * A search as the strings of its query, without what is empty or is no part of a search.
 * @returns {Record<string, string>}
 */
export const queryOf = (filters) =>
  Object.fromEntries(
    Object.keys(searchSchema.shape)
      .map((name) => [name, String(filters[name] ?? '')])
      .filter(([, value]) => value !== ''),
  );
