import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { after, test } from 'node:test';
import { MINUTE } from '#domain/basics/time.js';
import { spawnServer } from '../../dev/drivers/server-process.js';
import { SAMPLE_OWNER, SAMPLE_SEEKER } from '../../dev/logins/people.js';
import { temporaryFolder } from '../support/storage.js';

const dataDir = temporaryFolder();
const server = await spawnServer({ DATA_DIR: dataDir }, ['dev/start.js', '--api-only']);
after(() => server.stop().then(() => rmSync(dataDir, { recursive: true })));

test('the first sweeps over the samples do not bury the tour under texts', async () => {
  await server.moveClockBy(MINUTE);
  await server.moveClockBy(MINUTE);

  const texts = server.output().match(/^SMS to .*/gm);
  assert.match(texts.join(), /Your draft listing \(.+\) will be deleted/);
  assert.ok(texts.length <= 3, texts.slice(0, 10).join('\n'));
});

test('the people of the tour sign in with a code alone', async () => {
  for (const { phoneE164: phone } of [SAMPLE_SEEKER, SAMPLE_OWNER]) {
    await server.nobody.post('/auth/otp', { phone });
    const code = await server.codeSentTo(phone);
    const { user } = await server.nobody.post('/auth/verify', { phone, code });
    assert.equal(user.phoneE164, phone);
  }
});
