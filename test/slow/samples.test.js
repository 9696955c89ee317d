import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { test } from 'node:test';
import { MINUTE } from '#domain/basics/time.js';
import { spawnServer } from '../../dev/drivers/server-process.js';
import { temporaryFolder } from '../support/storage.js';

test('the first sweeps over the samples do not bury the tour under texts', async (t) => {
  const dataDir = temporaryFolder();
  const server = await spawnServer({ DATA_DIR: dataDir }, ['dev/start.js', '--api-only']);
  t.after(() => server.stop().then(() => rmSync(dataDir, { recursive: true })));
  await server.moveClockBy(MINUTE);
  await server.moveClockBy(MINUTE);

  const texts = server.output().match(/^SMS to .*/gm);
  assert.match(texts.join(), /Your draft listing \(.+\) will be deleted/);
  assert.ok(texts.length <= 3, texts.slice(0, 10).join('\n'));
});
