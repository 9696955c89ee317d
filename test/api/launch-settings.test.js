import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkSettings } from '../../server/commands/doctor/settings.js';
import { readConfig } from '../../server/plumbing/config.js';
import { startServer } from '../support/server.js';

const FINGERPRINT = Array(32).fill('AB').join(':');

const SETTINGS = {
  PUBLIC_URL: 'https://chaabi.example',
  OPERATOR_NAME: 'Ghar & Co <Pvt> Ltd',
  OPERATOR_ADDRESS: '4 MG Road, Pune 411001',
  OPERATOR_CONTACT: 'help@chaabi.example, 020 5550 0100',
  GRIEVANCE_OFFICER: 'Sample Officer, Head of Support',
  GRIEVANCE_CONTACT: 'complaints@chaabi.example',
  APPLE_TEAM_ID: 'abcde12345',
  ANDROID_CERT_SHA256: `${FINGERPRINT}, ${'ab'.repeat(32)}`,
};

const server = await startServer({ settings: SETTINGS });

async function wellKnown(name) {
  const response = await fetch(`${server.url}/.well-known/${name}`, { redirect: 'error' });
  assert.match(response.headers.get('content-type'), /^application\/json/);
  return response.json();
}

test('anyone can read who runs the service and hears complaints', async () => {
  assert.deepEqual(await server.nobody.get('/operator'), {
    name: SETTINGS.OPERATOR_NAME,
    address: SETTINGS.OPERATOR_ADDRESS,
    contact: SETTINGS.OPERATOR_CONTACT,
    grievanceOfficer: SETTINGS.GRIEVANCE_OFFICER,
    grievanceContact: SETTINGS.GRIEVANCE_CONTACT,
  });
});

test('iOS is told to open only the app’s own screens and listings in the app', async () => {
  assert.deepEqual(await wellKnown('apple-app-site-association'), {
    applinks: {
      details: [
        { appIDs: ['ABCDE12345.com.chaabi.app'], components: [{ '/': '/app/*' }, { '/': '/p/*' }] },
      ],
    },
  });
});

test('Android is given each certificate in its own form, however it was pasted', async () => {
  assert.deepEqual(await wellKnown('assetlinks.json'), [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.chaabi.app',
        sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
      },
    },
  ]);
});

test('a SHA-1 fingerprint, or a whole app id for the team, is refused by name', () => {
  const ANDROID_CERT_SHA256 = Array(20).fill('AB').join(':');
  assert.throws(() => readConfig({ ANDROID_CERT_SHA256 }), /ANDROID_CERT_SHA256 must be SHA-256/);
  assert.throws(() => readConfig({ APPLE_TEAM_ID: 'ABCDE12345.com.x' }), /APPLE_TEAM_ID must be/);
});

test('the doctor notes each of these settings that is missing', async () => {
  const findingsWith = (more) => checkSettings(readConfig({ ...SETTINGS, ...more }));
  assert.equal((await findingsWith({}))[0].verdict, 'ok');
  for (const name of Object.keys(SETTINGS).filter((setting) => setting !== 'PUBLIC_URL')) {
    const [{ verdict, sentence }, ...others] = await findingsWith({ [name]: '' });
    assert.deepEqual([verdict, sentence.endsWith(`set ${name}.`), others], ['note', true, []]);
  }
});
