import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { draftListing } from '../support/listings.js';
import { goToStep } from '../support/posting.js';

const { server, open } = await startBrowser();

test('a number pad is enough for a rent in thousands and a deposit in months', async () => {
  const owner = await server.signIn();
  const { id } = await draftListing(owner);
  const person = await open(owner, `post?id=${id}`);
  await goToStep(person, 3);
  await person.fill('Monthly rent', '27.5');
  await person.press('Thousand');
  await person.seesNo('Crore');
  await person.fill('Deposit', '2');
  await person.control('Months').evaluate((key) => key.scrollIntoView({ block: 'center' }));
  await person.look('amount-units');
  await person.press('Months');
  await person.press('Save draft');
  await person.sees('Draft saved');
  const { price, deposit } = await owner.get(`/listings/${id}`);
  assert.deepEqual([price, deposit], [27_500, 55_000]);
});

test('the units fit half a row in a sheet', async () => {
  const person = await open(await server.signIn(), 'search?cityId=bangalore&purpose=sale');
  await person.press('Filters');
  await person.fill('Maximum budget', '1.2');
  await person.look('amount-units-paired');
  await person.press('Crore');
  assert.equal(await person.field('Maximum budget').inputValue(), '1,20,00,000');
});
