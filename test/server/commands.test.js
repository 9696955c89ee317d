import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync, readdirSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { createClient } from '../../dev/drivers/client.js';
import { spawnServer } from '../../dev/drivers/server-process.js';
import { markLocal } from '../../server/plumbing/db/marks.js';
import { openDatabase } from '../../server/plumbing/db/open.js';
import { chaabi, installation } from '../support/commands.js';
import { draftListing } from '../support/listings.js';
import { temporaryFolder } from '../support/storage.js';

async function assertOneSentence(running, sentence) {
  const { exitCode, output } = await running;
  assert.equal(exitCode, 1);
  assert.match(output, sentence);
  assert.doesNotMatch(output, /\n/);
}

test('a bad setting or command gets one sentence', async (t) => {
  const { SMS_MODULE } = (await installation(t)).settings;
  await Promise.all([
    assertOneSentence(chaabi(['serve'], { PORT: 'eighty' }), /^PORT must be a whole number/),
    assertOneSentence(chaabi(['serve']), /^Set SMS_MODULE/),
    assertOneSentence(chaabi(['serve'], { SMS_MODULE: './absent.js' }), /could not be loaded/),
    assertOneSentence(
      chaabi(['serve'], { SMS_MODULE, DATABASE_URL: 'postgres://127.0.0.1/x' }),
      /set SECRET/,
    ),
    assertOneSentence(chaabi(['staff', 'grant', '123']), /10-digit/),
    assertOneSentence(chaabi(['dance']), /no command "dance"/),
  ]);
});

test('a busy port gets one sentence', async (t) => {
  const { settings } = await installation(t);
  const squatter = createServer().listen(0, '127.0.0.1');
  await once(squatter, 'listening');
  t.after(() => squatter.close());
  await assertOneSentence(
    chaabi(['serve'], { ...settings, PORT: squatter.address().port }),
    /^Port \d+ is in use/,
  );
});

test('production signs in granted staff, has no /dev routes, and keeps test logins out', async (t) => {
  const { settings, inFolder, serve } = await installation(t, { embedded: true });
  const phone = '9123456789';
  await chaabi(['staff', 'grant', '+91', '91234', '56789'], settings);
  const server = await serve();
  const member = await server.signIn(phone);
  assert.deepEqual(member.user.roles, ['user', 'staff']);
  assert.equal((await server.nobody.request('GET', `/dev/sms?phone=${phone}`)).status, 404);
  assert.ok(server.output().includes(`using the data in ${settings.DATA_DIR}`));

  await t.test('the running server takes no order without the key in its folder', async () => {
    assert.equal(statSync(inFolder('control.json')).mode & 0o077, 0);
    const { port } = JSON.parse(readFileSync(inFolder('control.json')));
    const order = { order: 'setStaff', details: { phoneE164: `+91${phone}`, isStaff: false } };
    for (const key of [undefined, member.token]) {
      const { status } = await createClient(`http://127.0.0.1:${port}`, key).request(
        'POST',
        '/',
        order,
      );
      assert.equal(status, 401);
    }
  });

  await t.test('staff are revoked while it runs, and only once', async () => {
    assert.deepEqual(await chaabi(['staff', 'revoke', phone], settings), {
      exitCode: 0,
      output: `+91${phone} is no longer staff in ${settings.DATA_DIR}.`,
    });
    assert.deepEqual((await member.get('/me')).roles, ['user']);
    await assertOneSentence(chaabi(['staff', 'revoke', phone], settings), /^Nothing was revoked/);
  });

  assert.equal(await server.stop(), 0);
  await assert.rejects(spawnServer(settings), /holds real data/);
});

test('in the wrong folder, a command names it and creates nothing', async (t) => {
  const folder = temporaryFolder();
  t.after(() => rmSync(folder, { recursive: true }));
  const copy = path.join(folder, 'copy');
  for (const command of [
    ['staff', 'revoke', '9123456789'],
    ['backup', copy],
    ['restore', copy],
    ['doctor'],
  ]) {
    const { exitCode, output } = await chaabi(command, { DATA_DIR: path.join(folder, 'data') });
    assert.deepEqual([exitCode, readdirSync(folder)], [1, []], output);
    assert.ok(output.includes(folder), output);
  }
});

test("production refuses the local server's database", async (t) => {
  const { settings } = await installation(t, { embedded: true });
  const { db, close } = await openDatabase({ dataDir: settings.DATA_DIR });
  await markLocal(db).finally(close);
  await assertOneSentence(chaabi(['serve'], settings), /holds test logins/);
});

test('a damaged embedded database is named, with the way to a restore', async (t) => {
  const { settings, inFolder } = await installation(t, { embedded: true });
  writeFileSync(inFolder('database/global/pg_control'), 'damaged');
  for (const command of ['serve', 'doctor']) {
    const { output } = await chaabi([command], settings);
    assert.ok(output.includes(`${inFolder('database')} could not start`), output);
    assert.match(output, /move that folder aside and restore a backup/);
  }
});

test('a crash is logged with its cause, and without the number or the code', async (t) => {
  const moreOfSms = `async send({ to, text }) {
    Promise.reject(Object.assign(new Error('No credit for ' + to), { text }));
  }`;
  const server = await (await installation(t, { moreOfSms })).serve();
  await server.nobody.request('POST', '/auth/otp', { phone: '9123456789' }).catch(() => {});
  assert.equal(await server.stop(), 1);
  assert.match(server.output(), /"No credit for •••".*"crashed"/);
  assert.doesNotMatch(server.output(), /9123456789|text:/);
});

test('a server that starts without its photo folder is unhealthy until it is back', async (t) => {
  const { inFolder, serve } = await installation(t);
  const first = await serve();
  await draftListing(await first.signIn('9123456789'));
  await first.stop();
  renameSync(inFolder('files/photos'), inFolder('away'));
  const { nobody } = await serve();
  assert.equal((await nobody.request('GET', '/health')).status, 503);
  renameSync(inFolder('away'), inFolder('files/photos'));
  await nobody.get('/health');
});
