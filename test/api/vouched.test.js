import assert from 'node:assert/strict';
import { test } from 'node:test';
import { approve, postListing } from '../support/listings.js';
import { startServer } from '../support/server.js';

const server = await startServer();
const [staff, owner] = [await server.staff(), await server.signIn()];

const TERMS = { maintenance: 2500, deposit: 1_25_000, rooms: 2, areaSqft: 1050 };
const [LIVE, PENDING] = ['live', 'pending_verification'];

const goLive = async () => (await approve(staff, (await postListing(owner, TERMS)).id)).id;

async function statusesAfter(id, ...edits) {
  const statuses = [];
  for (const edit of edits) statuses.push((await owner.patch(`/listings/${id}`, edit)).status);
  return statuses;
}

test('a higher deposit or maintenance, other bedrooms or a far area goes back to staff', async () => {
  const edits = [{ maintenance: 25_000 }, { deposit: 9_00_000 }, { rooms: 4 }, { areaSqft: 2400 }];
  for (const edit of edits) assert.deepEqual(await statusesAfter(await goLive(), edit), [PENDING]);
});

test('small steps add up, staff see the whole way, and their approval starts it anew', async () => {
  const id = await goLive();
  const steps = [1100, 1155, 1156].map((areaSqft) => ({ areaSqft }));
  assert.deepEqual(await statusesAfter(id, ...steps), [LIVE, LIVE, PENDING]);
  assert.equal((await staff.get(`/staff/listings/${id}`)).approved.areaSqft, 1050);
  await approve(staff, id);
  assert.deepEqual(await statusesAfter(id, { areaSqft: 1250 }), [LIVE]);
});

test('a lowered deposit shows at once, and may be put back but no higher', async () => {
  const [id, seeker] = [await goLive(), await server.signIn()];
  await owner.patch(`/listings/${id}`, { deposit: 50_000 });
  assert.equal((await seeker.get(`/listings/${id}`)).deposit, 50_000);
  const steps = [1_25_000, 1_25_001].map((deposit) => ({ deposit }));
  assert.deepEqual(await statusesAfter(id, ...steps), [LIVE, PENDING]);
});

test('what staff vouched for holds the address, so seekers never get it and deletion drops it', async () => {
  const [id, seeker] = [await goLive(), await server.signIn()];
  assert.equal((await owner.get(`/listings/${id}`)).vouched.deposit, TERMS.deposit);
  assert.equal((await seeker.get(`/listings/${id}`)).vouched, null);
  assert.equal((await owner.delete(`/listings/${id}`)).vouched, null);
});
