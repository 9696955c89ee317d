import assert from 'node:assert/strict';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { DAY, HOUR, MINUTE } from '#domain/basics/time.js';
import { LOOK_UP_LIMITS, PERSON_LISTS } from '#domain/trust/look-ups.js';
import { PAPER_LIMITS } from '#domain/trust/papers.js';
import { fileForm, unusedPhone } from '../../dev/drivers/client.js';
import { users } from '../../server/features/accounts/tables.js';
import { phoneKey } from '../../server/features/accounts/users.js';
import { storePrivateFile } from '../../server/features/private-files/store.js';
import { privateFiles } from '../../server/features/private-files/tables.js';
import { formerNumbers } from '../../server/features/recovery/tables.js';
import { pdfSaying, requestAgreement } from '../support/agreements.js';
import { approve, draftListing, noise, postListing } from '../support/listings.js';
import { noticesOf, reportAsStranger } from '../support/reports.js';
import { allPages, assertRefused, sortedStatuses, startServer } from '../support/server.js';
import { BETTER_PLACE, acceptPaper, addPaper, paperPath, suggestPlace } from '../support/trust.js';

const server = await startServer();
const [staff, colleague, seeker] = await Promise.all([
  server.newStaff(),
  server.newStaff(),
  server.signIn(),
]);

const NOTE = { bytes: Buffer.from('A note'), contentType: 'text/plain' };
const FOLDER = server.services.files.pathOf('transient');
const filesOnDisk = () => (existsSync(FOLDER) ? readdirSync(FOLDER) : []);

async function liveListing(fields) {
  const owner = await server.signIn();
  const id = await server.addListing(owner, fields);
  return { owner, id, page: `/listings/${id}` };
}

const loggedFor = async (itemId) =>
  (await allPages(staff, `/staff/activity?itemId=${itemId}`)).map(({ kind }) => kind);

test('a paper leaves a live listing in search, earns the mark, and is erased by the decision', async () => {
  const { owner, id, page } = await liveListing({ isPublic: true });
  const publicPage = async () => (await fetch(`${server.url}/p/${id}`)).text();
  assert.match(await publicPage(), /We have not visited.*We have seen no papers/s);
  const pdf = pdfSaying('Power bill');
  const paper = await addPaper(owner, id, pdf);
  assert.equal((await seeker.get(page)).status, 'live');
  assert.deepEqual((await staff.get('/staff/queues')).papers, { waiting: 1, overdue: 0 });

  const file = await staff.request('GET', `/staff/papers/${paper.id}/file`);
  assert.deepEqual(Buffer.from(file.body), Buffer.from(pdf));
  assert.equal(file.headers.get('cache-control'), 'no-store');

  await acceptPaper(staff, paper);
  assert.deepEqual(filesOnDisk(), []);
  await assertRefused(staff.request('GET', `/staff/papers/${paper.id}/file`), 404);
  await assertRefused(
    colleague.request('POST', `/staff/papers/${paper.id}/refuse`, { refusal: 'too_old' }),
    409,
  );
  assert.ok((await seeker.get(page)).papersSeenAt);
  assert.match(await publicPage(), /Owner’s papers seen.*does not prove ownership/s);
  assert.deepEqual(await loggedFor(id), ['listing_paper_accepted', 'listing_paper_opened']);
  assert.equal((await noticesOf(owner, 'paper_accepted')).length, 1);
});

test('only another address loses the mark, and a decision covers the address that staff saw', async () => {
  const { owner, id, page } = await liveListing({ address: '12, Palm Road' });
  await seeker.put(`/shortlist/${id}`);
  await acceptPaper(staff, await addPaper(owner, id));
  assert.ok((await owner.patch(page, { address: '12 palm road', rooms: 3 })).papersSeenAt);
  assert.equal((await owner.patch(page, { address: '14 Palm Road' })).papersSeenAt, null);
  assert.deepEqual(await owner.get(`${page}/paper`), { paper: null });

  const paper = await addPaper(owner, id);
  const { version } = await owner.get(page);
  await owner.patch(page, { address: '16 Palm Road' });
  await assertRefused(
    staff.request('POST', `/staff/papers/${paper.id}/accept`, { listingVersion: version }),
    409,
    { code: 'stale_version' },
  );
  await acceptPaper(staff, paper);
  assert.equal((await seeker.get(page)).papersSeenAt, null, 'the old address is still shown');
  await approve(staff, id);
  assert.ok((await seeker.get(page)).papersSeenAt);
});

test('the same flat number in another society loses the mark', async () => {
  const { owner, id, page } = await liveListing({ address: 'Flat 302', society: 'Palm Court' });
  await acceptPaper(staff, await addPaper(owner, id));
  assert.ok((await owner.patch(page, { society: 'palm court' })).papersSeenAt);
  assert.equal((await owner.patch(page, { society: 'Lake View' })).papersSeenAt, null);
});

const ENDINGS = {
  'a refusal': ({ paper }) =>
    staff.post(`/staff/papers/${paper.id}/refuse`, { refusal: 'other_name' }),
  withdrawal: ({ owner, page }) => owner.delete(`${page}/paper`),
  'closing the listing': ({ owner, page }) => owner.post(`${page}/close`),
  'deleting the listing': ({ owner, page }) => owner.delete(page),
  'deleting the account': ({ owner }) => server.confirm(owner).then(() => owner.delete('/me')),
};

for (const [name, end] of Object.entries(ENDINGS)) {
  test(`a paper is gone after ${name}, and one that it replaced at once`, async () => {
    const listing = await liveListing();
    const replaced = await addPaper(listing.owner, listing.id);
    const paper = await addPaper(listing.owner, listing.id);
    assert.equal(filesOnDisk().length, 1);
    await assertRefused(staff.request('GET', `/staff/papers/${replaced.id}`), 404);
    await end({ ...listing, paper });
    await assertRefused(staff.request('GET', `/staff/papers/${paper.id}/file`), 404);
    await server.moveClockBy(MINUTE);
    assert.deepEqual(filesOnDisk(), []);
  });
}

test('of decisions and a withdrawal at once, at most one decides, and the file goes', async () => {
  const { owner, id, page } = await liveListing();
  const path = `/staff/papers/${(await addPaper(owner, id)).id}`;
  const { version } = await owner.get(page);
  const [accepted, refused, withdrawn] = await Promise.all([
    staff.request('POST', `${path}/accept`, { listingVersion: version }),
    colleague.request('POST', `${path}/refuse`, { refusal: 'too_old' }),
    owner.request('DELETE', `${page}/paper`),
  ]);
  assert.equal(withdrawn.status, 200);
  assert.match(sortedStatuses([accepted, refused]).join(), /^(200,409|404,404)$/);
  assert.equal(Boolean((await owner.get(page)).papersSeenAt), accepted.status === 200);
  assert.deepEqual(filesOnDisk(), []);
});

test('a photo is kept upright, legible and untagged, and other files are refused by name', async () => {
  const { owner, id, page } = await liveListing();
  const sideways = noise(8, 6).resize(2400, 1800).withMetadata({ orientation: 6 }).jpeg();
  const paper = await addPaper(owner, id, await sideways.toBuffer());
  const kept = await staff.get(`/staff/papers/${paper.id}/file`);
  const { width, height, exif } = await sharp(Buffer.from(kept)).metadata();
  assert.deepEqual([width, height, exif], [1800, 2400, undefined]);

  const pdf = Buffer.from(pdfSaying('Tax receipt'));
  await addPaper(owner, id, Buffer.concat([Buffer.from('\ufeff\r\n'), pdf]));
  for (const [bytes, cause] of [
    [Buffer.alloc(0), /empty/],
    [pdf.subarray(0, 200), /incomplete/],
    [Buffer.from('\0\0\0\x18ftypheic'), /HEIC/],
    [Buffer.from('<html>Your bill</html>'), /Choose a PDF/],
  ]) {
    await assertRefused(owner.request('POST', paperPath(id), fileForm(bytes)), 400, {
      fields: { file: cause },
    });
  }
  assert.equal(filesOnDisk().length, 1);
  await owner.delete(`${page}/paper`);
  const draft = await draftListing(owner);
  await assertRefused(owner.request('POST', paperPath(draft.id), fileForm(pdf)), 409);
});

test('staff neither open nor decide their own paper', async () => {
  const id = await server.addListing(staff);
  const paper = await addPaper(staff, id);
  await assertRefused(staff.request('GET', `/staff/papers/${paper.id}/file`), 403);
  await assert.rejects(acceptPaper(staff, paper));
  await acceptPaper(colleague, paper);
});

test('a suggestion is accepted without a new review, unless the place has changed since', async () => {
  const { owner, id, page } = await liveListing();
  await acceptPaper(staff, await addPaper(owner, id));
  const answer = (move, { id }) =>
    owner.request('POST', `${page}/suggestion/${move}`, { suggestionId: id });
  await assert.rejects(suggestPlace(staff, id, { ...BETTER_PLACE, lat: 19 }), /more than 100 km/);

  const replaced = await suggestPlace(staff, id, { ...BETTER_PLACE, lat: 13 });
  const suggestion = await suggestPlace(staff, id, { ...BETTER_PLACE, locality: 'hoodi' });
  await assertRefused(answer('accept', replaced), 409, { code: 'suggestion_ended' });
  await owner.patch(page, { description: 'Newly painted' });
  assert.equal((await answer('accept', suggestion)).status, 200);
  const { status, locality, papersSeenAt } = await seeker.get(page);
  assert.deepEqual([status, locality, Boolean(papersSeenAt)], ['live', 'Hoodi', true]);
  const found = await seeker.get('/listings?cityId=bangalore&purpose=rent&locality=Hoodi');
  assert.ok(found.items.some((card) => card.id === id));
  assert.equal((await owner.patch(page, { description: 'Sunny' })).status, 'live');

  await answer('decline', await suggestPlace(staff, id, { ...BETTER_PLACE, lat: 13 }));
  assert.equal((await owner.get(page)).lat, BETTER_PLACE.lat);
  const outdated = await suggestPlace(staff, id, { ...BETTER_PLACE, lat: 13 });
  await owner.patch(page, { address: '9 Lake Road' });
  await assertRefused(answer('accept', outdated), 409, { code: 'suggestion_ended' });
});

test('a waiting paper whose file a restore left out lapses, and its owner is asked again', async () => {
  const { owner, id, page } = await liveListing();
  await addPaper(owner, id);
  await server.db.delete(privateFiles);
  await server.moveClockBy(HOUR);
  assert.deepEqual(filesOnDisk(), []);
  assert.equal((await owner.get(`${page}/paper`)).paper.status, 'lapsed');
});

test('a pending listing that takes a suggestion keeps its turn, and stays unpublished', async () => {
  const owner = await server.signIn();
  const { id, submittedAt } = await postListing(owner);
  const suggestionId = (await suggestPlace(staff, id)).id;
  assert.equal((await owner.get('/me/waiting')).items[0].kind, 'place_suggestion');
  const listing = await owner.post(`/listings/${id}/suggestion/accept`, { suggestionId });
  assert.deepEqual(
    [listing.status, listing.submittedAt, listing.locality],
    ['pending_verification', submittedAt, 'Hoodi'],
  );
  await assertRefused(seeker.request('GET', `/listings/${id}`), 404);
});

test('a look-up takes a number as typed, is logged either way, and opens only for its maker', async () => {
  const { owner, id } = await liveListing();
  await draftListing(owner);
  await requestAgreement(owner);
  await reportAsStranger(server, id);
  await owner.post('/help', { text: 'Who reported me?' });
  const digits = owner.user.phoneE164.slice(3);
  const phone = ` 0${digits.slice(0, 5)}-${digits.slice(5)} `;
  const found = `/staff/look-ups/${(await staff.post('/staff/look-ups', { phone })).lookUpId}`;
  assert.equal((await staff.get(found)).id, owner.user.id);
  const sizes = [];
  for (const list of Object.keys(PERSON_LISTS)) {
    sizes.push((await allPages(staff, `${found}/items?list=${list}`)).length);
  }
  assert.deepEqual(sizes, [1, 1, 0, 0, 0, 1, 1, 0]);
  assert.deepEqual(await loggedFor(owner.user.id), ['account_looked_up']);

  assert.deepEqual(await staff.post('/staff/look-ups', { phone: '70000 12345' }), {
    lookUpId: null,
  });
  const [{ itemName, note }] = (await staff.get('/staff/activity')).items;
  assert.deepEqual([itemName, note], ['A number with no account', 'It ends in 2345']);
  assert.ok(!server.logLines.some((line) => line.includes(digits)));

  await assertRefused(colleague.request('GET', found), 404);
  await server.moveClockBy(HOUR);
  await assertRefused(staff.request('GET', found), 404);
});

test('the recovery desk’s look-up is logged too, also for an account that has left the number', async () => {
  const { user } = await server.signIn();
  const ask = () => staff.get(`/staff/numbers?phone=${user.phoneE164.slice(3)}`);
  await ask();
  await server.db.update(users).set({ phoneE164: unusedPhone() }).where(eq(users.id, user.id));
  await server.db.insert(formerNumbers).values({
    userId: user.id,
    phoneKey: phoneKey(server.services.config, user.phoneE164),
    createdAt: await server.now(),
  });
  assert.equal((await ask()).accounts[0].id, user.id);
  assert.deepEqual(await loggedFor(user.id), ['account_looked_up', 'account_looked_up']);
});

test('look-ups are limited for the day', async () => {
  const curious = await server.newStaff();
  const ask = () => curious.request('POST', '/staff/look-ups', { phone: '7000012345' });
  for (let made = 0; made < LOOK_UP_LIMITS.perDay; made += 1) await ask();
  await assertRefused(ask(), 429, { code: 'look_up_limit' });
  await assertRefused(curious.request('GET', '/staff/numbers?phone=7000012345'), 429);
});

test('what a crash leaves behind is erased, and so is a paper that nobody decides', async () => {
  const { owner, id, page } = await liveListing();
  await addPaper(owner, id);
  const { files } = server.services;
  await new Promise((written) => {
    const writeAndDie = (...file) => files.write(...file).then(() => new Promise(written));
    const dying = { ...server.services, files: { ...files, write: writeAndDie } };
    storePrivateFile(dying, owner.user, NOTE, assert.fail);
  });
  writeFileSync(path.join(FOLDER, 'half-written.123'), 'A bill');
  assert.equal(filesOnDisk().length, 3);
  await server.moveClockBy(HOUR);
  assert.equal(filesOnDisk().length, 1);

  await server.moveClockBy(PAPER_LIMITS.keptDays * DAY);
  assert.deepEqual(filesOnDisk(), []);
  assert.equal((await owner.get(`${page}/paper`)).paper.status, 'lapsed');
  assert.equal((await noticesOf(owner, 'paper_lapsed')).length, 1);
});
