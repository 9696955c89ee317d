// Search compares small numbers of fixed width. Each code has two halves that must agree: `of`
// makes it from what a search asks for, and `sql` from a listing's columns.
import { createHash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { CITY_IDS } from '#domain/basics/cities.js';
import { AMENITIES, FURNISHINGS, PURPOSES, ROOM_CHOICES, TYPES } from '#domain/listings/kinds.js';

/** Numbers the values from 1. A listing that has none of them gets 0. */
const numbering = (values) => ({
  all: [0, ...values.map((_, position) => position + 1)],
  of: (value) => values.indexOf(value) + 1,
  sql: (column) => sql`coalesce(array_position(${`{${values}}`}::text[], (${column})::text), 0)`,
});

/** A set of values, as one bit each. */
const bits = (values) => ({
  count: values.length,
  of: (chosen) => values.reduce((mask, value, bit) => mask | (chosen.includes(value) << bit), 0),
  sql: (column) =>
    sql`(${sql.join(
      values.map((value, bit) => sql`((${value} = any(${column}))::int << ${bit})`),
      sql` | `,
    )})`,
});

/** Two codes as one, the second of which is below `size`. */
const pair = (size) => ({
  of: (first, second) => first * size + second,
  sql: (first, second) => sql`(${first} * ${size} + ${second})`,
});

export const city = numbering(CITY_IDS);
export const purpose = numbering(Object.keys(PURPOSES));
export const type = numbering(Object.keys(TYPES));
export const rooms = numbering(Object.keys(ROOM_CHOICES));
export const furnishing = numbering(Object.keys(FURNISHINGS));
export const amenities = bits(Object.keys(AMENITIES));
export const rareAmenities = bits([
  'gym',
  'swimming_pool',
  'clubhouse',
  'gas_pipeline',
  'air_conditioning',
  'wifi',
  'pet_friendly',
]);

// Strips of about two kilometres.
const BANDS_PER_DEGREE = 50;
export const band = {
  of: (lat) => Math.floor(lat * BANDS_PER_DEGREE),
  sql: (lat) => sql`floor(${lat} * ${BANDS_PER_DEGREE})::int`,
};

/** A locality's key, as the 52 bits of its hash that a JavaScript number can hold. */
export const place = {
  of: (key) => parseInt(createHash('sha256').update(key).digest('hex').slice(0, 13), 16),
  sql: (key) =>
    sql`('x' || left(encode(sha256(convert_to(${key}, 'UTF8')), 'hex'), 13))::bit(52)::bigint`,
};

/** A city and a purpose, which every search names. */
export const market = pair(purpose.all.length);
export const withType = pair(32);
export const withRooms = pair(rooms.all.length);
export const withBand = pair(90 * BANDS_PER_DEGREE);
export const withRareAmenities = pair(2 ** rareAmenities.count);
