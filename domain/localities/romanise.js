// Unicode lays every Indian script out alike, so one table serves them all: a letter is looked up
// by its place in its script's block.
export const INDIAN_LETTER = /[\u0900-\u0d7f]/;

const BLOCK_SIZE = 0x80;
const TAMIL = /[\u0b80-\u0bff]/;
const FLAPPED_D = /[डढ]\u093c/g;

const from = (first, sounds) => sounds.split(' ').map((sound, step) => [first + step, sound]);

const VOWELS = 'a i i u u ri li e e e ai o o o au';
const SOUNDS = new Map([
  ...from(0x01, 'M M'),
  ...from(0x05, `a ${VOWELS}`),
  ...from(0x15, 'k kh g gh n ch chh j jh n t th d dh n t th d dh n n p ph b bh m'),
  ...from(0x2f, 'y r r l l l v sh sh s h'),
  ...from(0x3e, VOWELS),
]);

const TAMIL_SOUNDS = { k: 'K', ch: 'S', t: 'T', p: 'P' };

const placeOf = (letter = '') =>
  INDIAN_LETTER.test(letter) ? letter.charCodeAt(0) % BLOCK_SIZE : undefined;

const isConsonant = (place) => place >= 0x15 && place <= 0x39;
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
 * S for s, ch or j, T for t or d, P for p or b, M for m or n, and R for r or d.
 * @param {string} text
 */
export function romanise(text) {
  const marked = text.normalize('NFC').replace(FLAPPED_D, 'R');
  // A doubled Tamil letter has only its hard sound, which tells Pattur from Padur.
  return [...marked]
    .map(soundOf)
    .join('')
    .replace(/KK|TT|PP/g, (pair) => pair.toLowerCase());
}
