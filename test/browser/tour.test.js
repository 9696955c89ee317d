// Follows every link between features, on the sample content.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_OWNER, SAMPLE_SEEKER } from '../../dev/logins/people.js';
import { startBrowser } from '../support/browser.js';
import { fillWithSamples } from '../support/samples.js';
import { allPages } from '../support/server.js';

const { server, open } = await startBrowser();
await fillWithSamples(server);
const seeker = await server.signIn({ phone: SAMPLE_SEEKER.phoneE164 });
const owner = await server.signIn({ phone: SAMPLE_OWNER.phoneE164 });
const staff = await server.staff(1);
const { items: listings } = await owner.get('/me/listings?status=live');

const listingPath = (kind) =>
  `listings/${listings.find(({ type, purpose }) => `${type} ${purpose}` === kind).id}`;

/** Waits until the screen whose address starts with `path` has loaded without a failure. */
async function arrives({ page, text }, path) {
  await page.waitForURL(new RegExp(`/app/${path}`));
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
  const failures = text(
    /^(Not found|Not allowed|That did not load|Nothing to pay here|You cannot pay this here)$/,
  );
  assert.deepEqual(await failures.allTextContents(), [], path);
}

async function followEach(person, destinations, wayBack = 'Back') {
  for (const [control, path] of Object.entries(destinations)) {
    await person.press(control);
    await arrives(person, path);
    await person.press(wayBack);
  }
}

test('all ten Home tiles open their screens', async () => {
  const person = await open(seeker);
  const searches = {
    Rent: 'search.*purpose=rent.*apartment',
    Buy: 'search.*purpose=sale.*apartment',
    Commercial: 'search.*shop',
    Plots: 'search.*plot',
  };
  await followEach(person, searches, 'Home');
  await followEach(person, {
    'Post Property': 'post',
    Pay: 'pay',
    Services: 'services',
    Interiors: 'services/interior',
    Calculator: 'calculator',
    Agreements: 'agreements',
  });
});

test('every Profile row opens its screen', async () => {
  await followEach(await open(seeker, 'profile'), {
    'My listings': 'my-listings',
    'My tenancies': 'tenancies',
    Agreements: 'agreements',
    'Service bookings': 'services',
    'Saved searches': 'saved-searches',
    'Payment history': 'payments',
    Rewards: 'rewards',
    'Get paid': 'payouts',
    Loans: 'loans',
    City: 'city',
    'Saved addresses': 'addresses',
    Settings: 'settings',
    Help: 'help',
  });
  await followEach(await open(seeker, 'settings'), {
    'Terms of use': 'terms',
    'Privacy notice': 'privacy',
    'Delete account': 'delete-account',
  });
  await followEach(await open(staff, 'profile'), { 'Staff desk': 'staff' });
});

test('a listing leads to its owner, an agreement, payments, loans and its own form', async () => {
  const person = await open(seeker, listingPath('shop rent'));
  await followEach(person, {
    'Request agreement': 'agreements/new.*listingId',
    'Pay token': 'pay.*token_deposit',
    'Pay rent': 'pay.*category=rent',
  });
  await person.press('Contact owner');
  await person.sees('+91 90000 00004');
  await person.press('Send a message');
  await arrives(person, 'enquiries/');

  await person.visit(listingPath('apartment sale'));
  await followEach(person, { 'Check loan eligibility': 'loans.*amount' });
  await followEach(await open(owner, listingPath('shop rent')), { Edit: 'post.*id=' });
});

function destinationOf({ kind, ...about }) {
  if (['payout_account_set', 'upi_id_set'].includes(kind)) return 'payouts';
  if (kind === 'listing_rejected') return 'my-listings.*rejected';
  if (kind.startsWith('paper_')) return `my-listings/${about.listingId}/papers`;
  if (kind === 'draft_expiring') return 'my-listings.*draft';
  if (kind === 'listing_expired') return 'my-listings.*closed';
  if (kind === 'customer_decided') return `staff/bookings/${about.bookingId}`;
  if (kind === 'deal_made') return `deals/${about.listingId}`;
  if (kind === 'new_device') return 'devices';
  if (about.loanId) return 'loans';
  const folders = {
    enquiryId: 'enquiries',
    tenancyId: 'tenancies',
    paymentId: 'payments',
    agreementId: 'agreements',
    bookingId: 'bookings',
    helpId: 'help',
    listingId: 'listings',
  };
  const name = Object.keys(folders).find((id) => about[id]);
  return `${folders[name]}/${about[name]}`;
}

test('each kind of notice opens what it is about', async () => {
  const opened = new Set();
  for (const member of [seeker, owner, staff]) {
    // Tall enough for the list to draw every notice.
    const person = await open(member, 'inbox', { viewport: { width: 390, height: 6000 } });
    for (const notice of await allPages(member, '/notifications')) {
      if (opened.has(notice.kind)) continue;
      opened.add(notice.kind);
      await person.tap(person.text(notice.title).first());
      await arrives(person, destinationOf(notice));
      await person.press('Back');
    }
  }
  assert.ok(opened.size >= 15, [...opened].join());
});
