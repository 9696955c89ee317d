import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { HOUR } from '#domain/basics/time.js';
import { PARTS, contentsFor } from '../../server/features/data-download/contents.js';
import { ROWS_AT_ONCE } from '../../server/features/data-download/parts/reading.js';
import { messages } from '../../server/features/enquiries/tables.js';
import { recoveries } from '../../server/features/recovery/tables.js';
import { requestAgreement } from '../support/agreements.js';
import { LOAN, bookingIn, placeIn } from '../support/bookings.js';
import { startThread, usualTerms } from '../support/enquiries.js';
import { approve, postListing } from '../support/listings.js';
import { addPayee, addPayoutAccount, addUpiId, payAndSettle } from '../support/payments.js';
import { assertRefused, startServer } from '../support/server.js';
import { payRent, shareTenancy } from '../support/tenancies.js';
import { addPaper, suggestPlace } from '../support/trust.js';
import { openForVisits } from '../support/visit-hours.js';
import { newNumber } from '../support/waiting-changes.js';

const server = await startServer();

const OWNER = { address: '9 Hidden Lane', email: 'owner@example.com', pan: 'ABCPE1234F' };
const SEEKER = { note: 'He wants a fee', email: 'seeker@example.com', accountNo: '556677889900' };

async function dealWithEachOther() {
  const staff = await server.staff();
  const owner = await server.signIn({ name: 'Meera Owner', email: OWNER.email });
  const seeker = await server.signIn({ name: 'ಅನಿತಾ ರಾವ್', email: SEEKER.email });
  await seeker.post('/saved-searches', { filters: { cityId: 'bangalore', purpose: 'rent' } });
  const { id: listingId } = await approve(
    staff,
    (await postListing(owner, { address: OWNER.address })).id,
  );
  await server.moveClockBy(0);

  await seeker.put(`/shortlist/${listingId}`);
  await addPaper(owner, listingId);
  await suggestPlace(await server.staff(), listingId);
  await seeker.put('/me/introduction', { household: 'couples', work: 'Nurse' });
  await owner.post('/me/quick-replies', { text: 'Come on Sunday' });
  const thread = await seeker.post(`/listings/${listingId}/enquiries`, { text: 'Is it free?' });
  const path = `/enquiries/${thread.id}`;
  await owner.post(`${path}/messages`, { text: 'Yes.\n\n== Payments made ==' });
  await seeker.post(`/listings/${listingId}/reveal-phone`);
  await seeker.post(`${path}/offers`, (await usualTerms(server)).offer);

  await addPayoutAccount(owner);
  await addUpiId(owner);
  await addPayee(seeker, { accountNo: SEEKER.accountNo });
  await payAndSettle(server, seeker, { listingId });
  const tenancy = await shareTenancy(server, seeker, owner, { landlordPan: OWNER.pan });
  await payRent(server, seeker, tenancy, 0);
  await owner.post(`${tenancy.path}/changes`, { kind: 'stay_on' });
  await addPayoutAccount(owner, { accountNo: '998877665544' });

  await seeker.post('/me/addresses', placeIn());
  await seeker.post('/estimates', {
    cityId: 'bangalore',
    locality: 'Whitefield',
    type: 'apartment',
    areaSqft: 1000,
  });
  await requestAgreement(seeker);
  await bookingIn('quoted', { customer: seeker, staff });
  await seeker.post('/loans', LOAN);
  await seeker.post('/help', { text: 'Where is my receipt?' });
  await seeker.post(`/listings/${listingId}/reports`, { reason: 'broker', note: SEEKER.note });
  const other = await openForVisits(server, owner);
  const { id: enquiryId } = await seeker.post(`${other.path}/enquiries`);
  await owner.post(`${other.path}/deal`, { enquiryId });
  await seeker.post(`${path}/block`);
  seeker.user = (await seeker.post('/me/number', await newNumber(server))).user;
  await server.db.insert(recoveries).values({
    userId: owner.user.id,
    status: 'refused',
    agreedBy: staff.user.id,
    createdAt: await server.now(),
  });
  return { owner, seeker, staff };
}

const { owner, seeker, staff } = await dealWithEachOther();
const [owners, seekers, staffs] = await Promise.all(
  [owner, seeker, staff].map((person) => person.get('/me/export')),
);

test('each kind of record reaches the person whose it is', () => {
  const isFilled = (name) => [owners, seekers, staffs].some((data) => data[name].length > 0);
  assert.deepEqual(
    Object.keys(PARTS).filter((name) => !isFilled(name)),
    [],
  );
  assert.equal(seekers.profile.email, SEEKER.email);
  assert.deepEqual(
    seekers.messages.slice(0, 2).map(({ from, to }) => ({ from, to })),
    [
      { from: undefined, to: 'Meera Owner' },
      { from: 'Meera Owner', to: undefined },
    ],
  );
  assert.deepEqual(seekers.peopleYouBlocked, [{ name: 'Meera Owner' }]);
  assert.equal(seekers.reportsYouMade[0].note, SEEKER.note);
  assert.ok(owners.listings.some(({ address }) => address === OWNER.address));
  assert.equal(owners.whatYouLetOrSold[0].with, seeker.user.name);
  assert.equal(owners.tenancies[0].landlordPan, OWNER.pan);
  assert.equal(owners.paymentsReceived.length, 2);
});

test('a download holds nothing private of anyone else, and none of our keys', () => {
  const found = (data, secrets) =>
    secrets.filter((secret) => JSON.stringify(data).includes(secret));
  const ofOwner = [...Object.values(OWNER), owner.user.phoneE164];
  const ofSeeker = [...Object.values(SEEKER), seeker.user.phoneE164, 'cardLast4'];
  const ofStaff = [staff.user.id, staff.user.name];
  assert.deepEqual(found(seekers, [...ofOwner, ...ofStaff]), []);
  assert.deepEqual(found(owners, [...ofSeeker, ...ofStaff]), []);
  assert.deepEqual(found(staffs, [...ofOwner, ...ofSeeker, 'Meera']), []);
  assert.equal(seekers.bookings[0].providerPhone, null);
  assert.doesNotMatch(JSON.stringify([owners, seekers]), /(Hash|Key|fingerprint|sessionId)":/);
});

test('the text is for reading, and a message in it cannot pass for a record', async () => {
  const { headers, body } = await seeker.request('GET', '/me/export?format=text');
  assert.equal(headers.get('content-disposition'), 'attachment; filename="chaabi-data.txt"');
  assert.equal(headers.get('cache-control'), 'no-store');
  const text = String(body);
  assert.match(text, /Name: ಅನಿತಾ ರಾವ್/);
  assert.match(text, /\n== Messages ==\n\nTo: Meera Owner\nText: Is it free\?\nAt: .+ IST\n/);
  assert.equal(text.match(/^== Payments made ==$/gm).length, 1);
  assert.doesNotMatch(text, /null|undefined|\[object/);
});

test('a long thread comes whole and in order, and is read a page at a time', async () => {
  const { seeker, path } = await startThread(server);
  const { id: enquiryId, messageCount } = await seeker.get(path);
  const texts = Array.from({ length: 2.5 * ROWS_AT_ONCE }, (_, index) => `Message ${index}`);
  const common = { enquiryId, fromId: seeker.user.id, at: await server.now() };
  await server.db
    .insert(messages)
    .values(texts.map((text, index) => ({ ...common, text, number: messageCount + index + 1 })));

  const data = await seeker.get('/me/export');
  assert.deepEqual(
    data.messages.slice(messageCount).map(({ text }) => text),
    texts,
  );
  const { lists } = contentsFor(server.services, seeker.user);
  const { value: firstPage } = await lists.find(({ name }) => name === 'messages').pages.next();
  assert.equal(firstPage.length, ROWS_AT_ONCE);
});

test('a token alone downloads nothing', async () => {
  await server.moveClockBy(HOUR);
  await assertRefused(seeker.request('GET', '/me/export'), 409, { code: 'code_needed' });
  await server.confirm(seeker);
  await seeker.get('/me/export');
});

/** Each table that leads to users, or column that names one, which no download follows; and why. */
const LEFT_OUT = {
  'accounts_to_clear.user_id': 'Only for deleted accounts',
  'blocks.blocked_id': 'The blocker’s own business',
  'bookings.handler_id': 'Someone else’s booking; the staff member’s part is in yourWorkAsStaff',
  'closed_attempts.user_id': 'Random keys that made no payment',
  'known_devices.user_id': 'Random ids; what is known of a device is with its session',
  'recent_writes.user_id': 'An hour’s copies of what other parts hold',
  'recoveries.agreed_by': 'Someone else’s request; the staff member’s part is in yourWorkAsStaff',
  'reported_leavers.successor_id': 'Would give away a report',
  'reported_leavers.user_id': 'Only for deleted accounts',
  'reports.user_id': 'Would give away the reporter',
  'request_keys.user_id': 'Hashes of requests whose results other parts hold',
  'reveals.owner_id': 'The seeker’s own doing',
  'set_aside_accounts.user_id': 'An account that is set aside cannot sign in',
  'sms_digests.user_id': 'A queue of work',
  'staff_claims.staff_id': 'Which item is open at the desk, for minutes',
  'suspended_accounts.user_id': 'A suspended account cannot sign in',
  daily_views: 'Counts of other people’s visits',
  fingerprints: 'Worked out from photos',
  listings_to_alert: 'A queue of work',
  low_prices: 'Worked out from listings',
  photo_uses: 'Worked out from listings',
  price_drops_to_tell: 'A queue of work',
  shown_photos: 'Worked out from listings',
};

test('all that points at a user is either in the download or left out for a reason', async () => {
  const { rows } = await server.db.execute(sql`
    with recursive links as (
      select conrelid, confrelid, conkey from pg_constraint where confrelid = 'users'::regclass
      union
      select next.conrelid, next.confrelid, next.conkey
      from pg_constraint next join links on next.confrelid = links.conrelid
    )
    select conrelid::regclass::text as "table", attname::text as "column",
      confrelid = 'users'::regclass as "isDirect"
    from links join pg_attribute on attrelid = conrelid and attnum = conkey[1]`);
  const direct = rows.filter(({ isDirect }) => isDirect);
  const kept = new Set([
    ...direct.map(({ table, column }) => `${table}.${column}`),
    ...rows.map(({ table }) => table).filter((name) => !direct.some(({ table }) => table === name)),
  ]);
  for (const { table, name } of Object.values(PARTS).flatMap(({ follows }) => follows)) {
    kept.delete(getTableName(table));
    kept.delete(`${getTableName(table)}.${toSnakeCase(name)}`);
  }
  assert.deepEqual([...kept].sort(), Object.keys(LEFT_OUT).sort());
});
