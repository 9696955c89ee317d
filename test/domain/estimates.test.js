import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { placeOf } from '#domain/estimates/likeness.js';
import { marketView, standingOf } from '#domain/estimates/market.js';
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
const property = { ...FLAT, ...placeOf(FLAT) };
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
    fc.property(fc.array(anyComparable, { minLength: 5, maxLength: 56 }), (comparables) => {
      const { low, mid, high } = marketView(property, comparables);
      assert.ok([low, mid, high].every(Number.isSafeInteger) && low > 0 && low < mid && mid < high);
    }),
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
