import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '#domain/basics/time.js';
import { CHECK_TAKES, SLOW_ACCOUNTS } from '../../dev/gateway/payees.js';
import { startBrowser } from '../support/browser.js';
import { fillBank, review } from '../support/pay-screen.js';
import { addPayee } from '../support/payments.js';

const { server, open } = await startBrowser();
server.services.gateway.payeeNeeds = ['phone', 'pan'];

const IDENTITY = { phone: '9123456789', pan: 'ABCPE1234F' };

test('a payer gives a phone and PAN, waits for the bank, and then pays', async () => {
  const person = await open(await server.signIn(), 'pay?category=rent');
  await person.fill('Landlord’s name', 'Test Landlord');
  await fillBank(person, SLOW_ACCOUNTS.accepted);
  await person.press('Continue');
  await person.sees('Enter the PAN');
  await person.look('payees-identity');
  await person.fill('Their mobile number', '91234 56789');
  await person.fill('Account holder’s PAN', 'abcpe1234f');
  await person.press('Continue');
  await person.sees('The bank is checking this account');
  await person.look('payees-being-checked');

  await server.moveClockBy(CHECK_TAKES);
  await review(person, '20000');
  await person.press('Pay ₹20,300');
  await person.sees('Paid');
  assert.doesNotMatch(await person.page.evaluate(() => JSON.stringify(localStorage)), /ABCPE/i);
});

test('saved payees say where they stand, and a refusal leads to the form', async () => {
  const payer = await server.signIn();
  await addPayee(payer, { ...IDENTITY, name: 'Wrong Name', accountNo: SLOW_ACCOUNTS.refused });
  await server.moveClockBy(CHECK_TAKES);
  await addPayee(payer, { ...IDENTITY, accountNo: SLOW_ACCOUNTS.accepted });
  const person = await open(payer, 'pay');
  for (const words of ['Being checked', /name does not match/]) await person.sees(words);
  await person.seesNo('Pay again');
  await person.look('payees-saved');

  await person.visit('inbox');
  await person.tap(person.text('A payee was refused'));
  await person.sees('The bank refused this payee');
  await person.look('payees-refused');
  await person.press('Enter other details');
  await person.sees('As on their bank account');
});

test('an owner sees their account being checked, and then refused', async () => {
  const owner = await open(await server.signIn(), 'payouts');
  await owner.press('Add payout account');
  await fillBank(owner, SLOW_ACCOUNTS.refused);
  await owner.fill('Account holder’s PAN', IDENTITY.pan);
  await owner.press('Save account');
  await owner.sees('The bank is checking this account');
  await owner.look('payees-payout-pending');
  await server.moveClockBy(CHECK_TAKES);
  await owner.sees('The bank refused this account');
});

test('a landlord pastes a UPI ID, changes it with a fresh code, and removes it', async () => {
  const client = await server.signIn();
  const landlord = await open(client, 'payouts');
  await landlord.press('Add UPI ID');
  await landlord.fill('UPI ID', 'meera@gmail.com');
  await landlord.press('Save UPI ID');
  await landlord.sees(/looks like an email address/);
  await landlord.look('payees-upi-sheet');
  await landlord.fill('UPI ID', 'UPI ID: Meera@OkAxis');
  await landlord.press('Save UPI ID');
  await landlord.sees('meera@okaxis');

  await server.moveClockBy(20 * MINUTE);
  await landlord.press('Change UPI ID');
  await landlord.fill('UPI ID', '91234 56789@ybl');
  await landlord.press('Save UPI ID');
  await landlord.sees('Confirm that it is you');
  await landlord.fill('Code', await server.codeSentTo(client.user.phoneE164));
  await landlord.sees('9123456789@ybl');
  await landlord.seesNo('Change your UPI ID');
  await landlord.look('payees-upi-waiting');

  await landlord.press('Remove UPI ID');
  await landlord.press('Yes, remove');
  await landlord.seesNo('meera@okaxis');
  await landlord.sees('Stop this change');
});
