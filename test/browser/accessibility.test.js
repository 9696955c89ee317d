import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CREDIT_CARD } from '../../dev/gateway/cards.js';
import { startBrowser } from '../support/browser.js';
import { startThread, usualTerms } from '../support/enquiries.js';
import { doubleText, spoiltWords } from '../support/large-text.js';
import { payAndSettle } from '../support/payments.js';
import { addTenancy } from '../support/tenancies.js';

const { server, open } = await startBrowser();

async function busySeeker() {
  const { owner, seeker, listingId, path } = await startThread(server, {
    text: 'Is maintenance included?',
    listing: { furnishing: 'unfurnished', amenities: ['air_conditioning', 'swimming_pool'] },
  });
  await owner.post(`${path}/offers`, (await usualTerms(server)).offer);
  await seeker.put(`/shortlist/${listingId}`);
  await seeker.put(`/shortlist/${await server.addListing(owner)}`);
  await payAndSettle(server, seeker);
  await addTenancy(server, seeker);
  return seeker;
}

/** Each screen, its main action, and the presses that lead to it from the one before. */
const MAIN_SCREENS = [
  ['home', 'Rent', []],
  ['post', 'Next', ['Post Property']],
  ['services', 'Painting', ['Back', 'Services']],
  ['booking', 'Request quote', ['Painting']],
  ['calculator', 'Calculate', ['Back', 'Back', 'Calculator']],
  ['pay', 'Pay again', ['Back', /^Pay$/]],
  ['payments', /Test Landlord/, ['History']],
  ['receipt', 'Share receipt', [/Test Landlord/]],
  ['search', /^Verified ₹/, ['Back', 'Back', 'Back', 'Rent']],
  ['filters', 'Apply', ['Filters']],
  ['shortlist', 'Compare', ['Apply', /^Shortlist$/]],
  ['enquiries', /Test Owner/, ['Enquiries']],
  ['thread', 'Offer to answer', [/Test Owner/]],
  ['listing', 'Contact owner', [/Apartment in Whitefield/]],
  ['profile', 'My listings', ['Back', 'Back', 'Profile']],
  ['rent-book', 'Pay rent', ['My tenancies', /Flat 402/]],
];

test('with text at 200%, the main screens keep their words whole and their action in reach', async () => {
  const person = await open(await busySeeker());
  await doubleText(person.page);
  const faults = [];
  for (const [name, action, way] of MAIN_SCREENS) {
    for (const control of way) await person.press(control);
    await person.control(action).waitFor();
    await person.look(`large-text-${name}`);
    faults.push(...(await spoiltWords(person.page)).map((fault) => `${name}: ${fault}`));
    await person.control(action).click({ trial: true });
  }
  assert.deepEqual(faults, []);
  assert.equal(await person.text('Receipts').evaluate(({ style }) => style.fontSize), '24px');
});

test('with motion on, a stepped form and its sheet come to rest and can be used', async () => {
  const payer = await server.signIn();
  await payAndSettle(server, payer);
  const person = await open(payer, 'pay', { reducedMotion: 'no-preference' });
  await person.press('Pay again');
  await person.fill('Amount', '20000');
  await person.fill('Credit card number', CREDIT_CARD.number);
  await person.field('Expiry').pressSequentially('1260');
  await person.fill('CVV', '123');
  await person.press('Review');
  const stepAtRest = '[style*="opacity: 1;"][style*="translateX(0px) scale(1)"]';
  await person.page.locator(stepAtRest, { hasText: 'Twenty thousand rupees' }).waitFor();

  await person.press('Pay ₹20,300');
  await person.press('Yes, pay again');
  await person.seesNo('Pay a second time?');
  await person.sees('Paid');
  assert.equal((await payer.get('/payments')).items.length, 2);
});
