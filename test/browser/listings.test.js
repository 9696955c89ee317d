import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '#domain/basics/time.js';
import { startBrowser } from '../support/browser.js';
import { postListing, reject, uploadPhotos } from '../support/listings.js';

const { server, open } = await startBrowser();
const staff = await server.staff();

async function repriced(owner, fields) {
  return owner.patch(`/listings/${await server.addListing(owner, fields)}`, { price: 33_000 });
}

test('staff work through the queue, past a stale version and their own listing', async () => {
  const owner = await server.signIn({ name: 'Sample Owner' });
  const edited = await repriced(owner, {
    title: 'Corner 2 BHK with a balcony, five minutes from the metro',
    deposit: 100_000,
    amenities: ['lift', 'parking', 'power_backup', 'security'],
  });
  await server.moveClockBy(50 * HOUR);
  await repriced(staff, { title: 'A colleague’s house', type: 'house' });
  const fresh = await postListing(owner);

  const person = await open(staff, 'staff');
  await person.sees(edited.title);
  await person.look('listings-queue');
  await person.press(edited.title);
  await person.sees('Overdue by 2 hours');
  await person.sees('₹30,000');
  await person.look('listings-review-edit');

  await owner.patch(`/listings/${edited.id}`, {
    photos: [...(await uploadPhotos(owner, 1)), ...edited.photos.slice(1)],
  });
  await person.press('Approve');
  await person.sees('Check again: photos');
  await person.sees('1 added, 1 removed, new cover');
  await person.look('listings-review-stale');
  await person.press('Photo 1 Cover New');
  await person.press('Close photos');
  await person.field('Map of the location').scrollIntoViewIfNeeded();
  await person.look('listings-review-facts');
  await person.press('Approve');
  await person.press('Yes, approve it');

  await person.sees('Due in 47 hours');
  await person.press('Reject');
  await person.press('Reject listing');
  await person.sees('Give a reason');
  await person.press('Unclear photos');
  await person.look('listings-review-reject');
  await person.press('Reject listing');

  await person.press('A colleague’s house');
  await person.sees('This listing is yours, so a colleague must handle it.');
  await person.look('listings-review-own');
  assert.equal((await owner.get(`/listings/${edited.id}`)).status, 'live');
  assert.match((await owner.get(`/listings/${fresh.id}`)).rejectReason, /^The photos are unclear/);
});

test('an owner manages listings across the five tabs', async () => {
  const owner = await server.signIn();
  const flat = await server.addListing(owner, { title: 'Corner flat near the metro' });
  await server.addListing(owner, {
    title: 'Villa',
    type: 'house',
    purpose: 'sale',
    price: 12_500_000,
  });
  await staff.post(`/listings/${flat}/enquiries`);
  await reject(staff, (await repriced(owner, { title: 'Shop', type: 'shop', rooms: null })).id);
  await owner.post('/listings', { type: 'plot' });

  const person = await open(owner, 'my-listings');
  await person.sees('1 enquiry');
  await person.look('listings-mine-live');
  await person.press('Actions for Villa');
  await person.sees('Request management');
  await person.look('listings-mine-actions');
  await person.press('Mark sold');
  await person.press('Yes, it is sold');
  await person.press('Closed (1)');
  await person.sees('Sold');
  await person.press('Actions for Villa');
  await person.press('Relist');
  await person.sees('No closed listings');

  await person.press('Rejected (1)');
  await person.sees('The photos are unclear');
  await person.look('listings-mine-rejected');
  await person.press('Actions for Shop');
  await person.press('Resubmit');
  await person.sees('Pending (2)');

  await person.press('Draft (1)');
  await person.sees('Plot');
  await person.look('listings-mine-draft');
  await person.press('Actions for this draft');
  await person.press('Delete');
  await person.press('Yes, delete');
  await person.sees('No drafts');
  await person.look('listings-mine-empty');
});

test('an owner reaches Edit and Request management, and can only read while offline', async () => {
  const owner = await server.signIn();
  const id = await server.addListing(owner, { title: 'Corner flat' });
  const person = await open(owner, 'my-listings');
  for (const action of ['Edit', 'Request management']) {
    await person.press('Actions for Corner flat');
    await person.press(action);
    await person.page.waitForURL(new RegExp(id));
    await person.press('Back');
  }

  await person.goOffline();
  await person.sees("You're offline");
  await person.press('Actions for Corner flat');
  assert.ok(await person.control('Delete').isDisabled());
  await person.look('listings-mine-offline');
});
