import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPhone } from '#domain/accounts/accounts.js';
import { HOUR } from '#domain/basics/time.js';
import { unusedPhone } from '../../dev/drivers/client.js';
import { startBrowser } from '../support/browser.js';
import { review } from '../support/pay-screen.js';
import { addPayoutAccount } from '../support/payments.js';
import { shareTenancy } from '../support/tenancies.js';
import { ASK_FOR, stopLinkTo, waitOutChanges } from '../support/waiting-changes.js';

const { server, open } = await startBrowser();

async function enterCodeSentTo(person, phone) {
  await person.sees(`Sent to ${formatPhone(phone)}`);
  await person.fill('Code', await server.codeSentTo(phone));
}

async function proveNumber(person, phone) {
  await person.fill('New mobile number', phone.slice(3));
  await person.press('Send code');
  await enterCodeSentTo(person, phone);
}

test('a change appears on another device’s Home, which stops it', async () => {
  const client = await server.signIn();
  const person = await open(client);
  await person.sees('Post Property');
  await ASK_FOR.payout_account(server, client);
  await person.sees('New payout account');
  await person.look('changes-home');
  await person.press('Stop this change');
  await person.press('Yes, stop it');
  await person.seesNo('New payout account');
  assert.deepEqual((await client.get('/me/changes')).changes, []);
});

test('the text’s link stops a change without signing in, but only at a tap', async () => {
  const client = await server.signIn();
  await ASK_FOR.number(server, client);
  const person = await open(server.nobody, `stop?k=${(await stopLinkTo(server, client)).key}`);
  await person.sees('Your account is about to move to a new number');
  await person.look('changes-link');
  assert.equal((await client.get('/me/changes')).changes.length, 1);
  await person.press('Stop this change');
  await person.sees('The change is stopped');
  await person.look('changes-link-stopped');
  assert.deepEqual((await client.get('/me/changes')).changes, []);
  await person.press('Open Chaabi');
  await person.sees('Send code');
});

test('a number changes at once with a code to each, after a taken one is refused', async () => {
  const [client, other, phone] = [await server.signIn(), await server.signIn(), unusedPhone()];
  await server.moveClockBy(HOUR);
  const person = await open(client, 'settings');
  await person.press('Change number');
  await person.look('changes-number');
  await proveNumber(person, other.user.phoneE164);
  await person.sees('Confirm that it is you');
  await person.look('changes-number-old-code');
  await enterCodeSentTo(person, client.user.phoneE164);
  await person.sees(/^That number already has an account/);

  await proveNumber(person, phone);
  await person.sees(`Your number is now ${formatPhone(phone)}`);
  await person.follow('profile');
  await person.sees(formatPhone(phone));
});

test('someone who cannot get the old number’s code says that it is lost, and waits', async () => {
  const [client, phone] = [await server.signIn(), unusedPhone()];
  await server.moveClockBy(HOUR);
  const person = await open(client, 'change-number');
  await proveNumber(person, phone);
  await person.sees('Confirm that it is you');
  await person.press('Close');
  await person.press('I have lost this number');
  await person.look('changes-number-lost');
  await person.press('Change number');
  await person.sees('Stop this change');
  await person.look('changes-number-waiting');
  await waitOutChanges(server);
  await person.sees(formatPhone(phone));
});

test('a landlord pauses payments during the wait, and the tenant confirms the new account', async () => {
  const [tenantClient, landlordClient] = [await server.signIn(), await server.signIn()];
  await addPayoutAccount(landlordClient);
  const { id } = await shareTenancy(server, tenantClient, landlordClient);
  await ASK_FOR.payout_account(server, landlordClient, { accountNo: '444455556666' });
  const landlord = await open(landlordClient, 'payouts');
  await landlord.press('Pause payments');
  await landlord.sees(/^Nobody can pay this account through Chaabi/);
  await landlord.look('changes-payouts-paused');
  const tenant = await open(tenantClient, `pay?tenancyId=${id}`);
  await tenant.sees('This owner has paused payments through Chaabi');
  await tenant.look('changes-pay-paused');

  await waitOutChanges(server);
  await landlord.seesNo('Pause payments');
  await tenant.sees(/^This account is new since/);
  await tenant.look('changes-pay-new-account');
  await tenant.press('Continue');
  await tenant.press('Not yet');
  await tenant.press('Continue');
  await tenant.look('changes-pay-confirm');
  await tenant.press('Yes, I have checked');
  await review(tenant);
  await tenant.press('Pay ₹20,300');
  await tenant.sees('XXXXXXXX6666');
  await tenant.sees('Paid');
});

test('staff find a customer’s change by their number, and stop it', async () => {
  const client = await server.signIn({ name: 'Test Owner' });
  await ASK_FOR.payout_account(server, client);
  await ASK_FOR.number(server, await server.signIn());
  const staff = await open(await server.staff(), 'staff?queue=changes');
  await staff.sees('New mobile number');
  await staff.look('changes-staff');
  await staff.fill('Find a change', client.user.phoneE164);
  await staff.press('Search changes');
  await staff.seesNo('New mobile number');
  await staff.press('Stop this change');
  await staff.press('You told us that this was not you');
  await staff.press('Yes, stop it');
  await staff.sees('No change found');
  assert.deepEqual((await client.get('/me/changes')).changes, []);
});
