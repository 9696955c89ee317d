import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#domain/basics/time.js';
import { fileForm } from '../../dev/drivers/client.js';
import { drawPicture } from '../../dev/pictures/index.js';
import { startBrowser } from '../support/browser.js';
import { startThread } from '../support/enquiries.js';
import { approve, postListing, uploadPhotos } from '../support/listings.js';

const { server, open } = await startBrowser();
const staff = await server.staff();

test('a seeker reports a listing and a person, and staff take down, suspend, dismiss and lift', async () => {
  const { owner, seeker, id, path } = await startThread(server, { text: 'Can I see it today?' });
  await owner.post(`${path}/messages`, { text: 'Send ₹2,000 for the gate pass first.' });
  const broker = await server.signIn({ name: 'Owner 12' });
  const listingId = await server.addListing(broker, { title: 'Corner 2 BHK with a balcony' });

  const reporter = await open(seeker, `listings/${listingId}`);
  await reporter.sees(/^Confirmed /);
  await reporter.look('trust-detail');
  await reporter.press('Report this listing');
  await reporter.fill('What happened?', 'Wants a month of rent as a fee');
  await reporter.press('Send report');
  await reporter.sees('Choose what is wrong');
  await reporter.press('Close');
  await reporter.seesNo('Send report');
  await reporter.press('Report this listing');
  await reporter.press('Broker');
  await reporter.look('trust-report-sheet');
  await reporter.press('Send report');
  await reporter.sees('Reported. Our team will look into it.');
  await reporter.visit(`enquiries/${id}`);
  await reporter.press('More actions');
  await reporter.press('Report');
  await reporter.press('Scam');
  await reporter.press('Send report');
  await reporter.sees('Reported. Our team will look into it.');
  await broker.patch(`/listings/${await server.addListing(broker)}`, {
    description: 'Call 98450 12345',
  });

  const person = await open(staff, 'staff?queue=reports');
  await person.sees('Flagged text edited in');
  await person.look('trust-reports-queue');
  await person.press('Corner 2 BHK with a balcony');
  await person.sees('Their listing');
  await person.sees('Wants a month of rent as a fee');
  await person.look('trust-report-listing');
  await person.press('Take down');
  await person.press('It was posted by a broker');
  await person.press('Take listing down');

  await person.sees('Send ₹2,000 for the gate pass first.');
  await person.look('trust-report-person');
  await person.press('Suspend');
  await person.press('Asks for money before a visit');
  await person.press('Suspend account');
  await person.sees('The edited text had “9845012345”.');
  await person.press('Dismiss report');

  await person.sees('No open reports');
  await person.press('Suspended accounts');
  await person.sees('Test Owner');
  await person.look('trust-suspensions');
  await person.press('Lift suspension');
  await person.press('Yes, lift it');
  await person.sees('Nobody is suspended');
  await (await open(broker, 'my-listings?status=closed')).sees('It was posted by a broker');
});

test('staff see each flag with its evidence', async () => {
  async function postPicture(owner, width, fields) {
    const { url } = await owner.post(
      '/uploads',
      fileForm(await drawPicture('living', 'twin', width)),
    );
    return postListing(owner, { ...fields, photos: [url, ...(await uploadPhotos(owner, 2))] });
  }
  const original = await postPicture(await server.signIn(), 1200, { title: 'The original home' });
  await approve(staff, original.id);
  const copier = await server.signIn({ name: 'Owner 13' });
  await server.addListings(Array(6).fill({ ownerId: copier.user.id }));
  const copy = await postPicture(copier, 500, { price: 12_000, description: 'Low brokerage' });

  const person = await open(staff, 'staff');
  await person.sees('Reused photo');
  await person.look('trust-flags-queue');
  await person.press(copy.title);
  await person.sees('60% below similar homes, which ask about ₹30,000 / month.');
  await person.sees('This owner has 7 listings live or pending.');
  await person.sees('The text has “brokerage”.');
  await person.look('trust-flags-review');
  await person.press('See the other listing');
  await person.sees('The original home');
});

test('an owner answers "Still available?" and reopens a listing, each with one tap', async () => {
  const owner = await server.signIn();
  await server.addListing(owner, { type: 'house', title: 'House with a garden' });
  await server.moveClockBy(31 * DAY);
  await server.addListings(Array(2).fill({ ownerId: owner.user.id }));
  await server.moveClockBy(14 * DAY);

  const person = await open(owner, 'my-listings');
  await person.sees('Confirmed 14 days ago');
  await person.look('trust-my-listings-asked');
  await person.press('Yes, available');
  await person.sees('Confirmed just now');

  await person.visit('inbox');
  await person.sees('Reopen');
  await person.sees('Yes, available');
  await person.look('trust-inbox-asked');
  for (const answer of ['Yes, available', 'Reopen']) {
    await person.press(answer);
    await person.seesNo(answer);
  }
  const { items } = await owner.get('/me/listings?status=live');
  assert.deepEqual(
    items.map(({ askedAt }) => askedAt),
    [null, null, null],
  );
});
