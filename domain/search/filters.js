import * as z from 'zod';
import { CRORE } from '../basics/rupees.js';
import { groupDigits } from '../basics/words.js';
import { readArea } from '../input/areas.js';
import * as field from '../input/fields.js';
import { AMENITIES, FURNISHINGS, PURPOSES, TYPES } from '../listings/kinds.js';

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

export const ROOM_CHOICES = { 1: '1', 2: '2', 3: '3', 4: '4', 5: '5+' };
/** The last choice stands for this many rooms or more. */
export const MOST_ROOMS = 5;

// Far beyond any listing, so that a generous maximum is not a mistake.
const LARGEST = { budget: 1000 * CRORE, area: CRORE };
const KM_PER_DEGREE = 111;

/** The `[west, south, east, north]` box that holds everything within `km` of a point. */
export function boxAround({ lat, lng }, km) {
  const northward = km / KM_PER_DEGREE;
  const eastward = northward / Math.cos((lat * Math.PI) / 180);
  return [lng - eastward, lat - northward, lng + eastward, lat + northward];
}

const commaList = (problem) =>
  z.union([z.string(), z.array(z.string())], problem).transform((list) =>
    String(list)
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean),
  );

/** Keys of a `{ value: label }` table, in the table's order. Choosing none filters nothing. */
function severalOf(labels) {
  const keys = Object.keys(labels);
  const problem = `Choose from ${keys.join(', ')}`;
  return field.optional(
    commaList(problem)
      .refine((chosen) => chosen.every((key) => keys.includes(key)), problem)
      .transform((chosen) => (chosen.length ? keys.filter((key) => chosen.includes(key)) : null)),
  );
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

const budget = field.optional(field.rupees({ min: 0, max: LARGEST.budget }));
const area = field.optional(
  field
    .typedValue(readArea, 'Enter an area')
    .pipe(z.number().max(LARGEST.area, `Enter at most ${groupDigits(LARGEST.area)} sq ft`)),
);

const inOrder = (min, max, error) => [
  (filters) => (filters[min] ?? 0) <= (filters[max] ?? Infinity),
  { path: [min], error },
];

/** A search, as a query string or as the filter sheet holds it. */
export const searchSchema = z
  .object({
    cityId: field.cityId,
    purpose: field.choice(PURPOSES, 'Choose rent or sale'),
    locality: field.optional(field.locality),
    type: severalOf(TYPES),
    priceMin: budget,
    priceMax: budget,
    areaMin: area,
    areaMax: area,
    rooms: severalOf(ROOM_CHOICES),
    furnishing: severalOf(FURNISHINGS),
    amenities: severalOf(AMENITIES),
    availableFrom: field.optional(field.date),
    bbox: field.optional(boxField),
    sort: field.optional(field.choice(SORTS, `Choose from ${Object.keys(SORTS).join(', ')}`)),
  })
  .refine(...inOrder('priceMin', 'priceMax', 'Budget minimum must be at most budget maximum'))
  .refine(...inOrder('areaMin', 'areaMax', 'Area minimum must be at most area maximum'));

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
