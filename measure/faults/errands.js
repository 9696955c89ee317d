// What people do during a fault run, all through the public API. `call` throws unless the server
// acknowledges, and `expect` notes what a later read must show because it did.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { addDays, fromIst, istDate } from '#domain/basics/time.js';
import { cardPhotoUrl } from '#domain/listings/photos.js';
import { USUAL_PROFILE, fileForm } from '../../dev/drivers/client.js';
import { CREDIT_CARD } from '../../dev/gateway/cards.js';

const PLACE = { address: '14 Palm Grove, 2nd Cross', lat: 12.9698, lng: 77.75 };
const FLAT = {
  ...PLACE,
  purpose: 'rent',
  type: 'apartment',
  cityId: 'bangalore',
  locality: 'Whitefield',
  title: 'Bright 2 BHK near the metro',
  areaSqft: 1000,
  rooms: 2,
};
const PAYEE = {
  category: 'rent',
  name: 'Test Payee',
  accountNo: '001234567890',
  ifsc: 'HDFC0001234',
};

const has = (fields) => (body) =>
  Object.entries(fields).every(([name, value]) => body[name] === value);
const lists = (fields) => (body) => body.items.some(has(fields));
const isWholePhoto = (bytes) => sharp(bytes).raw().toBuffer();

function newPhoto(random) {
  const pixels = Uint8Array.from({ length: 8 * 6 * 3 }, () => random.int(0, 255));
  return sharp(pixels, { raw: { width: 8, height: 6, channels: 3 } })
    .resize(160, 120)
    .jpeg()
    .toBuffer();
}

export async function signIn({ call, sms }, phone) {
  await call({}, 'POST', '/auth/otp', { phone });
  const [code] = sms.messagesTo(phone).flatMap(({ text }) => text.match(/\d{6}/) ?? []);
  return call({}, 'POST', '/auth/verify', { phone, code });
}

export async function join(town, random) {
  const { call, expect, people } = town;
  const person = await signIn(town, `+9198${random.int(1e7, 1e8 - 1)}`);
  expect(person, '/me', has({ id: person.user.id }));
  await call(person, 'PATCH', '/me', USUAL_PROFILE);
  expect(person, '/me', has(USUAL_PROFILE));
  people.push(person);
  return person;
}

export async function post({ call, expect, staff, listings }, random, owner) {
  const photos = [];
  while (photos.length < 3) {
    const { url } = await call(owner, 'POST', '/uploads', fileForm(await newPhoto(random)));
    for (const copy of [url, cardPhotoUrl(url)]) expect(owner, copy, isWholePhoto);
    photos.push(url);
  }
  async function save(...request) {
    const listing = await call(...request);
    expect(owner, `/listings/${listing.id}`, ({ version }) => version >= listing.version);
    return listing;
  }
  const price = random.int(20_000, 60_000);
  const { id } = await save(owner, 'POST', '/listings', { ...FLAT, price, photos });
  const { version } = await save(owner, 'POST', `/listings/${id}/submit`);
  await save(staff, 'POST', `/staff/listings/${id}/approve`, { version });
  const search = `/listings?cityId=bangalore&purpose=rent&priceMin=${price}&priceMax=${price}`;
  expect(owner, search, lists({ id }));
  listings.push({ id, owner });
}

async function enquire({ call, expect, listings }, random, seeker) {
  const { id: listingId, owner } = random.pick(listings);
  if (owner === seeker) return;
  await call(seeker, 'PUT', `/shortlist/${listingId}`);
  expect(seeker, '/shortlist?limit=100', lists({ listingId }));
  const { id } = await call(seeker, 'POST', `/listings/${listingId}/enquiries`, {});
  expect(owner, `/enquiries/${id}`, has({ listingId }));
  for (const writer of [seeker, owner]) {
    const text = `Could we meet at ${random.int(1, 7)} pm?`;
    const { number } = await call(writer, 'POST', `/enquiries/${id}/messages`, { text });
    expect(seeker, `/enquiries/${id}/messages?before=${number + 1}`, lists({ number, text }));
  }
}

async function book({ call, expect }, random, customer) {
  const slotStart = fromIst(addDays(istDate(new Date()), random.int(2, 9)), '10:00').toISOString();
  const request = { ...PLACE, category: 'plumber', slotStart, notes: 'A tap drips' };
  const { id } = await call(customer, 'POST', '/bookings', request);
  expect(customer, `/bookings/${id}`, has({ slotStart }));
}

/** The attempt is noted before it is sent, since one that goes unanswered may still have paid. */
async function pay({ call, attempts }, random, payer) {
  const { id: payeeId } = await call(payer, 'POST', '/payees', PAYEE);
  const body = {
    payeeId,
    amount: random.int(1, 900) * 100,
    card: CREDIT_CARD,
    confirmDuplicate: true,
  };
  const attempt = {
    payer,
    request: ['POST', '/payments', body, { 'idempotency-key': randomUUID() }],
  };
  attempts.push(attempt);
  attempt.id = (await call(payer, ...attempt.request)).id;
}

export const ERRANDS = { join, post, enquire, book, pay };
