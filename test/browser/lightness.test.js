import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';
import { addOffices, officeTitle } from '../support/offices.js';
import { cardsRedrawnBy, kilobytes, noteRedraws, ofKind, watchTraffic } from '../support/probes.js';

const FIRST_VISIT_KILOBYTES = 1300;

const { server, open } = await startBrowser();
await server.addListings([{}]);
await addOffices(server, 30);

const paths = (requests) => requests.map(({ path }) => path);

async function openHome() {
  const person = await open(await server.signIn());
  await person.sees('Verified');
  await person.page.waitForLoadState('networkidle');
  return person;
}

/** Watches from Home's start until its last requests, which follow the live socket's greeting. */
async function watchFromSettledHome({ page, visit, sees }) {
  const trafficOf = await watchTraffic(page);
  const greeting = new Promise((resolve) =>
    page.on('websocket', (socket) => socket.once('framereceived', resolve)),
  );
  await trafficOf(() => visit('').then(() => Promise.all([sees('Verified'), greeting])));
  return trafficOf;
}

async function openResults(person) {
  await person.press('Commercial');
  await person.sees(officeTitle(1));
}

test('the app arrives compressed, without its map or PDF viewer, and only once', async () => {
  const { page, visit, sees } = await openHome();
  const files = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ name }) => name.includes('/app/'))
      .map(({ name, transferSize }) => ({ path: name, bytes: transferSize })),
  );
  assert.ok(
    kilobytes(files) > 0 && kilobytes(files) < FIRST_VISIT_KILOBYTES,
    `${kilobytes(files)}`,
  );
  assert.doesNotMatch(paths(files).join(), /leaflet-src|pdf-viewer/);

  const trafficOf = await watchTraffic(page);
  const later = await trafficOf(() => visit('').then(() => sees('Verified')));
  assert.doesNotMatch(paths(later).join(), /\.(js|css|ttf|webp)/);
});

test('a results page is one API call, and at most 300 KB with its small photos', async () => {
  const person = await openHome();
  const trafficOf = await watchFromSettledHome(person);
  const traffic = await trafficOf(() => openResults(person));
  assert.deepEqual(paths(ofKind(traffic, 'api')), ['/listings']);
  const photos = paths(ofKind(traffic, 'photos'));
  assert.ok(photos.length >= 2 && photos.every((path) => path.endsWith('-card.webp')));
  assert.ok(kilobytes(traffic) <= 300, `${kilobytes(traffic)} KB`);
});

test('a heart redraws one card', async () => {
  const person = await openHome();
  await person.page.addInitScript(noteRedraws);
  await person.visit('');
  const trafficOf = await watchTraffic(person.page);
  await trafficOf(() => openResults(person));
  const heart = person.page.getByRole('button', { name: 'Add to shortlist' }).first();
  assert.equal(await cardsRedrawnBy(person.page, () => trafficOf(() => heart.click())), 1);
  await person.control('Remove from shortlist').waitFor();
});

test('while the server keeps silent, results seen before return and a card opens', async () => {
  const person = await openHome();
  await openResults(person);
  await person.press('For sale');
  await person.seesNo(officeTitle(1));

  await person.page.route(
    ({ pathname }) => pathname.startsWith('/listings'),
    () => {},
  );
  await person.press('For rent');
  await person.tap(person.text(officeTitle(1)));
  await person.sees('per month');
  await person.sees(officeTitle(1));
});

test('a covered list keeps its place and its few cards, out of the keyboard’s reach', async () => {
  const person = await openHome();
  const { page } = person;
  await openResults(person);
  await person.text(officeTitle(3)).scrollIntoViewIfNeeded();
  const placeOfCard = () => person.text(officeTitle(3)).boundingBox();
  const before = await placeOfCard();

  await person.tap(person.text(officeTitle(3)));
  await person.sees('The whole cost');
  const sortChip = page.locator('[aria-label="Sort by"] [role=radio]').first();
  await sortChip.focus();
  assert.equal(await sortChip.evaluate((chip) => chip === document.activeElement), false);

  await person.press('Back');
  await person.control('Filters').waitFor();
  assert.deepEqual(await placeOfCard(), before);
  assert.ok((await page.getByText(/^Office number/).count()) <= 10);
});

test('a map asks for its pins once as it opens', async () => {
  const person = await openHome();
  const trafficOf = await watchTraffic(person.page);
  await trafficOf(() => openResults(person));
  const traffic = await trafficOf(() =>
    Promise.all([person.page.waitForResponse('**/pins?*'), person.press('Show map')]),
  );
  assert.equal(paths(traffic).filter((path) => path === '/listings/pins').length, 1);
});

for (const [reducedMotion, sweeps] of [
  ['no-preference', 1],
  ['reduce', 0],
]) {
  test(`with motion at ${reducedMotion}, the browser runs ${sweeps} skeleton sweeps`, async () => {
    const { page, press, sees } = await open(await server.signIn(), '', { reducedMotion });
    await sees('Verified');
    await page.route('**/listings?*', () => {});
    await press('Commercial');
    const skeleton = page.getByRole('progressbar', { name: 'Loading' });
    const moves = await skeleton.evaluate(async (element) => {
      await new Promise(requestAnimationFrame);
      return element
        .getAnimations({ subtree: true })
        .map(({ effect }) => effect.getKeyframes().map(({ transform }) => transform));
    });
    assert.deepEqual(moves, Array(sweeps).fill(['translateX(-100%)', 'translateX(100%)']));
  });
}
