import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import pLimit from 'p-limit';
import { SIGN_IN } from '#domain/accounts/accounts.js';
import { HOUR, MINUTE } from '#domain/basics/time.js';
import { createClient, unusedPhone } from '../../dev/drivers/client.js';
import { NoAnswerError } from '../../server/plumbing/deadline.js';
import { networkOf } from '../../server/plumbing/limits/addresses.js';
import { assertRefused, startServer } from '../support/server.js';

const server = await startServer({ settings: { TRUST_PROXY: '127.0.0.1' } });

const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const countOf = (answers, wanted) => answers.filter(({ status }) => status === wanted).length;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

/** Someone whom the proxy reports at an address, perhaps with a known device or a session. */
function callerAt(address, { deviceTokens, client = server.nobody } = {}) {
  const post = (path, body) =>
    client.request('POST', path, { ...body, deviceTokens }, { 'x-forwarded-for': address });
  const ask = (phone = unusedPhone()) => post('/auth/otp', { phone });
  const verify = async (phone, code) =>
    post('/auth/verify', { phone, code: code ?? (await server.codeSentTo(phone)) });
  async function signIn(phone = unusedPhone()) {
    assert.equal((await ask(phone)).status, 200);
    const { status, body } = await verify(phone);
    assert.equal(status, 200);
    return body;
  }
  return { ask, verify, signIn };
}

async function useUpRequests(caller, phone) {
  for (let sent = 0; sent < SIGN_IN.codesPerHour; sent += 1) {
    await caller.ask(phone);
    await server.moveClockBy(SIGN_IN.resendAfter);
  }
  return assertRefused(caller.ask(phone), 429, { code: 'too_many_codes' });
}

async function lockOut(phone) {
  await useUpRequests(callerAt('127.1.0.1'), phone);
  const wrong = otherThan(await server.codeSentTo(phone));
  await times(20, (index) => callerAt(`127.1.1.${index}`).verify(phone, wrong));
  await assertRefused(callerAt('127.1.0.2').verify(phone), 429, { code: 'too_many_tries' });
  await server.moveClockBy(SIGN_IN.codeLifetime);
}

test('guesses with no code outstanding count for nothing', async () => {
  const [phone, caller] = [unusedPhone(), callerAt('127.2.0.0')];
  const guess = () =>
    times(30, (index) => callerAt(`127.2.0.${index % 5}`).verify(phone, '000000'));
  assert.equal(countOf(await guess(), 400), 30);
  await caller.ask(phone);
  await server.moveClockBy(SIGN_IN.codeLifetime);
  assert.equal(countOf(await guess(), 400), 30);
  await caller.signIn(phone);
});

test("a stranger's requests, up to the limit, do not spoil the code that the owner is typing", async () => {
  const [phone, owner, stranger] = [unusedPhone(), callerAt('127.3.0.1'), callerAt('127.3.0.2')];
  await owner.ask(phone);
  const code = await server.codeSentTo(phone);
  assert.match((await useUpRequests(stranger, phone)).fields.code, /already sent/);
  assert.equal((await owner.verify(phone, code)).status, 200);
  assert.deepEqual((await assertRefused(stranger.ask(phone), 429)).fields, {});
});

test('a resend that fails leaves the earlier code good, for no longer than before', async (t) => {
  const [phones, caller] = [[unusedPhone(), unusedPhone()], callerAt('127.4.0.1')];
  await Promise.all(phones.map(caller.ask));
  await server.moveClockBy(4 * MINUTE);
  t.mock.method(server.services.sms, 'send', () => Promise.reject(new Error('Down')));
  for (const phone of phones)
    await assertRefused(caller.ask(phone), 503, { fields: { code: /already sent/ } });
  assert.equal((await caller.verify(phones[0])).status, 200);
  await server.moveClockBy(MINUTE);
  await assertRefused(caller.verify(phones[1]), 400);
});

test("a known device signs in while strangers have locked the number, and no other's does", async () => {
  const [own, other] = await times(2, () => callerAt('127.5.0.1').signIn());
  const phone = own.user.phoneE164;
  await lockOut(phone);
  const impostor = callerAt('127.5.0.1', {
    deviceTokens: [other.deviceToken],
    client: createClient(server.url, other.token),
  });
  await assertRefused(impostor.ask(phone), 429, { code: 'too_many_codes' });
  await callerAt('127.1.0.1', { deviceTokens: [own.deviceToken] }).signIn(phone);
});

test('a session gets a fresh code while strangers have locked its number', async () => {
  const member = await server.signIn();
  await lockOut(member.user.phoneE164);
  await server.confirm(member);
  await member.post('/auth/sign-out');
  await assertRefused(callerAt('127.6.0.1', { client: member }).ask(member.user.phoneE164), 429);
});

test('known devices have limits too, each alone and all together', async () => {
  const [phone, devices] = [unusedPhone(), []];
  for (let count = 0; count < 3; count += 1)
    devices.push({ deviceTokens: [(await callerAt('127.7.0.1').signIn(phone)).deviceToken] });
  for (const device of devices.slice(0, 2))
    await useUpRequests(callerAt('127.7.0.1', device), phone);
  await assertRefused(callerAt('127.7.0.1', devices[2]).ask(phone), 429, {
    code: 'too_many_codes',
  });

  const wrong = otherThan(await server.codeSentTo(phone));
  const guesses = await times(9, (index) =>
    callerAt(`127.7.1.${index}`, devices[0]).verify(phone, wrong),
  );
  assert.equal(countOf(guesses, 400), 5);
  assert.equal((await callerAt('127.7.0.1', devices[1]).verify(phone)).status, 200);
});

for (const [name, addressOf, neighbour] of [
  [
    'one address, in any form,',
    (index) => ['127.8.0.1', '::ffff:127.8.0.1'][index % 2],
    '::ffff:127.8.0.2',
  ],
  ['one /64', (index) => `2001:db8:0:1::${index}`, '2001:db8:0:2::1'],
]) {
  test(`${name} texts only so many strangers in an hour`, async () => {
    const { user, deviceToken } = await callerAt(addressOf(0)).signIn();
    const answers = await times(120, (index) => callerAt(addressOf(index)).ask());
    assert.equal(countOf(answers, 200), SIGN_IN.unusedCodesPerAddress);
    await callerAt(neighbour).signIn();
    await callerAt(addressOf(0), { deviceTokens: [deviceToken] }).signIn(user.phoneE164);
    await server.moveClockBy(HOUR);
    await callerAt(addressOf(0)).signIn();
  });
}

test('a provider that answers too late does not lift the limit on an address', async (t) => {
  const send = t.mock.method(server.services.sms, 'send', () =>
    Promise.reject(new NoAnswerError()),
  );
  await times(50, () => callerAt('127.10.0.1').ask());
  assert.equal(send.mock.callCount(), SIGN_IN.unusedCodesPerAddress);
});

test("320 people behind a carrier's address sign in, 20 at a time", async () => {
  const [carrier, inTurn] = [callerAt('127.9.0.1'), pLimit(20)];
  const signedIn = await times(320, (index) => inTurn(carrier.signIn, `+91970000${1000 + index}`));
  assert.equal(new Set(signedIn.map(({ user }) => user.id)).size, 320);
});

test('every way of writing an address gives one network, and another address gives another', () => {
  const ipv4Forms = (ip) => [
    ip,
    `${ip}:4711`,
    `::ffff:${ip}`,
    `[::FFFF:${ip}]:80`,
    `64:ff9b::${ip}`,
  ];
  const half = fc.array(fc.nat(0xffff), { minLength: 4, maxLength: 4 });
  const ipv6 = (subnet, host) =>
    [0x2001, 0xdb8, 0, subnet, ...host].map((part) => part.toString(16)).join(':');
  const property = fc.property(fc.ipV4(), fc.nat(0xfffe), half, half, (ip, subnet, one, other) => {
    assert.deepEqual([...new Set(ipv4Forms(ip).map(networkOf))], [ip]);
    assert.equal(networkOf(ipv6(subnet, one)), networkOf(ipv6(subnet, other).toUpperCase()));
    assert.notEqual(networkOf(ipv6(subnet, one)), networkOf(ipv6(subnet + 1, one)));
  });
  fc.assert(property, { seed: 1 });
  assert.equal(networkOf('not an address'), networkOf(undefined));
});
