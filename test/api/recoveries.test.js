import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#domain/basics/time.js';
import { unusedPhone } from '../../dev/drivers/client.js';
import { dormantMember, holderOf, leaveUnused, lockOut } from '../support/dormancy.js';
import { startThread } from '../support/enquiries.js';
import { addPayoutAccount, addUpiId, tryToPay } from '../support/payments.js';
import { noticesOf, textsTo } from '../support/reports.js';
import { assertRefused, sortedStatuses, startServer } from '../support/server.js';
import { payRent, rentFor, shareTenancy } from '../support/tenancies.js';
import { newNumber, waitOutChanges } from '../support/waiting-changes.js';

const server = await startServer();
const [first, second] = [await server.staff(0), await server.staff(1)];

const CHECKED = { note: 'Their tenant knows the voice' };
const WHY = { reason: 'Seen the carrier’s letter' };
const AFRESH = { startAfresh: true };

const lookUp = ({ user }) => first.get(`/staff/numbers?phone=${user.phoneE164.slice(3)}`);
const propose = ({ user }, phone) =>
  first.request('POST', '/staff/recoveries', { ...CHECKED, userId: user.id, phone });
const clear = ({ user }) =>
  first.request('POST', '/staff/numbers/clear', { ...WHY, phone: user.phoneE164 });

test('it takes two different staff, and the person can tell how far they are', async () => {
  const member = await dormantMember(server);
  const { id, path, holder } = await lockOut(server, first, member);
  const progress = async () =>
    (await assertRefused(holder.tries(), 409, { code: 'in_recovery' })).message;
  assert.match(await progress(), /will ring this number by/);

  const twice = [first, first].map((staff) => staff.request('POST', `${path}/agree`, CHECKED));
  assert.deepEqual(sortedStatuses(await Promise.all(twice)), [200, 403]);
  assert.match(await progress(), /One of our team has agreed/);

  const ended = await second.post(`${path}/agree`, CHECKED);
  assert.deepEqual([ended.status, ended.checks, ended.phoneE164], ['given_back', null, null]);
  assert.equal((await textsTo(server, member, /given your account back/)).length, 1);
  assert.equal((await holder.signsIn()).user.id, member.user.id);
  assert.deepEqual(
    (await first.get(`/staff/activity?itemId=${id}`)).items.map(({ title }) => title),
    ['Agreed to by Staff Two', 'Agreed to by Staff One'],
  );
  await assertRefused(first.request('POST', `${path}/refuse`, WHY), 409);
});

test('the desk counts recoveries by city, and as overdue after 48 hours', async () => {
  await lockOut(server, first, await dormantMember(server, { cityId: 'pune' }));
  const count = async () => (await first.get('/staff/queues?cityId=pune')).recoveries;
  assert.deepEqual(await count(), { waiting: 1, overdue: 0 });
  await server.moveClockBy(48 * HOUR + MINUTE);
  assert.deepEqual(await count(), { waiting: 1, overdue: 1 });
});

test('a refusal gives no more tries, and leaves starting afresh', async () => {
  const member = await dormantMember(server);
  const { path, holder } = await lockOut(server, first, member);
  await first.post(`${path}/refuse`, WHY);

  assert.equal((await textsTo(server, member, /could not confirm.*\/app\/inbox$/)).length, 1);
  await assertRefused(holder.tries({ proof: { name: 'Test Owner' } }), 409, {
    code: 'recovery_refused',
  });
  assert.notEqual((await holder.signsIn(AFRESH)).user.id, member.user.id);
});

test('starting afresh withdraws the holder’s own request, but not the old owner’s', async () => {
  const { path, holder } = await lockOut(server, first, await dormantMember(server));
  await holder.signsIn(AFRESH);
  assert.equal((await first.get(path)).status, 'withdrawn');

  const member = await dormantMember(server);
  const { id } = (await propose(member, unusedPhone())).body;
  await (await holderOf(server, member)).signsIn(AFRESH);
  assert.equal((await second.post(`/staff/recoveries/${id}/agree`, CHECKED)).status, 'given_back');
});

test('staff find an account that was set aside, and give it back whole on another number', async () => {
  const { owner, seeker: tenant, path: threadPath } = await startThread(server);
  await addPayoutAccount(owner, { accountNo: '501000994321' });
  const tenancy = await shareTenancy(server, owner, tenant, { role: 'landlord' });
  await leaveUnused(server, owner);
  const newcomer = await (await holderOf(server, owner)).signsIn(AFRESH);

  assert.deepEqual(
    (await lookUp(owner)).accounts.map(({ id, standing }) => [id, standing]),
    [
      [newcomer.user.id, 'in_use'],
      [owner.user.id, 'set_aside'],
    ],
  );
  const phone = unusedPhone();
  await assertRefused(propose(newcomer, phone), 409, { code: 'account_in_use' });
  await assertRefused(propose(owner, tenant.user.phoneE164), 409, { code: 'number_unavailable' });
  const { id, checks } = (await propose(owner, phone)).body;
  assert.deepEqual(checks, {
    email: null,
    payoutName: 'Test Landlord',
    payoutBank: 'HDFC Bank',
    referees: [{ id: tenant.user.id, name: 'Test Seeker', phoneE164: tenant.user.phoneE164 }],
  });
  await assertRefused(propose(owner, unusedPhone()), 409, { code: 'in_recovery' });
  await assertRefused(first.request('POST', `/staff/recoveries/${id}/agree`, CHECKED), 403);
  await second.post(`/staff/recoveries/${id}/agree`, CHECKED);

  const back = await (await holderOf(server, { user: { phoneE164: phone } })).signsIn();
  assert.equal((await back.get(tenancy.path)).role, 'landlord');
  assert.equal((await tenant.get(threadPath)).closedFor, 'account_given_back');
  assert.equal((await noticesOf(tenant, 'party_given_back')).length, 1);
  await payRent(server, tenant, tenancy, 0);
  assert.equal((await lookUp(owner)).accounts.length, 1);
});

test('an account whose name was guessed can be taken from the guesser, whose payout account never starts', async () => {
  const member = await dormantMember(server);
  const guesser = await (await holderOf(server, member)).signsIn({ proof: { name: 'Test Owner' } });
  await addPayoutAccount(guesser);
  const phone = unusedPhone();
  await second.post(`/staff/recoveries/${(await propose(member, phone)).body.id}/agree`, CHECKED);

  await assertRefused(guesser.request('GET', '/me'), 401);
  const back = await server.signIn({ phone });
  assert.equal(back.user.id, member.user.id);
  await waitOutChanges(server);
  assert.equal((await back.get('/me/payout-account')).account, null);
});

for (const isOldNumberLost of [true, false]) {
  const means = isOldNumberLost ? 'a stolen token' : 'a code that was given away';
  test(`an account moved with ${means} is found by its old number, and its rent is held`, async () => {
    const [thief, tenant] = [await server.signIn(), await server.signIn()];
    await addPayoutAccount(thief);
    await addUpiId(thief);
    const tenancy = await shareTenancy(server, thief, tenant, { role: 'landlord' });
    await thief.post('/me/number', await newNumber(server, { isOldNumberLost }));
    await waitOutChanges(server);
    await server.confirm({ ...thief, user: await thief.get('/me') });
    await addPayoutAccount(thief);
    await waitOutChanges(server);
    const { account } = await thief.get('/me/payout-account');

    const { id, phoneE164: phone } = thief.user;
    assert.equal((await lookUp(thief)).accounts[0]?.id, id);
    await second.post(`/staff/recoveries/${(await propose(thief, phone)).body.id}/agree`, CHECKED);
    await assertRefused(thief.request('GET', '/me'), 401);
    assert.equal((await server.signIn({ phone })).user.id, id);
    const rent = { ...rentFor(tenancy, 0), payoutAccountId: account.id };
    await assertRefused(tryToPay(tenant, rent), 409, { code: 'owner_unavailable' });
    assert.match((await noticesOf(tenant, 'rent_upi_id_changed'))[0].title, /was removed/);
  });
}

test('a block stays with the number until staff clear it', async () => {
  const { owner, seeker, listingId, path } = await startThread(server);
  await owner.post(`${path}/block`);
  await leaveUnused(server, seeker);
  const newcomer = await (await holderOf(server, seeker)).signsIn(AFRESH);
  await newcomer.patch('/me', { name: 'New Holder', cityId: 'pune' });
  const ask = (client) => client.request('POST', `/listings/${listingId}/enquiries`, {});
  await assertRefused(ask(newcomer), 409, { code: 'owner_unavailable' });
  assert.equal((await lookUp(seeker)).blockedBy, 1);

  assert.equal((await clear(seeker)).body.blockedBy, 0);
  await assertRefused(clear(seeker), 409);
  await server.moveClockBy(MINUTE);
  assert.equal((await ask(await (await holderOf(server, seeker)).signsIn())).status, 201);

  const phone = unusedPhone();
  await second.post(`/staff/recoveries/${(await propose(seeker, phone)).body.id}/agree`, CHECKED);
  await assertRefused(ask(await server.signIn({ phone })), 409, { code: 'owner_unavailable' });
});

test('a suspension stays with the number until staff clear it, and then with the old account', async () => {
  const broker = await server.signIn();
  await first.post(`/staff/listings/${await server.addListing(broker)}/suspend`, WHY);
  await assertRefused(clear(broker), 409, { code: 'account_in_use' });
  await leaveUnused(server, broker);
  for (const answer of [{}, AFRESH, { proof: { name: 'Test User' } }]) {
    await assertRefused((await holderOf(server, broker)).tries(answer), 403, { code: 'suspended' });
  }

  await clear(broker);
  assert.notEqual((await (await holderOf(server, broker)).signsIn()).user.id, broker.user.id);
  const { items } = await first.get('/staff/suspensions');
  assert.equal(items.find(({ userId }) => userId === broker.user.id).userPhone, null);
  await assertRefused(propose(broker, unusedPhone()), 409, { code: 'suspended' });
  await first.delete(`/staff/suspensions/${broker.user.id}`);
  assert.equal((await propose(broker, unusedPhone())).status, 201);
});

test('suspending an account that was set aside does not touch the number’s new holder', async () => {
  const owner = await server.signIn();
  const listingId = await server.addListing(owner);
  await leaveUnused(server, owner);
  const newcomer = await (await holderOf(server, owner)).signsIn(AFRESH);
  await first.post(`/staff/listings/${listingId}/suspend`, WHY);

  await newcomer.get('/me');
  assert.equal((await lookUp(owner)).isSuspended, false);
});

test('the number that an account left is forgotten after 90 days, or with the account', async () => {
  const [mover, leaver] = [await server.signIn(), await server.signIn()];
  for (const member of [mover, leaver]) await member.post('/me/number', await newNumber(server));
  await leaver.delete('/me');
  async function accountsOn({ user }) {
    const staff = await server.newStaff();
    return (await staff.get(`/staff/numbers?phone=${user.phoneE164.slice(3)}`)).accounts.length;
  }
  assert.equal(await accountsOn(leaver), 0);
  await server.moveClockBy(89 * DAY);
  assert.equal(await accountsOn(mover), 1);
  await server.moveClockBy(DAY);
  assert.equal(await accountsOn(mover), 0);
});
