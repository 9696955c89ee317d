// Search compares small numbers of fixed width. Each code has two halves that must agree: `of`
// makes it from what a search asks for, and `sql` from a listing's columns.
import { createHash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { FACTS } from '#domain/listings/facts.js';

/** One choice as its permanent code. A listing that states none gets 0. */
export const numbering = (choices) => ({
  all: [0, ...Object.values(choices).map(({ code }) => code)],
  of: (key) => choices[key]?.code ?? 0,
  sql(column) {
    const cases = Object.entries(choices).map(([key, { code }]) => sql`when ${key} then ${code}`);
    return sql`(case (${column})::text ${sql.join(cases, sql` `)} else 0 end)`;
  },
});

/** A set of choices, as the bit at each one's code. */
export const bits = (choices) => ({
  of: (keys) =>
    keys.reduce((mask, key) => (choices[key] ? mask | (1 << choices[key].code) : mask), 0),
  sql(column) {
    const eachBit = Object.entries(choices).map(
      ([key, { code }]) => sql`((${key} = any(${column}))::int << ${code})`,
    );
    return sql`(${sql.join(eachBit, sql` | `)})`;
  },
});

/** Two codes as one, the second of which is below `size`. */
const pair = (size) => ({
  size,
  of: (first, second) => first * size + second,
  sql: (first, second) => sql`(${first} * ${size} + ${second})`,
});

export const city = numbering(FACTS.cityId.choices);
export const purpose = numbering(FACTS.purpose.choices);
export const type = numbering(FACTS.type.choices);
export const rooms = numbering(FACTS.rooms.filter.choices);

// So few listings have one of these that an index of their combinations pays.
const RARE_AMENITIES = [
  'gym',
  'swimming_pool',
  'clubhouse',
  'gas_pipeline',
  'air_conditioning',
  'wifi',
  'pet_friendly',
];
export const rareAmenities = bits(
  Object.fromEntries(RARE_AMENITIES.map((amenity, code) => [amenity, { code }])),
);

// Strips of about two kilometres.
const BANDS_PER_DEGREE = 50;
export const band = {
  of: (lat) => Math.floor(lat * BANDS_PER_DEGREE),
  sql: (lat) => sql`floor(${lat} * ${BANDS_PER_DEGREE})::int`,
};

/** A locality's or a society's key, as the 52 bits of its hash that a JavaScript number can hold. */
export const place = {
  of: (key) => parseInt(createHash('sha256').update(key).digest('hex').slice(0, 13), 16),
  sql: (key) =>
    sql`('x' || left(encode(sha256(convert_to(${key}, 'UTF8')), 'hex'), 13))::bit(52)::bigint`,
};

/** A city and a purpose, which every search names. Saved searches store it, so its size is fixed. */
export const market = pair(3);
export const withType = pair(32);
export const withRooms = pair(Math.max(...rooms.all) + 1);
export const withBand = pair(90 * BANDS_PER_DEGREE);
export const withRareAmenities = pair(2 ** RARE_AMENITIES.length);
