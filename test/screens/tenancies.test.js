import { addPayoutAccount } from '../support/payments.js';
import { addTenancy, firstOfMonth } from '../support/tenancies.js';
import { fill, launch, pickDate, press, sees, server } from './support/phone.js';

test('a landlord enters a tenancy, and sees it at a glance', async () => {
  await launch(await server.signIn(), 'tenancies?role=landlord');
  await press('Add tenancy');
  await fill('Landlord’s full name', 'Owner 12');
  await fill('Tenant’s full name', 'Seeker 7');
  await fill('Address', 'Shop 7, Main Road');
  await fill('Monthly rent', '20k');
  await fill('Deposit', '0');
  await pickDate(/^Start date/, await firstOfMonth(server, -2));
  await press('Open rent book');
  await sees('Already paid?');
  await press('Back');
  await sees('Rent by month');
  await sees(/0,000 overdue$/);
});

test('a tenant accepts an invitation, and is warned before the first payment', async () => {
  const [landlord, tenant] = [await server.signIn(), await server.signIn()];
  await addPayoutAccount(landlord);
  const { id } = await addTenancy(server, landlord, {
    role: 'landlord',
    termMonths: 3,
    otherPhone: tenant.user.phoneE164,
  });
  await launch(tenant, `tenancies/${id}`);
  await press('Accept');
  await press(/^Pay rent for/);
  await sees('We have not verified this landlord');
  await sees('Test Landlord');
});

test('tax withheld is recorded against a month, under the recorder’s name', async () => {
  const tenant = await server.signIn();
  const { id, months } = await addTenancy(server, tenant);
  await launch(tenant, `tenancies/${id}/${months[0].month}`);
  await press('Record a payment');
  await press('Tax withheld (TDS)');
  await fill('Amount', '400');
  await press('Save entry');
  await sees('Recorded by the tenant, not confirmed by the landlord');
  await sees('₹19,600');
});

test('notice sets the last day and opens the deposit’s statement', async () => {
  const tenant = await server.signIn();
  const { id } = await addTenancy(server, tenant, { termMonths: 3 });
  await launch(tenant, `tenancies/${id}`);
  await press('Ending');
  await press('Give notice');
  await press('Confirm notice');
  await sees(/^You gave notice/);
  await sees('Add a deduction');
});
