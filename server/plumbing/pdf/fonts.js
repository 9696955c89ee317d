// pdfkit has no font fallback, so text is split into runs that each have one font.
import { createRequire } from 'node:module';
import { openSync } from 'fontkit';
import { isRightToLeft } from './directions.js';

const { resolve } = createRequire(import.meta.url);

const LATIN = { name: '' };
const SCRIPTS =
  'Devanagari Bengali Gujarati Gurmukhi Kannada Malayalam Oriya Tamil Telugu Arabic Hebrew'
    .split(' ')
    .map((name) => ({
      name,
      ownLetter: new RegExp(`\\p{Script=${name}}`, 'u'),
      anyLetter: new RegExp(`\\p{Script_Extensions=${name}}|\\p{Join_Control}`, 'u'),
      isRightToLeft: ['Arabic', 'Hebrew'].includes(name),
    }));

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/u;
const PART_OF_A_WORD = /[\p{L}\p{M}\p{Join_Control}]/u;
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
  ...(INVISIBLE.test(character)
    ? []
    : [LATIN, ...SCRIPTS.filter(({ anyLetter }) => anyLetter.test(character))]),
];

/**
 * fontkit takes a run's direction from its script, which is wrong for Urdu's own digits and for
 * punctuation among its words. As runs of their own, they are put in order with the rest of the line.
 */
const standsAlone = (character, script, level) =>
  (script.isRightToLeft || isRightToLeft(level)) && !PART_OF_A_WORD.test(character);

/**
 * Splits part of a word by font. A character that no font has becomes the replacement mark.
 * @returns {Array<{ text: string, font: string, level: number }>}
 */
export function runsOf({ text: part, isBold, level }) {
  const runs = [];
  for (const character of part.normalize()) {
    const run = runs.at(-1);
    const found = scriptsToTry(character, run?.script).find((script) =>
      faceOf(script, isBold).characters.has(character.codePointAt(0)),
    );
    if (!found && INVISIBLE.test(character)) continue;
    const [script, text] = found ? [found, character] : [LATIN, UNKNOWN_CHARACTER];
    const isAlone = standsAlone(text, script, level);
    if (run?.script === script && !run.isAlone && !isAlone) run.text += text;
    else runs.push({ script, text, isAlone });
  }
  return runs.map(({ script, text }) => ({ text, level, font: faceOf(script, isBold).file }));
}
