import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '#domain/basics/time.js';
import { DEBIT_CARD } from '../../dev/gateway/cards.js';
import { startBrowser } from '../support/browser.js';
import { agree, startThread, usualTerms } from '../support/enquiries.js';
import { fillBank, fillCard, review } from '../support/pay-screen.js';
import { addPayee, addPayoutAccount, pay, payAndSettle, paymentsOf } from '../support/payments.js';
import { waitOutChanges } from '../support/waiting-changes.js';

const { server, open } = await startBrowser();

test('acceptance 7 and 8: a bad IFSC blocks, then rent of 20,000 costs 300 and earns 100', async () => {
  const person = await open(await server.signIn(), 'pay');
  await person.press('Rent');
  await person.fill('Landlord’s name', 'ಅನಿತಾ ರಾವ್');
  await fillBank(person, '0012 3456 7890', 'ABCD1234567');
  await person.press('Continue');
  await person.sees('The fifth character of an IFSC is a zero');
  await person.look('payments-payee-invalid');
  await person.fill('IFSC', ' hdfc0001234 ');
  await person.sees('HDFC Bank');
  await person.press('Continue');

  await fillCard(person, '20000');
  await person.look('payments-card-filled');
  await person.press('Review');
  await person.sees('Twenty thousand rupees');
  await person.look('payments-review-plain');
  await person.press('Pay ₹20,300');
  for (const words of ['Paid', '₹300', 'Cashback earned', '₹100']) await person.sees(words);
  await person.look('payments-receipt-paid');

  const stored = await person.page.evaluate(() =>
    JSON.stringify([localStorage, sessionStorage, history.state]),
  );
  assert.match(stored, /XXXXXXXX7890/);
  assert.doesNotMatch(stored, /4111 ?1111|0012 ?3456 ?7890|cvv\W|12\/60/);

  const [download] = await Promise.all([
    person.page.waitForEvent('download'),
    person.press('Share receipt'),
  ]);
  assert.match(download.suggestedFilename(), /^chaabi-receipt-.*\.pdf$/);
  await person.page.goBack();
  await person.press(/^Rewards: ₹100/);
  await person.sees('+₹100');
});

test('paying again warns of a duplicate and can use cashback, and a payee can be removed', async () => {
  const payer = await server.signIn();
  await payAndSettle(server, payer);
  const person = await open(payer, 'pay');
  await person.sees('Test Landlord');
  await person.look('payments-menu-saved');
  await person.press('Pay again');
  await review(person, '20k');
  await person.press('Use cashback');
  await person.look('payments-review-cashback');
  await person.press('Pay ₹20,200');
  await person.sees('Pay a second time?');
  await person.look('payments-review-duplicate');
  assert.equal((await paymentsOf(payer)).length, 1);
  await person.press('Yes, pay again');
  await person.sees('Paid');
  assert.equal((await paymentsOf(payer))[0].total, 20_200);

  await person.visit('pay');
  await person.press('Remove Test Landlord');
  await person.press('Yes, remove');
  await person.sees(/^Whoever you pay/);
  await person.press(/^Rewards/);
  await person.sees('Used on a card fee');
  await person.look('payments-rewards-filled');
});

test('a corrected payee replaces the wrong one, and a debit card fails with its reason', async () => {
  const payer = await server.signIn();
  const person = await open(payer, 'pay?category=education');
  await person.fill('Institution', 'Test School');
  await person.fill('Student ID', 'S-1');
  await person.press('Continue');
  await fillCard(person, '5000', DEBIT_CARD);
  await person.press('Back');
  await person.fill('Student ID', 'S-2');
  await person.press('Continue');
  await person.press('Review');
  await person.press('Pay ₹5,075');
  await person.sees('This is a debit card. Use a credit card.');
  await person.look('payments-receipt-failed');
  assert.deepEqual(
    (await payer.get('/payees')).items.map(({ reference }) => reference),
    ['S-2'],
  );

  await person.press('Try again');
  await review(person);
  await person.press('Pay ₹5,075');
  await person.sees('Paid');
});

test('an unknown outcome reads Checking until the server knows', async (t) => {
  const payer = await server.signIn();
  t.mock.method(server.services.gateway, 'charge', () => Promise.reject(new Error('No answer')));
  const person = await open(payer, `payments/${(await pay(payer)).id}`);
  await person.sees('Checking');
  await person.look('payments-receipt-checking');
  await server.moveClockBy(3 * MINUTE);
  await person.sees('Not charged');
});

test('acceptance 11: offline, Pay is disabled while history and receipts still read', async () => {
  const payer = await server.signIn();
  const society = await addPayee(payer, { category: 'maintenance', name: 'Test Society' });
  await pay(payer, { payeeId: society.id, amount: 3013 });
  await payAndSettle(server, payer);
  const person = await open(payer, 'pay');
  await person.press('History');
  await person.sees('₹3,013');
  await person.look('payments-history-filled');

  await person.goOffline();
  await person.visit('pay');
  await person.sees("You're offline");
  for (const name of ['Rent', 'Pay again']) assert.ok(await person.control(name).isDisabled());
  await person.look('payments-menu-offline');
  await person.press('History');
  await person.sees('₹3,013');
  await person.tap(person.page.getByRole('radio', { name: 'Rent' }));
  await person.seesNo('₹3,013');
  await person.press('Test Landlord');
  await person.sees('Cashback earned');
});

test('an owner adds a payout account, changes it under a payer’s review, and receives a token', async () => {
  const ownerClient = await server.signIn({ name: 'Test Owner' });
  const listingId = await server.addListing(ownerClient, { deposit: 100_000 });
  const owner = await open(ownerClient, 'payouts');
  await owner.sees('Nothing received yet');
  await owner.look('payments-payouts-empty');
  await owner.press('Add payout account');
  await fillBank(owner, '111122223333');
  await owner.look('payments-payout-account-filled');
  await owner.press('Save account');
  await owner.sees('HDFC Bank ••3333');

  const seeker = await open(
    await server.signIn(),
    `pay?listingId=${listingId}&category=token_deposit`,
  );
  await seeker.sees('This is not escrow');
  await seeker.look('payments-payee-token');
  await seeker.press('Continue');
  await review(seeker, '10000');

  await server.moveClockBy(20 * MINUTE);
  await owner.press('Change account');
  await fillBank(owner, '444455556666');
  await owner.press('Save account');
  await owner.sees('Confirm that it is you');
  await owner.look('payments-payout-account-code');
  await owner.fill('Code', await server.codeSentTo(ownerClient.user.phoneE164));
  await owner.sees('HDFC Bank ••6666');
  await owner.sees('Stop this change');
  await waitOutChanges(server);

  await seeker.press('Pay ₹10,150');
  await seeker.sees('HDFC Bank ••6666');
  for (const name of ['Continue', 'Review', 'Pay ₹10,150']) await seeker.press(name);
  await seeker.sees('Paid');
  await owner.visit('payouts');
  await owner.sees('₹10,000');
  await owner.look('payments-payouts-filled');
  await owner.press('Test User');
  await owner.sees('Ten thousand rupees');
  await owner.seesNo('Total');
});

test('the accepted seeker pays the token on a home that its owner has marked rented', async () => {
  const thread = await startThread(server);
  await addPayoutAccount(thread.owner);
  await agree(thread, 'offer', (await usualTerms(server)).offer);
  await thread.owner.post(`/listings/${thread.listingId}/close`);
  const person = await open(thread.seeker, `enquiries/${thread.id}`);
  await person.press('Pay token');
  for (const words of ['Not listed now', 'Agreed deposit']) await person.sees(words);
  await person.look('payments-payee-token-rented');
  await person.press('Continue');
  await review(person);
  await person.press('Pay ₹81,200');
  await person.sees('Paid');
});

test('a shop’s details come before its rent, which can go to typed details after a warning', async () => {
  const [owner, tenant] = [await server.signIn(), await server.signIn()];
  const listingId = await server.addListing(owner, { type: 'shop', rooms: null, areaSqft: 400 });
  const link = `pay?listingId=${listingId}&category=rent`;
  const person = await open(tenant, link);
  await person.sees('400 sq ft');
  await person.look('payments-payee-no-account');
  await person.press('Type their bank details');
  await person.press('I understand');
  await person.fill('Landlord’s name', 'Test Landlord');
  await fillBank(person, '777788889999');
  await person.press('Continue');
  await review(person);
  await person.press('Pay ₹30,450');
  await person.sees('Paid');
  assert.equal((await paymentsOf(tenant))[0].listingId, listingId);

  await person.visit(link);
  await person.press('Ask the owner');
  await person.page.waitForURL(/enquiries/);
  await addPayoutAccount(owner);
  await person.visit(link);
  await person.sees('The owner’s payout account');
});

test('staff find a payment by its payer’s number and refund it', async () => {
  const payer = await server.signIn();
  await payAndSettle(server, payer);
  const person = await open(await server.staff(), 'staff?queue=payments');
  await person.sees('No payment is stuck');
  await person.fill('Find a payment', payer.user.phoneE164);
  await person.press('Search payments');
  await person.sees('₹20,000');
  await person.look('payments-queue-found');
  await person.press('₹20,000');
  await person.press('Refund');
  await person.press('Paid twice');
  await person.look('payments-staff-reason');
  await person.press('Refund ₹20,300');
  await person.sees('Returned to the card in full');
  await person.look('payments-staff-refunded');
  assert.equal((await payer.get('/rewards')).balance, 0);
});
