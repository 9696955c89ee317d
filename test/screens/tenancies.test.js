import { screen } from '@testing-library/react-native';
import { formatMonth } from '#domain/basics/time.js';
import { CREDIT_CARD } from '../../dev/gateway/cards.js';
import { requestAgreement, uploadAgreement } from '../support/agreements.js';
import { addPayee, addPayoutAccount } from '../support/payments.js';
import { addTenancy, firstOfMonth, letHome, shareTenancy } from '../support/tenancies.js';
import {
  control,
  fill,
  launch,
  pickDate,
  press,
  relaunch,
  sees,
  server,
  staff,
} from './support/phone.js';

const twoPeople = async () => [await server.signIn(), await server.signIn()];
const statusOf = async (client, { path }) => (await client.request('GET', path)).status;

const invite = (landlord, tenant) =>
  addTenancy(server, landlord, {
    role: 'landlord',
    termMonths: 3,
    otherPhone: tenant.user.phoneE164,
  });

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

test('a tenant accepts an invitation, is warned, and pays another account than the usual', async () => {
  const [landlord, tenant] = await twoPeople();
  await addPayoutAccount(landlord);
  const payee = await addPayee(tenant, { name: 'Family Account' });
  const { id, months } = await invite(landlord, tenant);
  await launch(tenant, `tenancies/${id}`);
  await press('Accept');
  await press(/^Pay rent for/);
  await sees('We have not verified this landlord');
  await sees('Test Landlord');

  await press('Pay another account');
  await sees('Pay the usual account');
  expect(screen.queryByText('Test Landlord')).toBeNull();
  await press(/^Family Account/);
  await fill('Credit card number', CREDIT_CARD.number);
  await fill('Expiry', CREDIT_CARD.expiry);
  await fill('CVV', CREDIT_CARD.cvv);
  await press('Review');
  await press('Pay ₹20,300');
  await sees('Cashback earned');
  expect((await tenant.get('/payments')).items).toMatchObject([
    { payeeId: payee.id, tenancyId: id, month: months[0].month },
  ]);
  expect((await landlord.get('/me/received')).items).toEqual([]);
});

test('an invitation is declined, and its sender can see that', async () => {
  const [landlord, tenant] = await twoPeople();
  const tenancy = await invite(landlord, tenant);
  await launch(tenant, `tenancies/${tenancy.id}`);
  await press('Decline');
  await press('Yes, decline');
  await sees('Invitation declined');
  await sees('Home');
  expect((await landlord.get(tenancy.path)).invitation.status).toBe('declined');
  expect(await statusOf(tenant, tenancy)).toBe(404);
});

test('the wrong person is removed, an invitation withdrawn and the tenancy deleted', async () => {
  const [tenant, other] = await twoPeople();
  const tenancy = await shareTenancy(server, tenant, other, { termMonths: 3 });
  const invitations = async () => (await other.get('/me/rent-agenda')).invitations;
  await launch(tenant, `tenancies/${tenancy.id}`);
  await press('Terms');
  await press('Wrong person? Remove them');
  await press('Yes, remove');
  await press('Invite your landlord');
  expect(await statusOf(other, tenancy)).toBe(404);

  await fill('Their mobile number', other.user.phoneE164);
  await fill('Repeat the number', other.user.phoneE164);
  await press('Send invitation');
  await sees('Waiting for your landlord');
  expect(await invitations()).toHaveLength(1);
  await press('Withdraw invitation');
  await sees('Share this rent book');
  expect(await invitations()).toHaveLength(0);

  await press('Delete tenancy');
  expect(await statusOf(tenant, tenancy)).toBe(200);
  await press('Yes, delete it');
  await sees('Tenancy deleted');
  await sees('Home');
  expect(await statusOf(tenant, tenancy)).toBe(404);
});

test('tax withheld is recorded against a month, under the recorder’s name, and taken back', async () => {
  const tenant = await server.signIn();
  const { id, path, months } = await addTenancy(server, tenant);
  await launch(tenant, `tenancies/${id}/${months[0].month}`);
  await press('Record a payment');
  await press('Tax withheld (TDS)');
  await fill('Amount', '400');
  await press('Save entry');
  await sees('Recorded by the tenant, not confirmed by the landlord');
  await sees('₹19,600');

  await press('Take back ₹400');
  await press('Yes, take it back');
  await sees('Correction');
  expect(screen.queryByText('Take back')).toBeNull();
  expect((await tenant.get(path)).months[0].left).toBe(20_000);
});

test('notice sets the last day and opens the deposit’s statement, until it is withdrawn', async () => {
  const tenant = await server.signIn();
  const { id, path, endDate } = await addTenancy(server, tenant, { termMonths: 3 });
  await launch(tenant, `tenancies/${id}`);
  await press('Ending');
  await press('Give notice');
  await press('Confirm notice');
  await sees(/^You gave notice/);
  await sees('Add a deduction');

  await press('Withdraw notice');
  await press('Yes, withdraw it');
  await sees('Give notice');
  expect(await tenant.get(path)).toMatchObject({ noticeOn: null, endDate });
});

test('Relist opens the listing that an ended tenancy came from, or else a new one', async () => {
  const landlord = await server.signIn();
  const terms = { startDate: await firstOfMonth(server, -4), termMonths: 3 };
  const listingId = await server.addListing(landlord, { type: 'shop', rooms: undefined });
  await landlord.post(`/listings/${listingId}/close`);
  const agreement = await requestAgreement(landlord, { ...terms, listingId });
  await uploadAgreement(staff, agreement);
  const listed = await landlord.post(`/agreements/${agreement.id}/tenancy`, { role: 'landlord' });
  const typed = await addTenancy(server, landlord, { ...terms, role: 'landlord' });

  const app = await launch(landlord, `tenancies/${listed.id}`);
  await press('Relist the property');
  await sees('Edit property');
  expect(await control(/^Shop/, { checked: true })).toBeTruthy();
  app.unmount();

  await relaunch(`tenancies/${typed.id}`);
  await press('Relist the property');
  await sees('Post property');
});

test('a proposal made on terms that have since changed is refused, and one from the other side declined', async () => {
  const { tenant, landlord, tenancy, path, agree } = await letHome(server);
  const from = tenancy.months[2].month;
  await landlord.post(`${path}/changes`, { kind: 'deposit', amount: 5000 });
  await launch(tenant, `tenancies/${tenancy.id}`);
  await press('More');
  await press('Change the terms');
  await press('New due day');
  await fill('Rent due on day', '5');
  await agree({ kind: 'rent', from, rent: 22_000 });
  await press('Send proposal');
  await sees(/^The terms have changed since/);

  await press('Terms');
  await sees(`Rent from ${formatMonth(from)}`);
  await press('Decline');
  await sees('Declined');
  expect((await tenant.get(path)).changes.map(({ status }) => status)).toEqual([
    'declined',
    'accepted',
  ]);
});

test('the inbox offers answers only for the entries that still wait', async () => {
  const { tenant, landlord, path, record } = await letHome(server);
  for (const amount of [100, 200, 300]) await record(tenant, 0, { amount });
  const [confirmed, takenBack] = (await tenant.get(path)).entries;
  await landlord.post(`${path}/entries/${confirmed.id}/confirm`);
  await tenant.post(`${path}/entries/${takenBack.id}/reverse`);
  await launch(landlord, 'inbox');
  await control('Confirm ₹300');
  expect(screen.getAllByText('Confirm')).toHaveLength(1);

  await press('Dispute ₹300');
  await fill('What is wrong', 'It never came');
  await press('Send dispute');
  await sees('Disputed');
  expect((await tenant.get(path)).totals).toMatchObject({ paid: 100, disputed: 300 });
});

test('co-tenants are named, and asked whose receipt is wanted', async () => {
  const { tenant, tenancy, path, record } = await letHome(server);
  await record(tenant, 0);
  await launch(tenant, `tenancies/${tenancy.id}`);
  await press('Receipts');
  await press('Add co-tenants');
  await fill('Name 2', 'Seeker 8');
  await fill('Share 2 (%)', '100');
  await press('Save names');
  await sees(/^The shares must add up to 100%/);
  await fill('Share 2 (%)', '40');
  await press('Save names');
  await sees('Seeker 7, Seeker 8');
  await press(/^April/);
  await sees('Seeker 8’s share');
  expect((await tenant.get(path)).coTenants[1]).toEqual({ name: 'Seeker 8', share: 40 });
});
