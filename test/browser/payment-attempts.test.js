import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '#domain/basics/time.js';
import { startBrowser } from '../support/browser.js';
import { faultyLine, review } from '../support/pay-screen.js';
import {
  addPayee,
  addPayoutAccount,
  chargesFor,
  pay,
  payAndSettle,
  paymentsOf,
  tryToPay,
} from '../support/payments.js';
import { assertRefused } from '../support/server.js';
import { addTenancy, letHome, rentFor } from '../support/tenancies.js';

const { server, open } = await startBrowser();

const REMINDER = 'Before you pay, check your last payment';
const amountsPaidBy = async (payer) => (await paymentsOf(payer)).map(({ amount }) => amount);

async function payAndLose(person, loses, button = /^Pay ₹/) {
  const line = await faultyLine(person, `${server.url}/payments`);
  line.loses = loses;
  await person.press(button);
  await person.sees('We have not heard back');
  line.loses = null;
  return line;
}

async function atReview(payer, amount = 4000) {
  const person = await open(payer, `pay?payeeId=${(await addPayee(payer)).id}&amount=${amount}`);
  await review(person);
  return person;
}

test('Retry sends what was sent, at the total that was shown, and charges once', async () => {
  const payer = await server.signIn();
  await payAndSettle(server, payer);
  const person = await atReview(payer, 30_000);
  await person.press('Use cashback');
  const line = await payAndLose(person, 'answer', 'Pay ₹30,350');
  line.loses = 'answer';
  await Promise.all([person.page.waitForResponse(/\/rewards/), person.press('Retry')]);
  await person.sees('We have not heard back');
  await person.sees('₹30,350');
  await person.look('payments-review-unanswered');

  line.loses = null;
  await person.press('Retry');
  await person.sees('Cashback earned');
  assert.deepEqual(line.sent, Array(3).fill(line.sent[0]));
  assert.equal((await chargesFor(server, ...(await paymentsOf(payer)))).length, 2);
  assert.equal((await payer.get('/rewards')).balance, 150);
  await person.press('Pay again');
  await review(person);
  await person.sees('Thirty thousand rupees');
  await person.seesNo('This is a new payment');
});

test('going back from a lost answer shows the payment, and another amount is a new one', async () => {
  const payer = await server.signIn();
  const person = await atReview(payer);
  await payAndLose(person, 'answer');
  await server.moveClockBy(11 * MINUTE);
  await person.press('Back');
  for (const words of [REMINDER, 'Paid', 'Four thousand rupees']) await person.sees(words);
  await person.look('payments-unseen-paid');

  await person.press('Start a new payment');
  await person.fill('Amount', '4500');
  await person.press('Review');
  await person.sees('This is a new payment');
  await person.seesNo('We have not heard back');
  await person.look('payments-review-new');
  assert.deepEqual(await amountsPaidBy(payer), [4000]);
  await person.press('Pay ₹4,568');
  await person.sees('Cashback earned');
  assert.deepEqual(await amountsPaidBy(payer), [4500, 4000]);
});

test('a review that lay beneath a later payment calls its next one new', async () => {
  const payer = await server.signIn();
  const person = await atReview(payer);
  await payAndLose(person, 'answer');
  for (const control of ['You paid', 'Pay again', 'Start a new payment'])
    await person.press(control);
  await review(person, '4500');
  await person.press('Pay ₹4,568');
  await person.sees('Cashback earned');
  await person.press('Back');
  await person.sees('Pay ₹4,060');
  await person.sees('This is a new payment');
});

test('rent that was paid unheard is no longer asked for', async () => {
  const { tenant: payer, tenancy } = await letHome(server);
  const person = await open(payer, `pay?tenancyId=${tenancy.id}&month=${tenancy.months[0].month}`);
  await person.press('Continue');
  await review(person, '5000');
  await payAndLose(person, 'answer');
  for (const control of ['Back', 'Start a new payment']) await person.press(control);
  await person.sees('₹15,000');

  await person.press('Continue');
  await review(person);
  await person.sees('This is a new payment');
  await payAndLose(person, 'answer');
  for (const control of ['Back', 'Start a new payment']) await person.press(control);
  await server.moveClockBy(MINUTE);
  await person.sees('This rent is already paid.');
  assert.deepEqual(await amountsPaidBy(payer), [15_000, 5000]);
});

test('a respelt school replaces one saved unheard, but not one that was paid unheard', async () => {
  const payer = await server.signIn();
  const person = await open(payer, 'pay?category=education');
  const savedNames = async () => (await payer.get('/payees')).items.map(({ name }) => name);
  async function name(school) {
    await person.fill('Institution', school);
    await person.press('Continue');
  }
  const line = await faultyLine(person, `${server.url}/payees`);
  line.loses = 'answer';
  await person.page.route('**/writes/*', (route) => route.abort());
  await person.fill('Student ID', 'S-1');
  await name('Tset School');
  await person.sees('The connection dropped. Try again.');
  line.loses = null;
  await name('Test School');
  await review(person, '4000');
  assert.deepEqual(await savedNames(), ['Test School']);

  await payAndLose(person, 'answer');
  for (const control of ['Back', 'Start a new payment', 'Back']) await person.press(control);
  await name('Test High School');
  await person.press('Review');
  await person.sees('This is a new payment');
  assert.deepEqual(await savedNames(), ['Test High School', 'Test School']);
  assert.deepEqual(await amountsPaidBy(payer), [4000]);
});

test('nothing starts until a lost request is called off, and then it cannot arrive late', async () => {
  const payer = await server.signIn();
  const person = await atReview(payer);
  const { sent } = await payAndLose(person, 'request');
  await person.goOffline();
  await person.press('Back');
  await person.sees(/^It may have gone through/);
  await person.seesNo('Start a new payment');
  await person.look('payments-unseen-offline');

  await person.goOnline();
  await person.sees('Nothing was charged');
  await person.look('payments-unseen-never-made');
  await assertRefused(tryToPay(payer, ...sent[0]), 409, { code: 'attempt_closed' });
  for (const control of ['Start a new payment', 'Review', 'Pay ₹4,060'])
    await person.press(control);
  await person.sees('Cashback earned');
  assert.deepEqual(await amountsPaidBy(payer), [4000]);
});

test('a refused first try is over at once, but a refused Retry leaves the first to be called off', async () => {
  const payer = await server.signIn();
  const { payeeId } = await payAndSettle(server, payer, { amount: 4000 });
  const person = await open(payer, `pay?payeeId=${payeeId}&amount=4000`);
  await review(person);
  for (const control of ['Pay ₹4,060', 'Don’t pay']) await person.press(control);
  await payAndLose(person, 'request');
  for (const control of ['Retry', 'Don’t pay']) await person.press(control);
  await person.sees('Nothing was charged');
  assert.deepEqual(await amountsPaidBy(payer), [4000]);
});

test('after a restart, every way into Pay shows the unseen payment until it is acknowledged', async () => {
  const [payer, owner] = [await server.signIn(), await server.signIn()];
  await addPayoutAccount(owner);
  const person = await atReview(payer);
  await payAndLose(person, 'answer');
  const [{ id, payeeId }] = await paymentsOf(payer);
  const ways = [
    `payeeId=${payeeId}`,
    'category=maintenance',
    `listingId=${await server.addListing(owner)}`,
    `tenancyId=${(await addTenancy(server, payer)).id}`,
    '',
  ];
  for (const way of ways) {
    await person.visit(`pay?${way}`);
    await person.sees(id);
  }
  await person.press('Done');
  await person.press('Pay');
  await person.sees('Saved payees');
});

test('a payment left at Checking is shown before the next one', async (t) => {
  t.mock.method(server.services.gateway, 'charge', () => Promise.reject(new Error('No answer')));
  const person = await atReview(await server.signIn());
  await person.press('Pay ₹4,060');
  await person.sees('Checking');
  await person.press('Close');
  await person.press('Pay');
  for (const words of [REMINDER, 'Do not pay again']) await person.sees(words);
});

test('rent whose payment is at Checking is not called paid', async (t) => {
  t.mock.method(server.services.gateway, 'charge', () => Promise.reject(new Error('No answer')));
  const payer = await server.signIn();
  const rent = rentFor(await addTenancy(server, payer), 0);
  await pay(payer, rent);
  const person = await open(payer, `pay?${new URLSearchParams(rent)}`);
  await person.sees('A card payment for this rent is still under way.');
});

test('an attempt stored by version 0.1 is shown, whether or not it was sent', async () => {
  const payer = await server.signIn();
  const { id, payeeId } = await pay(payer, { amount: 4000 }, 'sent');
  const outcomes = { sent: id, unsent: /you began a payment of ₹4,000/ };
  for (const [key, words] of Object.entries(outcomes)) {
    const attempt = { key, terms: JSON.stringify([{ payeeId }, 4000]), openedAt: Date.now() };
    const stored = JSON.stringify({
      session: JSON.stringify({ userId: payer.user.id, user: payer.user }),
      paymentAttempt: JSON.stringify(attempt),
      _persist: JSON.stringify({ version: 1, rehydrated: true }),
    });
    const prepare = (page) =>
      page.addInitScript((stored) => localStorage.setItem('persist:chaabi', stored), stored);
    await (await open(payer, 'pay', { prepare })).sees(words);
  }
});
