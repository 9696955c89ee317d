import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lowBeatenBy, priceHistoryOnApproval } from '#domain/listings/price-history.js';
import { briefLines, briefText } from '#domain/search/brief.js';
import { CATEGORIES } from '#domain/search/changes.js';
import { inTurns } from '#domain/search/for-you.js';
import { createRandom } from '../../dev/tools/random.js';
import { FLAT } from '../support/listings.js';

const HOMES = { cityId: 'pune', purpose: 'rent', type: CATEGORIES.homes };
const FOUR = ['Baner', 'Aundh', 'Wakad', 'Balewadi'];

test('a reason names the rooms and the place in a few words', () => {
  for (const [filters, text] of [
    [{ rooms: '2', locality: 'Baner', priceMax: '40000' }, '2 BHK in Baner'],
    [{}, 'Homes for rent in Pune'],
    [{ rooms: '2', locality: FOUR }, '2 BHK in Baner, Aundh and 2 more'],
    [{ rooms: '3', society: 'Blue Ridge' }, '3 BHK in Blue Ridge'],
    [{ rooms: '1', near: ['18.5,73.8', '18.6,73.7'] }, '1 BHK near Office and College'],
  ]) {
    assert.equal(briefText({ ...HOMES, ...filters }, ['Office', 'College']), text);
  }
});

test('long searches that differ only at their ends are told apart', () => {
  const long = { ...HOMES, rooms: '2', priceMax: '40000', areaMin: '900', bathroomsMin: '2' };
  const searches = [
    { ...long, locality: [...FOUR, 'Kothrud'], amenities: 'lift' },
    { ...long, locality: [...FOUR, 'Kothrud'], amenities: 'gym' },
    { ...long, locality: [...FOUR, 'Kharadi'], amenities: 'gym' },
    { ...long, near: '18.5,73.8', withinKm: '2' },
    { ...long, near: '18.5,73.8', withinKm: '5' },
  ];
  const lines = searches.map((search) => {
    const others = searches.filter((other) => other !== search);
    return briefLines(search, ['Office'], others);
  });
  assert.equal(new Set(lines.map(({ where, what }) => where + what)).size, searches.length);
  assert.equal(lines[2].where, 'Baner, Kharadi and 3 more');
  assert.match(lines[0].what, /^Homes for rent · .*Lift.* · 2 more$/);
});

test('lists take turns, without repeats', () => {
  const lists = ['abc', '', 'bd', 'e'].map((ids) => [...ids].map((id) => ({ id })));
  assert.deepEqual(
    inTurns(lists).map(({ id }) => id),
    [...'abedc'],
  );
});

test('over any run of approved prices, exactly the new lows are news', () => {
  const random = createRandom('price drops');
  for (let life = 0; life < 200; life += 1) {
    let listing = { ...FLAT, vouched: FLAT, listedAt: new Date(0), priceHistory: null };
    let low = FLAT.price;
    for (let step = 1; step <= 30; step += 1) {
      const price = random.pick([24, 26, 28, 30, 31, 32, 33, 34, 35]) * 1000;
      const before = { ...listing, price };
      const priceHistory = priceHistoryOnApproval(before, new Date(step));
      listing = { ...before, vouched: { ...FLAT, price }, priceHistory };
      assert.equal(lowBeatenBy(listing, before), price < low ? low : undefined);
      low = Math.min(low, price);
    }
  }
});
