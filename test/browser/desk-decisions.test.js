import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, later } from '#domain/basics/time.js';
import { choosePdf, pdfSaying, requestAgreement, uploadAgreement } from '../support/agreements.js';
import { LOAN, QUOTE, REASON, book, bookingIn, providerIn, slotIn } from '../support/bookings.js';
import { startBrowser } from '../support/browser.js';

const { server, open } = await startBrowser();
const [staff, colleague] = [await server.staff(), await server.staff(1)];
const customer = await server.signIn();
const cast = { customer, staff };

const requote = ({ id }, quote) =>
  colleague.post(`/staff/bookings/${id}/quote`, { ...QUOTE, quote });
const stored = ({ id }) => staff.get(`/staff/bookings/${id}`);

for (const [button, answer] of [
  ['Accept', 'Yes, accept'],
  ['Decline', 'Yes, decline'],
]) {
  test(`${button} does not decide on a quote that replaced the one it asked about`, async () => {
    const booking = await requote(await book(customer), 500);
    const person = await open(customer, `bookings/${booking.id}`);
    await person.press(button);
    await requote(booking, 5000);
    await person.sees('This quote has just changed');
    await person.press(answer);
    await person.sees('A new quote has just been sent. Check it first.');
    await person.look('services-quote-changed');

    await person.press('Accept');
    await person.sees('Accept the quote of ₹5,000?');
    await person.look('services-quote-question');
    assert.equal((await stored(booking)).status, 'quoted');
    await person.press('Yes, accept');
    await person.sees('Agreed price');
  });
}

test('a quote replaces a colleague’s only after showing it, and takes a typed number', async () => {
  const booking = await book(customer);
  const desk = await open(staff, `staff/bookings/${booking.id}`);
  await desk.press('Quote');
  await desk.fill('Price', '700');
  await desk.fill('Provider', 'Provider 9');
  await desk.fill('Provider’s mobile number', '91234 56789');
  await desk.look('desk-quote-typed');
  await requote(booking, 900);
  await desk.press('Send quote');
  await desk.sees('A new quote has just been sent. Check it first.');
  await desk.sees('₹900');
  await desk.press('Send quote');
  await desk.sees(/Price: ₹900/);
  await desk.look('desk-quote-crossed');
  await desk.press('Go ahead anyway');
  await desk.sees('Quote sent');
  const { quote, providerPhone } = await stored(booking);
  assert.deepEqual([quote, providerPhone], [700, '+919123456789']);
});

test('a provider’s number does not pass to the next name that is typed', async () => {
  const booking = await bookingIn('confirmed', cast);
  await staff.post(`/staff/bookings/${booking.id}/assign`, {
    providerName: 'Provider 2',
    providerPhone: '9123456789',
  });
  const desk = await open(staff, `staff/bookings/${booking.id}`);
  await desk.press('More');
  await desk.press('Change provider');
  assert.equal(await desk.field('Provider’s mobile number').inputValue(), '+91 91234 56789');
  await desk.fill('Provider', 'Provider 3');
  await desk.press('Assign');
  await desk.sees('Provider assigned');
  assert.equal((await stored(booking)).providerPhone, null);
});

test('a new price does not bring back a number that has since been corrected', async () => {
  const provider = await staff.post(
    '/staff/providers',
    providerIn('Hebbal', { phone: '9123456789' }),
  );
  const booking = await book(customer);
  await staff.post(`/staff/bookings/${booking.id}/quote`, { ...QUOTE, providerId: provider.id });
  const desk = await open(staff, `staff/bookings/${booking.id}`);
  await desk.press('Replace quote');
  await desk.fill('Price', '700');
  await colleague.patch(`/staff/providers/${provider.id}`, { phone: '9123456798' });
  await desk.press('Send quote');
  await desk.sees('Quote sent');
  assert.equal((await stored(booking)).providerPhone, '+919123456798');
});

test('starting work asks first, and gives way to a request to cancel', async () => {
  const booking = await bookingIn('confirmed', cast);
  const desk = await open(staff, `staff/bookings/${booking.id}`);
  await desk.press('Start work');
  await customer.post(`/bookings/${booking.id}/request-cancellation`, REASON);
  await desk.sees('Cancellation requested');
  await desk.press('Yes, it has started');
  await desk.sees('The customer has asked to cancel. Answer that first.');
  await desk.press('More');
  await desk.sees('Keep booking');
  await desk.seesNo('Start work');
  assert.equal((await stored(booking)).status, 'confirmed');
});

test('the draft replaces an uploaded PDF only after a question, and never one unseen', async () => {
  const delivered = await uploadAgreement(staff, await requestAgreement(customer));
  const desk = await open(staff, `agreements/${delivered.id}`);
  await desk.press('Read draft');
  await desk.press('Replace with this draft');
  await desk.sees('Replace the delivered PDF?');
  await desk.look('agreements-replace-question');
  await uploadAgreement(colleague, delivered, pdfSaying('Newer'));
  await desk.press('Yes, replace it');
  await desk.sees('This request changed while you were reading');
  await desk.look('agreements-draft-changed');
  assert.deepEqual(await customer.get(delivered.pdfUrl), pdfSaying('Newer'));
});

test('Upload PDF leaves alone what a colleague delivered meanwhile', async () => {
  const request = await requestAgreement(customer);
  const desk = await open(staff, `agreements/${request.id}`);
  await choosePdf(desk, 'mine.pdf', pdfSaying('Mine'));
  const { pdfUrl } = await uploadAgreement(colleague, request, pdfSaying('Newer'));
  await desk.press('Deliver PDF');
  await desk.sees('This request has just changed. Check it first.');
  await desk.sees('View the delivered PDF');
  assert.deepEqual(await customer.get(pdfUrl), pdfSaying('Newer'));
});

test('a contacted loan is found on its shelf, and declining it asks first', async () => {
  const { id } = await customer.post('/loans', LOAN);
  await staff.post(`/staff/loans/${id}/contact`, { note: 'We will call you' });
  const desk = await open(staff, 'staff?queue=loans');
  await desk.press('Contacted');
  await desk.sees('₹40,00,000');
  await desk.look('desk-loans-contacted');
  await desk.press(/₹40,00,000/);
  await desk.fill('Lender’s response', 'Not approved');
  await desk.press('Declined');
  await desk.press('Not now');
  assert.equal((await customer.get(`/loans/${id}`)).status, 'contacted');
  await desk.press('Declined');
  await desk.press('Yes, mark it declined');
  await desk.sees('Nobody has been contacted');
  assert.equal((await customer.get(`/loans/${id}`)).status, 'declined');
});

test('a management quote is accepted after its call-back, with no new time', async () => {
  const slotStart = await slotIn(customer, 1);
  const booking = await bookingIn('quoted', cast, { category: 'property_management', slotStart });
  await server.moveClockTo(later(slotStart, HOUR));
  const person = await open(customer, `bookings/${booking.id}`);
  await person.press('Accept');
  await person.press('Yes, accept');
  await person.sees('Agreed price');
  assert.equal((await stored(booking)).slotStart, slotStart);
});
