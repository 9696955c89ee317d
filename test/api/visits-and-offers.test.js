import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE, later } from '#domain/basics/time.js';
import { dayAfter, startThread, usualTerms } from '../support/enquiries.js';
import { assertRefused, sortedStatuses, startServer } from '../support/server.js';

const server = await startServer();

test('a visit is proposed, moved, confirmed and cancelled, each as a line of the thread', async () => {
  const { owner, seeker, path } = await startThread(server);
  const { visit } = await usualTerms(server);
  const first = await seeker.post(`${path}/visits`, visit);
  const moved = await owner.post(`${path}/visits`, { startsAt: later(visit.startsAt, DAY) });
  await assertRefused(owner.request('POST', `/visits/${first.id}/confirm`), 409, {
    code: 'superseded',
  });
  assert.equal((await seeker.post(`/visits/${moved.id}/confirm`)).status, 'confirmed');
  assert.equal((await owner.get('/notifications')).items[0].kind, 'visit_confirmed');
  await owner.post(`/visits/${moved.id}/cancel`);

  const { messages, status } = await seeker.get(path);
  assert.equal(status, 'responded');
  assert.deepEqual(
    messages.map(({ text }) => text.split('\n')[0]),
    ['Visit proposed', 'New visit time proposed', 'Visit confirmed', 'Visit cancelled'],
  );
  assert.match(messages[0].text, /11:00 IST$/);
});

test('a visit is neither proposed nor confirmed in the past', async () => {
  const { owner, seeker, path } = await startThread(server);
  const proposeIn = async (wait) =>
    seeker.request('POST', `${path}/visits`, { startsAt: later(await server.now(), wait) });
  await assertRefused(proposeIn(-MINUTE), 400, { fields: { startsAt: /already passed/ } });
  await assertRefused(proposeIn(62 * DAY), 400, { fields: { startsAt: /60 days/ } });
  const { body } = await proposeIn(10 * MINUTE);
  await server.moveClockBy(11 * MINUTE);
  await assertRefused(owner.request('POST', `/visits/${body.id}/confirm`), 409, {
    code: 'out_of_date',
  });
});

test("an offer is read as typed, and held to its listing's price limits", async () => {
  const { seeker, path } = await startThread(server, {
    listing: { purpose: 'sale', price: 90_00_000 },
  });
  const startDate = await dayAfter(server, 30);
  const offer = (terms) => seeker.request('POST', `${path}/offers`, { startDate, ...terms });
  await assertRefused(offer({ price: '85,000' }), 400, { fields: { price: /from ₹1,00,000/ } });
  await assertRefused(offer({ price: '85L', startDate: '2020-01-01' }), 400, {
    fields: { startDate: /passed/ },
  });
  const { body } = await offer({ price: '85L', deposit: '' });
  assert.deepEqual([body.price, body.deposit, body.startDate], [85_00_000, null, startDate]);
});

test("only the other side's latest offer can be accepted, and only once", async () => {
  const { owner, seeker, path } = await startThread(server);
  const { offer } = await usualTerms(server);
  const accept = (person, { id }) => person.request('POST', `/offers/${id}/accept`);
  const first = await seeker.post(`${path}/offers`, offer);
  await assertRefused(accept(seeker, first), 409, { code: 'not_your_move' });
  const counter = await owner.post(`${path}/offers`, { ...offer, price: 29_000 });
  await assertRefused(accept(owner, first), 409, { code: 'superseded' });

  const answers = await Promise.all([accept(seeker, counter), accept(seeker, counter)]);
  assert.deepEqual(sortedStatuses(answers), [200, 409]);
  assert.deepEqual((await owner.get(path)).offer, { ...counter, status: 'accepted' });
});

test('offers that cross leave the later one standing', async () => {
  const { owner, seeker, path } = await startThread(server);
  const terms = (await usualTerms(server)).offer;
  await Promise.all([owner, seeker].map((person) => person.post(`${path}/offers`, terms)));
  const { offer, messages } = await owner.get(path);
  assert.equal(offer.fromId, messages[1].fromId);
});

test('nothing is agreed on a closed listing, and nothing at all in a closed thread', async () => {
  const { owner, seeker, listingId, path } = await startThread(server);
  const { offer, visit } = await usualTerms(server);
  const { id } = await owner.post(`${path}/offers`, offer);
  await owner.post(`/listings/${listingId}/close`);
  const refusal = { code: 'listing_unavailable' };
  await assertRefused(seeker.request('POST', `/offers/${id}/accept`), 409, refusal);
  await assertRefused(seeker.request('POST', `${path}/visits`, visit), 409, refusal);

  await owner.post(`${path}/close`);
  await assertRefused(seeker.request('POST', `/offers/${id}/decline`), 409, {
    code: 'wrong_state',
  });
  assert.equal((await owner.get(path)).offer.status, 'proposed');
});
