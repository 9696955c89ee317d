// Unicode lays every Indian script out alike, so one table serves them all: a letter is looked up
// by its place in its script's block.
export const INDIAN_LETTER = /[\u0900-\u0d7f]/;

const BLOCK_SIZE = 0x80;
const FLAPPED_D = 0x5c;
const TAMIL = /[\u0b80-\u0bff]/;

/** Letters that are not said as the table has them. */
const SAID_OTHERWISE = [
  [/[डढ]\u093c/g, '\u095c'],
  [/ज्ञ/g, 'ग्य'],
  [/ಜ್ಞ/g, 'ಗ್ನ'],
  // Kannada and Telugu call the letter H "hech".
  [/ಹೆ(?=ಚ್(?!ಚ))|హె(?=చ్(?!చ))/g, 'e'],
  // Marathi writes v as vh in English words.
  [/व्ह/g, 'व'],
  [/ற்ற/g, 'த்த'],
  // No Tamil word starts with r or l, so a silent vowel goes before a borrowed one.
  [/(?<![\u0b80-\u0bff])இ(?=[ரல][ாெேோ])/g, ''],
];

const from = (first, sounds) => sounds.split(' ').map((sound, step) => [first + step, sound]);

const VOWELS = 'A i i u u rI li E e e ai O o o au';
const SOUNDS = new Map([
  ...from(0x01, 'M M'),
  ...from(0x05, `a ${VOWELS}`),
  ...from(0x15, 'k kh g gh n ch chh j jh n t th d dh n t th d dh n n p ph b bh m'),
  ...from(0x2f, 'y r r l l l v sh sh s h'),
  ...from(0x3e, VOWELS),
  ...from(FLAPPED_D, 'R'),
  ...from(0x72, 'E'),
]);

const TAMIL_SOUNDS = { k: 'K', ch: 'S', t: 'T', p: 'P' };

const placeOf = (letter = '') =>
  INDIAN_LETTER.test(letter) ? letter.charCodeAt(0) % BLOCK_SIZE : undefined;

const isConsonant = (place) => (place >= 0x15 && place <= 0x39) || place === FLAPPED_D;
const isSign = (place) => place >= 0x3c && place <= 0x4d;

function soundOf(letter, at, letters) {
  const place = placeOf(letter);
  if (place === undefined) return letter;
  const sound = SOUNDS.get(place) ?? '';
  // A consonant is said with an "a", unless a sign follows it.
  const vowel = isConsonant(place) && !isSign(placeOf(letters[at + 1])) ? 'a' : '';
  return ((TAMIL.test(letter) && TAMIL_SOUNDS[sound]) || sound) + vowel;
}

/**
 * Indian letters as Latin ones. A capital stands for a letter with several sounds: K for k or g,
 * S for s, ch or j, T for t or d, P for p or b, M for m or n, R for r or d, and I for i or u.
 * A is the long a, and E and O are the vowels of "camp" and "block".
 * @param {string} text
 */
export function romanise(text) {
  const marked = SAID_OTHERWISE.reduce(
    (letters, [written, said]) => letters.replace(written, said),
    text.normalize('NFC'),
  );
  // A doubled Tamil letter has only its hard sound, which tells Pattur from Padur.
  return [...marked]
    .map(soundOf)
    .join('')
    .replace(/KK|TT|PP/g, (pair) => pair.toLowerCase());
}

const SOFT_TAMIL = { K: 'g', P: 'b', S: 's', T: 'd' };
const USUAL = { A: 'a', E: 'a', I: 'i', K: 'k', M: 'n', O: 'o', P: 'p', R: 'd', S: 's', T: 't' };

/**
 * The likeliest Latin spelling of a name that is on no list.
 * @param {string} text Lower case.
 */
export function usualSpelling(text) {
  return romanise(text)
    .replace(/(?<=[aeiouAnml])[KPST]/g, (sound) => SOFT_TAMIL[sound])
    .replace(/M(?=[pbm]|$)/g, 'm')
    .replace(/[A-Z]/g, (sound) => USUAL[sound]);
}
