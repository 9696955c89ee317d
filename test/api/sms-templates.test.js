import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unusedPhone } from '../../dev/drivers/client.js';
import { readConfig } from '../../server/plumbing/config.js';
import { chaabi, installation } from '../support/commands.js';
import { startThread } from '../support/enquiries.js';
import { startServer } from '../support/server.js';

const server = await startServer();

async function lastTextTo(phone) {
  await server.moveClockBy(0);
  return (await server.nobody.get(`/dev/sms?phone=${encodeURIComponent(phone)}`)).items[0];
}

test('texts fill in the templates that the command prints, whatever the settings', async () => {
  const phone = unusedPhone();
  await server.nobody.post('/auth/otp', { phone });
  const { owner } = await startThread(server);
  const { exitCode, output } = await chaabi(['sms-templates', '--json'], { PORT: 'eighty' });
  assert.equal(exitCode, 0);
  for (const [to, name] of [
    [phone, 'code'],
    [owner.user.phoneE164, 'enquiry_received'],
  ]) {
    const { text, template, values } = await lastTextTo(to);
    const registered = JSON.parse(output).find((one) => one.name === name).text;
    assert.equal(template, name);
    assert.equal(
      registered.replaceAll('{#var#}', () => values.shift()),
      text,
    );
  }
});

test('a text names who and what, and its link finds the notice in its own inbox alone', async () => {
  const seeker = await server.signIn({ name: 'Zoë K. Rao' });
  const { owner, id } = await startThread(server, { seeker });
  const [person, listing, link] = (await lastTextTo(owner.user.phoneE164)).values;
  assert.deepEqual([person, listing], ['Zoe K Rao', '2 BHK apartment in Whitefield']);
  const [page, key] = link.split('?k=');
  assert.equal(page, `${server.url}/app/n`);

  const found = async (client, key) =>
    (await client.get(`/notifications?key=${key}`)).items.map(({ enquiryId }) => enquiryId);
  assert.deepEqual(await found(owner, key), [id]);
  assert.deepEqual(await found(seeker, key), []);
  for (const cut of ['', key.slice(0, 5)]) assert.deepEqual(await found(owner, cut), []);
});

test('without PUBLIC_URL, the same template says to open the app', async (t) => {
  const { config } = server.services;
  t.after(() => void (config.publicUrl = server.url));
  config.publicUrl = undefined;
  const { owner } = await startThread(server);
  const { text, template } = await lastTextTo(owner.user.phoneE164);
  assert.equal(template, 'enquiry_received');
  assert.match(text, / Open the Chaabi app$/);
});

test('a PUBLIC_URL that would not fit in a text is refused', () => {
  const PUBLIC_URL = `https://${'a'.repeat(50)}.example`;
  assert.throws(() => readConfig({ PUBLIC_URL }), /PUBLIC_URL must be at most 60 characters/);
});

test('the doctor names the templates that an adapter lacks', async (t) => {
  const { settings } = await installation(t, { moreOfSms: `templates: ['code']` });
  const { exitCode, output } = await chaabi(['doctor'], settings);
  assert.equal(exitCode, 1);
  assert.match(output, /^FIX +SMS +Register these .*: digest, .*enquiry_received/m);
  assert.match(output, /^note +SMS +Set PUBLIC_URL/m);
});
