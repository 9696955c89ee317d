import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { startCardProvider } from '../support/providers/card-provider.js';
import { temporaryFolder } from '../support/storage.js';

const GATEWAY_FOLDER = new URL('../../dev/gateway/', import.meta.url);
const PROVIDERS = new URL('../support/providers/', import.meta.url);
const SANDBOX = ['--sandbox', fileURLToPath(new URL('sandbox.js', PROVIDERS))];

const folder = temporaryFolder();
const provider = await startCardProvider({ reviewsItself: true });
after(async () => {
  await provider.stop();
  rmSync(folder, { recursive: true });
});

/** Runs the contract test as an operator does, on the adapter that this source text makes. */
function testAdapter(source, flags = [], settings = {}) {
  const GATEWAY_MODULE = path.join(folder, `${randomUUID()}.mjs`);
  writeFileSync(GATEWAY_MODULE, source);
  const args = [
    '--test-reporter=tap',
    fileURLToPath(new URL('contract.js', GATEWAY_FOLDER)),
    ...flags,
  ];
  const options = { cwd: folder, env: { ...provider.settings, ...settings, GATEWAY_MODULE } };
  return new Promise((resolve) => {
    execFile(process.execPath, args, options, (error, output) => {
      const count = (name) => Number(new RegExp(`${name} (\\d+)`).exec(output)?.[1]);
      resolve({ output, counts: [error?.code ?? 0, ...['pass', 'fail', 'skipped'].map(count)] });
    });
  });
}

const overHttp = (replacements = '') =>
  `import adapter from '${new URL('gateway-adapter.js', PROVIDERS)}';
   export default { ...adapter, ${replacements} };`;

test('the local gateway passes the contract test', async () => {
  const { counts, output } = await testAdapter(
    `import { createLocalGateway } from '${new URL('local.js', GATEWAY_FOLDER)}';
     export default createLocalGateway('.', { now: () => new Date() });`,
  );
  assert.deepEqual(counts, [0, 7, 0, 5], output);
});

test('an adapter with pages, checks and webhooks passes all of it', async () => {
  const { counts, output } = await testAdapter(overHttp(), SANDBOX);
  assert.deepEqual(counts, [0, 12, 0, 0], output);
  assert.deepEqual(provider.complaints, []);
});

test('so does one whose provider collects the card, debit cards aside', async () => {
  const { counts, output } = await testAdapter(overHttp(), SANDBOX, { CARDS_OWN_PAGE: 'yes' });
  assert.deepEqual(counts, [0, 11, 0, 1], output);
});

const MISTAKES = {
  'claims refunds that it never made': [
    "refund: async () => ({ status: 'refunded' })",
    /not ok \d+ - a refund can be repeated/,
  ],
  'believes any webhook': [
    'readWebhook: async () => ({})',
    /not ok \d+ - an unsigned webhook is refused/,
  ],
  'cannot follow a pending payee': ['payeeStatus: undefined', /needs payeeStatus/],
};

for (const [mistake, [replacement, complaint]] of Object.entries(MISTAKES)) {
  test(`an adapter that ${mistake} fails it`, async () => {
    const { counts, output } = await testAdapter(overHttp(replacement), SANDBOX);
    assert.equal(counts[0], 1);
    assert.match(output, complaint);
  });
}
