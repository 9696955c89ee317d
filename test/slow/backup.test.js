import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { createClient } from '../../dev/drivers/client.js';
import { createScratchDatabase, startPostgres } from '../../dev/drivers/postgres.js';
import { spawnServer } from '../../dev/drivers/server-process.js';
import { SAMPLE_SEEKER } from '../../dev/logins/people.js';
import { chaabi } from '../support/commands.js';
import { contentsOf } from '../support/contents.js';
import { bankDetails } from '../support/payments.js';
import { temporaryFolder } from '../support/storage.js';

const root = temporaryFolder();
const inRoot = (name) => path.join(root, name);
const postgres = await startPostgres();
after(() => {
  postgres.remove();
  rmSync(root, { recursive: true });
});

const embedded = { DATA_DIR: inRoot('embedded') };
const withSamples = [path.join(import.meta.dirname, '../../dev/start.js'), '--api-only'];
const original = await spawnServer(embedded, withSamples);
const seeker = await original.signIn({ phone: SAMPLE_SEEKER.phoneE164 });
await seeker.post('/listings', { description: 'Line one\nLine two\u2028"quoted" \\ ಅನಿತಾ 🏠' });
for (const account of [bankDetails(), bankDetails()])
  await seeker.put('/me/payout-account', account);
const whileRunning = await chaabi(['backup', inRoot('early')], embedded);
const granted = await chaabi(['staff', 'grant', SAMPLE_SEEKER.phoneE164], embedded);
const { roles } = await seeker.get('/me');
await original.stop();
await chaabi(['backup', inRoot('backup')], embedded);
const { rows, files } = await contentsOf(embedded);
const isTransient = ([key]) => key.startsWith('transient');
const contents = {
  files: Object.fromEntries(Object.entries(files).filter((file) => !isTransient(file))),
  rows: {
    ...rows,
    sessions: [],
    codes: [],
    waiting_changes: [],
    private_files: [],
    papers: rows.papers.map((row) => row.replace(/"file_id":"[^"]+"/, '"file_id":null')),
  },
};

async function emptyPostgres(name) {
  const { url } = await createScratchDatabase(postgres.url);
  return {
    DATA_DIR: inRoot(name),
    DATABASE_URL: url,
    SECRET: readFileSync(inRoot('backup/secret'), 'utf8'),
  };
}

test('backup and staff work beside the local server', () => {
  assert.match(whileRunning.output, /^Backed up [^\n]+$/);
  assert.deepEqual([granted.exitCode, roles], [0, ['user', 'staff']]);
});

test('a backup holds no owner’s paper', () => {
  assert.ok(Object.entries(files).some(isTransient));
  assert.ok(!existsSync(inRoot('backup/files/transient')));
});

test('a backup needs a new folder', async () => {
  assert.match((await chaabi(['backup', inRoot('backup')], embedded)).output, /is not empty/);
});

test('a backup never makes up a secret that the server did not run with', async () => {
  rmSync(inRoot('embedded/secret'));
  assert.match((await chaabi(['backup', inRoot('secretless')], embedded)).output, /^Set SECRET/);
});

for (const engine of ['the embedded database', 'PostgreSQL']) {
  test(`a backup restores whole onto ${engine}, where sessions have ended and writes carry on`, async (t) => {
    const target =
      engine === 'PostgreSQL' ? await emptyPostgres('moved') : { DATA_DIR: inRoot('copy') };
    assert.match((await chaabi(['restore', inRoot('backup')], target)).output, /^Restored/);
    assert.ok(rows.waiting_changes.length > 0);
    assert.deepEqual(await contentsOf(target), contents);

    const server = await spawnServer(target);
    t.after(() => server.stop());
    const [listingId] = await server.addListings([{}]);
    assert.equal((await createClient(server.url, seeker.token).request('GET', '/me')).status, 401);
    const again = await server.signIn({ phone: SAMPLE_SEEKER.phoneE164 });
    const enquiry = await again.post(`/listings/${listingId}/enquiries`, { text: 'Is it free?' });
    assert.equal(enquiry.seekerId, seeker.user.id);
  });
}

test('restore overwrites nothing unasked, with the wrong secret, or from a damaged backup', async () => {
  const target = await emptyPostgres('guarded');
  const restore = async (args, settings) =>
    (await chaabi(['restore', ...args], { ...target, ...settings })).output;
  assert.match(await restore([inRoot('backup')], { SECRET: 'x'.repeat(32) }), /^Set SECRET/);
  await restore([inRoot('backup')]);
  assert.match(await restore([inRoot('backup')]), /add --replace/);

  cpSync(inRoot('backup'), inRoot('damaged'), { recursive: true });
  writeFileSync(inRoot('damaged/rows/users.jsonl'), '');
  assert.match(await restore([inRoot('damaged'), '--replace']), /has lost rows/);
  rmSync(path.join(inRoot('damaged/files'), Object.keys(contents.files)[0]));
  assert.match(await restore([inRoot('damaged'), '--replace']), /has lost files/);
  assert.deepEqual(await contentsOf(target), contents);
  assert.match(await restore([inRoot('backup'), '--replace']), /^Restored/);
});

test('servers that start together on an empty PostgreSQL all come up', async () => {
  const settings = await emptyPostgres('together');
  const servers = await Promise.all([1, 2, 3].map(() => spawnServer(settings)));
  const health = await Promise.all(
    servers.map((server) => server.nobody.get('/health').finally(server.stop)),
  );
  assert.deepEqual(
    health.map(({ status }) => status),
    ['ok', 'ok', 'ok'],
  );
});
