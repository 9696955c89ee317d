import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { DAY, formatDate, istDate } from '#domain/basics/time.js';
import { clearAbandonedDrafts } from '../../server/features/drafts/sweep.js';
import { createListing } from '../../server/features/listings/posting.js';
import { listings } from '../../server/features/listings/tables.js';
import { draftListing, postListing } from '../support/listings.js';
import { noticesOf, signInAgain, textsTo } from '../support/reports.js';
import { assertRefused, startServer } from '../support/server.js';

const server = await startServer();

/** The owner looks in every so often, so that their session lasts. */
async function passDays(owner, days) {
  for (let left = days; left > 0; left -= 30) {
    await server.moveClockBy(Math.min(left, 30) * DAY);
    if (owner) Object.assign(owner, await signInAgain(server, owner));
  }
}

const draftsOf = async (owner) => (await owner.get('/me/listings?status=draft')).items;

test('a draft is deleted 30 days after its warning, and its photos follow', async () => {
  const owner = await server.signIn();
  const { id, photos, version } = await draftListing(owner);
  const submitted = await postListing(owner);

  await passDays(owner, 59);
  assert.deepEqual(await noticesOf(owner, 'draft_expiring'), []);
  await passDays(owner, 1);
  const [warned] = await draftsOf(owner);
  const day = formatDate(istDate(new Date(warned.discardAt)));
  assert.equal(warned.version, version);

  await passDays(owner, 29);
  assert.deepEqual(await draftsOf(owner), [warned]);
  assert.deepEqual(
    (await noticesOf(owner, 'draft_expiring')).map(({ listingId, body }) => [listingId, body]),
    [
      [
        id,
        `2 BHK apartment in Whitefield will be deleted on ${day}, with its photos, unless you keep it.`,
      ],
    ],
  );

  await passDays(owner, 1);
  await assertRefused(owner.request('GET', `/listings/${id}`), 404);
  await passDays(owner, 8);
  assert.equal((await noticesOf(owner, 'draft_expired')).length, 1);
  await assertRefused(owner.request('GET', photos[0]), 404);
  assert.equal((await owner.get(`/listings/${submitted.id}`)).discardAt, null);
});

test('however old drafts are, they get the whole notice, and their owner one text', async () => {
  const owner = await server.signIn();
  const longAgo = { now: () => new Date('2020-01-01') };
  for (const fields of [{}, { type: 'plot' }]) {
    await createListing({ ...server.services, clock: longAgo }, owner.user, fields);
  }
  await Promise.all([clearAbandonedDrafts(server.services), clearAbandonedDrafts(server.services)]);
  assert.equal((await textsTo(server, owner, /draft/)).length, 1);
  await passDays(owner, 29);
  assert.equal((await draftsOf(owner)).length, 2);
  const warnings = await noticesOf(owner, 'draft_expiring');
  assert.equal(
    warnings.filter(({ body }) => body.startsWith('An unfinished listing will')).length,
    2,
  );
});

test('saving a warned draft, even unchanged, or submitting it keeps it', async () => {
  const owner = await server.signIn();
  const [kept, edited, submitted] = await Promise.all([1, 2, 3].map(() => draftListing(owner)));
  await passDays(owner, 61);
  const answers = [
    await owner.patch(`/listings/${kept.id}`, {}),
    await owner.patch(`/listings/${edited.id}`, { rooms: 3 }),
    await owner.post(`/listings/${submitted.id}/submit`),
  ];
  await passDays(owner, 59);
  for (const { id } of answers) assert.equal((await owner.get(`/listings/${id}`)).discardAt, null);
  await passDays(owner, 1);
  assert.equal((await draftsOf(owner)).filter(({ discardAt }) => discardAt).length, 2);
});

test('a suspended owner’s draft waits for a warning that they can read', async () => {
  const owner = await server.signIn();
  const { id } = await owner.post('/listings', {});
  const staff = await server.newStaff();
  await staff.post(`/staff/listings/${await server.addListing(owner)}/suspend`, {
    reason: 'A broker',
  });
  await passDays(null, 91);
  const [{ status, discardAt }] = await server.db
    .select()
    .from(listings)
    .where(eq(listings.id, id));
  assert.deepEqual([status, discardAt], ['draft', null]);
});
