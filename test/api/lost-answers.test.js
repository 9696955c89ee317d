// Sends every write again, as a client that lost its answer would. The rows are in permissions/.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { SIGN_IN } from '#domain/accounts/accounts.js';
import { HOUR, MINUTE } from '#domain/basics/time.js';
import { createClient, unusedPhone } from '../../dev/drivers/client.js';
import { beginWrite, hashOf } from '../../server/features/idempotency/recent-writes.js';
import { recentWrites } from '../../server/features/idempotency/tables.js';
import { draftListing } from '../support/listings.js';
import { loadPermissionRows, prepareCall } from '../support/permission-rows.js';
import { startServerWithHook } from '../support/routes.js';
import { assertRefused } from '../support/server.js';

const ENDS_THE_SESSION = ['POST /auth/sign-out', 'DELETE /me'];

/** The Write-Id of each request that reached a route's own code. */
const handled = [];
const server = await startServerWithHook('onRoute', (route) => {
  const { handler } = route;
  route.handler = function (request, reply) {
    handled.push(request.headers['write-id']);
    return handler.call(this, request, reply);
  };
});
const staff = await server.staff();
const writes = (await loadPermissionRows()).filter(({ route }) => !/^GET| \/gateway\//.test(route));
const payment = writes.find(({ route }) => route === 'POST /payments');

/** One write, to be sent any number of times under one id. */
function writeOf(client, [method, path, body, headers], id = randomUUID()) {
  return {
    id,
    client,
    timesHandled: () => handled.filter((other) => other === id).length,
    ask: () => client.request('GET', `/writes/${id}`),
    async send() {
      const answer = await client.request(method, path, body, { ...headers, 'write-id': id });
      return { status: answer.status, body: answer.body };
    },
  };
}

async function writeFor(row) {
  const owner = await server.signIn();
  const role = ['owner', 'stranger', 'staff'].find((role) => row.expect[role] < 400);
  const client = { owner, staff }[role] ?? (await server.signIn());
  return writeOf(client, await prepareCall(row, { server, owner, staff }));
}

const allThatIsKept = async () => JSON.stringify(await server.db.select().from(recentWrites));

for (const row of writes.filter((row) => row !== payment)) {
  test(`${row.route} acts once, and its repeat is not refused`, async () => {
    const write = await writeFor(row);
    const first = await write.send();
    assert.ok(first.status < 400, JSON.stringify(first.body));
    if (ENDS_THE_SESSION.includes(row.route)) {
      await assertRefused(write.send(), 401);
    } else {
      assert.deepEqual(await write.send(), first);
    }
    assert.equal(write.timesHandled(), 1);

    if (row.expect.nobody !== 401 || ENDS_THE_SESSION.includes(row.route)) return;
    const { status, answer } = (await write.ask()).body;
    assert.deepEqual({ status, body: JSON.parse(answer) }, first);
  });
}

test('a payment repeats by its own key, and nothing made from its card is kept', async () => {
  const write = await writeFor(payment);
  const [first, second] = [await write.send(), await write.send()];
  assert.deepEqual([first.status, second.status, second.body.id], [201, 200, first.body.id]);
  assert.ok(!(await allThatIsKept()).includes(write.client.user.id));
});

async function submission() {
  const owner = await server.signIn();
  return writeOf(owner, ['POST', `/listings/${(await draftListing(owner)).id}/submit`]);
}

test('repeats that race all get the one answer', async () => {
  const write = await submission();
  const [first, ...others] = await Promise.all([write.send(), write.send(), write.send()]);
  assert.equal(first.status, 200);
  assert.deepEqual(others, [first, first]);
  assert.equal(write.timesHandled(), 1);
});

test('an id belongs to one user and one request, and a refusal does not use it up', async () => {
  const [one, other] = [await server.signIn(), await server.signIn()];
  const refused = writeOf(one, ['DELETE', `/listings/${randomUUID()}`]);
  await assertRefused(refused.send(), 404);
  await assertRefused(refused.ask(), 404);

  const rename = (client, name, id = refused.id) =>
    writeOf(client, ['PATCH', '/me', { name }], id).send();
  assert.equal((await rename(one, 'Asha Rao')).body.id, one.user.id);
  assert.equal((await rename(other, 'Asha Rao')).body.id, other.user.id);
  await assertRefused(rename(one, 'Asha Nair'), 409, { code: 'write_id_reused' });
  await assertRefused(rename(one, 'Asha Nair', 'short'), 400);
});

test('a write that died with its server holds up its repeat for only a minute', async () => {
  const write = await submission();
  const idHash = hashOf(server.services, write.client.user.id, write.id);
  await beginWrite(server.services, { idHash, requestHash: '' });
  await Promise.all(
    [write.send(), write.ask()].map((call) =>
      assertRefused(call, 409, { code: 'write_under_way' }),
    ),
  );
  await server.moveClockBy(MINUTE);
  assert.equal((await write.send()).status, 200);
});

async function signingIn() {
  const phone = unusedPhone();
  await writeOf(server.nobody, ['POST', '/auth/otp', { phone }]).send();
  const id = randomUUID();
  const code = await server.codeSentTo(phone);
  const verify = (changes) =>
    writeOf(server.nobody, ['POST', '/auth/verify', { phone, code, ...changes }], id).send();
  return { phone, code, verify, token: (await verify()).body.token };
}

test('signing in keeps no number or token, and its repeat needs the code and the session', async () => {
  const { phone, code, verify, token } = await signingIn();
  const kept = await allThatIsKept();
  for (const secret of [phone.slice(3), ...token.split('.')]) assert.ok(!kept.includes(secret));

  await assertRefused(verify({ code: code === '000000' ? '000001' : '000000' }), 400);
  await createClient(server.url, token).post('/auth/sign-out');
  await assertRefused(verify(), 401);
});

test('a sign-in can be repeated no longer than a code lasts', async () => {
  const { verify } = await signingIn();
  await server.moveClockBy(SIGN_IN.codeLifetime);
  await assertRefused(verify(), 400);
});

test('a deleted account leaves nothing in its own answers or in those of others', async () => {
  const [owner, seeker] = [await server.signIn({ name: 'Leela Menon' }), await server.signIn()];
  const id = await server.addListing(owner);
  await writeOf(owner, ['PATCH', '/me', { email: 'leela@example.com' }]).send();
  await writeOf(seeker, ['POST', `/listings/${id}/reveal-phone`]).send();
  await writeOf(seeker, ['POST', `/listings/${id}/enquiries`, { text: 'Is it free?' }]).send();
  const unrelated = writeOf(seeker, ['PATCH', '/me', { cityId: 'pune' }]);
  await unrelated.send();

  const details = [owner.user.id, owner.user.phoneE164, 'Leela', 'leela@'];
  const keptDetails = async () => {
    const kept = await allThatIsKept();
    return details.filter((detail) => kept.includes(detail));
  };
  assert.deepEqual(await keptDetails(), details);
  await writeOf(owner, ['DELETE', '/me']).send();
  assert.deepEqual(await keptDetails(), []);
  assert.equal((await unrelated.ask()).status, 200);
});

test('an ended session can ask whether its account was deleted', async () => {
  const [leaver, stayer] = [await server.signIn(), await server.signIn()];
  await leaver.delete('/me');
  await stayer.post('/auth/sign-out');
  assert.deepEqual(await leaver.get('/me/deletion'), { isDeleted: true });
  assert.deepEqual(await stayer.get('/me/deletion'), { isDeleted: false });
});

test('every answer is gone after an hour', async () => {
  const write = await submission();
  await write.send();
  await server.moveClockBy(HOUR - MINUTE);
  assert.equal((await write.ask()).status, 200);
  await server.moveClockBy(MINUTE);
  assert.equal(await server.db.$count(recentWrites), 0);
});
