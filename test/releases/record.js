// Records what this release stores, for every later release to open. Run it once, when releasing:
//   npm run build && node test/releases/record.js
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { MINUTE } from '#domain/basics/time.js';
import { startBrowser } from '../support/browser.js';
import { chaabi } from '../support/commands.js';
import { approve, postListing } from '../support/listings.js';
import { loadPermissionRows, prepareCall } from '../support/permission-rows.js';
import {
  LEFT_ON_PHONE,
  RELEASES,
  STORED_KINDS,
  kindsInUse,
  storedReleases,
} from '../support/releases.js';

const version = `format-${storedReleases().length + 1}`;
const output = (name) => path.join(RELEASES, version, name);
const { server, open } = await startBrowser();
const [staff, stranger] = [await server.staff(), await server.signIn()];

/** Makes every write that the API has, and gives the reads that show the results. */
async function callEveryRoute() {
  const reads = [];
  for (const row of await loadPermissionRows()) {
    const cast = { server, owner: await server.signIn(), staff, stranger };
    const role = ['owner', 'stranger', 'staff'].find((name) =>
      [200, 201].includes(row.expect[name]),
    );
    if (!role || row.expect.nobody !== 401) continue;
    const caller = cast[role];
    const call = await prepareCall(row, cast);
    if (call[0] === 'GET') reads.push({ caller, path: call[1] });
    else await caller.request(...call);
  }
  return reads;
}

async function leaveThingsOnPhone() {
  const member = await server.signIn();
  const { id } = await approve(
    staff,
    (await postListing(stranger, { title: LEFT_ON_PHONE.shortlisted })).id,
  );
  await member.put(`/shortlist/${id}`);
  const thread = `enquiries/${(await member.post(`/listings/${id}/enquiries`)).id}`;

  const person = await open(member, 'search?cityId=bangalore&purpose=rent');
  const stored = (words) =>
    person.page.waitForFunction((text) => localStorage['persist:chaabi']?.includes(text), words);
  await person.sees(LEFT_ON_PHONE.shortlisted);
  await person.press('Shortlist');
  await person.sees('1 saved listing');
  await person.visit(thread);
  await person.fill('Message', LEFT_ON_PHONE.draft);
  await stored(LEFT_ON_PHONE.draft);
  await person.visit('post');
  await person.press(LEFT_ON_PHONE.postingType);
  await stored('edits');
  return { thread, storage: await person.page.evaluate(() => ({ ...localStorage })) };
}

test(`record what ${version} stores`, async () => {
  // Fails if the folder exists: a release's data is never rewritten.
  mkdirSync(output(''));
  writeFileSync(STORED_KINDS, JSON.stringify(kindsInUse()));
  const reads = await callEveryRoute();
  writeFileSync(output('phone.json'), JSON.stringify(await leaveThingsOnPhone()));

  await server.moveClockBy(MINUTE);
  const answers = [];
  for (const { caller, path } of reads) {
    const body = await caller.get(path);
    answers.push({ path, token: caller.token, body: Buffer.isBuffer(body) ? undefined : body });
  }
  writeFileSync(output('answers.json'), JSON.stringify({ at: await server.now(), answers }));

  await server.app.close();
  const { dataDir } = server.services.config;
  execFileSync('tar', ['-cJf', output('data.tar.xz'), '-C', dataDir, '.']);
  await chaabi(['backup', path.join(dataDir, 'backup')], { DATA_DIR: dataDir });
  execFileSync('tar', ['-cJf', output('backup.tar.xz'), '-C', dataDir, 'backup']);
});
