import path from 'node:path';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { buildFonts } from './app/build-fonts.js';
import './app/build-pdf-viewer.js';
import { noFolderCycles } from './scripts/lint/no-folder-cycles.js';
import { runsOnHermes } from './scripts/lint/runs-on-hermes.js';

await buildFonts();

const ONE_WAY = 'Imports run one way: see docs/architecture.md.';

/** Of the folders in `parent`, `target` may import only itself and those `allowed`. */
const importsOnly = (parent, target, ...allowed) => ({
  target: path.join(parent, target),
  from: parent,
  except: [target, ...allowed],
  message: ONE_WAY,
});

// The rest of the order follows from there being no cycles.
const LAYERS = [
  importsOnly('.', 'domain', 'node_modules'),
  importsOnly('.', 'app', 'domain', 'node_modules'),
  importsOnly('.', 'server', 'domain', 'node_modules'),
  importsOnly('.', 'scripts', 'app', 'server', 'domain', 'node_modules'),
  importsOnly('.', 'dev', 'scripts', 'server', 'domain', 'node_modules'),
  importsOnly('server', 'plumbing'),
  importsOnly('app/src/components', 'kit'),
  importsOnly('app/src/components', 'common', 'kit'),
];

const OTHER_PRESSABLES = {
  regex: '^(react-native|@gorhom)',
  importNamePattern: '^(Pressable|Touchable.+|Switch|.*Button)$',
  message: "Use the kit's Touchable, which ignores a second tap.",
};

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
  'app/src/components/common/map/leaflet/**',
  'app/src/components/common/documents/viewerPage.js',
  'dev/drivers/chromium.js',
  'measure/speed/{app*,app/**,first-visit*}',
  'test/{browser,releases}/**',
  'test/support/{browser,large-text,probes,screen-checks}.js',
];

export default [
  { ignores: ['app/dist*/', 'app/.expo/', 'app/android/', 'app/ios/'] },
  js.configs.recommended,
  ...expo.map(withoutGlobals),
  {
    languageOptions: { ecmaVersion: 'latest' },
    plugins: {
      chaabi: { rules: { 'no-folder-cycles': noFolderCycles, 'runs-on-hermes': runsOnHermes } },
    },
    settings: {
      'import/internal-regex': '^#domain/',
      'import/resolver': {
        alias: { map: [['#domain', path.join(import.meta.dirname, 'domain')]] },
      },
    },
    rules: {
      // With no type checker, nothing else catches a misspelt import.
      'import/named': 'error',
      'import/no-named-as-default': 'off',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: LAYERS }],
      'chaabi/no-folder-cycles': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      eqeqeq: 'error',
    },
  },
  { ignores: ['app/src/**', 'domain/**'], languageOptions: { globals: globals.node } },
  { files: ['app/src/**', 'domain/**'], languageOptions: { globals: ON_A_PHONE } },
  {
    files: ['app/{App,Root,index}.js', 'app/src/**', 'domain/**'],
    rules: { 'chaabi/runs-on-hermes': 'error' },
  },
  { files: RUN_IN_A_BROWSER, languageOptions: { globals: globals.browser } },
  { files: ['test/screens/**'], languageOptions: { globals: globals.jest } },
  {
    ignores: ['app/**', 'test/screens/**'],
    rules: Object.fromEntries(rulesOfReact.map((rule) => [rule, 'off'])),
  },
  // Only the bundler needs each variable spelt out.
  { ignores: ['app/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  {
    files: ['app/src/**'],
    ignores: ['**/kit/{Touchable,SwitchRow}.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [OTHER_PRESSABLES] }] },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(node:|react)', message: ONE_WAY }] },
      ],
    },
  },
];
