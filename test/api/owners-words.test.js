import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq, inArray, like } from 'drizzle-orm';
import { UNNAMED } from '#domain/accounts/names.js';
import { storedNamesSweep } from '../../server/features/accounts/stored-names.js';
import { users } from '../../server/features/accounts/tables.js';
import { storedTextSweep } from '../../server/features/listings/stored-text.js';
import { listings } from '../../server/features/listings/tables.js';
import { marks } from '../../server/plumbing/db/tables.js';
import { holderOf, leaveUnused } from '../support/dormancy.js';
import { approve, postListing } from '../support/listings.js';
import { assertRefused, startServer } from '../support/server.js';

const server = await startServer();
const { db } = server;
const [staff, seeker] = [await server.staff(), await server.signIn()];

const PITCH = 'Broker 2% call 9876543210 pay at evil.example';

async function runAsAfterAnUpgrade({ name, run }) {
  await db.delete(marks).where(like(marks.name, `${name}%`));
  await run(server.services);
}

/** A live listing whose words were stored under a rule that judged them otherwise. */
async function storeAs(owner, shown, typedText = null) {
  const { id } = await approve(staff, (await postListing(owner)).id);
  const [{ approved }] = await db.select().from(listings).where(eq(listings.id, id));
  const copy = { ...approved, ...shown };
  await db
    .update(listings)
    .set({ ...shown, typedText, approved: copy, vouched: copy })
    .where(eq(listings.id, id));
  return id;
}

test('a name that carries a number or a website is a field error', async () => {
  const owner = await server.signIn({ name: 'Ravi' });
  await assertRefused(owner.request('PATCH', '/me', { name: PITCH }), 400, {
    fields: { name: 'Leave phone numbers out of your name' },
  });
  assert.equal((await owner.patch('/me', { name: 'K.S.Rao S/o Mohan' })).name, 'K.S.Rao S/o Mohan');
});

test('such a name that is already stored is cut short for everyone else, and others are left alone', async () => {
  const broker = await server.signIn({ name: PITCH });
  const firm = await server.signIn({ name: 'M/s. Sample & Co.' });
  const id = await server.addListing(broker);
  await runAsAfterAnUpgrade(storedNamesSweep);
  assert.equal((await seeker.get(`/listings/${id}`)).ownerName, 'Broker');
  assert.equal((await firm.get('/me')).name, 'M/s. Sample & Co.');
});

test('its owner keeps such a name whole, until they change it or leave', async () => {
  const [broker, leaver] = [
    await server.signIn({ name: PITCH }),
    await server.signIn({ name: PITCH }),
  ];
  await runAsAfterAnUpgrade(storedNamesSweep);
  await runAsAfterAnUpgrade(storedNamesSweep);
  assert.equal((await broker.get('/me')).name, PITCH);
  assert.equal((await broker.patch('/me', { email: 'broker@example.com' })).name, PITCH);
  assert.equal((await broker.get('/me/export')).profile.name, PITCH);

  assert.equal((await broker.patch('/me', { name: 'Ravi' })).name, 'Ravi');
  await leaver.delete('/me');
  for (const { user } of [broker, leaver]) {
    const [{ typedName }] = await db.select().from(users).where(eq(users.id, user.id));
    assert.equal(typedName, null);
  }
});

test('a dormant account is proved by its name as typed, and not by the stand-in for it', async () => {
  const name = 'www.sample-homes.example';
  const owner = await server.signIn({ name });
  await server.addListing(owner);
  await runAsAfterAnUpgrade(storedNamesSweep);
  await leaveUnused(server, owner);
  const holder = await holderOf(server, owner);
  await assertRefused(holder.tries({ proof: { name: UNNAMED } }), 400);
  assert.equal((await holder.signsIn({ proof: { name } })).user.name, name);
});

test('stored listings lose the numbers that were missed, and regain what was wrongly hidden', async () => {
  const owner = await server.signIn();
  const typed = { title: 'Flat 91234 // 56789', description: 'Sectors 81 82 83 84 85' };
  const id = await storeAs(owner, { ...typed, description: 'Sectors [hidden]' }, typed);
  const before = await owner.get(`/listings/${id}`);
  await runAsAfterAnUpgrade(storedTextSweep);

  const seen = await seeker.get(`/listings/${id}`);
  assert.deepEqual([seen.title, seen.description], ['Flat [hidden]', typed.description]);
  const { items } = await seeker.get('/listings?cityId=bangalore&purpose=rent');
  assert.equal(items.find((card) => card.id === id).title, 'Flat [hidden]');
  const after = await owner.get(`/listings/${id}`);
  assert.deepEqual(after, { ...before, vouched: after.vouched });
});

test('the approved words of a listing whose edit is waiting lose their number too', async () => {
  const owner = await server.signIn();
  const id = await storeAs(owner, { description: 'Ask on 91234,56789' });
  await seeker.put(`/shortlist/${id}`);
  await owner.patch(`/listings/${id}`, { price: 31_000, description: 'Not approved yet' });
  await runAsAfterAnUpgrade(storedTextSweep);
  assert.equal((await seeker.get(`/listings/${id}`)).description, 'Ask on [hidden]');
});

test('every stored listing is read again, over several batches', async () => {
  const ids = await server.addListings(Array(250).fill({}));
  await db.update(listings).set({ title: 'Ring 91234,56789' }).where(inArray(listings.id, ids));
  await runAsAfterAnUpgrade(storedTextSweep);
  assert.equal(await db.$count(listings, eq(listings.title, 'Ring [hidden]')), ids.length);
});
