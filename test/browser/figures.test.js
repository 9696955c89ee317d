import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { storeNotes } from '../../server/features/figures/noted.js';
import { storeViews } from '../../server/features/views/counting.js';
import { startBrowser } from '../support/browser.js';

const { server, open } = await startBrowser({ timers: false });

test('an owner sees a view, and takes each fix from its button', async () => {
  const [owner, seeker] = [await server.signIn(), await server.signIn()];
  const id = await server.addListing(owner);
  await owner.patch(`/listings/${id}`, { isPublic: false });
  await server.addListings(Array.from({ length: 12 }, () => ({ price: 20_000 })));

  const looking = await open(seeker, `listings/${id}`);
  await looking.sees(/^On Chaabi since /);
  await storeViews(server.services);

  const { page, press, sees, seesNo, look, follow } = await open(owner, 'my-listings');
  await press('How it is doing:');
  await sees('Today: 1');
  await sees(/too soon to tell/);
  await sees(/^\d+% above similar homes$/);
  await look('how-it-is-doing');

  await press('Show on the open web');
  await seesNo('Only members can see it');
  await press('Add the details');
  await sees('Your terms');
  await follow(`my-listings/${id}/stats`);
  await press(/^Ask ₹/);
  await press('Yes, lower it');
  await sees(/^We are verifying it/);
  assert.equal(await page.getByText('What could help').filter({ visible: true }).count(), 0);
  assert.ok((await owner.get(`/listings/${id}`)).price < 25_000);
});

test('staff read a city’s figures, and export them', async () => {
  await server.nobody.get('/listings?cityId=pune&purpose=rent&locality=Baner');
  await storeNotes(server.services);
  const { page, press, sees, look } = await open(await server.newStaff(), 'staff/figures');
  await sees('Pune · Baner');
  await press('Pune');
  await sees('Baner');
  await look('figures');
  await press('Earlier week');
  await sees('No search came up empty that week.');

  const downloading = page.waitForEvent('download');
  await press('Export a year');
  const csv = readFileSync(await (await downloading).path(), 'utf8');
  assert.equal(csv.match(/,Pune,/g).length, 52);
});
