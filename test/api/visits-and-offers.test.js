import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE, later } from '#domain/basics/time.js';
import { PROPOSAL_KINDS } from '#domain/enquiries/proposals.js';
import { agree, dayAfter, startThread, usualTerms } from '../support/enquiries.js';
import { allPages, assertRefused, sortedStatuses, startServer } from '../support/server.js';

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

for (const [kind, { agreedField, agreeingMove }] of Object.entries(PROPOSAL_KINDS)) {
  test(`an agreed ${kind} stands until a change to it is agreed`, async () => {
    const thread = await startThread(server);
    const { owner, seeker, path } = thread;
    const terms = (await usualTerms(server))[kind];
    const agreed = await agree(thread, kind, terms);
    const change =
      kind === 'visit' ? { startsAt: later(terms.startsAt, DAY) } : { ...terms, price: 27_000 };
    const proposeChange = () => seeker.post(`${path}/${kind}s`, change);
    const standing = () => owner.get(path).then((seen) => [seen[kind], seen[agreedField]]);

    for (const [person, move] of [
      [seeker, 'withdraw'],
      [owner, 'decline'],
    ]) {
      const proposed = await proposeChange();
      assert.deepEqual(await standing(), [proposed, agreed]);
      await person.post(`/${kind}s/${proposed.id}/${move}`);
      assert.deepEqual(await standing(), [agreed, agreed]);
      assert.match((await owner.get(path)).messages.at(-1).text, /^New .* (withdrawn|declined)\n/);
    }

    const changed = await owner.post(`/${kind}s/${(await proposeChange()).id}/${agreeingMove}`);
    assert.deepEqual(await standing(), [changed, changed]);
  });
}

test('cancelling a confirmed visit leaves a proposed new time to be answered', async () => {
  const thread = await startThread(server);
  const { owner, seeker, path } = thread;
  const confirmed = await agree(thread, 'visit', (await usualTerms(server)).visit);
  const proposed = await owner.post(`${path}/visits`, { startsAt: later(confirmed.startsAt, DAY) });
  await owner.post(`/visits/${confirmed.id}/cancel`);
  const { visit, agreedVisit } = await seeker.get(path);
  assert.deepEqual([visit, agreedVisit], [proposed, null]);
  const withdrawn = await owner.post(`/visits/${proposed.id}/withdraw`);
  assert.deepEqual((await seeker.get(path)).visit, withdrawn);
});

test('each side lists what it has agreed in open threads, soonest first', async () => {
  const first = await startThread(server);
  const { owner } = first;
  const second = await startThread(server, { owner });
  const { visit, offer } = await usualTerms(server);
  const late = await agree(first, 'visit', { startsAt: later(visit.startsAt, DAY) });
  const early = await agree(second, 'visit', visit);
  const accepted = await agree(first, 'offer', offer);
  await second.seeker.post(`${second.path}/offers`, offer);
  const ids = async (person, list) => (await allPages(person, list)).map(({ id }) => id);

  assert.deepEqual(await ids(owner, '/visits?limit=1'), [early.id, late.id]);
  assert.deepEqual(await ids(first.seeker, '/visits'), [late.id]);
  assert.deepEqual(await ids(owner, '/offers'), [accepted.id]);
  assert.deepEqual(await ids(owner, `/offers?listingId=${second.listingId}`), []);
  assert.deepEqual(await ids(second.seeker, `/offers?listingId=${first.listingId}`), []);
  await owner.post(`${first.path}/close`);
  assert.deepEqual(await ids(first.seeker, '/offers'), []);
});

test('a token or deposit out of all proportion is refused, unless the owner asks for it', async () => {
  const startDate = await dayAfter(server, 30);
  async function offer(listing, terms) {
    const { seeker, path } = await startThread(server, { listing });
    return seeker.request('POST', `${path}/offers`, { startDate, ...terms });
  }
  await assertRefused(
    offer({ purpose: 'sale', price: 90_00_000 }, { price: '85L', deposit: '2 Cr' }),
    400,
    { fields: { deposit: 'A token must be less than the price' } },
  );
  assert.equal((await offer({}, { price: '28k', deposit: '2 months' })).body.deposit, 56_000);
  const heavy = { price: '28k', deposit: '15L' };
  await assertRefused(offer({}, heavy), 400, { fields: { deposit: /at most ₹10,08,000/ } });
  assert.equal((await offer({ deposit: 15_00_000 }, heavy)).status, 201);
});
