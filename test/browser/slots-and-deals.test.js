import assert from 'node:assert/strict';
import { test } from 'node:test';
import { istTime } from '#domain/basics/time.js';
import { startBrowser } from '../support/browser.js';
import { agree, startThread, usualTerms } from '../support/enquiries.js';

const { server, open } = await startBrowser();

test('an owner opens hours, and a seeker books from them after losing a slot', async () => {
  const owner = await server.signIn({ name: 'Test Owner' });
  const [seeker, rival] = [await server.signIn({ name: 'Test Seeker' }), await server.signIn()];
  const id = await server.addListing(owner, { title: 'Corner flat' });
  const letting = await open(owner, 'my-listings');
  await letting.press('Actions for Corner flat');
  await letting.press('Visit hours');
  await letting.press('Add other hours');
  await letting.look('visit-hours');
  await letting.press('Save hours');
  await letting.sees('Visit hours saved');

  const [first, second] = (await seeker.get(`/listings/${id}/visit-slots`)).slots;
  const seeking = await open(seeker, `listings/${id}`);
  await seeking.press(/^Book a visit/);
  await seeking.choose('Time', istTime(first));
  await seeking.look('visit-slots');
  await rival.post(`/listings/${id}/visits`, { startsAt: first });
  await seeking.press(/^Book \w+ \d/);
  await seeking.sees('That time has just been taken. Choose another.');
  await seeking.sees('Choose a time');
  await seeking.choose('Time', istTime(second));
  await seeking.press(/^Book \w+ \d/);
  await seeking.sees('Visit confirmed');
  assert.equal((await seeker.get('/visits')).items[0].startsAt, second);

  await seeking.press('Move visit');
  await seeking.press('Propose another time');
  await seeking.select('Time', '20:30 IST');
  await seeking.press('Propose this time');
  await seeking.sees('New time pending');
  await letting.visit('');
  await letting.sees('Test Seeker proposes a visit');
  await letting.look('home-waiting');
});

test('Mark rented asks to whom, and leads to an agreement and a shared rent book', async () => {
  const listing = { title: 'Corner flat', address: '12 Lake Road' };
  const thread = await startThread(server, { listing });
  const { owner, seeker, listingId } = thread;
  await (await server.signIn({ name: 'Other Seeker' })).post(`/listings/${listingId}/enquiries`);
  const { offer } = await usualTerms(server);
  await agree(thread, 'offer', offer);

  const person = await open(owner, 'my-listings');
  await person.press('Actions for Corner flat');
  await person.press('Mark rented');
  await person.tap(person.page.getByRole('radio', { name: /^Test Seeker/ }));
  await person.look('deal-to-whom');
  await person.press('Yes, it is rented');
  await person.sees('Rented to Test Seeker');
  await person.look('deal');
  await person.press(/^Request agreement/);
  assert.equal(await person.field('Monthly rent').inputValue(), '28,000');
  await person.press('Back');
  await person.press(/^Start the rent book/);
  await person.press('Open rent book');
  await person.press('Invite Test Seeker');
  await person.sees(/^They can accept until/);

  const [{ id }] = (await seeker.get('/me/rent-agenda')).invitations;
  const { tenantName, rent, deposit, startDate } = await seeker.post(`/tenancies/${id}/accept`);
  assert.deepEqual({ price: rent, deposit, startDate }, offer);
  assert.equal(tenantName, 'Test Seeker');
});
