import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq, sql } from 'drizzle-orm';
import { listings } from '../../server/features/listings/tables.js';
import { FLAT, approve, postListing } from '../support/listings.js';
import { assertRefused, startServer } from '../support/server.js';

const server = await startServer();
const owner = await server.signIn();

test('a deposit may be none, or so many months of the rent that is sent or stored', async () => {
  const post = (deposit) => owner.post('/listings', { ...FLAT, price: '24k', deposit });
  const drafts = await Promise.all(['Nil', 'No deposit', '2 months'].map(post));
  assert.deepEqual(
    drafts.map(({ deposit }) => deposit),
    [0, 0, 48_000],
  );
  const edited = await owner.patch(`/listings/${drafts[0].id}`, { deposit: '3 months' });
  assert.equal(edited.deposit, 72_000);
});

test('a deposit in months is refused where there is no monthly rent', async () => {
  for (const terms of [{ price: null }, { purpose: 'sale', price: '85L' }, { price: '99 Cr' }]) {
    const posting = owner.request('POST', '/listings', { ...FLAT, ...terms, deposit: '10 months' });
    await assertRefused(posting, 400, { fields: { deposit: /give the deposit in rupees/ } });
  }
});

test('bathrooms are posted, reviewed, found, alerted for and shortlisted', async () => {
  const [staff, seeker] = [await server.staff(), await server.signIn()];
  const filters = { cityId: 'bangalore', purpose: 'rent', bathroomsMin: '2' };
  assert.deepEqual((await seeker.post('/saved-searches', { filters })).filters, filters);
  const [withOne] = await server.addListings([{ bathrooms: 1 }, { bathrooms: null }]);
  const { id } = await postListing(owner, { bathrooms: '2' });
  assert.equal((await staff.get(`/staff/listings/${id}`)).bathrooms, 2);
  await approve(staff, id);

  async function found(bathroomsMin) {
    const query = new URLSearchParams({ ...filters, bathroomsMin });
    return (await seeker.get(`/listings?${query}`)).items.map((card) => card.id).sort();
  }
  assert.deepEqual(await found(2), [id]);
  assert.deepEqual(await found(3), []);
  assert.deepEqual(await found(0), [id, withOne].sort());
  const { items: alerts } = await seeker.get('/notifications');
  assert.deepEqual(
    alerts.map(({ listingId }) => listingId),
    [id],
  );
  assert.equal((await seeker.put(`/shortlist/${id}`)).listing.bathrooms, 2);
});

test('a number of bathrooms that cannot be is a field error', async () => {
  for (const typed of [-1, 1.5, 'two', 99_999]) {
    const posting = owner.request('POST', '/listings', { bathrooms: typed });
    await assertRefused(posting, 400, { fields: { bathrooms: /^Enter a/ } });
    const searching = owner.request(
      'GET',
      `/listings?cityId=pune&purpose=rent&bathroomsMin=${typed}`,
    );
    await assertRefused(searching, 400, { fields: { bathroomsMin: /^Enter a/ } });
  }
});

test('a copy that was approved before a fact existed does not state it', async () => {
  const [staff, seeker] = [await server.staff(), await server.signIn()];
  const id = await server.addListing(owner, { cityId: 'pune', locality: 'Baner' });
  await server.db
    .update(listings)
    .set({ approved: sql`approved - 'bathrooms'`, vouched: sql`approved - 'bathrooms'` })
    .where(eq(listings.id, id));
  const copies = [
    await seeker.get(`/listings/${id}`),
    (await seeker.put(`/shortlist/${id}`)).listing,
    (await staff.get(`/staff/listings/${id}`)).approved,
  ];
  assert.deepEqual(
    copies.map(({ bathrooms }) => bathrooms),
    [null, null, null],
  );
  assert.equal((await owner.patch(`/listings/${id}`, { bathrooms: 2 })).status, 'live');
});
