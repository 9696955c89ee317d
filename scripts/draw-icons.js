// Renders the app's icons from the key mark, so that they never drift from the logo on screen.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { KEY_MARK_PATH } from '#domain/basics/key-mark.js';

const BRAND_GRADIENT = `<linearGradient id="brand" x2="1" y2="1">
  <stop stop-color="#0A8763"/><stop offset="1" stop-color="#20604C"/>
</linearGradient>`;
const GREEN = 'url(#brand)';
const WHITE = '#FFFFFF';

// Android launchers may mask everything outside a central circle 66/108 of the icon across.
const ANDROID_SAFE_SCALE = 0.52;
// For a web app that circle is 80% across.
const WEB_SAFE_SCALE = 0.66;

const tile = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${GREEN}"/>`;

const mark = (fill, scale) =>
  `<path d="${KEY_MARK_PATH}" fill="${fill}" fill-rule="evenodd"
    transform="translate(50 50) scale(${scale}) translate(-50 -50)"/>`;

const ICONS = [
  // The App Store refuses an icon that has an alpha channel.
  { name: 'assets/icon', size: 1024, shapes: tile(0) + mark(WHITE, 0.74), opaque: true },
  { name: 'assets/adaptive-icon', size: 1024, shapes: mark(WHITE, ANDROID_SAFE_SCALE) },
  { name: 'assets/splash', size: 1024, shapes: mark(GREEN, 0.66) },
  { name: 'assets/favicon', size: 96, shapes: tile(22) + mark(WHITE, 0.84) },
  { name: 'public/icons/192', size: 192, shapes: tile(22) + mark(WHITE, 0.74) },
  { name: 'public/icons/512', size: 512, shapes: tile(22) + mark(WHITE, 0.74) },
  { name: 'public/icons/maskable', size: 512, shapes: tile(0) + mark(WHITE, WEB_SAFE_SCALE) },
  {
    name: 'public/icons/apple-touch',
    size: 180,
    shapes: tile(0) + mark(WHITE, 0.74),
    opaque: true,
  },
];

for (const { name, size, shapes, opaque } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="0 0 100 100">${BRAND_GRADIENT}${shapes}</svg>`;
  const image = sharp(Buffer.from(svg));
  if (opaque) image.removeAlpha();
  await image
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../app/${name}.png`, import.meta.url)));
}
