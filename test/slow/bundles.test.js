// Reads what `npm run build` and `npm run export:native` have written.
import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { APP_FOLDER } from '../../scripts/expo/run.js';

const BUNDLE_FOLDERS = {
  web: 'dist/_expo/static/js/web',
  iOS: 'dist-native/_expo/static/js/ios',
  Android: 'dist-native/_expo/static/js/android',
};

const ONLY_FOR_DEV =
  /90000 ?0000[1-4]|4111 ?1111 ?1111|4000 ?0566 ?5566|\/dev\/(sms|clock|listings|charges)|Sample (Seeker|Owner)/;

for (const [platform, name] of Object.entries(BUNDLE_FOLDERS)) {
  test(`the ${platform} bundle holds no sample number, test card or /dev route`, () => {
    const folder = path.join(APP_FOLDER, name);
    const code = readdirSync(folder)
      .map((file) => readFileSync(path.join(folder, file), 'latin1'))
      .join('');
    assert.ok(code.includes('/auth/verify'), 'its strings can be read');
    assert.equal(ONLY_FOR_DEV.exec(code)?.[0], undefined);
  });
}
