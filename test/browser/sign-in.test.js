import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../support/browser.js';

const { server, open } = await startBrowser();

test('a newcomer signs in, gives a name and city, and stays signed in until signing out', async () => {
  const person = await open(server.nobody);
  await person.fill('Mobile number', '98765');
  await person.look('sign-in');
  await person.press('Send code');
  await person.sees('Enter a 10-digit mobile number');

  await person.fill('Mobile number', '091234-56789');
  await person.press('Send code');
  await person.sees('Sent to +91 91234 56789');
  await person.look('sign-in-code');
  await person.fill('Code', await server.codeSentTo('+919123456789'));

  await person.fill('Your name', 'ಅನಿತಾ ರಾವ್');
  await person.press('Mumbai');
  await person.look('city-picker');
  await person.press('Continue');

  await person.press('Profile');
  await person.page.reload();
  await person.sees('ಅನಿತಾ ರಾವ್');
  await person.sees('Mumbai');

  await person.press('Sign out');
  await person.press('Yes, sign out');
  await person.sees('Send code');
  await person.page.waitForFunction(() => !JSON.stringify(localStorage).includes('ಅನಿತಾ'));
});

test('a member changes their email and city', async () => {
  const member = await server.signIn();
  const person = await open(member, 'profile');
  await person.press('Name and email');
  await person.fill('Email', 'not an address');
  await person.press('Save');
  await person.sees(/such as name@example.com/);
  await person.look('profile-details');
  await person.fill('Email', ' member@example.com ');
  await person.press('Save');
  await person.sees('member@example.com');
  await person.look('profile');

  await person.press('City');
  await person.press('Pune');
  await person.look('city-change');
  await person.press('Continue');
  await person.sees('member@example.com');
  assert.equal((await member.get('/me')).cityId, 'pune');
});

test('a visitor reads the terms and the privacy notice, and keeps the number they typed', async () => {
  const person = await open(server.nobody);
  await person.fill('Mobile number', '91234');
  await person.press('Terms of use');
  await person.sees(/never charge brokerage/);
  await person.look('account-terms');
  await person.press('Back');
  await person.press('Privacy notice');
  await person.sees(/never store a card number/);
  await person.look('account-privacy');
  await person.press('Back');
  assert.equal(await person.field('Mobile number').inputValue(), '91234');
});

test('a member thinks twice, then deletes their account', async () => {
  const member = await server.signIn();
  const person = await open(member, 'profile');
  await person.press('Settings');
  await person.press('Delete account');
  await person.sees('What stays');
  await person.look('account-delete');
  await person.press('Delete my account');
  await person.press('Keep my account');
  await person.seesNo('We cannot bring it back.');
  await member.get('/me');

  // The closing socket signs the app out before the answer arrives.
  await person.page.route('**/me', async (route) => {
    const response = await route.fetch();
    await person.sees('Send code');
    await route.fulfill({ response });
  });
  await person.press('Delete my account');
  await person.press('Yes, delete it');
  await person.sees('Your account is deleted');
  assert.equal((await member.request('GET', '/me')).status, 401);
});
