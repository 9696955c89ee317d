import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { MAX_MESSAGE_LENGTH } from '#domain/enquiries/messages.js';
import { CLOSE_CODES } from '#domain/live/protocol.js';
import { spawnServer } from '../../dev/drivers/server-process.js';
import { SOCKET_LIMITS } from '../../server/plumbing/live/hub.js';
import { startThread } from '../support/enquiries.js';
import { listen } from '../support/live.js';
import { startServer } from '../support/server.js';
import { isOnPostgres } from '../support/storage.js';

const server = await startServer();

test('messages, read marks and notices reach their own people and nobody else', async () => {
  const { owner, seeker, id, path } = await startThread(server);
  const stranger = await server.signIn();
  const [owners, seekers, strangers] = await Promise.all(
    [owner, seeker, stranger].map((person) => listen(server, person)),
  );
  const text = '🏠'.repeat(MAX_MESSAGE_LENGTH);
  await owner.post(`${path}/messages`, { text });
  const [{ enquiryId, message }] = await seekers.heard('message');
  assert.deepEqual([enquiryId, message.text, message.number], [id, text, 1]);
  assert.equal((await seekers.heard('notification'))[0].kind, 'enquiry_responded');
  await seeker.post(`${path}/read`);
  assert.equal((await owners.heard('read'))[0].upTo, 1);

  await stranger.post('/auth/sign-out');
  await strangers.closed();
  assert.deepEqual(
    strangers.events.filter(({ type }) => type !== 'heartbeat'),
    [{ type: 'ready' }],
  );
  assert.ok(!server.logLines.join('').includes(owner.token));
});

test("sign-out closes that session's socket, and deleting the account closes the rest", async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn({ phone: phone.user.phoneE164 });
  const [phones, tablets] = [await listen(server, phone), await listen(server, tablet)];
  await phone.post('/auth/sign-out');
  assert.equal(await phones.closed(), CLOSE_CODES.sessionEnded);
  await assert.rejects(listen(server, phone), /401/);
  await assert.rejects(listen(server, { token: 'nonsense' }), /401/);

  await startThread(server, { owner: tablet });
  await tablets.heard('notification');
  await tablet.delete('/me');
  assert.equal(await tablets.closed(), CLOSE_CODES.sessionEnded);
});

test("a user's oldest socket makes way, and one that talks is closed", async () => {
  const member = await server.signIn();
  const lines = [];
  while (lines.length <= SOCKET_LIMITS.perUser) lines.push(await listen(server, member));
  assert.equal(await lines[0].closed(), CLOSE_CODES.replaced);
  lines[1].socket.send('hello');
  assert.equal(await lines[1].closed(), CLOSE_CODES.unexpectedMessage);
  lines[2].socket.send('x'.repeat(1000));
  assert.equal(await lines[2].closed(), 1009);
});

test('a request that offers some other upgrade is served as usual', async () => {
  const { token } = await server.signIn();
  const sending = request(`${server.url}/me`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      connection: 'Upgrade',
      upgrade: 'h2c',
    },
  }).end(JSON.stringify({ name: 'अमित शर्मा' }));
  const [response] = await once(sending, 'response');
  assert.equal((await json(response)).name, 'अमित शर्मा');
});

test('events cross between two servers on one PostgreSQL', { skip: !isOnPostgres }, async (t) => {
  const { dataDir, databaseUrl } = server.services.config;
  const second = await spawnServer({ DATA_DIR: dataDir, DATABASE_URL: databaseUrl });
  t.after(() => second.stop());
  const { owner, seeker, path } = await startThread(server);
  const owners = await listen(second, owner);
  const numbers = Array.from({ length: 50 }, (_, index) => index + 1);
  await Promise.all(
    numbers.map((line) => seeker.post(`${path}/messages`, { text: `Line ${line}` })),
  );
  assert.deepEqual(
    (await owners.heard('message', 50)).map(({ message }) => message.number),
    numbers,
  );

  await server.db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'LISTEN%'`);
  assert.equal(await owners.closed(), CLOSE_CODES.eventsMissed);

  const [again, seekers] = [await listen(second, owner), await listen(second, seeker)];
  await owner.post('/auth/sign-out');
  assert.equal(await again.closed(), CLOSE_CODES.sessionEnded);
  assert.equal(await second.stop(), 0);
  await seekers.closed();
});
