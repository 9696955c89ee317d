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

export default [
  { ignores: ['app/dist*/', 'app/.expo/', 'app/android/', 'app/ios/'] },
  js.configs.recommended,
  ...expo,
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
  { files: ['test/screens/**'], languageOptions: { globals: globals.jest } },
  mayNotImport('domain', folders('app', 'server', 'dev', 'test'), '^node:', '^react'),
  mayNotImport('app', folders('server', 'dev', 'test')),
  mayNotImport('server', folders('app', 'dev', 'test')),
  mayNotImport('dev', folders('app', 'test')),
];
