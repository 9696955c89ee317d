import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { eq } from 'drizzle-orm';
import { DAY, HOUR, MINUTE, fromIst, later } from '#domain/basics/time.js';
import { BOOKING_LIMITS } from '#domain/enquiries/visit-hours.js';
import { deals } from '../../server/features/deals/tables.js';
import { askOwners } from '../../server/features/freshness/question.js';
import { listings } from '../../server/features/listings/tables.js';
import { visitHours } from '../../server/features/visit-hours/tables.js';
import { agree, dayAfter, startThread, usualTerms } from '../support/enquiries.js';
import { assertRefused, startServer } from '../support/server.js';
import { TENANCY_TERMS, firstOfMonth } from '../support/tenancies.js';
import { openForVisits } from '../support/visit-hours.js';

const server = await startServer();

const people = (...names) => Promise.all(names.map((name) => server.signIn({ name })));
const at = async (days, time) => fromIst(await dayAfter(server, days), time).toISOString();
const book = (seeker, { path }, startsAt) => seeker.request('POST', `${path}/visits`, { startsAt });
const slotsFor = async (person, { path }) => (await person.get(`${path}/visit-slots`)).slots;
const noticesOf = async (person) => (await person.get('/notifications')).items;
const kindsOf = async (person) => (await noticesOf(person)).map(({ kind }) => kind);
const waitingFor = async (person) => (await person.get('/me/waiting')).items;
const waitingKinds = async (person) => (await waitingFor(person)).map(({ kind }) => kind);

async function enquire(owner, seeker, listing) {
  const { id } = await seeker.post(`${listing.path}/enquiries`);
  return { id, owner, seeker, path: `/enquiries/${id}` };
}

describe('visit slots', () => {
  test('a booking is a confirmed visit with reminders, once, and cancelling frees it', async () => {
    const [owner, seeker, other] = await people('Owner', 'Seeker', 'Other');
    const flat = await openForVisits(server, owner);
    const startsAt = await at(2, '11:00');
    const { status, body: visit } = await book(seeker, flat, startsAt);
    const repeat = await book(seeker, flat, startsAt);
    assert.deepEqual(
      [status, visit.status, repeat.status, repeat.body],
      [201, 'confirmed', 200, visit],
    );
    const thread = await owner.get(`/enquiries/${visit.enquiryId}`);
    assert.deepEqual([thread.agreedVisit, thread.messageCount], [visit, 1]);
    assert.match(thread.messages[0].text, /^Visit booked\n.*11:00 IST$/);

    const others = flat.slots.filter((slot) => slot !== startsAt);
    assert.deepEqual(await other.get(`${flat.path}/visit-slots`), { isOpen: true, slots: others });
    assertRefused(await book(other, flat, startsAt), 409, 'slot_taken');
    assert.deepEqual((await other.get('/enquiries')).items, []);

    await server.moveClockBy(DAY + 9 * HOUR);
    for (const person of [owner, seeker])
      assert.ok((await kindsOf(person)).includes('visit_reminder'));
    await seeker.post(`/visits/${visit.id}/cancel`);
    assert.equal((await book(other, flat, startsAt)).status, 201);
  });

  test('a slot booked by many at once goes to one, across all of an owner’s listings', async () => {
    const [owner, ...seekers] = await people('Owner', ...'ABCDEF');
    const homes = [await openForVisits(server, owner), await openForVisits(server, owner)];
    for (const startsAt of [await at(3, '10:00'), await at(4, '10:00'), await at(5, '10:00')]) {
      const answers = await Promise.all(
        seekers.map((seeker, index) => book(seeker, homes[index % 2], startsAt)),
      );
      const outcomes = answers.map(({ status, body }) => (status < 400 ? status : body.error.code));
      assert.deepEqual(outcomes.sort(), [201, ...Array(5).fill('slot_taken')]);
    }
  });

  test('what the owner has agreed or offered blocks slots, and what others ask for does not', async () => {
    const [owner, seeker] = await people('Owner', 'Seeker');
    const flat = await openForVisits(server, owner);
    const [agreed, offered, asked] = await Promise.all(
      [1, 2, 3].map(() => startThread(server, { owner })),
    );
    await agree(agreed, 'visit', { startsAt: await at(3, '11:00') });
    await owner.post(`${offered.path}/visits`, { startsAt: await at(4, '10:00') });
    await asked.seeker.post(`${asked.path}/visits`, { startsAt: await at(5, '11:00') });
    const free = await slotsFor(seeker, flat);
    assert.deepEqual(
      flat.slots.filter((slot) => !free.includes(slot)),
      await Promise.all([
        at(3, '10:30'),
        at(3, '11:00'),
        at(3, '11:30'),
        at(4, '10:00'),
        at(4, '10:30'),
      ]),
    );
  });

  test('booking again moves the visit, which outlasts its hours and can still be proposed anew', async () => {
    const [owner, seeker] = await people('Owner', 'Seeker');
    const flat = await openForVisits(server, owner);
    const { path } = await enquire(owner, seeker, flat);
    await seeker.post(`${path}/visits`, { startsAt: await at(6, '20:00') });
    await book(seeker, flat, await at(3, '11:00'));
    const { body: moved } = await book(seeker, flat, await at(4, '11:00'));
    assert.deepEqual((await seeker.get(path)).visit, moved);
    assert.ok((await slotsFor(owner, flat)).includes(await at(3, '11:00')));
    await server.moveClockBy(0);
    assert.ok((await server.smsTo(owner.user.phoneE164)).some((text) => /has moved to/.test(text)));

    await owner.put(`${flat.path}/visit-hours`, { periods: [] });
    assert.deepEqual(await seeker.get(`${flat.path}/visit-slots`), { isOpen: false, slots: [] });
    assertRefused(await book(seeker, flat, await at(5, '11:00')), 409, 'slot_not_offered');
    await seeker.post(`${path}/visits`, { startsAt: await at(6, '20:00') });
    assert.deepEqual((await owner.get(path)).agreedVisit, moved);
  });

  test('only offered times can be booked, by members whom the owner has not turned away', async () => {
    const [owner, seeker, blocked] = await people('Owner', 'Seeker', 'Blocked');
    const flat = await openForVisits(server, owner, { isPublic: true });
    const soon = later(await server.now(), 30 * MINUTE).toISOString();
    for (const startsAt of [
      await at(3, '11:10'),
      await at(3, '18:00'),
      await at(14, '11:00'),
      soon,
    ]) {
      assertRefused(await book(seeker, flat, startsAt), 409, 'slot_not_offered');
    }
    assert.deepEqual(await server.nobody.get(`${flat.path}/visit-slots`), {
      isOpen: true,
      slots: [],
    });
    await owner.post(`${(await enquire(owner, seeker, flat)).path}/close`);
    assertRefused(await book(seeker, flat, flat.slots.at(-1)), 409, 'wrong_state');
    await owner.post(`${(await enquire(owner, blocked, flat)).path}/block`);
    assert.deepEqual(await slotsFor(blocked, flat), []);
    assertRefused(await book(blocked, flat, flat.slots.at(-1)), 409, 'owner_unavailable');
  });

  test('a seeker cannot hoard slots, even by asking all at once', async () => {
    const { inAll, withOneOwner } = BOOKING_LIMITS;
    const [seeker, first, ...others] = await people('Seeker', ...'ABCD');
    const homesOf = (owner, count) =>
      Promise.all(Array.from({ length: count }, () => openForVisits(server, owner)));
    async function bookAll(homes, time) {
      const times = await Promise.all(homes.map((_, index) => at(2 + index, time)));
      const answers = await Promise.all(
        homes.map((home, index) => book(seeker, home, times[index])),
      );
      return answers.filter(({ status }) => status === 201).map(({ body }) => body);
    }
    const held = await bookAll(await homesOf(first, withOneOwner + 1), '10:00');
    assert.equal(held.length, withOneOwner);
    const rest = (await Promise.all(others.map((owner) => homesOf(owner, 2)))).flat();
    assertRefused(await book(seeker, rest[0], held[0].startsAt), 409, 'visit_clash');
    assert.equal((await bookAll(rest, '15:00')).length, inAll - withOneOwner);
  });
});

describe('marking a listing rented', () => {
  async function crowdedListing() {
    const [owner, ...seekers] = await people('Owner', 'Agreed', 'Visited', 'Visiting', 'Asked');
    const flat = await openForVisits(server, owner);
    const threads = [];
    for (const seeker of seekers) threads.push(await enquire(owner, seeker, flat));
    const [agreed, visited, visiting, asked] = threads;
    await agree(agreed, 'offer', (await usualTerms(server)).offer);
    await book(visited.seeker, flat, await at(1, '10:00'));
    await book(visiting.seeker, flat, await at(5, '10:00'));
    await server.moveClockBy(2 * DAY);
    await asked.seeker.post(`${asked.path}/messages`, { text: 'Is it still there?' });
    const letTo = (thread) =>
      owner.request('POST', `${flat.path}/deal`, { enquiryId: thread?.id ?? null });
    return { owner, flat, agreed, visited, visiting, asked, letTo };
  }

  test('it offers the likeliest first, tells everyone once, and cancels the others’ visits', async () => {
    const { owner, flat, agreed, visited, visiting, asked, letTo } = await crowdedListing();
    const { items } = await owner.get(`${flat.path}/candidates?limit=1`);
    assert.deepEqual(
      items.map(({ name, stage }) => `${name} ${stage}`),
      ['Agreed agreed', 'Visited visited', 'Visiting visiting', 'Asked enquired'],
    );

    const [first, second] = await Promise.all([letTo(agreed), letTo(agreed)]);
    assert.deepEqual(
      [first.status, first.body.offer.price, second.body],
      [200, 28_000, first.body],
    );
    assertRefused(await letTo(asked), 409, 'wrong_state');
    const news = async ({ seeker }) =>
      (await kindsOf(seeker)).filter((kind) => /deal|unavailable|cancelled/.test(kind)).sort();
    assert.deepEqual(await Promise.all([agreed, visited, visiting, asked].map(news)), [
      ['deal_made'],
      ['listing_unavailable'],
      ['listing_unavailable', 'visit_cancelled'],
      ['listing_unavailable'],
    ]);
    assert.deepEqual([(await owner.get('/visits')).items, await news({ seeker: owner })], [[], []]);
    for (const { seeker, path } of [visited, visiting, asked]) {
      const seen = [await noticesOf(seeker), await seeker.get(path), await seeker.get('/deals')];
      assert.doesNotMatch(JSON.stringify(seen), new RegExp(`Agreed|${agreed.seeker.user.id}`));
    }
  });

  test('the chosen keep their visit, and nobody else’s accepted offer stands', async () => {
    const { agreed, visiting, letTo } = await crowdedListing();
    assertRefused(await letTo(await startThread(server)), 400, 'invalid_input');
    await letTo(visiting);
    assert.equal((await visiting.seeker.get(visiting.path)).visit.status, 'confirmed');
    assert.deepEqual((await agreed.seeker.get('/offers')).items, []);
  });

  test('someone else ends every visit, and closing without an answer leaves them', async () => {
    const [named, unnamed] = [await crowdedListing(), await crowdedListing()];
    assert.equal((await named.letTo(null)).body.otherParty, null);
    assert.deepEqual((await named.owner.get('/visits')).items, []);
    await unnamed.owner.post(`${unnamed.flat.path}/close`);
    assert.equal((await unnamed.owner.get('/visits')).items.length, 1);
    assert.deepEqual((await unnamed.owner.get('/deals')).items, []);
  });

  test('the rent book is shared without a digit of the tenant’s number', async () => {
    const { owner, seeker, id, listingId } = await startThread(server);
    const path = `/listings/${listingId}/deal`;
    await owner.post(path, { enquiryId: id });
    for (const person of [owner, seeker]) assert.deepEqual(await waitingKinds(person), ['deal']);
    assertRefused(await owner.request('PUT', `${path}/invitation`), 409, 'wrong_state');
    const startDate = await firstOfMonth(server, 1);
    await owner.post(`${path}/tenancy`, { ...TENANCY_TERMS, role: 'landlord', startDate });
    await owner.put(`${path}/invitation`);
    const book = await owner.put(`${path}/invitation`);
    assert.deepEqual([book.invitation.status, book.invitation.phoneLast4], ['pending', null]);
    assert.deepEqual(await kindsOf(seeker), ['tenancy_invitation', 'deal_made']);
    for (const person of [owner, seeker]) {
      assert.equal((await person.get('/deals')).items[0].tenancyId, book.id);
      assert.deepEqual(await waitingKinds(person), []);
    }
    assert.equal((await seeker.post(`/tenancies/${book.id}/accept`)).isShared, true);
  });

  test('a listing that staff hold back can be closed, but leads nobody on', async () => {
    const { owner, seeker, id, listingId } = await startThread(server);
    const withheld = { status: 'pending_verification', withheldAs: 'reported' };
    await server.db.update(listings).set(withheld).where(eq(listings.id, listingId));
    const deal = await owner.post(`/listings/${listingId}/deal`, { enquiryId: id });
    assert.equal(deal.otherParty, null);
    assert.deepEqual([await kindsOf(seeker), (await seeker.get('/deals')).items], [[], []]);
  });

  test('a block ends the way to each other, and a deletion takes the deal and the hours', async () => {
    const [owner, seeker] = await people('Owner', 'Seeker');
    const flat = await openForVisits(server, owner);
    const thread = await enquire(owner, seeker, flat);
    await owner.post(`${flat.path}/deal`, { enquiryId: thread.id });
    await seeker.post(`${thread.path}/block`);
    assert.deepEqual((await seeker.get('/deals')).items, []);
    assert.equal((await owner.get('/deals')).items[0].otherParty, null);

    const kept = (table) => server.db.$count(table, eq(table.listingId, flat.id));
    await seeker.delete('/me');
    assert.deepEqual([await kept(deals), await kept(visitHours)], [0, 1]);
    await owner.delete('/me');
    assert.equal(await kept(visitHours), 0);
  });
});

test('what waits is each side’s own, in order, and goes once it is dealt with', async () => {
  const { owner, seeker, path, listingId } = await startThread(server, { text: 'Hello' });
  assert.deepEqual(await waitingFor(seeker), []);
  const [{ kind, count, listing }] = await waitingFor(owner);
  assert.deepEqual([kind, count, listing.id], ['enquiries', 1, listingId]);

  await owner.post(`${path}/messages`, { text: 'Do come' });
  assert.deepEqual([await waitingKinds(owner), await waitingKinds(seeker)], [[], ['replies']]);
  const visit = await seeker.post(`${path}/visits`, { startsAt: await at(3, '11:00') });
  await askOwners(server.services, [listingId]);
  assert.deepEqual(await waitingKinds(owner), ['proposal', 'still_available']);
  await owner.post(`/visits/${visit.id}/confirm`);
  assert.deepEqual(await waitingKinds(owner), ['still_available', 'visit']);
  assert.deepEqual(await waitingKinds(seeker), ['visit']);
  await server.moveClockBy(2 * DAY);
  assert.deepEqual(await waitingKinds(owner), ['visit', 'still_available']);
  await owner.post(`/listings/${listingId}/confirm`);
  await seeker.post(`${path}/read`);
  await server.moveClockBy(2 * DAY);
  assert.deepEqual([await waitingFor(owner), await waitingFor(seeker)], [[], []]);
});
