import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';

const { server, open } = await startBrowser();

const rental = (locality, price, more) => ({ cityId: 'noida', locality, price, rooms: 2, ...more });

test('a sentence becomes chips with a count, across a border and offline', async () => {
  await server.addListings([
    rental('Sector 62', 28_000, { maintenance: 3000, society: 'Sample Greens' }),
    rental('Sector 62', 20_000, { maintenance: 0 }),
    rental('Indirapuram', 25_000, { cityId: 'ghaziabad' }),
  ]);
  const person = await open(await server.signIn({ cityId: 'noida' }), 'locality');
  await person.fill('Locality', 'sample gre');
  await person.control('Sample Greens').waitFor();
  await person.fill('Locality', 'sector 62, 50, 75, 76, 78, 137');
  await person.sees('Choose at most 5 localities');
  await person.sees('Not used: “137”');

  await person.fill('Locality', '2 bhk in sector 62 under 30k sea view');
  await person.sees('Not used: “sea view”');
  await person.sees('Show 2 homes for rent');
  await person.look('search-box-sentence');
  await person.press('Count maintenance in this budget');
  await person.sees('Show 1 home for rent');
  await person.field('Locality').press('Enter');
  await person.sees('1 home for rent');

  await person.press('Choose a locality');
  await person.fill('Locality', 'indirapuram');
  await person.sees('“indirapuram” is in Ghaziabad');
  assert.equal(await person.text(/^Show .*for rent$/).count(), 0, 'no count of Noida’s homes');
  await person.press('Search in Ghaziabad');
  await person.sees('Show 1 home for rent');

  await person.goOffline();
  await person.fill('Locality', 'indrapuram not ground floor');
  await person.press('Did you mean Indirapuram?');
  await person.press('Remove filter: 2 BHK');
  await person.press('Show homes for rent');
  await person.page.waitForURL(/search\?cityId=ghaziabad.*locality=Indirapuram.*floorMin=1/);
});
