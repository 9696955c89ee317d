import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#domain/basics/time.js';
import { dormantMember, holderOf, leaveUnused, recoveriesOf } from '../support/dormancy.js';
import { startThread } from '../support/enquiries.js';
import { addPayoutAccount, payAndSettle, tryToPay } from '../support/payments.js';
import { noticesOf, signInAgain, textsTo } from '../support/reports.js';
import { assertRefused, sortedStatuses, startServer } from '../support/server.js';
import { rentFor, shareTenancy } from '../support/tenancies.js';
import { ASK_FOR } from '../support/waiting-changes.js';

const server = await startServer();

const RIGHT = { name: 'test  OWNER', accountLast4: '4321' };
const AFRESH = { startAfresh: true };

async function landlordAndTenant() {
  const landlord = await server.signIn({ name: 'Test Owner' });
  const tenant = await server.signIn();
  await addPayoutAccount(landlord, { accountNo: '501000994321' });
  const tenancy = await shareTenancy(server, landlord, tenant, { role: 'landlord' });
  return { landlord, tenant, tenancy };
}

test('after 200 idle days a code alone opens nothing, and is kept for the proof', async () => {
  const { landlord } = await landlordAndTenant();
  await server.moveClockBy(200 * DAY);
  const holder = await holderOf(server, landlord);

  await assertRefused(holder.tries(), 409, { code: 'dormant_account' });
  await assertRefused(holder.tries({ proof: { name: RIGHT.name } }), 400);
  const back = await holder.signsIn({ proof: RIGHT });
  assert.equal(back.user.id, landlord.user.id);
  await assertRefused(holder.tries({ proof: RIGHT }), 400, { fields: { code: /wrong/ } });

  await server.moveClockBy(MINUTE);
  assert.equal((await (await holderOf(server, landlord)).tries()).status, 200);
});

test('nothing is asked before 90 days, of someone who kept using the app, or of an empty account', async () => {
  const [recent, active] = [await dormantMember(server), await server.signIn({ email: 'a@b.in' })];
  const empty = await server.signIn();
  await server.moveClockBy(80 * DAY);
  await active.get('/me');
  await server.moveClockBy(80 * DAY);
  await leaveUnused(server, recent, 89);

  for (const member of [recent, active, empty]) {
    assert.equal((await (await holderOf(server, member)).signsIn()).user.id, member.user.id);
  }
});

test('a shortlist, a thread or a listing is private enough', async () => {
  const { owner, seeker, listingId } = await startThread(server);
  const browser = await server.signIn();
  await browser.put(`/shortlist/${listingId}`);
  for (const member of [owner, seeker, browser]) {
    await leaveUnused(server, member, 90);
    await assertRefused((await holderOf(server, member)).tries(), 409, { code: 'dormant_account' });
  }
});

test('refusals tell neither which part was wrong nor whether there is a payout account', async () => {
  async function answersTo(member, proof) {
    await leaveUnused(server, member);
    const holder = await holderOf(server, member);
    const answers = [await holder.tries(), await holder.tries({ proof })];
    return answers.map(({ status, body: { error } }) => [
      status,
      error.code,
      error.message,
      error.fields,
    ]);
  }
  const wrongName = { ...RIGHT, name: 'Someone Else' };
  const expected = await answersTo(await dormantMember(server), wrongName);
  for (const proof of [wrongName, { ...RIGHT, accountLast4: '0000' }]) {
    assert.deepEqual(await answersTo((await landlordAndTenant()).landlord, proof), expected);
  }
});

test('without the code nobody learns of an account, uses its tries or sets it aside', async () => {
  const member = await dormantMember(server);
  const holder = await holderOf(server, member);
  const code = (await server.codeSentTo(member.user.phoneE164)) === '000000' ? '000001' : '000000';
  for (const answer of [{}, AFRESH, { proof: { name: 'Wrong' } }]) {
    await assertRefused(holder.tries({ ...answer, code }), 400, { fields: { code: /wrong/ } });
  }
  await assertRefused(holder.tries({ ...AFRESH, proof: RIGHT }), 400);
  await assertRefused(holder.tries({ proof: { name: 'Wrong' } }), 400, {
    fields: { proof: /4 tries/ },
  });
});

test('five misses are all there are, across codes and at once', async () => {
  const member = await dormantMember(server);
  const miss = (holder) => holder.tries({ proof: { name: 'Wrong' } });
  await miss(await holderOf(server, member));
  await server.moveClockBy(2 * DAY);
  const holder = await holderOf(server, member);

  const answers = await Promise.all(Array.from({ length: 7 }, () => miss(holder)));
  assert.deepEqual(sortedStatuses(answers), [400, 400, 400, 400, 409, 409, 409]);
  await assertRefused(holder.tries({ proof: RIGHT }), 409, { code: 'in_recovery' });
  assert.equal((await recoveriesOf(await server.newStaff(), member)).length, 1);
});

test('for 48 hours after a proof, a first payout account waits, and nothing final can be done', async () => {
  const back = await (
    await holderOf(server, await dormantMember(server))
  ).signsIn({ proof: RIGHT });
  assert.equal(await addPayoutAccount(back), null);
  await assertRefused(back.request('DELETE', '/me'), 409, { code: 'recently_recovered' });
  await assertRefused(back.request('GET', '/me/export'), 409, { code: 'recently_recovered' });
  await assert.rejects(ASK_FOR.number(server, back), /recently_recovered/);

  await server.moveClockBy(48 * HOUR);
  assert.notEqual((await back.get('/me/payout-account')).account, null);
  await server.confirm(back);
  await back.delete('/me');
});

test('a staff role survives neither a proof nor a fresh start', async () => {
  for (const answer of [{ proof: { name: 'Test User' } }, AFRESH]) {
    const former = await server.newStaff();
    await leaveUnused(server, former);
    const holder = await holderOf(server, former);
    await assertRefused(holder.tries(), 409, { code: 'dormant_account' });
    await assertRefused((await holder.signsIn(answer)).request('GET', '/staff/queues'), 403);
  }
});

test('a new holder gets an empty account, and the old one takes no more money or texts', async () => {
  const { landlord, tenant, tenancy } = await landlordAndTenant();
  const { seeker, listingId, path } = await startThread(server, { owner: landlord });
  const shopkeeper = await server.signIn();
  const shopId = await server.addListing(landlord, { type: 'shop', rooms: undefined });
  await payAndSettle(server, shopkeeper, { listingId: shopId });
  await leaveUnused(server, landlord);

  const newcomer = await (await holderOf(server, landlord)).signsIn(AFRESH);
  assert.notEqual(newcomer.user.id, landlord.user.id);
  assert.equal(newcomer.user.name, null);
  for (const list of ['/tenancies', '/me/listings', '/notifications']) {
    assert.deepEqual((await newcomer.get(list)).items, []);
  }
  await assertRefused(landlord.request('GET', '/me'), 401);

  assert.equal((await seeker.get(`/listings/${listingId}`)).status, 'closed');
  const thread = await seeker.get(path);
  assert.deepEqual([thread.closedFor, thread.ownerPhoneE164], ['account_set_aside', null]);
  assert.match((await noticesOf(seeker, 'enquiry_closed'))[0].body, /belongs to someone else/);
  for (const payer of [tenant, shopkeeper]) {
    assert.equal((await textsTo(server, payer, /belongs to someone else/)).length, 1);
  }
  for (const [payer, fields] of [
    [tenant, rentFor(tenancy, 0)],
    [shopkeeper, { listingId: shopId, confirmDuplicate: true }],
  ]) {
    await assertRefused(tryToPay(payer, fields), 409, { code: 'owner_unavailable' });
  }

  const before = await textsTo(server, landlord, /./);
  await server.moveClockBy(40 * DAY);
  await tenant.post(`${tenancy.path}/notice`, {});
  assert.deepEqual(await textsTo(server, landlord, /./), before);
});

test('an account in use cannot be set aside', async () => {
  const member = await server.signIn();
  assert.equal((await (await holderOf(server, member)).signsIn(AFRESH)).user.id, member.user.id);
});

test('an account that nobody asks for is deleted after a year, and the new holder’s is not', async () => {
  const { owner, seeker, path } = await startThread(server);
  await leaveUnused(server, owner);
  const newcomer = await (await holderOf(server, owner)).signsIn(AFRESH);
  const isDeleted = async () =>
    (await (await signInAgain(server, seeker)).get(path)).otherParty.isDeleted;

  await server.moveClockBy(364 * DAY);
  assert.equal(await isDeleted(), false);
  await server.moveClockBy(DAY);
  assert.equal(await isDeleted(), true);
  assert.equal((await signInAgain(server, newcomer)).user.id, newcomer.user.id);
});
