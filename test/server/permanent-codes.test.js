// Databases hold these numbers. Add a new choice's code here, and never change or remove one.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ALL_FACTS } from '#domain/listings/facts.js';
import * as code from '../../server/features/search/codes.js';

const PERMANENT = {
  purpose: { rent: 1, sale: 2 },
  type: { apartment: 1, house: 2, room: 3, pg: 4, shared_flat: 5, plot: 6, shop: 7, office: 8 },
  cityId: {
    ...{ bangalore: 1, mumbai: 2, delhi: 3, chennai: 4, hyderabad: 5, pune: 6, gurgaon: 7 },
    ...{ noida: 8, greater_noida: 9, faridabad: 10, ghaziabad: 11 },
  },
  sharing: Object.fromEntries(Array.from({ length: 20 }, (_, below) => [below + 1, below + 1])),
  rooms: { 1: 1, 2: 2, 3: 3, 4: 4, 5: 5 },
  furnishing: { unfurnished: 1, semi: 2, full: 3 },
  amenities: {
    ...{ lift: 0, parking: 1, gym: 2, power_backup: 3, security: 4, water_supply: 5 },
    ...{ swimming_pool: 6, clubhouse: 7, play_area: 8, garden: 9, gas_pipeline: 10 },
    ...{ air_conditioning: 11, wifi: 12, balcony: 13, pet_friendly: 14 },
  },
  facing: {
    north: 1,
    north_east: 2,
    east: 3,
    south_east: 4,
    south: 5,
    south_west: 6,
    west: 7,
    north_west: 8,
  },
  areaKind: { carpet: 1, built_up: 2, super: 3 },
  gender: { women: 1, men: 2, anyone: 3 },
  welcomes: { families: 1, bachelors: 2, students: 3, couples: 4 },
  meals: { breakfast: 1, lunch: 2, dinner: 3 },
  possession: { ready: 1, under_construction: 2 },
  ownership: { freehold: 1, leasehold: 2, cooperative: 3, power_of_attorney: 4 },
};

// A filter holds its choices as bits of a signed 32-bit integer.
const HIGHEST_BIT = 30;

for (const { name, filter, choices = filter?.choices } of ALL_FACTS) {
  if (!choices && !PERMANENT[name]) continue;
  test(`the codes of ${name} are those that databases hold`, () => {
    const codes = Object.entries(choices).map(([key, choice]) => [key, choice.code]);
    assert.deepEqual(Object.fromEntries(codes), PERMANENT[name]);
    const numbers = Object.values(PERMANENT[name]);
    assert.equal(new Set(numbers).size, numbers.length, 'a code is used twice');
    if (filter) assert.ok(Math.max(...numbers) <= HIGHEST_BIT, 'a code does not fit its mask');
    if (filter?.test !== 'allOf') assert.ok(!numbers.includes(0), '0 stands for "not stated"');
  });
}

test('a market and a place are numbered as saved searches hold them', () => {
  assert.equal(code.market.of(code.city.of('pune'), code.purpose.of('sale')), 20);
  assert.equal(code.place.of('abc'), 0xba7816bf8f01c);
});
