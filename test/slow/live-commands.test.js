import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { createClient } from '../../dev/drivers/client.js';
import { writeBackup } from '../../server/commands/backup/writing.js';
import { withSecret } from '../../server/commands/installation.js';
import { readConfig } from '../../server/plumbing/config.js';
import { filesIn } from '../../server/plumbing/files.js';
import { chaabi, installation } from '../support/commands.js';
import { bothDatabases } from '../support/databases.js';
import { draftListing, uploadPhotos } from '../support/listings.js';

const [OWNER, LEAVER] = ['9123456780', '9123456781'];

for (const [name, storage] of await bothDatabases()) {
  test(`beside a server on ${name}`, async (t) => {
    const { settings, inFolder, serve } = await installation(t, storage);
    const server = await serve();
    const owner = await server.signIn(OWNER);
    const photos = await uploadPhotos(owner);
    const draft = await draftListing(owner, { photos });

    await t.test('staff are granted and revoked', async () => {
      for (const [action, exitCode, roles] of [
        ['grant', 0, ['user', 'staff']],
        ['revoke', 0, ['user']],
        ['revoke', 1, ['user']],
      ]) {
        const ended = await chaabi(['staff', action, OWNER], settings);
        assert.deepEqual([ended.exitCode, (await owner.get('/me')).roles], [exitCode, roles]);
        assert.ok(ended.output.includes(settings.DATABASE_URL.split('@')[1] ?? settings.DATA_DIR));
      }
    });

    await t.test('a backup names no file that came and went while it was taken', async () => {
      const leaver = await server.signIn(LEAVER);
      const files = filesIn(settings.DATA_DIR);
      let posting, leaving;
      async function read(key) {
        const [photo] = await (posting ??= uploadPhotos(leaver, 1).then(async (photos) => {
          await draftListing(leaver, { photos });
          return photos;
        }));
        if (key.includes(path.parse(photo).name)) await (leaving ??= leaver.delete('/me'));
        return files.read(key);
      }
      const config = await withSecret(readConfig(settings));
      const { lost } = await writeBackup({ files: { ...files, read }, config }, inFolder('raced'));
      assert.deepEqual([lost, await leaving], [[], {}]);
      const uploads = readFileSync(inFolder('raced/rows/uploads.jsonl'), 'utf8');
      assert.deepEqual(uploads.match(/\/photos\/[^"]+/g).sort(), photos.toSorted());
    });

    await t.test('a restore brings back the data, and no token', async (t) => {
      assert.equal((await chaabi(['backup', inFolder('copy')], settings)).exitCode, 0);
      await owner.post('/auth/sign-out');
      const target = await installation(t, storage);
      assert.equal((await chaabi(['restore', inFolder('copy')], target.settings)).exitCode, 0);
      const restored = await target.serve();
      assert.equal(
        (await createClient(restored.url, owner.token).request('GET', '/me')).status,
        401,
      );
      const again = await restored.signIn(OWNER);
      assert.equal((await again.get(`/listings/${draft.id}`)).title, draft.title);
      assert.deepEqual(await again.get(photos[0]), await server.nobody.get(photos[0]));
    });

    await t.test('backup and doctor tell of a file that the installation has lost', async () => {
      rmSync(inFolder(`files${photos[0]}`));
      for (const command of [['backup', inFolder('short')], ['doctor']]) {
        assert.match((await chaabi(command, settings)).output, /lacks 1 of the files/);
      }
      assert.ok(existsSync(inFolder('short/manifest.json')));
    });

    await t.test('a backup from the wrong folder fails', async () => {
      const DATA_DIR = inFolder('elsewhere');
      const ended = await chaabi(['backup', inFolder('astray')], { ...settings, DATA_DIR });
      assert.deepEqual([ended.exitCode, existsSync(inFolder('astray/manifest.json'))], [1, false]);
      assert.match(ended.output, /elsewhere.*the server's DATA_DIR/);
    });

    await server.stop();
    const restore = (name) => chaabi(['restore', inFolder(name), '--replace'], settings);

    await t.test('a restore keeps a file that its backup names and lacks', async () => {
      const [named, stray] = [photos[0], '/photos/stray.jpg'].map((url) => inFolder(`files${url}`));
      for (const file of [named, stray]) writeFileSync(file, 'found again');
      assert.equal((await restore('short')).exitCode, 0);
      assert.deepEqual([existsSync(named), existsSync(stray)], [true, false]);
    });

    await t.test('a backup that was cut short is refused without showing its rows', async () => {
      const users = inFolder('copy/rows/users.jsonl');
      truncateSync(users, readFileSync(users).length - 20);
      assert.deepEqual(await restore('copy'), {
        exitCode: 1,
        output: `${users} has lost rows, so nothing was restored.`,
      });
    });
  });
}

test('an empty PostgreSQL stays empty under revoke, backup and doctor', async (t) => {
  const { settings, inFolder } = await installation(t, { embedded: false });
  const revoke = ['staff', 'revoke', OWNER];
  const DATABASE_URL = settings.DATABASE_URL.replace('@', ':hunter2@');
  for (const command of [revoke, ['backup', inFolder('copy')], ['doctor'], revoke]) {
    const { output } = await chaabi(command, { ...settings, DATABASE_URL });
    assert.match(output, /There is no Chaabi data in postgres:\/\/127/);
  }
});
