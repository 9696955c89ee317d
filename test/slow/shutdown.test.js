import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { describe, test } from 'node:test';
import pg from 'pg';
import { MINUTE } from '#domain/basics/time.js';
import { createClient } from '../../dev/drivers/client.js';
import { waitUntil } from '../../dev/drivers/waiting.js';
import { CHAABI, installation } from '../support/commands.js';
import { bothDatabases } from '../support/databases.js';
import { listen } from '../support/live.js';

const databases = await bothDatabases();

const [MEMBER, UNREACHABLE] = ['9123456780', '9123456781'];

/** An SMS module's `send` that says when it starts to wait for `stall`, as it does for one number. */
const stallingOn = (stall) => `async send({ to, text }) {
  await writeFile(process.env.DATA_DIR + '/last-sms', text);
  if (to.endsWith('${UNREACHABLE}')) await Promise.all([${stall}, console.log('stalled')]);
}`;

async function stallAdapter(server) {
  server.nobody.request('POST', '/auth/otp', { phone: UNREACHABLE }).catch(() => {});
  await waitUntil('the adapter stalls', () => server.output().includes('stalled'));
}

/** Sends a request's head, and gives the socket once the server has read that. */
async function begin(server, { token }, line, type, length) {
  const socket = connect(new URL(server.url).port, '127.0.0.1').on('error', () => {});
  const headers = [
    `authorization: Bearer ${token}`,
    `content-type: ${type}`,
    `content-length: ${length}`,
  ];
  socket.write(
    [`${line} HTTP/1.1`, 'host: x', 'expect: 100-continue', ...headers, '\r\n'].join('\r\n'),
  );
  await once(socket, 'data');
  return socket;
}

describe('SIGTERM ends the server', { concurrency: true, timeout: 2 * MINUTE }, () => {
  for (const [name, storage] of databases) {
    test(`despite a stalled upload, socket and adapter, and loses nothing on ${name}`, async (t) => {
      const { serve } = await installation(t, {
        ...storage,
        moreOfSms: stallingOn('new Promise(() => {})'),
      });
      const server = await serve();
      const member = await server.signIn(MEMBER);
      await listen(server, member);
      await begin(server, member, 'POST /uploads', 'multipart/form-data; boundary=x', 1e6);
      const change = JSON.stringify({ name: 'Last Word' });
      const lastWrite = await begin(server, member, 'PATCH /me', 'application/json', change.length);
      await stallAdapter(server);

      const stopped = server.stop();
      await waitUntil('it is stopping', () => server.output().includes('"stopping"'));
      lastWrite.write(change);
      assert.match(String(await once(lastWrite, 'data')), /^HTTP\/1.1 200/);
      assert.equal(await stopped, 0);
      assert.doesNotMatch(server.output(), /still stalled/);

      const { url } = await serve();
      assert.equal((await createClient(url, member.token).get('/me')).name, 'Last Word');
    });
  }

  test('despite a sweep that waits for a lock', async (t) => {
    const { settings, serve } = await installation(t, { embedded: false });
    const server = await serve();
    const blocker = new pg.Client(settings.DATABASE_URL);
    await blocker.connect();
    // A sweep reads this table every second. Without a gateway, most read theirs only at the start.
    await blocker.query('begin; lock table notifications');
    await waitUntil(
      'a sweep waits',
      async () =>
        (
          await blocker.query(
            `select from pg_locks where not granted and relation = 'notifications'::regclass`,
          )
        ).rowCount,
    );
    assert.equal(await server.stop().finally(() => blocker.end()), 0);
    assert.match(server.output(), /still stalled/);
  });

  test('despite a disk that never answers', async (t) => {
    const { inFolder, serve } = await installation(t, {
      moreOfSms: stallingOn(`writeFile(process.env.DATA_DIR + '/pipe', '')`),
    });
    execFileSync('mkfifo', [inFolder('pipe')]);
    const server = await serve();
    await stallAdapter(server);
    await server.stop();
    assert.match(server.output(), /still stalled/);
  });

  test('when it is sent to npx', async (t) => {
    const { settings } = await installation(t);
    const npx = spawn('npx', ['--offline', '-c', `node "${CHAABI}" serve`], {
      env: { ...process.env, ...settings, PORT: '0' },
    });
    let output = '';
    npx.stdout.on('data', (chunk) => (output += chunk));
    await waitUntil('it listens', () => output.includes('listening'));
    npx.kill('SIGTERM');
    // The server shares this pipe, which stays open for as long as it lives.
    await once(npx.stdout, 'close');
    assert.match(output, /"stopping"/);
  });
});
