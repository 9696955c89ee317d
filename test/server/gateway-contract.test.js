import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { temporaryFolder } from '../support/storage.js';

const GATEWAY_FOLDER = new URL('../../dev/gateway/', import.meta.url);

const folder = temporaryFolder();
after(() => rmSync(folder, { recursive: true }));

/** Runs the contract test as an operator does, on the local gateway with some methods replaced. */
function testAdapter(replacements) {
  writeFileSync(
    path.join(folder, 'adapter.mjs'),
    `import { createLocalGateway } from '${new URL('local.js', GATEWAY_FOLDER)}';
     export default { ...createLocalGateway('.', { now: () => new Date() }), ${replacements} };`,
  );
  return spawnSync(process.execPath, [fileURLToPath(new URL('contract.js', GATEWAY_FOLDER))], {
    cwd: folder,
    env: { GATEWAY_MODULE: './adapter.mjs' },
    encoding: 'utf8',
  });
}

test('the local gateway passes the contract test', () => {
  const { status, stdout } = testAdapter('');
  assert.equal(status, 0, stdout);
  assert.match(stdout, /pass 6/);
});

test('an adapter that claims refunds it never made fails it', () => {
  const { status, stdout } = testAdapter("refund: async () => ({ status: 'refunded' })");
  assert.equal(status, 1);
  assert.match(stdout, /fail 4/);
});
