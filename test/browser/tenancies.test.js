import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { addMonths } from '#domain/basics/months.js';
import { fromIst, istDate } from '#domain/basics/time.js';
import { CREDIT_CARD } from '../../dev/gateway/cards.js';
import { requestAgreement, uploadAgreement } from '../support/agreements.js';
import { startBrowser } from '../support/browser.js';
import { addPayee, addPayoutAccount, addUpiId } from '../support/payments.js';
import { TENANCY_TERMS, firstOfMonth } from '../support/tenancies.js';

const { server, open } = await startBrowser();

async function payByCard(person) {
  await person.fill('Credit card number', CREDIT_CARD.number);
  await person.fill('Expiry', CREDIT_CARD.expiry);
  await person.fill('CVV', CREDIT_CARD.cvv);
  await person.press('Review');
  await person.press(/^Pay ₹/);
  await person.control('Share receipt').waitFor();
  await person.press('Back');
}

async function exported(person, button) {
  const downloading = person.page.waitForEvent('download');
  await person.press(button);
  return readFileSync(await (await downloading).path(), 'utf8');
}

async function propose(person, change, fields) {
  await person.press('More');
  await person.press('Change the terms');
  await person.press(change);
  for (const [label, value] of Object.entries(fields)) await person.fill(label, value);
  await person.press('Send proposal');
  await person.sees('Your proposal waits for an answer');
}

async function accept(person, words) {
  await person.sees(words);
  await person.press('Accept');
  await person.press('Yes, accept it');
  await person.seesNo(words);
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

test('a tenant and a landlord keep one book for two years, and see the same totals', async () => {
  const first = (await server.now()).getUTCFullYear() + 1;
  const [second, third] = [first + 1, first + 2];
  const clients = {};
  let tenant, landlord;

  const reach = (day) => server.moveClockTo(fromIst(day, '10:00'));
  async function signInOn(day) {
    await reach(day);
    clients.tenant = await server.signIn({ phone: '+919811100007', name: 'Seeker 7' });
    clients.landlord = await server.signIn({ phone: '+919811100012', name: 'Owner 12' });
  }
  async function openBoth(screenPath) {
    const phone = { permissions: ['clipboard-read', 'clipboard-write'] };
    [tenant, landlord] = await Promise.all(
      Object.values(clients).map((client) => open(client, screenPath, phone)),
    );
  }
  /** Quiet months, in which a transfer every second month pays all that has fallen due. */
  async function liveUntil(lastDay, path) {
    await Promise.all([tenant.page.close(), landlord.page.close()]);
    for (let date = istDate(await server.now()); date < lastDay;) {
      [date] = [addMonths(date, 2), lastDay].sort();
      await signInOn(date);
      const amount = (await clients.landlord.get(`/${path}`)).totals.overdue;
      const transfer = { kind: 'outside', mode: 'bank_transfer', amount, date };
      await clients.landlord.post(`/${path}/entries`, transfer);
    }
    await openBoth(path);
  }

  await signInOn(`${first}-03-28`);
  await addPayoutAccount(clients.landlord, { name: 'Owner 12' });
  await addUpiId(clients.landlord, 'owner12@ybl');
  await openBoth('tenancies');
  await tenant.sees('No tenancies yet');
  await tenant.look('tenancies-list-empty');
  await tenant.press('Add tenancy');
  await tenant.fill('Landlord’s full name', 'Owner 12');
  await tenant.fill('Tenant’s full name', 'Seeker 7');
  await tenant.fill('Address', TENANCY_TERMS.address);
  await tenant.fill('Monthly rent', '30k');
  await tenant.fill('Deposit', '1 lakh');
  await tenant.fill('Start date', `${first}-04-01`);
  await tenant.fill('Term (months)', '24');
  await tenant.press('More terms');
  await tenant.fill('Yearly rise (%)', '5');
  await tenant.fill('Maintenance a month', '1000');
  await tenant.look('tenancies-form');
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
  await landlord.sees('5%');
  await landlord.look('tenancies-invitation');
  await landlord.press('Accept');
  await tenant.press('Terms');
  await tenant.sees('Shared with Owner 12');
  const path = `tenancies/${(await clients.tenant.get('/tenancies')).items[0].id}`;

  // April is paid by card, refunded, and paid again from Pay › Rent.
  await tenant.visit('');
  await tenant.sees(`Next rent due 1 Apr ${first}`);
  await tenant.look('tenancies-home');
  await tenant.press('Pay rent for Apr');
  await tenant.sees('We have not verified this landlord');
  await tenant.look('tenancies-pay-first');
  await tenant.press('Continue');
  await payByCard(tenant);
  await tenant.sees(`Next rent due 1 May ${first}`);

  await reach(`${first}-04-03`);
  const [april] = (await clients.tenant.get('/payments')).items;
  const staff = await server.newStaff();
  await staff.post(`/staff/payments/${april.id}/refund`, { reason: 'Wrong card' });
  await landlord.visit('');
  await landlord.sees('₹31,000 is overdue to you');
  await landlord.look('tenancies-landlord-home');
  await landlord.press('₹31,000 is overdue to you');
  await landlord.press(/₹31,000 overdue$/);
  await landlord.field('Overdue: ₹31,000').waitFor();
  await tenant.follow('pay?category=rent');
  await tenant.sees(`₹31,000 overdue since 1 Apr ${first}`);
  await tenant.look('tenancies-pay-choice');
  await tenant.press(/^Rent for Apr/);
  await tenant.press('Continue');
  await payByCard(tenant);
  await landlord.field('Overdue: ₹0').waitFor();

  // May has electricity, and a bill that is disputed.
  await landlord.press('More');
  await landlord.look('tenancies-menu');
  await landlord.press('Add electricity');
  await landlord.fill('Earlier reading', '4,120');
  await landlord.fill('New reading', '4298');
  await landlord.fill('Price of a unit', '8');
  await landlord.sees('₹1,424');
  await landlord.look('tenancies-electricity');
  await landlord.press('Add to the book');
  await landlord.press('More');
  await landlord.press('Add a bill');
  await landlord.fill('What it is for', 'Geyser repair');
  await landlord.fill('Amount', '1500');
  await landlord.press('Add to the book');
  await tenant.follow(`${path}/${first}-05`);
  await tenant.press('Dispute ₹1,500');
  await tenant.fill('What is wrong', 'It leaked before I came');
  await tenant.press('Send dispute');
  await tenant.sees('Disputed by the tenant');
  await tenant.look('tenancies-month');
  await landlord.sees('“It leaked before I came”');
  await landlord.look('tenancies-waiting');
  await landlord.press('Take back ₹1,500');
  await landlord.press('Yes, take it back');
  await tenant.sees('Correction');

  // The phone ends the app while the tenant is in their UPI app.
  const clipboard = () => tenant.page.evaluate(() => navigator.clipboard.readText());
  await tenant.press('Pay by UPI');
  await tenant.press('Copy UPI ID');
  await tenant.sees('UPI ID copied');
  assert.equal(await clipboard(), 'owner12@ybl');
  await tenant.press('Copy amount');
  await tenant.sees('Amount copied');
  assert.equal(await clipboard(), '32424');
  await tenant.look('tenancies-upi');
  await tenant.visit('');
  await tenant.sees('Did you pay ₹32,424 by UPI?');
  await tenant.look('tenancies-upi-question');
  await tenant.press('I paid');
  await tenant.sees(`Next rent due 1 Jun ${first}`);
  await landlord.follow('inbox');
  await landlord.sees(`Seeker 7 · UPI · 3 Apr ${first}`);
  await landlord.look('tenancies-inbox');
  await landlord.press('Confirm ₹32,424');
  await landlord.seesNo('Confirm');
  await tenant.follow(`${path}/${first}-05`);
  await tenant.sees('Recorded by the tenant, confirmed by the landlord');

  await liveUntil(`${third}-03-03`, path);
  await tenant.sees('₹31,500 / month');
  await tenant.look('tenancies-book-long');
  await propose(landlord, 'Stay on month to month', {
    [`New rent from Apr ${third}, if any`]: '34k',
  });
  await tenant.sees('Your landlord proposes a change');
  await tenant.look('tenancies-proposal');
  await accept(tenant, /^After its term the tenancy runs from month to month at ₹34,000/);

  // Notice would run into May, so the tenant asks for an earlier day.
  await reach(`${third}-04-05`);
  await Promise.all([tenant.visit(path), landlord.visit(path)]);
  await tenant.sees('Month to month');
  await propose(tenant, 'Agree a last day', { 'Last day': `${third}-04-15` });
  await accept(landlord, `The last day is 15 Apr ${third}, and rent stops with it.`);
  await tenant.sees('₹0 of ₹17,500');
  await tenant.press('Terms');
  await tenant.text('Changes').scrollIntoViewIfNeeded();
  await tenant.look('tenancies-terms');

  await landlord.press('Ending');
  await landlord.press('Take rent from the deposit');
  await landlord.press('Save entry');
  await landlord.sees('₹82,500');
  await landlord.press('Add a deduction');
  await landlord.fill('Amount', '8k');
  await landlord.fill('What it is for', 'Painting');
  await landlord.press('Save entry');
  await landlord.sees('₹74,500');
  await landlord.press('Record its return');
  await landlord.press('Save entry');
  await tenant.press('Ending');
  await tenant.text('Deposit returned').scrollIntoViewIfNeeded();
  await tenant.sees(/Painting$/);
  await tenant.look('tenancies-deposit');

  // Twelve months at ₹31,000 and twelve at ₹32,500, the electricity, and half a month at ₹35,000.
  await tenant.field('Paid: ₹7,80,924').waitFor();
  await landlord.field('Collected: ₹7,80,924').waitFor();
  for (const person of [tenant, landlord]) {
    await person.field('Overdue: ₹0').waitFor();
    await person.sees('−₹74,500');
    await person.press('Receipts');
    for (const rent of ['₹3,60,000 · 12 months', '₹3,78,000 · 12 months', '₹17,000 · 1 month']) {
      await person.sees(rent);
    }
  }
  await landlord.look('tenancies-receipts');
  await tenant.press(`April ${second} to`);
  await tenant.page.frameLocator('iframe:visible').getByLabel('Page 1 of 13').waitFor();
  assert.match(await exported(landlord, 'Export ledger'), /Refund/);
  await landlord.follow('tenancies?role=landlord');
  await landlord.press('Yearly statement');
  await landlord.press(new RegExp(`^${first}–`));
  await landlord.look('tenancies-statement');
  assert.match(await exported(landlord, 'Export statement'), /Total,,,360000,13424,0,360000,/);
});
