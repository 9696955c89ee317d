import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, nextIstMidnight } from '#domain/basics/time.js';
import { DAILY_LIMITS } from '#domain/enquiries/lifecycle.js';
import { payments } from '../../server/features/payments/tables.js';
import { pdfSaying, requestAgreement, uploadAgreement } from '../support/agreements.js';
import { LOAN, bookingIn, placeIn } from '../support/bookings.js';
import { everyFile, everyRow } from '../support/contents.js';
import { startThread, usualTerms } from '../support/enquiries.js';
import { approve, draftListing, postListing, reject, uploadPhotos } from '../support/listings.js';
import { addPayee, addPayoutAccount, addUpiId, payAndSettle } from '../support/payments.js';
import { loadPermissionRows, prepareCall } from '../support/permission-rows.js';
import { startServerWithHook } from '../support/routes.js';
import { assertRefused } from '../support/server.js';
import { isOnPostgres } from '../support/storage.js';
import { addTenancy, payRent, shareTenancy } from '../support/tenancies.js';

const PERSON = {
  phone: '9876501234',
  name: 'Leaving Member',
  email: 'leaving@example.com',
  address: '77 Farewell Lane',
  accountNo: '556677889900',
  ifsc: 'UTIB0007777',
};

/** What is to happen after the next request has proved its session, and before it is handled. */
const interruptions = [];
const server = await startServerWithHook(
  'preHandler',
  async () => void (await interruptions.shift()?.()),
);
const staff = await server.staff();
const rows = await loadPermissionRows();
const { files } = server.services;

/** The names of the tables and the keys of the files that hold these words. */
async function placesHolding(words) {
  const contents = Object.entries(await everyRow(server.db)).map(([table, all]) => [
    table,
    all.join(),
  ]);
  for (const key of everyFile(files)) contents.push([key, await files.read(key)]);
  return contents
    .filter(([, content]) => content.includes(words))
    .map(([place]) => place)
    .sort();
}

async function actAsOwner(member, other) {
  const { name, address, accountNo, ifsc } = PERSON;
  const ownWords = { address, description: `Ask for ${name}` };
  const live = await approve(staff, (await postListing(member, ownWords)).id);
  const rejected = await reject(
    staff,
    (await postListing(member, ownWords)).id,
    `Is ${address} yours?`,
  );
  const draft = await draftListing(member, ownWords);
  await addPayoutAccount(member, { name, accountNo, ifsc });
  await addUpiId(member, `${accountNo}@ybl`);
  await other.put(`/shortlist/${live.id}`);
  await other.post(`/listings/${live.id}/enquiries`, { text: 'Is it free?' });
  await other.post(`/listings/${live.id}/reveal-phone`);
  const complaint = { reason: 'broker', note: `${name} is one` };
  const report = await other.post(`/listings/${live.id}/reports`, complaint);
  await payAndSettle(server, other, { listingId: live.id });
  await bookingIn(
    'requested',
    { customer: member },
    { category: 'property_management', listingId: live.id, address },
  );
  const [cover, ...unshared] = live.photos;
  unshared.push(...rejected.photos, ...draft.photos, ...(await uploadPhotos(member, 1)));
  return { cover, unshared, report };
}

async function actAsSeeker(member, other) {
  const { name, accountNo, ifsc, phone } = PERSON;
  await member.post('/saved-searches', { filters: { cityId: 'bangalore', purpose: 'rent' } });
  const thread = await startThread(server, {
    seeker: member,
    owner: other,
    text: `Ring me on ${phone}`,
  });
  const { listingId } = thread;
  await member.post(`/listings/${listingId}/reveal-phone`);
  await member.post(`${thread.path}/offers`, (await usualTerms(server)).offer);
  await member.post(`${thread.path}/reports`, { reason: 'scam', note: `I am ${name}` });
  await member.put(`/shortlist/${listingId}`);
  await member.post('/estimates', {
    cityId: 'bangalore',
    locality: 'Whitefield',
    type: 'apartment',
    areaSqft: 1000,
  });
  await addPayoutAccount(other);
  await payAndSettle(server, member, { listingId });
  const payee = await addPayee(member, { name, accountNo, ifsc });
  const paid = await payAndSettle(server, member, { payeeId: payee.id });
  await staff.post(`/staff/payments/${paid.id}/refund`, { reason: `${name} paid twice` });
  return thread;
}

async function actAsTenant(member, other) {
  const { name: tenantName, address } = PERSON;
  await addTenancy(server, member, { tenantName, address });
  await addTenancy(server, other, { otherPhone: member.user.phoneE164 });
  const shared = await shareTenancy(server, member, other, { tenantName });
  await payRent(server, member, shared, 0);
  return shared;
}

async function actAsCustomer(member) {
  const { name, email, address, phone } = PERSON;
  const reason = `${name} is away`;
  await member.patch('/me', { email });
  await member.post('/me/addresses', { ...placeIn(), address });
  const details = { tenantName: name, address };
  await uploadAgreement(staff, await requestAgreement(member, details), pdfSaying(name));
  await staff.post(`/staff/agreements/${(await requestAgreement(member, details)).id}/cancel`, {
    reason,
  });
  const agreement = await requestAgreement(member, details);
  const booking = await bookingIn(
    'confirmed',
    { customer: member, staff },
    { address, notes: phone },
  );
  await member.post(`/bookings/${booking.id}/request-cancellation`, { reason });
  const loan = await member.post('/loans', LOAN);
  await staff.post(`/staff/loans/${loan.id}/contact`, { note: `Wrote to ${email}` });
  return [`/agreements/${agreement.id}`, `/bookings/${booking.id}`];
}

function paymentRecords() {
  const { id, amount, fee, status, category, gatewayRef, createdAt } = payments;
  return server.db
    .select({ id, amount, fee, status, category, gatewayRef, createdAt })
    .from(payments)
    .orderBy(id);
}

test('a person who has used every feature leaves only what the other party keeps', async () => {
  const member = await server.signIn({ phone: `+91${PERSON.phone}`, name: PERSON.name });
  const other = await server.signIn();
  const { cover, unshared, report } = await actAsOwner(member, other);
  const thread = await actAsSeeker(member, other);
  const tenancy = await actAsTenant(member, other);
  const openRequests = await actAsCustomer(member);
  const records = await paymentRecords();
  assert.ok((await placesHolding(PERSON.name)).some((place) => place.endsWith('.pdf')));

  await member.delete('/me');
  await staff.post(`/staff/reports/${report.id}/dismiss`);

  const found = {};
  for (const [detail, words] of Object.entries(PERSON)) found[detail] = await placesHolding(words);
  assert.deepEqual(found, {
    phone: ['messages'],
    name: ['tenancies'],
    email: [],
    address: [],
    accountNo: [],
    ifsc: [],
  });
  // By then the count of their requests in the last minute has been swept.
  await server.moveClockBy(2 * MINUTE);
  assert.deepEqual(await placesHolding(member.user.id), [
    'agreements',
    'bookings',
    'enquiries',
    'listings',
    'messages',
    'proposals',
    'reports',
    'staff_actions',
    'uploads',
    'users',
  ]);
  assert.equal(records.length, 4);
  assert.deepEqual(await paymentRecords(), records);

  await server.nobody.get(cover);
  for (const url of unshared) await assertRefused(server.nobody.request('GET', url), 404);
  for (const path of openRequests) assert.equal((await staff.get(path)).status, 'cancelled');
  assert.equal((await other.get('/shortlist')).items[0].available, false);
  const { status, otherParty, messages } = await other.get(thread.path);
  assert.deepEqual([status, otherParty.isDeleted, messages.length], ['closed', true, 2]);
  assert.equal((await other.get(tenancy.path)).months[0].paid, tenancy.rent);
  await assertRefused(member.request('GET', '/me'), 401);
});

test('the number starts afresh, with that day’s limits carried over', async () => {
  async function revealOne(seeker) {
    const { listingId } = await startThread(server, { seeker });
    return (await seeker.post(`/listings/${listingId}/reveal-phone`)).remainingToday;
  }
  await server.moveClockTo(nextIstMidnight(await server.now()));
  const before = await server.signIn();
  await revealOne(before);
  await payAndSettle(server, before);
  await before.delete('/me');

  const after = await server.signIn({ phone: before.user.phoneE164, name: null });
  assert.notEqual(after.user.id, before.user.id);
  assert.equal(after.user.name, null);
  for (const list of ['/enquiries', '/payments', '/payees', '/rewards', '/notifications']) {
    assert.deepEqual((await after.get(list)).items, [], list);
  }
  assert.equal(await revealOne(after), DAILY_LIMITS.reveals - 2);
});

test('a conversation goes when both of its people leave at once', async () => {
  const text = 'Nobody is left to read this';
  for (let round = 0; round < 3; round += 1) {
    const { owner, seeker, path } = await startThread(server, { text });
    await owner.post(`${path}/close`);
    await Promise.all([owner.delete('/me'), seeker.delete('/me')]);
  }
  assert.deepEqual(await placesHolding(text), []);
});

test('writes and a staff decision sent together with the deletion leave nothing', async () => {
  const address = '9 Last Minute Road';
  for (let round = 0; round < 5; round += 1) {
    const member = await server.signIn();
    const { id, version } = await postListing(member, { address });
    const answers = await Promise.all([
      staff.request('POST', `/staff/listings/${id}/reject`, { version, reason: address }),
      member.request('POST', '/listings', { address }),
      member.request('DELETE', '/me'),
      member.request('POST', '/listings', { address }),
      member.request('POST', '/me/addresses', { ...placeIn(), address }),
    ]);
    assert.deepEqual(
      answers.filter(({ status }) => status >= 500),
      [],
    );
  }
  assert.deepEqual(await placesHolding(address), []);
});

/** These are meant to reach a deleted account. */
const DECISIONS = /staff\/(reports\/:id\/|listings\/:id\/take-down)/;

// It reads every table twice for each route, which takes minutes on the embedded database.
test(
  'no route stores anything about an account that was deleted after the request began',
  { skip: !isOnPostgres },
  async () => {
    const writes = rows.filter(
      ({ route, expect }) =>
        !route.startsWith('GET') && !DECISIONS.test(route) && expect.nobody === 401,
    );
    const faults = {};
    for (const row of writes) {
      const owner = await server.signIn();
      const isForStaff = row.route.includes(' /staff/');
      const leaver = isForStaff || row.expect.owner < 400 ? owner : await server.signIn();
      const caller = isForStaff ? staff : leaver;
      const call = await prepareCall(row, { server, owner, staff });
      const traces = async () => [
        ...Object.values(await everyRow(server.db))
          .flat()
          .filter((stored) => stored.includes(leaver.user.id)),
        ...everyFile(files),
      ];
      let remains;
      interruptions.push(async () => {
        await leaver.delete('/me');
        remains = await traces();
      });
      const { status } = await caller.request(...call);
      const added = (await traces()).filter((trace) => !remains.includes(trace));
      if (status >= 500 || added.length > 0) faults[row.route] = { status, added };
    }
    assert.deepEqual(faults, {});
  },
);
