import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { placeOf } from '#domain/estimates/likeness.js';
import { comparisonText, marketView, standingOf } from '#domain/estimates/market.js';
import { estimatedRange } from '#domain/estimates/range.js';
import { rentingCosts } from '#domain/listings/costs.js';

fc.configureGlobal({ seed: 6 });

const FLAT = {
  cityId: 'pune',
  locality: 'Baner',
  type: 'apartment',
  purpose: 'rent',
  areaSqft: 1000,
  rooms: 2,
};
const property = { ...FLAT, ...placeOf(FLAT), thisYear: 2027 };
const twinAsking = (price) => ({ ...FLAT, ...property.pin, price, isLocal: true });

const anyPrice = fc.integer({ min: 1000, max: 1_000_000_000 });
const anyComparable = fc.record({
  price: anyPrice,
  areaSqft: fc.integer({ min: 500, max: 2000 }),
  rooms: fc.option(fc.integer({ min: 1, max: 50 })),
  furnishing: fc.constantFrom(null, 'unfurnished', 'semi', 'full'),
  lat: fc.double({ min: 18, max: 19, noNaN: true }),
  lng: fc.double({ min: 73, max: 74, noNaN: true }),
  isLocal: fc.boolean(),
  isInSociety: fc.boolean(),
  bathrooms: fc.option(fc.integer({ min: 1, max: 50 })),
  builtYear: fc.option(fc.integer({ min: 1800, max: 2099 })),
  floor: fc.option(fc.integer({ min: -5, max: 200 })),
  totalFloors: fc.option(fc.integer({ min: 0, max: 200 })),
  facilities: fc.option(fc.integer({ min: 0, max: 4 })),
});

test('the ends of a range are exact to the nearest rupee, halves included', () => {
  fc.assert(
    fc.property(anyPrice, fc.integer({ min: 50, max: 100_000 }), (price, areaSqft) => {
      const { low, high } = estimatedRange(areaSqft, {
        comparables: 5,
        medianRate: price / areaSqft,
        isLocal: true,
      });
      const tenths = (count) => Math.floor((price * count + 5) / 10);
      assert.deepEqual([low, high], [tenths(9), tenths(11)]);
    }),
    { numRuns: 2000 },
  );
});

test('a market view is three rising whole figures, whatever the comparables', () => {
  fc.assert(
    fc.property(
      fc.array(anyComparable, { minLength: 5, maxLength: 68 }),
      anyComparable,
      (comparables, traits) => {
        const { low, mid, high } = marketView({ ...property, ...traits }, comparables);
        assert.ok(
          [low, mid, high].every(Number.isSafeInteger) && low > 0 && low < mid && mid < high,
        );
      },
    ),
  );
});

test('one wild price barely moves the middle figure', () => {
  fc.assert(
    fc.property(anyPrice, (wild) => {
      const { mid } = marketView(property, [...Array(6).fill(30_000), wild].map(twinAsking));
      assert.ok(Math.abs(mid - 30_000) <= 600);
    }),
  );
});

test('the band is wider where prices disagree', () => {
  const width = (thousands) => {
    const { low, high } = marketView(
      property,
      thousands.map((price) => twinAsking(price * 1000)),
    );
    return high - low;
  };
  assert.ok(width([20, 25, 30, 35, 40]) > 2 * width([29, 30, 30, 30, 31]));
});

test('a price is described against the middle figure', () => {
  assert.deepEqual(
    [28_200, 30_500, 33_600].map((price) => standingOf(price, { mid: 30_000 })),
    ['6% below', 'In line with', '12% above'],
  );
});

test('a charge of nothing is known, and one that is not stated is not', () => {
  assert.deepEqual(rentingCosts({ price: 25_000, maintenance: 0, deposit: null }), {
    monthly: { amount: 25_000, isExact: true },
    moveIn: { amount: 25_000, isExact: false },
  });
});

test('each trait moves the middle figure its own way, and an unstated one leaves it', () => {
  const stated = { bathrooms: 2, builtYear: 2017, floor: 2, totalFloors: 4, facilities: 2 };
  const twins = Array(5).fill({ ...twinAsking(1_00_000), ...stated });
  const midWith = (traits) => marketView({ ...property, ...traits }, twins).mid;
  assert.equal(midWith({}), 1_00_000);
  assert.equal(midWith(stated), 1_00_000);
  for (const dearer of [
    { bathrooms: 3 },
    { builtYear: 2027 },
    { floor: 30 },
    { totalFloors: 20 },
    { facilities: 4 },
  ]) {
    assert.ok(midWith(dearer) > 1_00_000, JSON.stringify(dearer));
  }
  assert.ok(midWith({ facilities: 0 }) < 1_00_000);
});

test('what a market view took into account reads as one sentence', () => {
  assert.equal(comparisonText([], FLAT), 'Compared by location.');
  assert.equal(
    comparisonText(['society', 'areaSqft', 'builtYear'], FLAT),
    'Compared by location, society, area and age.',
  );
  assert.equal(
    comparisonText(['sharing'], { type: 'pg' }),
    'Rents are for one person, compared by location and how many share.',
  );
});
