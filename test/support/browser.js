import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { launchChromium, phoneOf } from '../../dev/drivers/chromium.js';
import { newFinger } from './finger.js';
import { checkScreen } from './screen-checks.js';
import { startServer } from './server.js';
import { switchboardOf } from './switchboard.js';

const PATIENCE_MS = 20_000;
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'link', 'switch'];
// It reports each refused or dropped request, and each call that a scripted tap starts.
const FROM_CHROMIUM = /^(Failed to load resource|WebSocket connection|Not allowed to launch 'tel:)/;
const FROM_PLAYWRIGHT = /^Service Worker registration blocked by Playwright/;

/** A control is named by its whole label, or by the words that its label starts with. */
const startingWith = (name) =>
  name instanceof RegExp ? name : new RegExp(`^${name.replace(/[^\w\s]/g, '\\$&')}($|[ ,.])`);

/** What a person can do with one open app. `page` is there for everything else. */
function personUsing(page, url, line) {
  const visible = (locator) => locator.filter({ visible: true });
  const text = (words) => visible(page.getByText(words, { exact: true }));
  const field = (label) => visible(page.getByLabel(label, { exact: true })).last();
  // Sheets come last in the page, so the last match is the one on top.
  const control = (name) =>
    visible(
      CONTROL_ROLES.map((role) => page.getByRole(role, { name: startingWith(name) })).reduce(
        (all, one) => all.or(one),
      ),
    ).last();
  const tap = newFinger();
  const announceNetworkChange = () =>
    page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
  return {
    page,
    text,
    field,
    control,
    skeleton: visible(page.getByRole('progressbar', { name: 'Loading' })).first(),
    visit: (screenPath, options) => page.goto(`${url}/app/${screenPath}`, options),
    /** Opens a link in the running app, which is far quicker than a `visit`. */
    async follow(screenPath) {
      await page.evaluate((address) => {
        if (location.pathname === address) return;
        history.pushState(null, '', address);
        // Within this call the page would be free of its content security policy.
        setTimeout(() => dispatchEvent(new PopStateEvent('popstate')));
      }, `/app/${screenPath}`);
      // The navigator claims the history entry once it has drawn the screen.
      await page.waitForFunction(() => history.state);
    },
    tap,
    press: (name) => tap(control(name)),
    /** Picks from one group of choices, where another group has a choice of the same name. */
    choose: (group, name) =>
      tap(
        visible(page.getByRole('radiogroup', { name: group, exact: true })).getByRole('radio', {
          name,
          exact: true,
        }),
      ),
    fill: (label, value) => field(label).fill(value),
    select: (label, option) => field(label).selectOption({ label: option }),
    sees: (words) => text(words).first().waitFor(),
    seesNo: (words) => text(words).first().waitFor({ state: 'detached' }),
    /** Checks what is showing for accessibility faults and, if asked, photographs it. */
    look: (name) => checkScreen(page, name),
    /** Cuts the API off while the app itself is still served, as an installed app would be. */
    async goOffline() {
      line.cut();
      await announceNetworkChange();
    },
    /** Cuts the app's own files off too. */
    loseServer: () => line.cut({ sparesApp: false }),
    async goOnline() {
      line.restore();
      await announceNetworkChange();
    },
  };
}

/** Starts a server and Chromium for a test file. A test fails if a page logs a fault or calls out. */
export async function startBrowser(serverOptions) {
  const launching = launchChromium();
  after(async () => (await launching).close());
  const [server, browser] = await Promise.all([
    startServer({ timers: true, ...serverOptions }),
    launching,
  ]);
  const newLine = switchboardOf(server.app.server);
  const faults = [];

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    assert.deepEqual(faults.splice(0), []);
  });

  /**
   * Opens the app on a phone of its own, far from India's time zone.
   * @param {{ token?: string }} client Who is signed in: `server.nobody`, or from `server.signIn()`.
   * @param {object} [options] A browser context's, `goto`'s `waitUntil`, and `prepare(page)` to run
   *   before the app loads.
   */
  async function open(client, screenPath = '', { prepare, waitUntil, ...contextOptions } = {}) {
    const context = await browser.newContext({
      ...phoneOf(client, server.url),
      timezoneId: 'America/Toronto',
      locale: 'en-IN',
      reducedMotion: 'reduce',
      ...contextOptions,
    });
    context.setDefaultTimeout(PATIENCE_MS);
    const line = newLine();
    await context.addCookies([{ ...line.cookie, url: server.url }]);
    const page = await context.newPage();
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on('console', (message) => {
      const isOurs = ![FROM_CHROMIUM, FROM_PLAYWRIGHT].some((from) => from.test(message.text()));
      if (isOurs && ['error', 'warning'].includes(message.type())) faults.push(message.text());
    });
    page.on('request', (request) => {
      const address = request.url();
      if (address.startsWith('http') && !address.startsWith(server.url))
        faults.push(`Called ${address}`);
    });
    const person = personUsing(page, server.url, line);
    await prepare?.(page);
    await person.visit(screenPath, { waitUntil });
    return person;
  }

  return { server, open };
}
