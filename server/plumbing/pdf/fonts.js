// pdfkit has no font fallback, so text is split into runs that each have one font.
import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

const LATIN = { name: '' };
const SCRIPTS = 'Devanagari Bengali Gujarati Gurmukhi Kannada Malayalam Oriya Tamil Telugu Arabic'
  .split(' ')
  .map((name) => ({
    name,
    ownLetter: new RegExp(`\\p{Script=${name}}`, 'u'),
    anyLetter: new RegExp(`\\p{Script_Extensions=${name}}|\\p{Join_Control}`, 'u'),
    isRightToLeft: name === 'Arabic',
  }));

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/u;
const UNKNOWN_CHARACTER = '\ufffd';

const faces = new Map();

function faceOf(script, isBold) {
  const weight = isBold ? '600SemiBold' : '400Regular';
  const name = `NotoSans${script.name}_${weight}`;
  if (!faces.has(name)) {
    const family = ['noto-sans', script.name.toLowerCase()].filter(Boolean).join('-');
    const file = resolve(`@expo-google-fonts/${family}/${weight}/${name}.ttf`);
    faces.set(name, { file, characters: new Set(openSync(file).characterSet) });
  }
  return faces.get(name);
}

/** Marks that several scripts share, such as the danda, stay with the letters before them. */
const scriptsToTry = (character, current) => [
  ...(current?.anyLetter?.test(character) ? [current] : []),
  ...SCRIPTS.filter(({ ownLetter }) => ownLetter.test(character)),
  ...(INVISIBLE.test(character) ? [] : [LATIN]),
];

/**
 * Splits a word by font. A character that no font has becomes the replacement mark.
 * @returns {Array<{ text: string, font: string, isRightToLeft?: boolean }>}
 */
export function runsOf(word, isBold) {
  const runs = [];
  for (const character of word.normalize()) {
    const run = runs.at(-1);
    const found = scriptsToTry(character, run?.script).find((script) =>
      faceOf(script, isBold).characters.has(character.codePointAt(0)),
    );
    if (!found && INVISIBLE.test(character)) continue;
    const [script, text] = found ? [found, character] : [LATIN, UNKNOWN_CHARACTER];
    if (run?.script === script) run.text += text;
    else runs.push({ script, text });
  }
  return runs.map(({ script, text }) => ({
    text,
    font: faceOf(script, isBold).file,
    isRightToLeft: script.isRightToLeft,
  }));
}
