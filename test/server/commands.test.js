import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { spawnServer } from '../../dev/drivers/server-process.js';
import { markLocal } from '../../server/plumbing/db/marks.js';
import { openDatabase } from '../../server/plumbing/db/open.js';
import { CHAABI, chaabi } from '../support/commands.js';
import { createStorage } from '../support/storage.js';

async function installation(t) {
  const { environment, remove } = await createStorage({ embedded: true });
  t.after(remove);
  const SMS_MODULE = path.join(environment.DATA_DIR, 'sms.mjs');
  const outbox = path.join(environment.DATA_DIR, 'last-sms');
  writeFileSync(
    SMS_MODULE,
    `import { writeFile } from 'node:fs/promises';
     export default { send: ({ text }) => writeFile(${JSON.stringify(outbox)}, text) };`,
  );
  return { settings: { ...environment, SMS_MODULE }, lastSms: () => readFileSync(outbox, 'utf8') };
}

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
  const { settings, lastSms } = await installation(t);
  const phone = '9123456789';
  await chaabi(['staff', 'grant', '+91', '91234', '56789'], settings);
  const server = await spawnServer(settings, [CHAABI, 'serve']);
  try {
    await server.nobody.post('/auth/otp', { phone });
    const { user } = await server.nobody.post('/auth/verify', {
      phone,
      code: /\d{6}/.exec(lastSms())[0],
    });
    assert.deepEqual(user.roles, ['user', 'staff']);
    assert.equal((await server.nobody.request('GET', `/dev/sms?phone=${phone}`)).status, 404);
    await assertOneSentence(chaabi(['staff', 'revoke', phone], settings), /stop that server first/);
  } finally {
    assert.equal(await server.stop(), 0);
  }
  await assert.rejects(spawnServer(settings), /holds real data/);
});

test("production refuses the local server's database", async (t) => {
  const { settings } = await installation(t);
  const { db, close } = await openDatabase({ dataDir: settings.DATA_DIR });
  await markLocal(db).finally(close);
  await assertOneSentence(chaabi(['serve'], settings), /holds test logins/);
});
