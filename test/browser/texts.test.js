import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SIGN_IN } from '#domain/accounts/accounts.js';
import { unusedPhone } from '../../dev/drivers/client.js';
import { startBrowser } from '../support/browser.js';

const { server, open } = await startBrowser();

test('a member turns off one kind of alert, and then all of them', async () => {
  const member = await server.signIn();
  const person = await open(member, 'settings');
  const switchOf = (name, checked) => person.page.getByRole('switch', { name, checked });
  await person.sees(/security texts and scam warnings are always sent/);
  await person.look('settings-alerts');
  await person.tap(person.text('Kinds of alert'));
  await person.tap(switchOf('Reminders', true));
  await person.sees('4 of 5 on');
  await person.look('settings-alert-kinds');

  await person.page.route('**/me', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await person.tap(switchOf('Services', true));
  await person.sees(/Something went wrong/);
  await switchOf('Services', true).waitFor();

  await person.press('Close');
  await person.tap(switchOf('SMS alerts', true));
  await person.seesNo('Kinds of alert');
  const { smsAlerts, smsTopics } = await member.get('/me');
  assert.deepEqual([smsAlerts, smsTopics], [false, { reminders: false }]);
});

async function askedForTooOften() {
  const phone = unusedPhone();
  for (let sent = 0; sent < SIGN_IN.codesPerHour; sent += 1) {
    await server.nobody.post('/auth/otp', { phone });
    await server.moveClockBy(SIGN_IN.resendAfter);
  }
  return phone;
}

test('at the limit on requests, a code that is still good can be entered', async () => {
  const lapsed = await askedForTooOften();
  await server.moveClockBy(SIGN_IN.codeLifetime);
  const phone = await askedForTooOften();
  const person = await open(server.nobody);
  await person.fill('Mobile number', lapsed);
  await person.press('Send code');
  await person.sees(/Too many codes for this number/);

  await person.fill('Mobile number', phone);
  await person.press('Send code');
  await person.sees('Enter the code that we already sent');
  await person.look('sign-in-at-limit');
  await person.fill('Code', await server.codeSentTo(phone));
  await person.field('Your name').waitFor();
});
