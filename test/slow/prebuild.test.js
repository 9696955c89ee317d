// Has Expo write the Xcode and Gradle projects, which needs neither SDK, and reads them.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { APP_FOLDER } from '../../scripts/expo/run.js';
import { readConfig } from '../../server/plumbing/config.js';

const { resolve } = createRequire(path.join(APP_FOLDER, 'package.json'));
const { appId } = readConfig({}).storeApps;

// Prebuild rewrites package.json, so it works on a copy.
const copy = mkdtempSync(path.join(tmpdir(), 'chaabi-prebuild-'));
after(() => rmSync(copy, { recursive: true }));
for (const name of ['app.config.js', 'package.json', 'index.js', 'assets', 'src']) {
  cpSync(path.join(APP_FOLDER, name), path.join(copy, 'app', name), { recursive: true });
}
symlinkSync(path.join(APP_FOLDER, '../node_modules'), path.join(copy, 'node_modules'));

await promisify(execFile)(process.execPath, [resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
  cwd: path.join(copy, 'app'),
  env: {
    PATH: process.env.PATH,
    HOME: copy,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: 'https://api.chaabi.example',
    PUBLIC_URL: 'https://chaabi.example/',
    ANDROID_MAPS_API_KEY: 'maps-key',
  },
});

const written = (file) => readFileSync(path.join(copy, 'app', file), 'utf8').replace(/\s+/g, ' ');
const allIn = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);

const infoPlist = written('ios/Chaabi/Info.plist');
const manifest = written('android/app/src/main/AndroidManifest.xml');

test('iOS starts React Native from a scene, as Xcode 27 demands', () => {
  assert.match(infoPlist, /UIApplicationSceneManifest.*<string>EXExpoAppSceneDelegate</);
  const appDelegate = written('ios/Chaabi/AppDelegate.swift');
  assert.match(appDelegate, /class AppDelegate: [^{]*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /UIWindow\(frame|startReactNative/);
});

test('both apps have the id that the server vouches for, and the app’s own scheme', () => {
  const xcodeIds = allIn(
    written('ios/Chaabi.xcodeproj/project.pbxproj'),
    /PRODUCT_BUNDLE_IDENTIFIER = "?([^";]+)/g,
  );
  assert.deepEqual(new Set(xcodeIds), new Set([appId]));
  assert.deepEqual(allIn(written('android/app/build.gradle'), /applicationId '(.+?)'/g), [appId]);
  assert.match(infoPlist, /CFBundleURLSchemes<\/key> <array> <string>chaabi</);
  assert.match(manifest, /<data android:scheme="chaabi"/);
});

test('links under PUBLIC_URL open the app, and on Android only those to its screens and to listings', () => {
  const entitlements = written('ios/Chaabi/Chaabi.entitlements');
  assert.deepEqual(allIn(entitlements, /<string>(applinks:.+?)</g), ['applinks:chaabi.example']);
  const verified = allIn(manifest, /android:autoVerify="true"(.+?)<\/intent-filter>/g).join();
  assert.deepEqual(allIn(verified, /<data (.+?)\/>/g), [
    'android:scheme="https" android:host="chaabi.example" android:pathPrefix="/app/"',
    'android:scheme="https" android:host="chaabi.example" android:pathPrefix="/p/"',
  ]);
  assert.match(verified, /category\.BROWSABLE/);
});

test('Android asks for no permission that the app does not use, and has its map key', () => {
  const asked = allIn(manifest, /<uses-permission (.+?)\/>/g)
    .filter((entry) => !entry.includes('tools:node="remove"'))
    .map((entry) => /permission\.(\w+)/.exec(entry)[1]);
  assert.deepEqual(asked, [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
  assert.match(manifest, /geo\.API_KEY" android:value="maps-key"/);
});

test('iOS explains each permission in our words, and has none for the camera or microphone', () => {
  const reasons = allIn(infoPlist, /UsageDescription<\/key> <string>(.+?)</g);
  assert.ok(reasons.length > 0);
  for (const reason of reasons) assert.match(reason, /^Chaabi /);
  assert.doesNotMatch(infoPlist, /NS(Camera|Microphone|FaceID|LocationAlways)/);
});
