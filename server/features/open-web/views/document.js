// What every public page has around its own content.
import { CITIES } from '#domain/basics/cities.js';
import { PREVIEW_SIZE } from '#domain/listings/photos.js';
import { cityPath } from '#domain/open-web/paths.js';
import { PROMISE } from '#domain/open-web/wording.js';
import { html, linkedData, ownMarkup, sendHtml } from '../../../plumbing/http/pages.js';
import { APP } from './app-addresses.js';
import { FONT_ADDRESSES, ICON_ADDRESS, KEY_MARK, styleSheet } from './assets.js';

/**
 * @typedef {object} Page
 * @property {string} title
 * @property {string} description
 * @property {unknown} content Made by `html`.
 * @property {unknown} style From `styleOf`.
 * @property {string} [path] Its one true address.
 * @property {string} [inApp] Where the app shows the same thing.
 * @property {boolean} [isIndexed] Search engines may list it.
 * @property {{ path: string, alt: string }} [preview]
 * @property {(origin: string) => object} [data] Its JSON-LD.
 */

// No script may run, whatever a page comes to hold.
const POLICY = [
  "default-src 'none'; img-src 'self'; font-src 'self'; connect-src 'self'",
  "style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'",
];

/** The frame's style sheet, with those named. */
export const styleOf = (...names) =>
  ownMarkup(`<style>${['frame', ...names].map(styleSheet).join('')}</style>`);

const FONT_LINKS = FONT_ADDRESSES.map(
  (address) => html`<link rel="preload" href="${address}" as="font" crossorigin />`,
);

const header = (inApp = APP.home) =>
  html`<header class="top">
    <div class="page">
      <a class="logo" href="${APP.home}">${ownMarkup(KEY_MARK)}Chaabi</a>
      <a class="plain" href="${APP.post}">Post property</a>
      <a class="button small secondary" href="${inApp}" rel="nofollow">Open in app</a>
    </div>
  </header>`;

const FOOTER = html`<footer class="foot">
  <div class="page">
    <p class="strong">${PROMISE}</p>
    <nav aria-label="Cities">
      ${CITIES.map(({ id, name }) => html`<a href="${cityPath(id)}">${name}</a>`)}
    </nav>
    <nav aria-label="Chaabi">
      <a href="${APP.post}">Post property</a>
      <a href="${APP.calculator}">Calculator</a>
      <a href="${APP.terms}">Terms</a>
      <a href="${APP.privacy}">Privacy</a>
    </nav>
  </div>
</footer>`;

function openGraph({ title, description, path, preview }, origin) {
  const properties = {
    type: 'website',
    site_name: 'Chaabi',
    locale: 'en_IN',
    title,
    description,
    ...(path && { url: origin + path }),
    ...(preview && {
      image: origin + preview.path,
      'image:type': 'image/jpeg',
      'image:width': PREVIEW_SIZE.width,
      'image:height': PREVIEW_SIZE.height,
      'image:alt': preview.alt,
    }),
  };
  return Object.entries(properties).map(
    ([name, value]) => html`<meta property="og:${name}" content="${value}" />`,
  );
}

/**
 * @param {Page} page
 * @param {string} origin Without one, its addresses are relative.
 */
export function sendDocument(reply, page, origin) {
  const { title, description, content, style, path, isIndexed, preview, data } = page;
  // Chat apps read only the start of a page, so their tags come before the styles.
  const document = html`<!doctype html>
    <html lang="en-IN">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Chaabi</title>
        <meta name="description" content="${description}" />
        <meta name="robots" content="${isIndexed ? 'max-image-preview:large' : 'noindex'}" />
        ${path && html`<link rel="canonical" href="${origin + path}" />`} ${openGraph(page, origin)}
        <meta name="twitter:card" content="${preview ? 'summary_large_image' : 'summary'}" />
        <link rel="icon" href="${ICON_ADDRESS}" />
        ${FONT_LINKS} ${style} ${data && linkedData(data(origin))}
      </head>
      <body>
        ${header(page.inApp)}
        <main class="page">${content}</main>
        ${FOOTER}
      </body>
    </html>`;
  return sendHtml(reply, POLICY, String(document));
}
