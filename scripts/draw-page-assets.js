// Cuts the app's typeface and icons down to what the server's public pages use. Run it after giving
// a fact or an amenity a new icon.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import * as fontkit from 'fontkit';
import { ICON_NAMES } from '../server/features/open-web/views/icon-names.js';

const fromApp = createRequire(new URL('../app/', import.meta.url));
const subsetFont = fromApp('subset-font');

const ASSETS = new URL('../server/features/open-web/views/assets/', import.meta.url);
const VECTOR_ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const FACES = { 400: '400Regular', 600: '600SemiBold' };
const ICON_BOX = 240;

// The reader's own fonts draw anything else.
const ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, step) => 32 + step));
const LETTERS = `${ASCII}\u00a0₹·×–—‘’“”…`;

const read = (name, encoding) => readFileSync(fromApp.resolve(name), encoding);

for (const [weight, face] of Object.entries(FACES)) {
  const font = await subsetFont(
    read(`@expo-google-fonts/inter/${face}/Inter_${face}.ttf`),
    LETTERS,
    {
      targetFormat: 'woff2',
      keepFeatures: ['kern'],
      noHinting: true,
      // The copyright line and the licence.
      preserveNameIds: [0, 13, 14],
    },
  );
  writeFileSync(new URL(`inter-${weight}.woff2`, ASSETS), font);
}

const feather = fontkit.create(read(`${VECTOR_ICONS}/Fonts/Feather.ttf`));
const featherCodes = fromApp(`${VECTOR_ICONS}/glyphmaps/Feather.json`);
const material = fontkit.create(read('@mdi/font/fonts/materialdesignicons-webfont.ttf'));
const materialRules = read('@mdi/font/css/materialdesignicons.css', 'utf8');

function materialCode(name) {
  const [, code] = new RegExp(`mdi-${name}::before {\\s*content: "\\\\(\\w+)"`).exec(materialRules);
  return Number.parseInt(code, 16);
}

/** As in the app, Feather's if it has one by that name, and otherwise Material's. */
function outlineOf(name) {
  const font = name in featherCodes ? feather : material;
  const scale = ICON_BOX / font.unitsPerEm;
  return font
    .glyphForCodePoint(featherCodes[name] ?? materialCode(name))
    .path.mapPoints((x, y) => [x * scale, (font.ascent - y) * scale].map(Math.round))
    .toSVG();
}

const outlines = Object.fromEntries(ICON_NAMES.map((name) => [name, outlineOf(name)]));
writeFileSync(new URL('icons.json', ASSETS), `${JSON.stringify(outlines, null, 2)}\n`);
