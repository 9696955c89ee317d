import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleListingRows } from '../../dev/samples/listing-rows.js';
import { startBrowser } from '../support/browser.js';

const { server, open } = await startBrowser();

const inBaner = { cityId: 'pune', locality: 'Baner', rooms: 2 };
await server.addListings([
  { ...inBaner, title: 'Within the total', price: 30_000, maintenance: 4000, floor: 3 },
  { ...inBaner, title: 'Over with maintenance', price: 33_000, maintenance: 3800, floor: 2 },
  { ...inBaner, title: 'On the ground', price: 25_000, floor: 0 },
  { ...inBaner, title: 'Floor not given', price: 25_000 },
  ...Array(5).fill({ cityId: 'greater_noida', locality: 'Gaur City', lat: 28.614, lng: 77.427 }),
  ...[...sampleListingRows({ seed: 1, count: 80, cityId: 'bangalore' })].map((row) => ({
    ...row,
    availableInDays: undefined,
  })),
]);

const searching = async (query) => open(await server.signIn(), `search?${query}`);
const LEFT_OUT = '1 listing is left out for not stating what you filtered by.';

test('a total budget and "not ground floor" take five taps, with the count shown first', async () => {
  const person = await searching('cityId=pune');
  await person.press('Filters');
  await person.press('₹20,000 – ₹35,000');
  await person.press('Count maintenance');
  await person.press('Not ground floor');
  await person.sees('Apply · 1 home');
  await person.sees(LEFT_OUT);
  await person.look('filters-counted');
  await person.press('Apply');
  await person.seesNo(/^Apply/);
  await person.sees('Within the total');
  await person.sees('1 home for rent');
  await person.sees(LEFT_OUT);

  await person.press('Filters');
  assert.equal(await person.field('Maximum budget').inputValue(), '35,000');
  await person.sees('Apply · 1 home');
  await person.goOffline();
  await person.press('Not ground floor');
  await person.sees('Apply');
  await person.press('Apply');
  await person.page.waitForURL((url) => !url.searchParams.has('floorMin'));
  assert.equal(new URL(person.page.url()).searchParams.get('totalMax'), '35000');
});

test('folded filters open when one is set or wrong', async () => {
  const person = await searching('cityId=bangalore&depositMax=200000&priceMax=40000&floorMin=2');
  await person.press('Filters');
  await person.sees(/^Apply · \d+ homes$/);
  await person.fill('Maximum deposit', 'lots');
  await person.look('filters-folded');
  await person.press('More filters');
  await person.seesNo('Maximum deposit');
  await person.press('Apply');
  await person.sees('Maximum deposit');
  await person.press('Reset');
  await person.press('Apply');
  await person.page.waitForURL((url) => !url.searchParams.has('depositMax'));
});

test('an empty search leads on: by a small change, to a neighbour, or to the first post', async () => {
  const person = await searching('cityId=pune&locality=Baner&priceMax=24000');
  await person.press('Show map');
  await person.sees('No matches');
  await person.press('Widen search');
  await person.sees('No properties match; widen budget or area');
  await person.sees('₹1,000 more: 2');
  await person.look('search-ways-out');
  await person.press('₹1,000 more: 2');
  await person.sees('2 homes for rent');

  await person.visit('search?cityId=noida&locality=Gaur City');
  await person.sees('Nothing is listed in Noida yet');
  await person.sees('Greater Noida has 5 in Gaur City');
  await person.look('search-next-door');
  await person.press('Greater Noida has 5');
  await person.sees('5 homes for rent');

  await person.visit('search?cityId=chennai');
  await person.press('Post your property');
  await person.page.waitForURL(/post/);
});
