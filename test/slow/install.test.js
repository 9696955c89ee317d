// Installs the package as an operator would, and runs the main job on it.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { createClient } from '../../dev/drivers/client.js';
import { spawnServer } from '../../dev/drivers/server-process.js';
import { approve, postListing } from '../support/listings.js';
import { temporaryFolder } from '../support/storage.js';

const REPOSITORY = path.join(import.meta.dirname, '../..');
const root = temporaryFolder();
after(() => rmSync(root, { recursive: true }));

const run = async (command, args, options) =>
  (await promisify(execFile)(command, args, { maxBuffer: 2 ** 26, ...options })).stdout;

const SOURCES = {
  async tarball() {
    await run('npm', ['pack', '--pack-destination', root], { cwd: REPOSITORY });
    return path.join(
      root,
      readdirSync(root).find((name) => name.endsWith('.tgz')),
    );
  },
  git: () => `git+${pathToFileURL(REPOSITORY)}`,
};

async function runMainJob(server, { owner, staff, seeker }) {
  assert.match(String(await server.nobody.get('/app/')), /<title>Chaabi/);
  const { id, cityId, purpose } = await postListing(owner);
  await approve(staff, id);
  const { items } = await seeker.get(`/listings?cityId=${cityId}&purpose=${purpose}`);
  assert.deepEqual(
    items.map((card) => card.id),
    [id],
  );
  await seeker.post(`/listings/${id}/enquiries`);
  assert.equal((await seeker.post(`/listings/${id}/reveal-phone`)).phoneE164, owner.user.phoneE164);
}

/** The manual's own SMS module, talking to a provider on loopback. */
async function smsFromTheManual(t, folder) {
  const manual = readFileSync(path.join(REPOSITORY, 'docs/sms.md'), 'utf8');
  const SMS_MODULE = path.join(folder, 'sms.mjs');
  writeFileSync(SMS_MODULE, /\/\/ sms\.mjs\n(.*?)```/s.exec(manual)[1]);
  const texts = [];
  const provider = createServer(async (request, response) => {
    texts.unshift((await json(request)).text);
    response.end();
  }).listen(0, '127.0.0.1');
  await once(provider, 'listening');
  t.after(() => provider.close());
  return {
    texts,
    settings: { SMS_MODULE, SMS_URL: `http://127.0.0.1:${provider.address().port}` },
  };
}

for (const [name, source] of Object.entries(SOURCES)) {
  test(`installed from ${name}`, async (t) => {
    const folder = path.join(root, name);
    mkdirSync(folder);
    await run('npm', ['install', '--prefix', folder, '--prefer-offline', await source()], {
      cwd: folder,
    });
    const bin = (command) => path.join(folder, 'node_modules/.bin', command);

    await t.test('chaabi-local runs the main job', async (t) => {
      assert.match(await run(bin('chaabi-local'), ['--help']), /^Usage: chaabi-local/);
      const server = await spawnServer({ DATA_DIR: path.join(folder, 'local') }, [
        bin('chaabi-local'),
        '--empty',
      ]);
      t.after(() => server.stop());
      await runMainJob(server, {
        owner: await server.signIn(),
        staff: await server.staff(),
        seeker: await server.signIn(),
      });
    });

    await t.test('chaabi serve runs the main job', async (t) => {
      assert.match(await run(bin('chaabi'), ['--help']), /^Usage: chaabi/);
      const sms = await smsFromTheManual(t, folder);
      const settings = { ...sms.settings, DATA_DIR: path.join(folder, 'real'), DATABASE_URL: '' };
      await run(bin('chaabi'), ['staff', 'grant', '9123456780'], {
        env: { ...process.env, ...settings },
      });
      const server = await spawnServer(settings, [bin('chaabi'), 'serve']);
      t.after(() => server.stop());

      async function signIn(phone) {
        await server.nobody.post('/auth/otp', { phone });
        const { token, user } = await server.nobody.post('/auth/verify', {
          phone,
          code: /\d{6}/.exec(sms.texts[0])[0],
        });
        return { ...createClient(server.url, token), user };
      }
      await runMainJob(server, {
        staff: await signIn('9123456780'),
        owner: await signIn('9123456781'),
        seeker: await signIn('9123456782'),
      });
    });
  });
}
