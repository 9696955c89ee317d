import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { APP_FOLDER } from '../../scripts/expo/run.js';
import { startBrowser } from '../support/browser.js';
import { kilobytes } from '../support/probes.js';

// If this fails, something on the first screen has come to import zod, Reanimated, the navigator or
// the whole kit. docs/architecture.md says how to find it.
const FIRST_SCREEN_KILOBYTES = 380;
const WHOLE_APP = '**/wholeApp-*.js';

const { server, open } = await startBrowser();

/** Opens the app as a visitor whose second script stays on its way until `arrive` is called. */
async function openWithoutWholeApp(options) {
  let arrive;
  const arriving = new Promise((resolve) => (arrive = resolve));
  const prepare = (page) => page.route(WHOLE_APP, (route) => arriving.then(() => route.continue()));
  const person = await open(server.nobody, '', { prepare, waitUntil: 'commit', ...options });
  return { person, arrive };
}

test('a first visit gets its code before the whole app has come, within the budget', async () => {
  const { person, arrive } = await openWithoutWholeApp();
  await person.press('Send code');
  await person.sees('Enter a mobile number');
  await person.fill('Mobile number', '91234 50001');
  const files = await person.page.evaluate(async () => {
    await document.fonts.ready;
    return performance.getEntries().map(({ transferSize: bytes = 0 }) => ({ bytes }));
  });
  const size = kilobytes(files);
  assert.ok(size > 100 && size < FIRST_SCREEN_KILOBYTES, `${size} KB`);
  assert.equal(await person.page.title(), 'Sign in · Chaabi');

  // Another browser stands ready, since it must ask before a second code is allowed.
  const second = await open(server.nobody);
  await second.fill('Mobile number', '91234 50001');
  await person.press('Send code');
  await person.field('Opening Chaabi').waitFor();
  await second.press('Send code');
  await second.sees(/^Sent to/);
  await second.page.getByRole('status').waitFor();
  await person.look('start-waiting');
  const code = await server.codeSentTo('+919123450001');
  arrive();
  await person.sees('Sent to +91 91234 50001');
  await person.press('Change number');
  assert.equal(await person.page.getByLabel('Mobile number').inputValue(), '91234 50001');

  // The first browser's code is still good in the second.
  await second.fill('Code', code);
  await second.field('Your name').waitFor();
});

test('a page asked for early opens when it can, and the browser’s Back finds the number', async () => {
  const { person, arrive } = await openWithoutWholeApp();
  await person.fill('Mobile number', '91234');
  await person.press('Terms of use');
  arrive();
  await person.sees(/never charge brokerage/);
  await person.page.waitForURL('**/app/terms');
  await person.page.goBack();
  assert.equal(await person.field('Mobile number').inputValue(), '91234');
});

test('when the whole app does not come, Retry fetches it, or reloads for a newer release', async () => {
  const prepare = (page) => page.route(WHOLE_APP, (route) => route.abort());
  const person = await open(await server.signIn(), 'profile', { prepare });
  const { page } = person;
  await person.sees('Chaabi did not load');
  await person.look('start-failed');
  await Promise.all([page.waitForEvent('load'), person.press('Retry')]);
  await person.sees('Chaabi did not load');

  await page.unroute(WHOLE_APP);
  await person.press('Retry');
  await person.sees('Sign out');
});

test('once opened, the app can be installed, starts with no network, and stores only its own files', async () => {
  await server.addListings([{ title: 'Kept for the train' }]);
  const member = await server.signIn();
  const person = await open(member, 'search?purpose=rent', { serviceWorkers: 'allow' });
  const { page } = person;
  await person.sees('Kept for the train');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const devtools = await page.context().newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  assert.deepEqual(errors, []);
  for (const { src } of JSON.parse(data).icons) await server.nobody.get(`/app/${src}`);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  assert.deepEqual(
    installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
    [],
  );

  // While the server answers, the page is its own: that is how a new release arrives.
  assert.match(await (await person.visit('')).text(), /^(?!.*wholeApp)/s);
  await person.sees('Verified');

  await devtools.send('Network.clearBrowserCache');
  await person.loseServer();
  await person.visit('search?purpose=rent');
  await person.sees("You're offline");
  await person.sees('Kept for the train');

  const stored = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  const others = stored.filter((name) => !/^\/app\/(_expo\/|assets\/.*\.ttf$)/.test(name));
  assert.deepEqual(others, ['/app/index.html']);
});

test('the page loads one script, as no two later ones share any code', () => {
  const scripts = readdirSync(path.join(APP_FOLDER, 'dist/_expo/static/js/web'));
  assert.doesNotMatch(scripts.join(), /__common/);
  const page = readFileSync(path.join(APP_FOLDER, 'dist/index.html'), 'utf8');
  assert.match(page, /<link rel="preload" href="[^"]+wholeApp-/);
});
