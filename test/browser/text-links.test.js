import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SIGN_IN } from '#domain/accounts/accounts.js';
import { unusedPhone } from '../../dev/drivers/client.js';
import { startBrowser } from '../support/browser.js';
import { startThread } from '../support/enquiries.js';
import { addTenancy } from '../support/tenancies.js';

const { server, open } = await startBrowser();

const QUESTION = 'Is parking included?';

async function linkTextedTo(phone) {
  await server.moveClockBy(SIGN_IN.resendAfter);
  return (await server.smsTo(phone))[0].split(`${server.url}/app/`)[1];
}

async function signIn(person, phone) {
  await person.fill('Mobile number', phone);
  await person.press('Send code');
  await person.field('Code').waitFor();
  await person.fill('Code', await server.codeSentTo(phone));
}

test("a text's link opens what it is about, for its reader alone", async () => {
  const { owner, seeker, id } = await startThread(server, { text: QUESTION });
  const link = await linkTextedTo(owner.user.phoneE164);
  const other = await open(seeker, link);
  await other.sees('This update is not in your inbox');
  await other.look('text-link-not-found');
  await other.press('Open inbox');
  await other.sees('Nothing new');

  const person = await open(owner, link);
  await person.sees(QUESTION);
  assert.equal(person.page.url(), `${server.url}/app/enquiries/${id}`);
  await person.press('Back');
  await person.page.waitForURL(/\/app\/?$/);
});

test('the link waits while its reader signs in', async () => {
  const { owner } = await startThread(server, { text: QUESTION });
  const person = await open(server.nobody, await linkTextedTo(owner.user.phoneE164));
  await signIn(person, owner.user.phoneE164);
  await person.sees(QUESTION);
  await person.look('text-link-after-sign-in');
});

test("a newcomer's link leads to the invitation once they have an account", async () => {
  const otherPhone = unusedPhone();
  await addTenancy(server, await server.signIn(), { otherPhone });
  const person = await open(server.nobody, await linkTextedTo(otherPhone));
  await signIn(person, otherPhone);
  await person.fill('Your name', 'Test Newcomer');
  await person.press('Pune');
  await person.press('Continue');
  await person.sees(/invit/i);
  assert.equal(person.page.url(), `${server.url}/app/tenancies`);
});

test("a suspended person's link opens the terms, which say whom to complain to", async () => {
  const { owner, seeker, path } = await startThread(server);
  const report = await seeker.post(`${path}/reports`, { reason: 'broker' });
  const staff = await server.staff();
  await staff.post(`/staff/reports/${report.id}/suspend`, { reason: 'Asks for brokerage' });
  const person = await open(server.nobody, await linkTextedTo(owner.user.phoneE164));
  await person.text(/^Sample Officer/).scrollIntoViewIfNeeded();
  await person.look('text-link-terms');
});
