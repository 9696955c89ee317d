import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import { howToGetExpoGo } from '../../dev/expo-go.js';

test('npm run phone loads, and names a wrong setting before it starts anything', () => {
  const command = path.join(import.meta.dirname, '../../dev/phone.js');
  const { status, stderr } = spawnSync(process.execPath, [command], { env: { PORT: 'none' } });
  assert.match(String(stderr), /PORT must be/);
  assert.equal(status, 1);
});

test('it leads both kinds of phone to the Expo Go of our SDK', () => {
  assert.match(howToGetExpoGo(), /sdkVersion=57&platform=android.*sdkVersion=57&platform=ios/s);
});
