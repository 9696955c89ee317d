import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CREDIT_CARD } from '../../dev/gateway/cards.js';
import { startBrowser } from '../support/browser.js';
import { startThread, usualTerms } from '../support/enquiries.js';
import { doubleText, spoiltWords } from '../support/large-text.js';
import { payAndSettle } from '../support/payments.js';
import { WINDOWS } from '../support/screen-checks.js';
import { addTenancy } from '../support/tenancies.js';

const { server, open } = await startBrowser();

async function busySeeker() {
  const { owner, seeker, path } = await startThread(server, {
    text: 'Is maintenance included?',
    listing: { furnishing: 'unfurnished', amenities: ['air_conditioning', 'swimming_pool'] },
  });
  await owner.post(`${path}/offers`, (await usualTerms(server)).offer);
  await server.addListings(Array(6).fill({ purpose: 'sale', price: 1_20_00_000 }));
  await server.addListings([{ title: 'The flat next door' }]);
  await payAndSettle(server, seeker);
  await addTenancy(server, seeker);
  return seeker;
}

const filling = (values) => async (person) => {
  for (const [label, value] of Object.entries(values)) await person.fill(label, value);
};

async function fillCard(person) {
  await filling({ Amount: '20000', 'Credit card number': CREDIT_CARD.number, CVV: '123' })(person);
  await person.field('Expiry').pressSequentially('1260');
}

/** What no link opens: each one's name, its main action, and the way to it from the one before. */
const STEPS_AND_SHEETS = [
  ['post-location', 'Next', ['Post Property', 'Apartment', 'Next']],
  ['post-details', 'Next', [filling({ Locality: 'Whitefield', Address: '14 Palm Grove' }), 'Next']],
  [
    'post-area',
    'Next',
    [
      (person) => person.choose('Rooms', '2'),
      filling({ 'Monthly rent': '25k', Area: '110' }),
      'sq yd',
    ],
  ],
  ['post-photos', 'Submit', ['Next']],
  ['continue-posting', 'Continue posting', ['Back']],
  ['card', 'Review', [/^Pay$/, 'Pay again', 'Pay a different rent', fillCard]],
  ['review', 'Pay ₹20,300', ['Review']],
  ['confirmation', 'Yes, pay again', ['Pay ₹20,300']],
  ['paid', 'Share receipt', ['Yes, pay again']],
  [
    'estimate',
    'Calculate',
    [
      'Back',
      'Back',
      'Calculator',
      filling({ Locality: 'Whitefield', Area: '1000' }),
      'Calculate',
      (person) => person.sees('Estimated rent'),
    ],
  ],
  ['compact', 'Show large cards', ['Back', /^Rent Flats/, 'Show compact cards']],
  ['filters', 'Apply', ['Filters']],
  ['map', 'Near me', ['Apply', 'Show map']],
  ['offer', 'Accept', ['Enquiries', /Test Owner/, 'Offer to answer']],
  ['visit', 'Propose this time', ['Close', 'Propose a visit']],
  ['number', 'WhatsApp', ['Close', 'Call owner']],
  ['contacted', 'Open conversation', ['Close', /Apartment in Whitefield/]],
  ['contact', 'Send a message', ['The flat next door', 'Contact owner']],
  ['report', 'Send report', ['Close', 'Report this listing']],
  [
    'invitation',
    'Send invitation',
    ['Close', 'Back', 'Back', 'Back', 'Home', /^Next rent due/, 'Invite your landlord'],
  ],
  ['tenancy-terms', 'Invite your landlord', ['Close', 'Terms']],
  ['tenancy-receipts', 'Add PAN', ['Receipts']],
];

test('with text at 200%, steps and sheets keep their words whole and their action in reach', async () => {
  const person = await open(await busySeeker(), '', {
    viewport: WINDOWS[320],
    prepare: doubleText,
  });
  const faults = [];
  for (const [name, action, way] of STEPS_AND_SHEETS) {
    for (const move of way) await (typeof move === 'function' ? move(person) : person.press(move));
    await person.control(action).click({ trial: true });
    await person.look(`large-text/step-${name}`);
    faults.push(...(await spoiltWords(person.page)).map((fault) => `${name}: ${fault}`));
  }
  assert.deepEqual(faults, []);
  assert.equal(await person.text('Receipts').evaluate(({ style }) => style.fontSize), '24px');
});

test('with motion on, a stepped form and its sheet come to rest and can be used', async () => {
  const payer = await server.signIn();
  await payAndSettle(server, payer);
  const person = await open(payer, 'pay', { reducedMotion: 'no-preference' });
  await person.press('Pay again');
  await fillCard(person);
  await person.press('Review');
  const step = person.page.locator('[style*="animation-name"]', {
    hasText: 'Twenty thousand rupees',
  });
  const atRest = await step.evaluate(async (element) => {
    await Promise.all(element.getAnimations().map(({ finished }) => finished));
    const { opacity, transform } = getComputedStyle(element);
    return { opacity, transform };
  });
  assert.deepEqual(atRest, { opacity: '1', transform: 'none' });

  await person.press('Pay ₹20,300');
  await person.press('Yes, pay again');
  await person.seesNo('Pay a second time?');
  await person.sees('Paid');
  assert.equal((await payer.get('/payments')).items.length, 2);
});
