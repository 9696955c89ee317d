// What the pages are drawn with. The typeface and the icons come from scripts/draw-page-assets.js.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { KEY_MARK_PATH } from '#domain/basics/key-mark.js';

const read = (name, encoding) => readFileSync(new URL(`assets/${name}`, import.meta.url), encoding);

export const ICON_OUTLINES = JSON.parse(read('icons.json', 'utf8'));

export const KEY_MARK = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" aria-hidden="true"><path fill="#0A8763" fill-rule="evenodd" d="${KEY_MARK_PATH}"/></svg>`;

/** The files under /site/, by name. */
export const SITE_FILES = {
  'icon.svg': { type: 'image/svg+xml', bytes: Buffer.from(KEY_MARK) },
  'inter-400.woff2': { type: 'font/woff2', bytes: read('inter-400.woff2') },
  'inter-600.woff2': { type: 'font/woff2', bytes: read('inter-600.woff2') },
};

/** It changes with the file, which browsers may therefore keep for good. */
function addressOf(name) {
  const hash = createHash('sha256').update(SITE_FILES[name].bytes).digest('hex');
  return `/site/${name}?v=${hash.slice(0, 8)}`;
}

export const ICON_ADDRESS = addressOf('icon.svg');
export const FONT_ADDRESSES = ['inter-400.woff2', 'inter-600.woff2'].map(addressOf);

/** A style sheet, to be written into its page: on a slow line a second request costs half a second. */
export const styleSheet = (name) =>
  read(`${name}.css`, 'utf8')
    .replace(/(\/\*[^]*?\*\/|\s)+/g, ' ')
    .replace(/\/site\/([\w.-]+)/g, (_, file) => addressOf(file));
