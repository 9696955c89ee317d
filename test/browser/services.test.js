import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, later } from '#domain/basics/time.js';
import { LOAN, book, bookingIn, placeIn, providerIn, slotIn } from '../support/bookings.js';
import { startBrowser } from '../support/browser.js';

const { server, open } = await startBrowser();
const staff = await server.staff();

const latestBooking = async (customer) => (await customer.get('/bookings')).items[0];

test('acceptance 10: a plumber 1 hour ahead is rejected, and 4 hours ahead at 10:00 is requested', async () => {
  const customer = await server.signIn();
  await server.moveClockTo(await slotIn(customer, 1, '09:00'));
  const person = await open(customer, 'services');
  await person.sees('Electrician');
  await person.look('services-grid');

  async function askForTenOClock() {
    await person.press('Plumber');
    await person.fill('Locality', 'Whitefield');
    await person.fill('Address', '12, 3rd Cross');
    await person.press('10:00');
    const answer = person.page.waitForResponse(
      (response) => response.request().method() === 'POST',
    );
    await person.press('Request quote');
    return (await answer).status();
  }

  assert.equal(await askForTenOClock(), 400);
  await person.sees('Choose a slot at least 3 hours from now');
  await person.look('services-form-too-soon');

  await server.moveClockTo(await slotIn(customer, 1, '06:00'));
  await person.visit('services');
  assert.equal(await askForTenOClock(), 201);
  await person.sees('Requested');
  await person.look('services-booking-requested');
  await person.press('Back');
  await person.press('My bookings');
  await person.sees(/10:00 IST/);
  await person.look('services-list');
  await person.visit('addresses');
  await person.sees(/12, 3rd Cross/);
});

test('a phone in Toronto books interiors for 14:00 IST at a saved address', async () => {
  const customer = await server.signIn();
  const person = await open(customer, 'addresses');
  await person.press('Add address');
  await person.fill('Name', 'Home');
  await person.fill('Locality', 'Hebbal');
  await person.fill('Address', '4 Lake Road');
  await person.look('services-address-form');
  await person.press('Save address');
  await person.sees(/4 Lake Road/);
  await person.look('services-addresses');

  await person.visit('services/interior');
  await person.press('Request consultation');
  await person.sees('Choose at least one room');
  await person.fill('Budget', '4.5 lakh');
  await person.press('Kitchen');
  await person.look('services-interiors');
  const day = (await slotIn(customer, 3)).slice(0, 10);
  await person.fill('Preferred date', day);
  await person.press('14:00');
  await person.goOffline();
  await person.sees("You're offline");
  assert.equal(await person.control('Request consultation').isDisabled(), true);
  await person.goOnline();
  await person.press('Request consultation');
  await person.sees('₹4,50,000');
  await person.sees(/14:00 IST/);
  const { slotStart, address } = await latestBooking(customer);
  assert.deepEqual([slotStart, address], [`${day}T08:30:00.000Z`, '4 Lake Road']);
});

test('an owner requests management for a listing', async () => {
  const owner = await server.signIn();
  const listingId = await server.addListing(owner);
  const person = await open(owner, `services/property_management?listingId=${listingId}`);
  await person.sees('This listing');
  await person.press('20:00');
  await person.look('services-management');
  await person.press('Request call-back');
  await person.sees('Requested');
  assert.equal((await latestBooking(owner)).listingId, listingId);
});

test('staff quote with the nearest provider, and the next item of their city opens', async () => {
  const customer = await server.signIn({ name: 'ಅನಿತಾ ರಾವ್' });
  await staff.post('/staff/providers', providerIn('Hadapsar', { cityId: 'pune' }));
  const { id } = await book(customer, placeIn('Baner', 'pune'));
  await book(staff, placeIn('Aundh', 'pune'));
  await book(customer, {
    ...placeIn('Wakad', 'pune'),
    category: 'cleaning',
    notes: 'Two balconies',
  });
  await server.moveClockBy(25 * HOUR);

  const desk = await open(staff, 'staff');
  await desk.press('Providers');
  await desk.sees('Plumbers of Hadapsar');
  await desk.press('Add provider');
  await desk.fill('Name', 'Provider 7');
  await desk.fill('Mobile number', '091234-56789');
  await desk.press('Plumber');
  await desk.select('City', 'Pune');
  await desk.look('desk-provider-form');
  await desk.fill('Locality', 'Aundh');
  await desk.fill('Address', 'Main Road');
  await desk.press('Save provider');
  await desk.sees('Provider 7');
  await desk.look('desk-providers');
  await desk.press('Back');

  await desk.press('Bookings');
  await desk.press('All cities');
  await desk.press('Pune');
  await desk.sees('3 overdue');
  await desk.sees('This is yours, so a colleague must handle it.');
  await desk.look('desk-bookings');
  await desk.press(/Baner, Pune/);
  await desk.sees('A tap drips');
  await desk.look('desk-booking');
  await desk.press('Quote');
  await desk.fill('Price', '1,250');
  await desk.press('Provider 7');
  await desk.look('desk-quote');
  await desk.press('Send quote');
  await desk.sees('Two balconies');
  await desk.press('More');
  await desk.press('Cancel booking');
  await desk.press('No provider is free at that time');
  await desk.press('Yes, cancel it');
  await desk.sees('2 waiting');
  await desk.visit('staff/activity');
  await desk.sees('Quoted by Staff One');
  await desk.sees(/, booked by /);
  await desk.sees(/^The provider Provider 7\s+\d/);
  await desk.look('desk-activity');
  const { quote, providerName } = await customer.get(`/bookings/${id}`);
  assert.deepEqual([quote, providerName], [1250, 'Provider 7']);
});

test('a customer accepts late with a new time, then asks to cancel', async () => {
  const customer = await server.signIn();
  const slotStart = await slotIn(customer, 1);
  const { id } = await bookingIn('quoted', { customer, staff }, { slotStart });
  await server.moveClockTo(later(slotStart, HOUR));
  const person = await open(customer, `bookings/${id}`);
  await person.sees('₹850');
  await person.look('services-booking-quoted');
  await person.press('Accept');
  await person.sees(/The quote of ₹850 holds/);
  await person.press('18:00');
  await person.look('services-booking-new-time');
  await person.press('Accept with this time');
  await person.sees('Agreed price');
  await person.press('Request cancellation');
  await person.press('I no longer need it');
  await person.press('Send request');
  await person.sees('Cancellation requested');

  await staff.post(`/staff/bookings/${id}/cancel`, { reason: 'Cancelled at your request' });
  await person.page.reload();
  await person.sees('Cancelled at your request');
  await person.look('services-booking-cancelled');
});

test('a loan request needs consent, and shows the lender’s response', async (t) => {
  const customer = await server.signIn();
  const person = await open(customer, 'loans?amount=5000000');
  await person.fill('Monthly income', String(LOAN.income));
  await person.sees('₹44,986 a month');
  await person.press('Check eligibility');
  await person.sees('Tick the box to let us share your details');
  await person.look('loans-form');
  await person.fill('Tenure (years)', '30');
  await person.sees('₹40,231 a month');
  await person.text('Repaid in all').scrollIntoViewIfNeeded();
  await person.look('loans-emi');
  await person.press(/with Sample Finance Ltd/);
  await person.press('Check eligibility');
  await person.sees('Waiting for Sample Finance Ltd to respond');

  const desk = await open(staff, 'staff?queue=loans');
  await desk.press(/₹50,00,000/);
  await desk.fill('Lender’s response', 'We will call you this week.');
  await desk.look('desk-loan');
  await desk.press('Contacted');
  await desk.sees('No loan requests waiting');

  await person.page.reload();
  await person.sees('We will call you this week.');
  await person.look('loans-response');

  const { config } = server.services;
  const { lenderName } = config;
  t.after(() => Object.assign(config, { lenderName }));
  config.lenderName = undefined;
  await person.page.reload();
  await person.sees('Loans are unavailable');
  await person.look('loans-unavailable');
});
