import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { formatMonth, fromIst } from '#domain/basics/time.js';
import { CREDIT_CARD } from '../../dev/gateway/cards.js';
import { requestAgreement, uploadAgreement } from '../support/agreements.js';
import { startBrowser } from '../support/browser.js';
import { addPayee, addPayoutAccount } from '../support/payments.js';
import { TENANCY_TERMS, firstOfMonth } from '../support/tenancies.js';

const { server, open } = await startBrowser();

async function payByCard(person, amount) {
  if (amount) await person.fill('Amount', amount);
  await person.fill('Credit card number', CREDIT_CARD.number);
  await person.fill('Expiry', CREDIT_CARD.expiry);
  await person.fill('CVV', CREDIT_CARD.cvv);
  await person.press('Review');
  await person.press(/^Pay ₹/);
  await person.control('Share receipt').waitFor();
  await person.press('Back');
}

test('a tenant alone starts from an agreement, catches up, pays a saved payee and renews', async () => {
  const member = await server.signIn();
  await addPayee(member);
  const agreement = await requestAgreement(member, { startDate: await firstOfMonth(server, -10) });
  await uploadAgreement(await server.newStaff(), agreement);
  const person = await open(member, `agreements/${agreement.id}`);
  await person.press('Start tenancy');
  await person.press('Tenant');
  await person.sees('Already paid?');
  await person.look('tenancies-book-late-start');
  await person.press('Pay rent for');
  await person.sees('Test Landlord');
  await person.look('tenancies-pay-saved');
  await person.press('Test Landlord');
  await payByCard(person);
  await person.press('Record earlier months');
  await person.press('UPI');
  await person.press(/^Record \d+ months/);
  await person.seesNo('Already paid?');

  await person.press('Receipts');
  await person.press('Add PAN');
  await person.fill('Landlord’s PAN', 'ABC123');
  await person.press('Save PAN');
  await person.sees(/^A PAN has five letters/);
  await person.fill('Landlord’s PAN', 'abcpe1234f');
  await person.press('Save PAN');
  await person.sees('ABCPE1234F');
  await person.press('Renew');
  await person.fill('Monthly rent', '26,500');
  await person.press('Start new term');
  await person.sees('₹26,500 / month');
  await person.goOffline();
  await person.page.getByRole('button', { name: /^Pay rent for/, disabled: true }).waitFor();
  await person.look('tenancies-book-offline');
});

test('a tenant and a landlord keep one book for eleven months, and see the same totals', async () => {
  const year = (await server.now()).getUTCFullYear() + 1;
  const clients = {};
  let tenant, landlord;

  /** Moves to a day, where both sign in afresh if their tokens have run out. */
  async function reach(day, screenPath) {
    await server.moveClockTo(fromIst(`${year}-${day}`, '10:00'));
    if ((await clients.tenant?.request('GET', '/me'))?.status === 200) return;
    await Promise.all([tenant?.page.close(), landlord?.page.close()]);
    clients.tenant = await server.signIn({ phone: '+919811100007', name: 'Seeker 7' });
    clients.landlord = await server.signIn({ phone: '+919811100012', name: 'Owner 12' });
    [tenant, landlord] = await Promise.all(
      Object.values(clients).map((client) => open(client, screenPath)),
    );
  }

  await reach('01-28', 'tenancies');
  await addPayoutAccount(clients.landlord, { name: 'Owner 12' });
  await tenant.sees('No tenancies yet');
  await tenant.look('tenancies-list-empty');
  await tenant.press('Add tenancy');
  await tenant.fill('Landlord’s full name', 'Owner 12');
  await tenant.fill('Tenant’s full name', 'Seeker 7');
  await tenant.fill('Address', TENANCY_TERMS.address);
  await tenant.look('tenancies-form');
  await tenant.fill('Monthly rent', '31k');
  await tenant.fill('Deposit', '1 lakh');
  await tenant.fill('Start date', `${year}-02-01`);
  await tenant.press('Open rent book');
  await tenant.press('Invite your landlord');
  await tenant.fill('Their mobile number', '98111 00012');
  await tenant.fill('Repeat the number', '98111 00021');
  await tenant.press('Send invitation');
  await tenant.sees('The two numbers differ');
  await tenant.look('tenancies-invite');
  await tenant.fill('Repeat the number', '+91 9811100012');
  await tenant.press('Send invitation');
  await landlord.press(/Seeker 7 invites you/);
  await landlord.sees('Invitation');
  await landlord.look('tenancies-invitation');
  await landlord.press('Accept');
  await tenant.press('Terms');
  await tenant.sees('Shared with Owner 12');
  await tenant.look('tenancies-terms');
  const path = `tenancies/${(await clients.tenant.get('/tenancies')).items[0].id}`;

  await tenant.visit('');
  await tenant.sees(`Next rent due 1 Feb ${year}`);
  await tenant.look('tenancies-home');
  await tenant.press('Pay rent for Feb');
  await tenant.sees('We have not verified this landlord');
  await tenant.sees('Owner 12');
  await tenant.look('tenancies-pay-first');
  await tenant.press('Continue');
  await payByCard(tenant);
  await tenant.press(`Next rent due 1 Mar ${year}`);

  async function payFor(month, amount) {
    await tenant.press(`Pay rent for ${formatMonth(`${year}-${month}`)}`);
    await tenant.press('Continue');
    await payByCard(tenant, amount);
  }

  await reach('03-01', path);
  await payFor('03', '20,000');
  await landlord.sees('Part paid');
  await tenant.look('tenancies-book-part-paid');
  await tenant.press(`Mar ${year}`);
  await tenant.press('Record a payment');
  await tenant.press('Cash');
  await tenant.look('tenancies-record');
  await tenant.press('Save entry');
  await landlord.sees('Waiting for you');
  await landlord.look('tenancies-waiting');
  await landlord.press('Confirm ₹11,000');
  await tenant.sees('Recorded by the tenant, confirmed by the landlord');
  await tenant.look('tenancies-month');
  await tenant.press('Back');

  await reach('04-03', path);
  await payFor('04');
  const [april] = (await clients.tenant.get('/payments')).items;
  await (
    await server.newStaff()
  ).post(`/staff/payments/${april.id}/refund`, { reason: 'Wrong card' });
  await tenant.field('Overdue: ₹31,000').waitFor();
  await landlord.press('Back');
  await landlord.field('Overdue: ₹31,000').waitFor();
  await landlord.look('tenancies-landlord');

  for (const month of ['04', '05', '06', '07', '08', '09', '10', '11']) {
    await reach(`${month}-16`, path);
    await payFor(month);
  }
  await tenant.press('Ending');
  await tenant.press('Give notice');
  await tenant.look('tenancies-notice');
  await tenant.press('Confirm notice');
  await landlord.sees(`The tenant gave notice. The last day is 15 Dec ${year}.`);
  await tenant.press('Book');
  await reach('12-16', path);
  await tenant.sees('₹0 of ₹15,000');
  await payFor('12');

  await landlord.sees('Relist the property');
  await landlord.press('Ending');
  await landlord.press('Add a deduction');
  await landlord.fill('Amount', '8k');
  await landlord.fill('What it is for', 'Painting');
  await landlord.press('Save entry');
  await landlord.sees('₹92,000');
  await landlord.press('Record its return');
  await landlord.press('Save entry');
  await tenant.press('Ending');
  await tenant.text('Deposit returned').scrollIntoViewIfNeeded();
  await tenant.sees(/Painting$/);
  await tenant.look('tenancies-deposit');

  await tenant.field('Paid: ₹3,25,000').waitFor();
  await landlord.field('Collected: ₹3,25,000').waitFor();
  for (const person of [tenant, landlord]) {
    await person.field('Overdue: ₹0').waitFor();
    await person.sees('−₹92,000');
    await person.press('Receipts');
  }
  await landlord.look('tenancies-receipts');
  await tenant.press(`April ${year} to`);
  await tenant.page.frameLocator('iframe:visible').getByLabel('Page 1 of 10').waitFor();
  const downloading = landlord.page.waitForEvent('download');
  await landlord.press('Export ledger');
  assert.match(readFileSync(await (await downloading).path(), 'utf8'), /Refund,,,31000/);
});
