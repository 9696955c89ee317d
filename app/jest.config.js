const path = require('node:path');
const { buildFonts } = require('./build-fonts');
require('./build-pdf-viewer');

const support = (file) => path.join(__dirname, '../test/screens/support', file);

// These packages ship modern modules or JSX, so Babel must read them too.
const UNCOMPILED = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@?expo.*',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'nativewind',
  'supercluster',
  'kdbush',
  'immer',
  'react-redux',
  'standard-navigation',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/../test/screens'],
  testMatch: ['**/test/screens/*.test.js'],
  testEnvironment: support('environment.cjs'),
  setupFilesAfterEnv: [support('setup.js')],
  transform: { '\\.[jt]sx?$': [support('transformer.cjs'), { platform }] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED.join('|')})/)`,
    '/node_modules/react-native-worklets/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^#domain/(.*)$': '<rootDir>/../domain/$1',
    '\\.css$': support('empty.js'),
    // Node's build of axios, which reaches the real server.
    '^axios$': require.resolve('axios'),
  },
});

const config = {
  projects: [project('ios'), project('android')],
  // `npm test` runs one Jest for each platform. A worker would load the app for both, and on a busy
  // machine cannot give that memory back in the half second that Jest allows it to exit.
  maxWorkers: 1,
  // With an empty cache, the first test also waits for Babel to compile the app.
  testTimeout: 300_000,
};

module.exports = () => buildFonts().then(() => config);
