import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';

const { server, open } = await startBrowser();

test('acceptance 6: six comparables at 30 a sq ft show a rent of 27,000–33,000', async () => {
  await server.addListings(Array(6).fill({ price: 30_000, areaSqft: 1000 }));
  const person = await open(await server.signIn(), 'calculator');
  await person.press('Calculate');
  await person.sees('Enter the locality');
  await person.sees('Enter the area');

  await person.fill('Locality', 'whitefield');
  await person.fill('Area', '1,000');
  await person.look('calculator-form');
  await person.press('Calculate');
  await person.sees('₹27,000–33,000');
  await person.sees('Based on 6 comparable listings in Whitefield');
  await person.sees('What similar homes ask');
  await person.sees('Not enough data');
  await person.look('calculator-result');

  await server.addListings([{ purpose: 'sale', locality: 'Hebbal', price: 1_20_00_000 }]);
  await person.press('Calculate');
  await person.sees('₹1.08 Cr to ₹1.32 Cr');
  await person.sees('₹1,08,00,000–1,32,00,000');
  await person.sees('low confidence');
  await person.goOffline();
  await person.sees("You're offline");
  assert.ok(await person.control('Calculate').isDisabled());
  await person.look('calculator-low-confidence');
});

test('folded details sharpen the market view, and those of another type are left out', async () => {
  const inHebbal = { locality: 'Hebbal', areaSqft: 1000 };
  await server.addListings([
    ...Array(6).fill({ ...inHebbal, price: 20_000 }),
    ...Array(3).fill({ ...inHebbal, price: 40_000, society: 'Lake View', floor: 2 }),
    ...Array(5).fill({ ...inHebbal, type: 'pg', areaSqft: 150, sharing: 2, price: 9000 }),
  ]);
  const person = await open(await server.signIn(), 'calculator');
  await person.fill('Locality', 'hebbal');
  await person.fill('Area', '1000');
  await person.look('calculator-folded');
  await person.press(/^More details/);
  await person.fill('Society or building', 'lakeview apts');
  await person.fill('Floor', '9');
  await person.fill('Floors in building', '4');
  await person.press('Calculate');
  await person.sees('The building has no floor above 4');
  await person.fill('Floor', '2');
  await person.look('calculator-details');
  await person.press('Calculate');
  await person.sees('₹18,000–22,000');
  await person.sees('Compared by location, society, area and floor.');
  await person.look('calculator-society');

  await person.fill('Floor', 'roof');
  await person.press('PG');
  await person.press('Calculate');
  await person.sees('What similar PGs ask');
  await person.sees('Rents are for one person, compared by location.');
  await person.look('calculator-pg');
});
