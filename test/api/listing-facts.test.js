import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { similarTo } from '#domain/listings/similar.js';
import { sweepReleasedUploads } from '../../server/features/listings/unused-photos.js';
import { uploads } from '../../server/features/uploads/tables.js';
import { approve, postListing } from '../support/listings.js';
import { allPages, assertRefused, startServer } from '../support/server.js';

const server = await startServer();
const [owner, seeker, staff] = await Promise.all([
  server.signIn(),
  server.signIn(),
  server.staff(),
]);

const picked = (listing, like) =>
  Object.fromEntries(Object.keys(like).map((name) => [name, listing[name]]));

const KINDS = [
  {
    ...{ type: 'apartment', rooms: 1, isStudio: true, balconies: 0, floor: 0, totalFloors: 4 },
    ...{ society: 'Sample Court', builtYear: 2015, facing: 'north_east', areaKind: 'carpet' },
    ...{ welcomes: ['families', 'couples'], minMonths: 6 },
  },
  {
    ...{ type: 'pg', gender: 'women', sharing: 2, bedsFree: 3, meals: ['dinner'] },
    ...{ gateTime: '22:30', hasOwnBathroom: false },
  },
  {
    ...{ type: 'plot', rooms: null, purpose: 'sale', price: 7_800_000, lengthFt: 40.5 },
    ...{ widthFt: 30, roadWidthFt: 24, isCorner: true, approvedBy: 'BDA' },
    ...{ possession: 'ready', ownership: 'freehold', reraId: 'GGM/612/344/2022/87' },
  },
  { type: 'shop', floor: -1, frontageFt: 12, hasWashroom: true, powerKw: 7.5, seats: 4 },
];

test('each kind’s facts reach a seeker, their shortlist and the owner’s download', async () => {
  const author = await server.signIn();
  const ids = [];
  for (const facts of KINDS) {
    const { id } = await approve(staff, (await postListing(author, facts)).id);
    assert.deepEqual(picked(await seeker.get(`/listings/${id}`), facts), facts);
    await seeker.put(`/shortlist/${id}`);
    ids.push(id);
  }
  const shortlisted = (await seeker.get('/shortlist')).items.map(({ listing }) => listing);
  for (const copies of [shortlisted, (await author.get('/me/export')).listings]) {
    const found = ids.map((id, index) =>
      picked(
        copies.find((copy) => copy.id === id),
        KINDS[index],
      ),
    );
    assert.deepEqual(found, KINDS);
  }
});

test('a fact of another kind, or one that cannot be so, is a field error even in a draft', async () => {
  for (const [body, fields] of [
    [{ type: 'plot', floor: 0 }, { floor: 'Plot listings do not have this' }],
    [{ type: 'apartment', meals: ['lunch'] }, { meals: 'Apartment listings do not have this' }],
    [{ purpose: 'sale', minMonths: 6 }, { minMonths: 'Sale listings do not have this' }],
    [{ floor: 8, totalFloors: 7 }, { floor: 'The building has no floor above 7' }],
    [{ rooms: 2, isStudio: true }, { isStudio: 'A 1 RK has one room' }],
  ]) {
    await assertRefused(owner.request('POST', '/listings', body), 400, { fields });
  }
  const { id } = await owner.post('/listings', { type: 'apartment', floor: 7, totalFloors: 7 });
  await assertRefused(owner.request('PATCH', `/listings/${id}`, { totalFloors: 6 }), 400, {
    fields: { floor: /above 6/ },
  });
  const shop = await owner.post('/listings', { type: 'shop', isCorner: false, meals: [] });
  assert.equal(shop.isCorner, null);
});

test('a change of type or purpose drops only what no longer applies', async () => {
  const { id } = await owner.post('/listings', {
    ...{ purpose: 'rent', type: 'apartment', rooms: 2, floor: 3, facing: 'east', minMonths: 6 },
    ...{ furnishing: 'semi', amenities: ['lift', 'gym'], deposit: 50_000, welcomes: ['families'] },
  });
  const asOffice = {
    ...{ rooms: null, floor: 3, facing: null, minMonths: 6, welcomes: [] },
    ...{ furnishing: 'semi', amenities: ['lift'], deposit: 50_000 },
  };
  const edit = async (changes) => picked(await owner.patch(`/listings/${id}`, changes), asOffice);
  assert.deepEqual(await edit({ type: 'office' }), asOffice);
  assert.deepEqual(await edit({ purpose: 'sale' }), {
    ...asOffice,
    minMonths: null,
    deposit: null,
  });
});

test('a plot that has furnishing and a lift is accepted, and stays live when edited', async () => {
  const unsuited = { furnishing: 'full', amenities: ['lift'] };
  const id = await server.addListing(owner, { type: 'plot', ...unsuited });
  const edited = await owner.patch(`/listings/${id}`, { title: 'Level plot', isCorner: true });
  assert.deepEqual([edited.status, picked(edited, unsuited)], ['live', unsuited]);
});

test('societies are suggested from live listings nearby, in their commonest spelling', async () => {
  const at = (lat, society) => ({ cityId: 'pune', locality: 'Baner', lat, lng: 73.78, society });
  await server.addListings([
    at(18.57, 'Sample Greens'),
    at(18.57, 'The Sample Green CHS'),
    at(18.57, 'Sample Greens'),
    at(18.561, 'Sample Towers'),
    at(18.6, 'Sample Far'),
  ]);
  const suggested = async (lat = 18.56) =>
    (await seeker.get(`/societies?cityId=pune&lat=${lat}&lng=73.78`)).items.map(({ name }) => name);
  const id = await server.addListing(owner, at(18.56));
  const edited = await owner.patch(`/listings/${id}`, { society: 'Sample Unchecked' });
  assert.equal(edited.status, 'pending_verification');
  assert.deepEqual(await suggested(), ['Sample Towers', 'Sample Greens']);
  await approve(staff, id);
  assert.equal((await suggested())[0], 'Sample Unchecked');

  // Both have the public pin 18.700, so no place finds one without the other.
  await server.addListings([at(18.6996, 'Sample South'), at(18.7004, 'Sample North')]);
  for (const lat of [18.679, 18.6794, 18.6796, 18.68, 18.6804]) {
    assert.equal((await suggested(lat)).length, lat < 18.6795 ? 0 : 2);
  }
});

test('societies are suggested by a half-typed name, in the city and then its neighbours', async () => {
  const of = (cityId, society) => ({ cityId, locality: 'Sector 1', society });
  await server.addListings([
    of('noida', 'Model Court'),
    of('noida', 'Model Palace'),
    of('noida', 'Model Palace'),
    of('noida', 'The Model Palace CHS'),
    of('noida', 'Modern Heights'),
    of('greater_noida', 'Model Arcade'),
    of('mumbai', 'Model Bay'),
  ]);
  const closed = await server.addListing(owner, of('noida', 'Model Let'));
  await owner.post(`/listings/${closed}/close`);
  const suggested = async (name) => {
    const query = new URLSearchParams({ cityId: 'noida', name });
    return (await seeker.get(`/societies/suggestions?${query}`)).items.map(Object.values);
  };
  assert.deepEqual(await suggested('MODEL p'), [
    ['Model Palace', 'noida'],
    ['Model Court', 'noida'],
    ['Model Arcade', 'greater_noida'],
  ]);
  assert.deepEqual(await suggested('the model palac'), [['Model Palace', 'noida']]);
  for (const name of ['mo', '%_%']) assert.deepEqual(await suggested(name), []);
});

test('a similar listing shares its photos unflagged, and outlives its original', async () => {
  const author = await server.signIn();
  const { id } = await approve(staff, (await postListing(author, KINDS[1])).id);
  const { fields } = similarTo(await author.get(`/listings/${id}`));
  const copy = await postListing(author, { ...fields, title: 'PG', sharing: 3, price: 25_000 });
  assert.deepEqual((await staff.get(`/staff/listings/${copy.id}`)).flags, []);

  await author.delete(`/listings/${id}`);
  await sweepReleasedUploads(server.services, author);
  const stored = await server.db.select().from(uploads).where(eq(uploads.ownerId, author.user.id));
  assert.deepEqual(stored.map(({ url }) => url).sort(), [...fields.photos].sort());
});

test('a deleted listing keeps nothing that amounts to its address', async () => {
  const id = await server.addListing(owner, { society: 'Sample Court', floor: 3, facing: 'east' });
  await seeker.put(`/shortlist/${id}`);
  await owner.delete(`/listings/${id}`);
  const [{ listing }] = (await seeker.get('/shortlist')).items;
  const kept = { id, society: null, floor: null, facing: 'east' };
  assert.deepEqual(picked(listing, kept), kept);
});

test('a condition of diet is flagged in the queue, and one of religion reported when edited in', async () => {
  const { id } = await postListing(owner, {
    description: 'Hindu temple nearby. Vegetarians only.',
  });
  const { flags, evidence } = await staff.get(`/staff/listings/${id}`);
  assert.deepEqual([flags, evidence.conditions], [['unfair_condition'], ['vegetarians only']]);
  await approve(staff, id);
  await owner.patch(`/listings/${id}`, { description: 'Only for Hindu families' });
  const [report] = await allPages(staff, '/staff/reports');
  assert.deepEqual([report.listingId, report.reason], [id, 'edited_text']);
  assert.match(report.note, /only for hindu families/);
});
