import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { KEY_MARK_PATH } from '#domain/basics/key-mark.js';

const TEXT_FONT = /\/Inter_\w+\.\w+\.ttf$/;
const WHOLE_APP = /\/wholeApp-\w+\.js$/;

const KEY_MARK = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <path d="${KEY_MARK_PATH}" fill="#0A8763" fill-rule="evenodd"/></svg>`;

// The web's splash screen. It shows before any script has run, and every screen covers it.
const SPLASH = `<style>body {
  background: url("data:image/svg+xml,${encodeURIComponent(KEY_MARK)}") center / 96px no-repeat;
}</style>`;

/**
 * Adds to Expo's page what only the finished export can name, and so saves a round trip for each.
 * index.html asks for the whole app at once, and sign-in.html leaves the line to the first screen.
 */
export function finishPages(folder) {
  const addresses = readdirSync(folder, { recursive: true }).map(
    (file) => `/app/${file.replaceAll(path.sep, '/')}`,
  );
  const preloads = (pattern, attributes) =>
    addresses
      .filter((address) => pattern.test(address))
      .map((address) => `<link rel="preload" href="${address}" ${attributes}>`);

  const page = readFileSync(path.join(folder, 'index.html'), 'utf8');
  const write = (name, tags) =>
    writeFileSync(path.join(folder, name), page.replace('</head>', `${tags.join('\n')}</head>`));
  const common = [SPLASH, ...preloads(TEXT_FONT, 'as="font" crossorigin')];
  write('sign-in.html', common);
  write('index.html', [...common, ...preloads(WHOLE_APP, 'as="script" fetchpriority="low"')]);
}
