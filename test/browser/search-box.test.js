import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';

const { server, open } = await startBrowser();

test('a sentence becomes chips with a count, and localities gather up to five', async () => {
  const rental = (locality, price, more) => ({
    cityId: 'noida',
    locality,
    price,
    rooms: 2,
    ...more,
  });
  await server.addListings([
    rental('Sector 62', 28_000, { maintenance: 3000, society: 'Sample Greens' }),
    rental('Sector 62', 20_000, { maintenance: 0 }),
    rental('Sector 50', 25_000, { maintenance: 0 }),
    rental('Indirapuram', 25_000, { cityId: 'ghaziabad' }),
  ]);
  const person = await open(await server.signIn({ cityId: 'noida' }), 'locality');
  await person.fill('Locality', '2 bhk in sector 62 under 30k sea view');
  await person.sees('Not used: “sea view”');
  await person.sees('Show 2 homes for rent');
  await person.look('search-box-sentence');
  await person.press('Count maintenance in this budget');
  await person.sees('Show 1 home for rent');

  for (const sector of [50, 75, 76, 78, 137]) {
    await person.fill('Locality', `sec ${sector}`);
    await person.press(`Add Sector ${sector}`);
  }
  await person.sees('A search takes up to 5 localities. Remove one to add another.');
  await person.look('search-box-sixth');
  await person.press('Remove filter: Sector 78');
  await person.press('Show 2 homes for rent');
  await person.sees('2 homes for rent');
  await person.page.reload();
  await person.press('Remove filter: Sector 50');
  await person.sees('1 home for rent');

  await person.press('Choose a locality');
  await person.fill('Locality', 'sample gre');
  await person.press('Sample Greens');
  await person.sees('No properties match; widen budget or area');
  await person.press('Remove filter: Up to ₹30,000 with maintenance');
  await person.sees('1 home for rent');

  await person.press('Choose a locality');
  await person.fill('Locality', 'indirapuram');
  await person.control('Search in Ghaziabad').waitFor();
  await person.look('search-box-neighbour');
  await person.press('Search in Ghaziabad');
  await person.press('Show 1 home for rent');
  await person.sees('1 home for rent');
});

test('offline, the box still mends a near miss and reads two workplaces, with no count', async () => {
  await server.addListings([{ rooms: 2 }, { rooms: 2 }]);
  const person = await open(await server.signIn(), 'locality');
  await person.fill('Locality', '2 bhk');
  await person.sees(/^Show \d+ homes for rent$/);
  await person.goOffline();
  await person.fill('Locality', 'whitefeild under 40k');
  await person.control('Did you mean Whitefield?').waitFor();
  await person.look('search-box-near-miss');
  await person.press('Did you mean Whitefield?');
  await person.control('Remove filter: Whitefield').waitFor();
  await person.fill('Locality', 'near manyata and itpl 45k total not ground floor');
  await person.control('Remove filter: Near Manyata Tech Park').waitFor();
  await person.look('search-box-places-offline');
  await person.press('Show homes for rent');
  await person.page.waitForURL(/search\?.*near=.*near=.*totalMax=45000/);
});
