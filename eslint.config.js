import path from 'node:path';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { buildFonts } from './app/build-fonts.js';
import './app/build-pdf-viewer.js';

await buildFonts();

const mayNotImport = (folder, ...groups) => ({
  files: [`${folder}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: groups.map((regex) => ({
          regex,
          message: 'Imports run one way: see docs/architecture.md.',
        })),
      },
    ],
  },
});
const folders = (...names) => `^(\\.\\./)+(${names.join('|')})/`;

// Expo gives every file a browser's 1,200 globals. They hide slips such as an undeclared `name` or
// `status`, and the import rules read the whole list again at every import.
const withoutGlobals = ({ languageOptions, ...entry }) =>
  languageOptions ? { ...entry, languageOptions: { ...languageOptions, globals: {} } } : entry;

const rulesOfReact = expo
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((rule) => rule.startsWith('react'));

// Hermes and Expo add these to React Native's own.
const ON_A_PHONE = { ...globals['react-native'], TextEncoder: 'readonly', TextDecoder: 'readonly' };

const RUN_IN_A_BROWSER = [
  '**/*.web.js',
  'app/src/components/map/leaflet/**',
  'app/src/components/documents/viewerPage.js',
  'dev/{chromium.js,bench/app*,bench/app/**}',
  'test/{browser,releases}/**',
  'test/support/{browser,large-text,screen-checks}.js',
];

export default [
  { ignores: ['app/dist*/', 'app/.expo/', 'app/android/', 'app/ios/'] },
  js.configs.recommended,
  ...expo.map(withoutGlobals),
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: {
      'import/resolver': {
        alias: { map: [['#domain', path.join(import.meta.dirname, 'domain')]] },
      },
    },
    rules: {
      // With no type checker, nothing else catches a misspelt import.
      'import/named': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      eqeqeq: 'error',
    },
  },
  { ignores: ['app/src/**', 'domain/**'], languageOptions: { globals: globals.node } },
  { files: ['app/src/**', 'domain/**'], languageOptions: { globals: ON_A_PHONE } },
  { files: RUN_IN_A_BROWSER, languageOptions: { globals: globals.browser } },
  { files: ['test/screens/**'], languageOptions: { globals: globals.jest } },
  {
    ignores: ['app/**', 'test/screens/**'],
    rules: Object.fromEntries(rulesOfReact.map((rule) => [rule, 'off'])),
  },
  mayNotImport('domain', folders('app', 'server', 'dev', 'test'), '^node:', '^react'),
  mayNotImport('app', folders('server', 'dev', 'test')),
  mayNotImport('server', folders('app', 'dev', 'test')),
  mayNotImport('dev', folders('app', 'test')),
];
