import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatRupees } from '#domain/basics/rupees.js';
import { findLocality, localitiesOf } from '#domain/localities.js';
import { createRandom } from '../../dev/tools/random.js';
import { startBrowser } from '../support/browser.js';

const { server, open } = await startBrowser();

const BANER = findLocality('pune', 'Baner');
const TOWER_RENTS = [21, 22, 23, 24, 25, 26].map((thousands) => thousands * 1000);
const inBaner = (price, northward = 0) => ({
  cityId: 'pune',
  locality: 'Baner',
  lat: BANER.lat + northward,
  lng: BANER.lng,
  price,
});
const towerIds = await server.addListings(TOWER_RENTS.map((price) => inBaner(price)));
await server.addListings([inBaner(48_000, 0.015)]);

const markersOf = ({ page }) => page.getByLabel('Map of results').getByRole('button');

async function openMap(cityId, query = '', contextOptions) {
  const person = await open(
    await server.signIn({ cityId }),
    `search?purpose=rent${query}`,
    contextOptions,
  );
  await person.press('Show map');
  await markersOf(person).first().waitFor();
  return person;
}

test('a price opens a preview, and each of six flats in one tower can be opened', async () => {
  const person = await openMap('pune', '&locality=Baner');
  await person.press('₹48,000');
  await person.sees('₹48,000 / month');
  await person.look('map-preview');

  await person.press(/^6 properties$/);
  await person.sees('₹26,000 / month');
  await person.look('map-tower');
  for (const [index, rent] of TOWER_RENTS.entries()) {
    await person.press(new RegExp(`${formatRupees(rent)} / month`));
    await person.page.waitForURL(`**/listings/${towerIds[index]}`);
    await person.press('Back');
  }
});

test('ten quick moves over 2,000 pins keep the markers bounded, and the last answer wins', async () => {
  const random = createRandom('map');
  const scattered = (degrees) => degrees + (random.next() - 0.5) / 50;
  await server.addListings(
    Array.from({ length: 2000 }, () => {
      const { name, lat, lng } = random.pick(localitiesOf('bangalore'));
      return {
        locality: name,
        lat: scattered(lat),
        lng: scattered(lng),
        price: 500 * random.int(20, 120),
      };
    }),
  );
  const person = await openMap('bangalore');
  await person.look('map-city');

  // The answer to the first move is held back until the last has been drawn.
  const holding = new Promise((resolve) => person.page.route('**/pins?*', resolve, { times: 1 }));
  await person.press('Zoom in');
  const firstMove = await holding;
  for (const way of ['out', 'out', 'in', 'in', 'in', 'in', 'out', 'in', 'out']) {
    await person.press(`Zoom ${way}`);
    assert.ok((await markersOf(person).count()) <= 150);
  }
  const lastAnswer = person.page.waitForResponse('**/pins?*');
  await person.field('Map of results').press('ArrowRight');
  await lastAnswer;
  await person.seesNo('Searching this area');
  await firstMove.fulfill({ json: { items: [], isPartial: false } });
  await person.look('map-prices');
  assert.ok((await markersOf(person).count()) > 0);
});

test('the map keeps to the filters, and Near me goes to the user', async () => {
  const person = await openMap('pune', '&priceMin=40000', {
    permissions: ['geolocation'],
    geolocation: { latitude: 18.5, longitude: 73.93 },
  });
  assert.deepEqual(await markersOf(person).allTextContents(), ['₹48,000']);
  await person.press('Near me');
  await person.sees('Nothing here. Move or zoom out.');
  await person.control('You are here').waitFor();
  await person.look('map-empty');
});

test('with location denied, the user picks a locality', async () => {
  const person = await openMap('pune', '', { permissions: [] });
  await person.press('Near me');
  await person.sees('Your location is off or not allowed.');
  await person.look('map-location-denied');
  await person.press('Pick a locality');
  await person.press(/^Baner/);
  await person.control('₹48,000').waitFor();
});

test('pins that fail to load can be retried, and the map library waits for a map', async () => {
  const person = await open(await server.signIn({ cityId: 'pune' }), 'search?purpose=rent');
  await person.sees(/₹48,000/);
  assert.equal(await person.page.evaluate(() => 'L' in window), false);

  await person.page.route('**/pins?*', (route) => route.fulfill({ status: 503 }));
  await person.press('Show map');
  await person.sees('Pins did not load');
  await person.look('map-failed');
  await person.page.unroute('**/pins?*');
  await person.press('Retry');
  await markersOf(person).first().waitFor();
  assert.equal(await person.page.evaluate(() => 'L' in window), true);
});
