import { Image } from 'expo-image';
import * as SecureStore from 'expo-secure-store';
import { unusedPhone } from '../../dev/drivers/client.js';
import { fill, launch, press, sees, server } from './support/phone.js';

test('a newcomer signs in, and the token goes to secure storage', async () => {
  const phone = unusedPhone();
  await launch(server.nobody);
  await fill('Mobile number', phone.slice(3));
  await press('Send code');
  await sees(/^Sent to/);
  await fill('Code', await server.codeSentTo(phone));

  await press('Continue');
  await sees('Enter your name');
  await fill('Your name', "D'Souza");
  await press('Pune');
  await press('Continue');
  await press('Profile');
  await sees("D'Souza");
  expect(await SecureStore.getItemAsync('chaabi.token')).toMatch(/^ey/);
});

test('a code that was sent just before the app restarted can still be entered', async () => {
  const phone = unusedPhone();
  await server.nobody.post('/auth/otp', { phone });
  await launch(server.nobody);
  await fill('Mobile number', phone.slice(3));
  await press('Send code');
  await sees(/^Sent to/);
  await fill('Code', await server.codeSentTo(phone));
  await sees('Welcome to Chaabi');
});

test('sign-in appears when secure storage throws at launch', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
  await launch(await server.signIn());
  await sees('Send code');
});

test('a session that the server has ended returns to sign-in', async () => {
  const member = await server.signIn();
  await launch(member, 'profile');
  await press('Name and email');
  await member.post('/auth/sign-out');
  await sees('Send code');
  expect(await SecureStore.getItemAsync('chaabi.token')).toBeNull();
});

test('a member reads the legal pages, then deletes their account', async () => {
  const member = await server.signIn();
  await launch(member, 'settings');
  await press('Terms of use');
  await sees('What Chaabi is');
  await press('Back');
  await press('Privacy notice');
  await sees('What we keep');
  await press('Back');
  await press('Delete account');
  const clearing = jest.spyOn(Image, 'clearDiskCache');
  await press('Delete my account');
  await press('Yes, delete it');
  await sees('Send code');
  expect((await member.request('GET', '/me')).status).toBe(401);
  expect(await SecureStore.getItemAsync('chaabi.token')).toBeNull();
  expect(clearing).toHaveBeenCalled();
});
