import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { HOUR } from '#domain/basics/time.js';
import { createClient, unusedPhone } from '../../dev/drivers/client.js';
import { signToken } from '../../server/features/auth/guard.js';
import { startSession } from '../../server/features/auth/sessions.js';
import { startBrowser } from '../support/browser.js';
import { assertRefused } from '../support/server.js';

const { server, open } = await startBrowser();

async function signInOn(deviceName, { user }) {
  const signedIn = await startSession(server.services, user.phoneE164, { deviceName });
  return createClient(server.url, signToken(server.app, signedIn));
}

async function typeSignIn(person, phone) {
  await person.fill('Mobile number', phone);
  await person.press('Send code');
  await person.sees(/^Sent to/);
  await person.fill('Code', await server.codeSentTo(phone));
}

async function signOut(person) {
  await person.press('Profile');
  await person.press('Sign out');
  await person.press('Yes, sign out');
  await person.sees('Send code');
}

test('a member hears of a new device, signs it out, and then all the others', async () => {
  const member = await server.signIn();
  const person = await open(await signInOn('Redmi Note 13', member), 'profile');
  await person.look('profile');
  await person.press('Settings');
  await person.sees('Signed-in devices');
  await person.look('settings');

  const thief = await signInOn('Galaxy A14', member);
  await person.tap(person.text('New device signed in'));
  await person.sees('Galaxy A14');
  await person.look('devices');
  await person.press('Sign out Galaxy A14');
  await person.press('Yes, sign it out');
  await person.seesNo('Galaxy A14');
  await assertRefused(thief.request('GET', '/me'), 401);

  const other = await open(member, 'profile');
  await other.sees('My listings');
  await person.press('Sign out all others');
  await person.press('Yes, sign them out');
  await person.sees('You are signed in on this device only.');
  await other.sees('Send code');
});

test('signing out a device that has come back asks for a code', async () => {
  const member = await server.signIn();
  await member.post('/auth/sign-out-others');
  await server.moveClockBy(HOUR);
  const intruder = await signInOn('Galaxy A14', member);
  const person = await open(member, 'profile');
  await person.press('Settings');
  await person.tap(person.text('Signed-in devices'));
  await person.press('Sign out Galaxy A14');
  await person.press('Yes, sign it out');
  await person.sees(/^Sent to/);
  await person.look('sign-out-code');
  await person.fill('Code', await server.codeSentTo(member.user.phoneE164));
  await person.sees('You are signed in on this device only.');
  await assertRefused(intruder.request('GET', '/me'), 401);
});

test('a phone stays known to each number that has used it, without keeping the numbers', async () => {
  const [member, relative] = [await server.signIn(), await server.signIn()];
  const person = await open(server.nobody);
  for (const { user } of [member, relative, member]) {
    await typeSignIn(person, user.phoneE164);
    await signOut(person);
  }
  const { items } = await member.get('/notifications');
  assert.deepEqual(
    items.map(({ kind }) => kind),
    ['new_device'],
  );
  await person.page.waitForFunction(
    (traces) => !traces.some((trace) => JSON.stringify(localStorage).includes(trace)),
    [member.user.id, member.user.phoneE164.slice(3)],
  );
});

test('an offline sign-out reaches the server after a restart', async () => {
  const person = await open(server.nobody);
  await typeSignIn(person, (await server.signIn()).user.phoneE164);
  await person.control('Profile').waitFor();
  const token = await person.page.evaluate(() => localStorage.getItem('chaabi.token'));
  const copy = createClient(server.url, token);

  await person.goOffline();
  await signOut(person);
  await person.page.reload();
  await person.sees('Send code');
  await person.sees("You're offline");
  await copy.get('/me');

  await person.goOnline();
  await person.page.waitForFunction((kept) => !JSON.stringify(localStorage).includes(kept), token);
  await assertRefused(copy.request('GET', '/me'), 401);
});

test('someone who signed in with the wrong number leaves Welcome', async () => {
  const newcomer = await server.signIn({ phone: unusedPhone(), name: null });
  const person = await open(newcomer);
  await person.sees(/^Signed in as \+91/);
  await person.look('welcome');
  await Promise.all([person.page.waitForResponse('**/auth/sign-out'), person.press('Sign out')]);
  await person.sees('Send code');
  await assertRefused(newcomer.request('GET', '/me'), 401);
});

test('Download my data asks for a code, and can be tried again after backing out', async () => {
  const member = await server.signIn({ name: 'ಅನಿತಾ ರಾವ್' });
  await server.moveClockBy(HOUR);
  const person = await open(member, 'settings');
  await person.press('Download my data');
  await person.sees('Confirm that it is you');
  await person.press('Close');
  await person.seesNo('Confirm that it is you');

  await person.press('Download my data');
  const downloading = person.page.waitForEvent('download');
  await person.fill('Code', await server.codeSentTo(member.user.phoneE164));
  const download = await downloading;
  assert.equal(download.suggestedFilename(), 'chaabi-data.txt');
  assert.match(readFileSync(await download.path(), 'utf8'), /Name: ಅನಿತಾ ರಾವ್/);
});
