// Whole, Inter and the Material icons weigh 2.7 MB. This keeps Inter's Latin letters and the icons
// that the sources name. Metro, Jest and ESLint each run it.
const { readFileSync, readdirSync } = require('node:fs');
const path = require('node:path');
const subsetFont = require('subset-font');
const { fonts } = require('./src/constants/theme');
const { writeGenerated } = require('./write-generated');

const SOURCE_FOLDERS = ['src', '../domain'];

const range = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, step) => first + step));

// The phone's own fonts draw anything else, as they do Indian scripts, which Inter lacks.
const LETTERS = `${range(0x20, 0x17f)}${range(0x2000, 0x203a)}₹€™←↑→↓−≈≤≥✓`;
const FEATURES_ON_BY_DEFAULT = ['calt', 'ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk'];
const LICENCE_NAME_IDS = [13, 14];

const read = (name, encoding) => readFileSync(require.resolve(name), encoding);

function quotedWords() {
  const sources = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(path.join(__dirname, folder), { recursive: true })
      .filter((file) => file.endsWith('.js'))
      .map((file) => read(path.join(__dirname, folder, file), 'utf8')),
  );
  return new Set(sources.join().match(/(?<=['"])[a-z\d-]+(?=['"])/g));
}

function namedIcons() {
  const words = quotedWords();
  const rules = read('@mdi/font/css/materialdesignicons.css', 'utf8').matchAll(
    /\.mdi-([a-z\d-]+)::before {\s*content: "\\(\w+)"/g,
  );
  return Object.fromEntries(
    [...rules]
      .filter(([, name]) => words.has(name))
      .map(([, name, code]) => [name, Number.parseInt(code, 16)]),
  );
}

async function writeSubset(name, source, characters, keepFeatures) {
  const options = { keepFeatures, preserveNameIds: LICENCE_NAME_IDS };
  writeGenerated(`${name}.ttf`, await subsetFont(read(source), characters, options));
}

exports.buildFonts = async () => {
  for (const face of Object.values(fonts)) {
    const source = `@expo-google-fonts/inter/${face.split('_')[1]}/${face}.ttf`;
    await writeSubset(face, source, LETTERS, FEATURES_ON_BY_DEFAULT);
  }
  const icons = namedIcons();
  const glyphs = String.fromCodePoint(...Object.values(icons));
  await writeSubset('MaterialIcons', '@mdi/font/fonts/materialdesignicons-webfont.ttf', glyphs, []);
  writeGenerated('material-glyphs.json', JSON.stringify(icons));
};
