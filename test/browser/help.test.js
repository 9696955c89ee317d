import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unusedPhone } from '../../dev/drivers/client.js';
import { suspensions } from '../../server/features/accounts/tables.js';
import { phoneKey } from '../../server/features/accounts/users.js';
import { requestAgreement } from '../support/agreements.js';
import { startBrowser } from '../support/browser.js';

const { server, open } = await startBrowser();
const staff = await server.staff();

test('someone refused at sign-in writes to staff, and reads the answer on that device alone', async () => {
  const phone = unusedPhone();
  await server.db
    .insert(suspensions)
    .values({ phoneKey: phoneKey(server.services.config, phone), createdAt: await server.now() });
  const person = await open(server.nobody);
  await person.fill('Mobile number', phone);
  await person.press('Send code');
  await person.field('Code').waitFor();
  await person.fill('Code', await server.codeSentTo(phone));
  await person.sees('This account has been suspended');
  await person.look('help-suspended');
  await person.press('Write to us');
  await person.fill('How can we help?', 'I am no broker. My OTP was 482913');
  await person.fill('Your account’s mobile number', phone);
  await person.look('help-guest-form');
  await person.press('Send');
  await person.sees('I am no broker. My OTP was [hidden]');
  await person.look('help-guest-waiting');

  const [{ id, givenPhone }] = (await staff.get('/staff/help')).items;
  assert.equal(givenPhone, phone);
  await staff.post(`/staff/help/${id}/answer`, { text: 'We will ring you today.' });

  await person.visit('help');
  await person.press('My account is suspended');
  await person.sees('Answered');
  await person.look('help-guest');
  await person.press('I am no broker');
  await person.sees('We will ring you today.');
  await person.press('Remove from this device');
  await person.press('Yes, remove it');
  await person.seesNo('Sent from this device');
  await person.follow(`help/${id}`);
  await person.sees('This conversation is not on this device');
});

test('a requester asks for a correction, and staff answer with the agreement one tap away', async () => {
  const member = await server.signIn();
  const agreement = await requestAgreement(member);
  const person = await open(member, `agreements/${agreement.id}`);
  await person.press('Ask for a correction');
  await person.fill('How can we help?', 'The notice should be two months');
  await person.press('Send');
  await person.sees(/^We will answer by /);
  await server.nobody.post('/help', { text: 'Whose is this number?', phone: unusedPhone() });

  const desk = await open(staff, 'staff?queue=help');
  await desk.sees('Unproven');
  await desk.look('help-queue');
  await desk.press('The notice should be two months');
  await desk.fill('Your answer', 'It now says two months.');
  await desk.press('Open the agreement');
  await desk.page.waitForURL(`**/agreements/${agreement.id}`);
  await desk.press('Back');
  await desk.look('help-answering');
  await desk.press('Send and close');
  await desk.sees('Unproven: this could be anybody');
  await desk.look('help-unproven');

  await person.sees('It now says two months.');
  await person.sees('This conversation is closed');
  await person.look('help-closed');
  await person.fill('Add a message', 'The rent is wrong too');
  await person.press('Send');
  await person.sees(/^We will answer by /);
});
