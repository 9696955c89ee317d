import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE, SECOND } from '#domain/basics/time.js';
import { CLAIM } from '#domain/staff/desk.js';
import { staffClaims } from '../../server/features/staff/tables.js';
import { approve, postListing } from '../support/listings.js';
import { startServer } from '../support/server.js';

const server = await startServer();
const [staff, colleague] = [await server.staff(), await server.staff(1)];

const holderAfter = async (client, id, body = {}) =>
  (await client.put(`/staff/claims/${id}`, body)).staffId;

async function listedHolder(id) {
  const { items } = await staff.get('/staff/claims?limit=100');
  return items.find(({ itemId }) => itemId === id)?.staffName;
}

test('a claim keeps a colleague off until it is released, which only its holder can do', async () => {
  const id = randomUUID();
  await holderAfter(staff, id);
  assert.equal(await holderAfter(colleague, id), staff.user.id);
  await colleague.delete(`/staff/claims/${id}`);
  assert.equal(await listedHolder(id), 'Staff One');
  await staff.delete(`/staff/claims/${id}`);
  assert.equal(await listedHolder(id), undefined);
  assert.equal(await holderAfter(colleague, id), colleague.user.id);
});

test('a claim that was taken over is not renewed back', async () => {
  const id = randomUUID();
  await holderAfter(staff, id);
  assert.equal(await holderAfter(colleague, id, { takeOver: true }), colleague.user.id);
  assert.equal(await holderAfter(staff, id), colleague.user.id);
});

test('a claim lapses by the clock unless it is renewed, and is then purged', async () => {
  const [renewed, left] = [randomUUID(), randomUUID()];
  for (const id of [renewed, left]) await holderAfter(staff, id);
  await server.moveClockBy(CLAIM.lasts - MINUTE);
  await holderAfter(staff, renewed);
  await server.moveClockBy(MINUTE);
  assert.equal(await listedHolder(left), undefined);
  assert.equal(await holderAfter(colleague, left), colleague.user.id);
  assert.equal(await holderAfter(colleague, renewed), staff.user.id);
  await server.moveClockBy(120 * MINUTE);
  assert.deepEqual(await server.db.select().from(staffClaims), []);
});

test('people who open an item at once all hear of the same one claim', async () => {
  const team = [staff, colleague, await server.newStaff(), await server.newStaff()];
  const ids = Array.from({ length: 10 }, () => randomUUID());
  async function race() {
    for (const id of ids) {
      const holders = await Promise.all(team.map((member) => holderAfter(member, id)));
      assert.equal(new Set(holders).size, 1);
    }
  }
  await race();
  await server.moveClockBy(CLAIM.lasts);
  await race();
});

test('a claim ends with its holder’s account', async () => {
  const [leaver, id] = [await server.newStaff(), randomUUID()];
  await holderAfter(leaver, id);
  await leaver.delete('/me');
  assert.equal(await holderAfter(staff, id), staff.user.id);
});

test('moving on passes over one’s own and colleagues’ listings, and starts again at the end', async () => {
  const owner = await server.signIn();
  const ids = [];
  for (const poster of [owner, staff, owner, owner, owner]) {
    ids.push((await postListing(poster)).id);
    await server.moveClockBy(SECOND);
  }
  const [first, , claimed, middle, last] = ids;
  await holderAfter(colleague, claimed);
  await holderAfter(staff, first);
  const around = (query) => staff.get(`/staff/listings/neighbours?${query}`);

  assert.deepEqual(await around(''), { previous: [], next: [first, middle, last] });
  assert.deepEqual(await around(`from=${last}`), {
    previous: [middle, first],
    next: [first, middle],
  });
  await approve(staff, middle);
  assert.deepEqual(await around(`from=${middle}`), { previous: [first], next: [last] });
  assert.deepEqual(await around(`from=${randomUUID()}`), { previous: [], next: [first, last] });
  assert.deepEqual(await around('cityId=pune'), { previous: [], next: [] });
});

test('a client that never claims can decide, even on what a colleague has open', async () => {
  const { id } = await postListing(await server.signIn());
  await holderAfter(colleague, id);
  assert.equal((await approve(staff, id)).status, 'live');
});
