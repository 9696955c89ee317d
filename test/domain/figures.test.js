import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, fromIst, later } from '#domain/basics/time.js';
import { replyHabitOf } from '#domain/enquiries/replying.js';
import { gistOf, gistText } from '#domain/figures/empty-searches.js';
import { weekOf } from '#domain/figures/weeks.js';
import { FIX_WORDS, fixesFor, lowerPrices, quietReasonOf } from '#domain/listing-stats/advice.js';
import { searchSchema } from '#domain/search/filters.js';
import { createRandom } from '../../dev/tools/random.js';

const FLAT = { type: 'apartment', purpose: 'rent', price: 28_000, photos: ['a'], isPublic: true };
const fixOf = (kind, evidence, listing = FLAT) =>
  fixesFor(listing, { market: null, reach: [], ...evidence }).find((fix) => fix.kind === kind);

test('a week begins on Monday at midnight in India', () => {
  assert.equal(weekOf(fromIst('2027-01-10', '23:59')), '2027-01-04');
  assert.equal(weekOf(fromIst('2027-01-11', '00:00')), '2027-01-11');
});

test('suggested prices are round, lower, and within a fifth', () => {
  const random = createRandom('prices');
  for (let round = 0; round < 2000; round += 1) {
    const price = random.int(1000, 9999) * 10 ** random.int(0, 5);
    const prices = lowerPrices(price);
    assert.ok(prices.length > 0 && prices.length <= 20, `${price}`);
    for (const lower of prices) {
      assert.ok(lower < price && lower >= price * 0.8, `${lower} for ${price}`);
      assert.match(String(lower), /^\d\d[05]0*$/);
    }
  }
});

test('a price is called high only beyond what similar homes ask', () => {
  assert.equal(fixOf('above_market', { market: { mid: 24_000, high: 29_000 } }), undefined);
  const fix = fixOf('above_market', { market: { mid: 19_000, high: 23_000 } });
  assert.equal(FIX_WORDS.above_market(fix, FLAT).title, '47% above similar homes');
});

test('the smallest worthwhile cut is advised, and none for under five people', () => {
  const cutFor = (...counts) =>
    fixOf('saved_searches', {
      reach: counts.map((seekers, index) => ({ price: 27_000 - 1000 * index, seekers })),
    })?.price;
  assert.equal(cutFor(1, 4, 4), undefined);
  assert.equal(cutFor(2, 5, 12, 13), 25_000);
  assert.equal(cutFor(10, 11, 12), 27_000);
});

test('only facts that suit the listing are asked for', () => {
  assert.ok(fixOf('unstated_facts').facts.includes('bathrooms'));
  assert.ok(!fixOf('unstated_facts', {}, { ...FLAT, type: 'house' }).facts.includes('floor'));
  const plot = fixOf('unstated_facts', {}, { ...FLAT, type: 'plot', purpose: 'sale' });
  assert.ok(!plot.facts.includes('bathrooms') && !plot.facts.includes('furnishing'));
});

test('a quiet listing always has a reason', () => {
  const now = fromIst('2027-01-11');
  const reason = (status, days, views) =>
    quietReasonOf({ status, listedAt: later(now, -days * DAY) }, views, now);
  assert.deepEqual(
    [reason('closed', 9, 50), reason('live', 1, 2), reason('live', 9, 2), reason('live', 1, 40)],
    ['not_live', 'just_listed', 'few_views', 'views_only'],
  );
});

test('quick replies do not hide the enquiries that got none', () => {
  const answered = (waited) => ({ waited, isAnswered: true });
  const waiting = (waited) => ({ waited, isAnswered: false });
  const quick = [answered(MINUTE), answered(MINUTE)];
  assert.equal(replyHabitOf(quick), null);
  assert.equal(replyHabitOf([...quick, waiting(HOUR)]), null);
  assert.equal(replyHabitOf([...quick, answered(3 * DAY)]), 'hour');
  assert.equal(replyHabitOf([...quick, answered(20 * HOUR), answered(3 * DAY)]), 'day');
  assert.equal(replyHabitOf([...quick, waiting(3 * DAY), waiting(3 * DAY)]), 'seldom');
});

test('nothing typed, and no pin, is kept of a search', () => {
  const gist = (search) =>
    gistOf(searchSchema.parse({ cityId: 'pune', purpose: 'rent', ...search }));
  const typed = gist({ locality: 'Asha Rao lane', society: '=Rao 9876543210', priceMax: '12345' });
  assert.doesNotMatch(JSON.stringify(typed), /Rao|98765|12345/);
  assert.equal(gistText(typed), 'Properties for rent · Up to ₹12,000 · More filters');
  assert.equal(gist({ locality: 'baner' }).place, 'Baner');
  assert.doesNotMatch(JSON.stringify(gist({ near: '18.559,73.787' })), /18\.|73\./);
});
