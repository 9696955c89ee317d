import { LOAN, book, bookingIn, providerIn, slotIn } from '../support/bookings.js';
import { fill, launch, pickDate, press, sees, server, staff } from './support/phone.js';

test('a customer books 14:00 in India from another zone, and cancels', async () => {
  const customer = await server.signIn();
  const day = (await slotIn(customer, 3)).slice(0, 10);
  await launch(customer, 'services');
  await press(/Electrician/);
  await fill('Locality', 'Whitefield');
  await fill('Address', '12, 3rd Cross');
  await pickDate('Preferred date', day);
  await press('14:00');
  await press('Request quote');
  await press('Cancel booking');
  await press('Yes, cancel it');
  await sees('Cancelled');
  const [{ slotStart }] = (await customer.get('/bookings')).items;
  expect(slotStart).toBe(`${day}T08:30:00.000Z`);
});

test('a customer accepts a quote', async () => {
  const customer = await server.signIn();
  const { id } = await bookingIn('quoted', { customer, staff });
  await launch(customer, `bookings/${id}`);
  await press('Accept');
  await press('Yes, accept');
  await sees('Request cancellation');
});

test('an address is saved and removed', async () => {
  await launch(await server.signIn(), 'addresses');
  await press('Add address');
  await fill('Locality', 'Hebbal');
  await fill('Address', '4 Lake Road');
  await press('Save address');
  await press(/4 Lake Road/);
  await press('Remove address');
  await sees('No saved addresses');
});

test('a loan request is sent with consent', async () => {
  await launch(await server.signIn(), 'loans?amount=5000000');
  await sees('₹44,986 a month');
  await fill('Monthly income', '90k');
  await press(/with Sample Finance Ltd/);
  await press('Check eligibility');
  await sees('Submitted');
});

test('staff assign a listed provider', async () => {
  const { name } = await staff.post('/staff/providers', providerIn('Whitefield'));
  const { id } = await book(await server.signIn());
  await launch(staff, `staff/bookings/${id}`);
  await press('More');
  await press('Assign provider');
  await press(new RegExp(name));
  await press('Assign');
  await sees(/^Assigned by/);
});

test('staff work through the desk, its providers and its log', async () => {
  const customer = await server.signIn({ name: 'Borrower 1', cityId: 'faridabad' });
  const { id } = await customer.post('/loans', LOAN);
  await staff.post('/staff/providers', providerIn('Hebbal'));
  await launch(staff, 'staff?queue=loans&cityId=faridabad');
  await press('Providers');
  await press(/Plumbers of Hebbal/);
  await fill('Name', 'Provider 8');
  await press('Save provider');
  await sees('Provider 8');
  await press('Back');
  await sees('Borrower 1, Faridabad');

  await staff.post(`/staff/loans/${id}/contact`, { note: `Reference ${id}` });
  await press('Who did what');
  await press(new RegExp(id));
  await fill('Lender’s response', 'The amount is too high');
  await press('Declined');
  await press('Yes, mark it declined');
  await sees('Response recorded');
  expect((await customer.get(`/loans/${id}`)).status).toBe('declined');
});
