import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { DAY, later } from '#domain/basics/time.js';
import { publicPin } from '#domain/listings/sight.js';
import { LOCAL_DEFAULTS, buildLocalServer } from '../../dev/local-server/build.js';
import { signToken } from '../../server/features/auth/guard.js';
import { sessions } from '../../server/features/auth/tables.js';
import { readConfig } from '../../server/plumbing/config.js';
import { chaabi } from '../support/commands.js';
import { storedReleases } from '../support/releases.js';
import { temporaryFolder } from '../support/storage.js';

/** `actual` without the fields that later releases have added. */
function knownTo(recorded, actual) {
  if (!(recorded instanceof Object && actual instanceof Object)) return actual;
  if (Array.isArray(actual)) return actual.map((item, index) => knownTo(recorded[index], item));
  return Object.fromEntries(
    Object.keys(recorded).map((key) => [key, knownTo(recorded[key], actual[key])]),
  );
}

/** Releases once gave a listing's exact pin without its address. */
const withPublicPins = (recorded) =>
  JSON.parse(JSON.stringify(recorded), (key, value) =>
    value?.price && value.lat && !value.address ? { ...value, ...publicPin(value) } : value,
  );

// They also chose neighbours by it, so others may now be as near.
const NEIGHBOURS = /\/(similar|nearby)$/;
const sizesOf = (lists) => Object.values(lists).map((list) => list?.length);

/** A restore ends every session, so each recorded token gives way to a new one for its user. */
async function renewTokens(app, answers) {
  const { db, clock } = app.services;
  const now = clock.now();
  const renewed = new Map();
  for (const token of new Set(answers.map((answer) => answer.token))) {
    await assert.rejects(app.userOfToken(token), { status: 401 });
    // Signing in by code would add notices that the recorded answers lack.
    const user = { id: app.jwt.decode(token).sub };
    const [session] = await db
      .insert(sessions)
      .values({ userId: user.id, signedInAt: now, lastUsedAt: now, expiresAt: later(now, DAY) })
      .returning();
    renewed.set(token, signToken(app, { user, session }));
  }
  return answers.map((answer) => ({ ...answer, token: renewed.get(answer.token) }));
}

const WAYS_IN = {
  'data folder': (release, dataDir) =>
    execFileSync('tar', ['-xf', release.file('data.tar.xz'), '-C', dataDir]),
  async backup(release, dataDir) {
    execFileSync('tar', ['-xf', release.file('backup.tar.xz'), '-C', dataDir]);
    const { output } = await chaabi(['restore', path.join(dataDir, 'backup')], {
      DATA_DIR: dataDir,
    });
    assert.match(output, /^Restored/);
  },
};

for (const release of storedReleases()) {
  for (const [name, unpack] of Object.entries(WAYS_IN)) {
    test(`a ${name} from ${release.version} gives every answer that it gave then`, async (t) => {
      const { at, answers } = release.read('answers.json');
      const dataDir = temporaryFolder();
      await unpack(release, dataDir);
      const app = await buildLocalServer(readConfig({ DATA_DIR: dataDir }, LOCAL_DEFAULTS), {
        clock: { now: () => new Date(at) },
      });
      t.after(async () => {
        await app.close();
        rmSync(dataDir, { recursive: true });
      });

      const calls = name === 'backup' ? await renewTokens(app, answers) : answers;
      for (const { path: url, token, body } of withPublicPins(calls)) {
        const response = await app.inject({ url, headers: { authorization: `Bearer ${token}` } });
        assert.equal(response.statusCode, 200, url);
        if (!body) continue;
        const known = knownTo(body, response.json());
        if (NEIGHBOURS.test(url)) assert.deepEqual(sizesOf(known), sizesOf(body), url);
        else assert.deepEqual({ url, body: known }, { url, body });
      }
      for (const url of new Set(JSON.stringify(answers).match(/\/photos\/[^"]+/g))) {
        assert.equal((await app.inject({ url })).statusCode, 200, url);
      }
    });
  }
}
