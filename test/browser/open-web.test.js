import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { uploadPhotos } from '../support/listings.js';
import { WINDOWS } from '../support/screen-checks.js';

const { server, open } = await startBrowser();
const owner = await server.signIn();

const IN_BANER = { cityId: 'pune', locality: 'Baner', ownerId: owner.user.id };
const [id, closedId] = await server.addListings([
  {
    ...IN_BANER,
    title: 'Bright 2 BHK near the high street',
    description: 'A corner flat with morning sun.\nThe market is a short walk away.',
    society: 'Sample Greens',
    deposit: 90_000,
    maintenance: 2500,
    bathrooms: 2,
    furnishing: 'semi',
    facing: 'east',
    amenities: ['lift', 'parking', 'power_backup', 'gym'],
  },
  ...[27, 28, 31, 32, 34, 36].map((thousands) => ({ ...IN_BANER, price: thousands * 1000 })),
  ...[80, 85, 92, 95, 110].map((lakhs) => ({ ...IN_BANER, purpose: 'sale', price: lakhs * 1e5 })),
  { ...IN_BANER, locality: 'Aundh' },
]);
await owner.post(`/listings/${closedId}/close`);

// `open` starts from /app/.
const openPage = (path, options) => open(server.nobody, `..${path}`, options);

const PAGES = {
  listing: `/p/${id}`,
  photos: `/p/${id}/photos`,
  closed: `/p/${closedId}`,
  missing: `/p/${randomUUID()}`,
  locality: '/in/pune/baner',
  city: '/in/pune',
  empty: '/in/noida',
  'unknown-place': '/in/pune/banar-gaon',
};

test('every public page is accessible, and fits the narrowest phone and a laptop', async () => {
  const { page, look } = await openPage('/in/pune');
  for (const [name, path] of Object.entries(PAGES)) {
    await page.goto(server.url + path);
    for (const size of [1440, 320]) {
      await page.setViewportSize(WINDOWS[size]);
      const width = await page.evaluate(() => document.documentElement.scrollWidth);
      assert.equal(width, size, name);
    }
    await look(`open-web/${name}`);
  }
});

test('with no JavaScript, a city leads to a listing, its photos and Contact owner', async () => {
  const { page, sees } = await openPage('/in/pune', { javaScriptEnabled: false });
  const link = (name) => page.getByRole('link', { name, exact: true });
  await link('Baner').click();
  await sees('Typical prices');
  await link('Bright 2 BHK near the high street').click();
  await sees('₹1,22,500');
  await page.getByRole('link', { name: /^\d photos$/ }).click();
  await link('Back to the listing').first().click();

  const { y, height } = await link('Contact owner').boundingBox();
  assert.ok(y + height <= WINDOWS[390].height);
  assert.equal(await link('Contact owner').getAttribute('href'), `/app/listings/${id}?do=contact`);
});

test('a phone fetches a listing’s later photos only as they are swiped in', async () => {
  const listingId = await server.addListing(owner, { photos: await uploadPhotos(owner, 5) });
  const fetched = [];
  const { page } = await openPage(`/p/${listingId}`, {
    prepare: (page) =>
      page.on('request', (request) => request.url().includes('/photos/') && fetched.push(request)),
  });
  await page.evaluate(() => new Promise(requestAnimationFrame));
  assert.equal(fetched.length, 1);
  await Promise.all([
    page.waitForRequest(/\/photos\//),
    page.getByRole('link', { name: 'Photo 2 of 5' }).scrollIntoViewIfNeeded(),
  ]);
});
