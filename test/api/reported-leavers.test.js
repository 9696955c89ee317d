import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '#domain/basics/time.js';
import { createClient } from '../../dev/drivers/client.js';
import { everyRow } from '../support/contents.js';
import { holderOf } from '../support/dormancy.js';
import { startThread } from '../support/enquiries.js';
import { addPayoutAccount, payAndSettle } from '../support/payments.js';
import { noticesOf, reportAsStranger, signInAgain, textsTo } from '../support/reports.js';
import { assertRefused, startServer } from '../support/server.js';

const server = await startServer();
const staff = await server.staff();

const WHY = { reason: 'Took an advance for a home that is not theirs' };

const decide = ({ id }, move, body) => staff.request('POST', `/staff/reports/${id}/${move}`, body);

async function reportedLeaver() {
  const thread = await startThread(server);
  const report = await reportAsStranger(server, thread.listingId);
  await thread.owner.delete('/me');
  return { ...thread, report };
}

test('a scammer who deletes their account is still warned of, and their number suspended', async () => {
  const { owner, seeker, listingId, path } = await startThread(server);
  const payer = await server.signIn();
  await addPayoutAccount(owner);
  const payment = await payAndSettle(server, payer, { listingId });
  const note = 'Wanted 5000 to hold it';
  const report = await reportAsStranger(server, listingId, { reason: 'scam', note });
  await owner.delete('/me');

  const waiting = await staff.get(`/staff/reports/${report.id}`);
  assert.deepEqual([waiting.note, waiting.userPhone, waiting.canSuspend], [note, null, true]);
  assert.equal((await decide(report, 'take-down', { ...WHY, suspend: true })).status, 200);

  for (const client of [seeker, payer]) {
    assert.equal((await textsTo(server, client, /as a scam/)).length, 1);
  }
  assert.equal((await noticesOf(payer, 'scam_warning'))[0].paymentId, payment.id);
  assert.equal((await seeker.get(path)).closedFor, 'owner_scam');
  await assert.rejects(signInAgain(server, owner), /403.*suspended/);
  assert.ok(
    (await staff.get('/staff/activity')).items.some(({ action }) => action === 'suspended'),
  );

  const stored = await everyRow(server.db);
  assert.deepEqual(stored.reported_leavers, []);
  for (const words of [note, WHY.reason]) assert.ok(!JSON.stringify(stored).includes(words), words);
});

test('a suspension reaches the account that was made with the number meanwhile', async () => {
  const { owner, report } = await reportedLeaver();
  const again = await signInAgain(server, owner);
  await decide(report, 'suspend', WHY);
  await assertRefused(again.request('GET', '/me'), 401);

  await staff.delete(`/staff/suspensions/${again.user.id}`);
  assert.equal((await signInAgain(server, owner)).user.id, again.user.id);
});

test('a sign-up that races the suspension is refused or signed out', async () => {
  for (let round = 0; round < 5; round += 1) {
    const { owner, report } = await reportedLeaver();
    await server.moveClockBy(MINUTE);
    const holder = await holderOf(server, owner);
    const [decision, signUp] = await Promise.all([decide(report, 'suspend', WHY), holder.tries()]);
    assert.equal(decision.status, 200);
    if (signUp.status === 403) continue;
    assert.equal(signUp.status, 200);
    await assertRefused(createClient(server.url, signUp.body.token).request('GET', '/me'), 401);
  }
});

test('those who were warned are out of the number’s reach, whenever it signs up again', async () => {
  for (const isBackFirst of [true, false]) {
    const { owner, seeker, report } = await reportedLeaver();
    const early = isBackFirst && (await signInAgain(server, owner));
    await decide(report, 'take-down', WHY);
    const again = early || (await signInAgain(server, owner));
    const asking = again.request(
      'POST',
      `/listings/${await server.addListing(seeker)}/enquiries`,
      {},
    );
    await assertRefused(asking, 409, { code: 'owner_unavailable' });
  }
});

test('the number is forgotten with the last accusation, and other reports go at once', async () => {
  const owner = await server.signIn();
  const listingId = await server.addListing(owner);
  const made = {};
  for (const reason of ['scam', 'broker', 'wrong_details']) {
    made[reason] = await reportAsStranger(server, listingId, { reason });
  }
  await owner.delete('/me');
  await assertRefused(decide(made.wrong_details, 'dismiss'), 404);
  assert.equal((await decide(made.scam, 'dismiss')).body.canSuspend, true);
  assert.equal((await decide(made.broker, 'dismiss')).body.canSuspend, false);

  await assertRefused(decide(made.scam, 'suspend', WHY), 409, { code: 'account_deleted' });
  assert.notEqual((await signInAgain(server, owner)).user.id, owner.user.id);
});

test('a leaver’s listing that nobody had reported can still be called a scam', async () => {
  const { owner, seeker, listingId } = await startThread(server);
  await owner.delete('/me');
  await staff.post(`/staff/listings/${listingId}/take-down`, { ...WHY, isScam: true });
  assert.equal((await noticesOf(seeker, 'scam_warning')).length, 1);
});
