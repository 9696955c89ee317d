import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPhone } from '#domain/accounts/accounts.js';
import { listingPath } from '#domain/open-web/paths.js';
import { unusedPhone } from '../../dev/drivers/client.js';
import { startBrowser } from '../support/browser.js';
import { dormantMember } from '../support/dormancy.js';
import { WINDOWS } from '../support/screen-checks.js';

const { server, open } = await startBrowser();

const TITLE = 'Airy flat by the park';

async function someHome() {
  const owner = await server.signIn({ name: 'Test Owner' });
  const id = await server.addListing(owner, { title: TITLE });
  const enquiries = async () => (await owner.get('/enquiries?box=received')).items;
  return { id, enquiries, number: formatPhone(owner.user.phoneE164) };
}

async function askForCode(person, phone) {
  await person.fill('Mobile number', phone);
  await person.press('Send code');
  await person.field('Code').waitFor();
}

test("a shared link leads someone with no account to the owner's number", async () => {
  const { id, enquiries, number } = await someHome();
  const phone = unusedPhone();
  const person = await open(server.nobody);
  await person.page.goto(server.url + listingPath(id));
  await person.sees(TITLE);
  await person.press('Contact owner');
  await person.sees('Sign in to contact the owner');
  await person.look('guest-sign-in');
  await person.press('Back');
  await person.sees('See it on the map');
  await person.page.waitForURL(`${server.url}/app/listings/${id}`);

  await person.press('Contact owner');
  await askForCode(person, phone);
  await person.page.reload();
  await person.sees('Sign in to contact the owner');
  await askForCode(person, phone);
  await person.fill('Code', await server.codeSentTo(phone));
  await person.sees('Welcome to Chaabi');
  await person.page.reload();
  await person.fill('Your name', 'Test Seeker');
  await person.press('Continue');

  await person.sees(number);
  await person.look('guest-owner-number');
  assert.equal(person.page.url(), `${server.url}/app/listings/${id}`);
  assert.equal((await enquiries()).length, 1);

  await person.page.reload();
  await person.control('Open conversation').waitFor();
  assert.equal(await person.text(number).count(), 0);
});

async function signInAsMember(person) {
  const { phoneE164 } = (await server.signIn()).user;
  await askForCode(person, phoneE164);
  await person.fill('Code', await server.codeSentTo(phoneE164));
}

test('Report opens after sign-in, on a page that the side bar does not take for Home', async () => {
  const { id } = await someHome();
  const person = await open(server.nobody, `listings/${id}`, { viewport: WINDOWS[1440] });
  await person.press('Report this listing');
  await signInAsMember(person);
  await person.control('Send report').waitFor();
  const tabs = person.page.locator('[aria-label="Main"] a');
  assert.deepEqual(
    await tabs.evaluateAll((links) => links.map((link) => link.ariaCurrent)),
    Array(5).fill(null),
  );
});

test('Near me searches after sign-in', async () => {
  const person = await open(server.nobody, 'locality?cityId=bangalore', {
    permissions: ['geolocation'],
    geolocation: { latitude: 12.97, longitude: 77.74 },
  });
  await person.press('Near me');
  await signInAsMember(person);
  await person.page.waitForURL(/\/app\/search\?.*bbox=77\.7/);
});

test('a link from anywhere else only shows the listing', async () => {
  const { id, enquiries } = await someHome();
  const person = await open(await server.signIn(), `listings/${id}?do=contact`);
  await person.sees('The whole cost');
  await person.page.waitForURL(`${server.url}/app/listings/${id}`);
  await person.control('Contact owner').waitFor();
  assert.deepEqual(await enquiries(), []);
});

test('a heart is filled for someone whose account lay unused, and the next person starts afresh', async () => {
  const { id } = await someHome();
  const { phoneE164 } = (await dormantMember(server)).user;
  const person = await open(server.nobody, `listings/${id}`);
  await person.press('Add to shortlist');
  await askForCode(person, phoneE164);
  await person.fill('Code', await server.codeSentTo(phoneE164));
  await person.press('I am new to this number');
  await person.press('Yes, start afresh');
  await person.fill('Your name', 'Test Seeker');
  await person.press('Continue');
  await person.control('Remove from shortlist').waitFor();

  await person.follow('profile');
  await person.press('Sign out');
  await person.press('Yes, sign out');
  await person.control('Look around first').waitFor();
  await person.page.waitForURL(`${server.url}/app/sign-in`);
});
