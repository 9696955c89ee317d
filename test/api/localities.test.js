import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findLocality } from '#domain/localities.js';
import { approve, postListing } from '../support/listings.js';
import { startServer } from '../support/server.js';

const server = await startServer();
const [member, staff] = [await server.signIn(), await server.staff()];

function flatIn(cityId, locality) {
  const { lat, lng } = findLocality(cityId, locality);
  return { cityId, locality, lat, lng, type: 'apartment', areaSqft: 1000 };
}
const addFlats = (count, cityId, locality, price) =>
  server.addListings(Array(count).fill({ ...flatIn(cityId, locality), price }));
const search = (cityId, locality) =>
  member.get(`/listings?${new URLSearchParams({ cityId, locality, purpose: 'rent' })}`);

test('the calculator, the market view and the low-price flag take Andheri for both its sides', async () => {
  await addFlats(6, 'mumbai', 'Andheri East', 70_000);
  await addFlats(6, 'mumbai', 'Andheri West', 80_000);
  await addFlats(20, 'mumbai', 'Virar', 13_000);
  // No pin is close to this one, so only the locality can tell which flats are alike.
  const flat = { ...flatIn('mumbai', 'Andheri'), lat: 19.25, lng: 72.97 };

  const { rentLow, rentHigh, rent } = await member.post('/estimates', flat);
  assert.deepEqual([rentLow, rentHigh, rent.confidence], [67_500, 82_500, 'normal']);
  const { market } = await member.get(`/market-view?purpose=rent&${new URLSearchParams(flat)}`);
  assert.ok(market.mid >= 70_000 && market.mid <= 80_000);

  const { id } = await postListing(await server.signIn(), { ...flat, price: 13_000 });
  assert.match(JSON.stringify((await staff.get(`/staff/listings/${id}`)).flags), /low_price/);
});

test('the calculator counts just the listings that a search for the place finds', async () => {
  const parts = ['Kondhwa Budruk', 'Kondhwa Khurd', 'Old Sangvi', 'New Sangvi', 'Wakad'];
  const phases = ['Hinjewadi', 'Hinjewadi Phase 1', 'Sample Towers, Phase 2, Hinjewadi'];
  for (const locality of [...parts, ...phases]) await addFlats(5, 'pune', locality, 20_000);
  for (const [locality, count] of Object.entries({
    Kondhwa: 10,
    'Kondhwa Khurd': 5,
    Sangvi: 10,
    'Pimpri-Chinchwad': 15,
    Hinjewadi: 15,
    'Hinjewadi Phase 2': 5,
  })) {
    assert.equal((await search('pune', locality)).total, count, locality);
    const { comparables } = await member.post('/estimates', flatIn('pune', locality));
    assert.equal(comparables, count, locality);
  }
});

test('an address is found under its locality and kept whole, and staff see a change to it', async () => {
  const owner = await server.signIn();
  const { id } = await postListing(owner, flatIn('hyderabad', 'Sample Towers, Kondapur'));
  await approve(staff, id);
  const [card] = (await search('hyderabad', 'Kondapur')).items;
  assert.deepEqual([card.id, card.locality], [id, 'Sample Towers, Kondapur']);

  const statusAfter = async (locality) =>
    (await owner.patch(`/listings/${id}`, { locality })).status;
  assert.equal(await statusAfter('sample towers kondapur, Hyderabad'), 'live');
  assert.equal(await statusAfter('Pay first to visit, Kondapur'), 'pending_verification');
});
