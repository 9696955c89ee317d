import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createListing } from '../../server/features/listings/posting.js';
import { startBrowser } from '../support/browser.js';
import { FLAT } from '../support/listings.js';

const { server, open } = await startBrowser();

async function warnedOwner() {
  const owner = await server.signIn();
  const longAgo = { now: () => new Date('2020-01-01') };
  await createListing({ ...server.services, clock: longAgo }, owner.user, FLAT);
  await server.app.sweeps.runAll();
  return owner;
}

for (const [place, path] of [
  ['inbox', 'inbox'],
  ['my-listings', 'my-listings?status=draft'],
]) {
  test(`an abandoned draft is kept with one tap in ${place}`, async () => {
    const owner = await warnedOwner();
    const person = await open(owner, path);
    await person.sees(/will be deleted on/);
    await person.look(`draft-warning-${place}`);
    await person.press('Keep draft');
    await person.page.getByRole('button', { name: 'Keep draft' }).waitFor({ state: 'hidden' });
    const [{ discardAt, title }] = (await owner.get('/me/listings')).items;
    assert.deepEqual([discardAt, title], [null, FLAT.title]);
  });
}
