import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import dgram from 'node:dgram';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { howToGetExpoGo } from '../../dev/expo-go.js';
import { phoneSettings } from '../../dev/phone-settings.js';

test('npm run phone loads, and names a wrong setting before it starts anything', () => {
  const command = path.join(import.meta.dirname, '../../dev/phone.js');
  const { status, stderr } = spawnSync(process.execPath, [command], { env: { PORT: 'none' } });
  assert.match(String(stderr), /PORT must be/);
  assert.equal(status, 1);
});

test('it leads both kinds of phone to the Expo Go of our SDK', () => {
  assert.match(howToGetExpoGo(), /sdkVersion=57&platform=android.*sdkVersion=57&platform=ios/s);
});

const card = (address, mac = '3c:22:fb:00:00:01') => [
  { address, mac, netmask: '255.255.255.0', family: 'IPv4', internal: address === '127.0.0.1' },
];

/** A computer with these interfaces, whose way out is from `source`. No packet is sent. */
function pretendNetwork(t, interfaces, source) {
  const nothing = () => {};
  const socket = {
    ...{ on: nothing, bind: nothing, close: nothing, unref: nothing },
    connect: (port, host, done) => done(),
    address: () => ({ address: source }),
  };
  t.mock.method(os, 'networkInterfaces', () => interfaces);
  t.mock.method(dgram, 'createSocket', () => socket);
}

test("the phone and the texts' links get the Wi-Fi's address, not Docker's", async (t) => {
  pretendNetwork(t, { docker0: card('172.17.0.1'), wlan0: card('10.0.0.7') }, '10.0.0.7');
  const { apiUrl, config } = await phoneSettings({ PORT: '3100' });
  assert.deepEqual([apiUrl, config.publicUrl], ['http://10.0.0.7:3100', 'http://10.0.0.7:3100']);
});

test('a computer on no network is told to join one', async (t) => {
  pretendNetwork(t, { lo: card('127.0.0.1', '00:00:00:00:00:00') }, '0.0.0.0');
  await assert.rejects(phoneSettings({}), /Connect this computer/);
});

test("a given address's last slash stays out of the texts' links", async () => {
  const { config } = await phoneSettings({ EXPO_PUBLIC_API_URL: 'http://10.0.0.7:3000/' });
  assert.equal(config.publicUrl, 'http://10.0.0.7:3000');
});
