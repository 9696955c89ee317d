export const WORD = /[\p{L}\p{M}]+|\p{N}+/gu;
const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const INVISIBLE_JOINERS = /\u200c|\u200d/g;
const INDIAN_DIGIT = /(?=\p{Nd})[\u0900-\u0d7f]/gu;

const ABBREVIATIONS = new Map([
  ['sec', 'sector'],
  ['sect', 'sector'],
  ['ph', 'phase'],
  ['stg', 'stage'],
  ['blk', 'block'],
  ['pkt', 'pocket'],
  ['ext', 'extension'],
  ['extn', 'extension'],
  ['extention', 'extension'],
  ['rd', 'road'],
  ['ngr', 'nagar'],
  ['encl', 'enclave'],
  ['bk', 'budruk'],
]);

/** The words of a name that are translated, or that must be known to find its numbered parts. */
const TRANSLATIONS = new Map(
  Object.entries({
    east: 'पूर्व पूर्वी ईस्ट ಪೂರ್ವ கிழக்கு తూర్పు ఈస్ట్',
    west: 'पश्चिमी वेस्ट ಪಶ್ಚಿಮ மேற்கு పశ్చిమ వెస్ట్',
    road: 'रस्ता ರಸ್ತೆ சாலை ரோடு రోడ్డు',
    sector: 'सेक्टर सैक्टर ಸೆಕ್ಟರ್ செக்டர் సెక్టార్',
    phase: 'फेज फ़ेज़ फेज़ फेस ಫೇಸ್ ఫేజ్',
    stage: 'स्टेज ಹಂತ ಸ್ಟೇಜ್',
    block: 'ब्लॉक ब्लाक ಬ್ಲಾಕ್ பிளாக் బ్లాక్',
    pocket: 'पॉकेट',
    part: 'पार्ट भाग',
  }).flatMap(([english, words]) =>
    words.split(' ').map((word) => [word.normalize('NFKD'), english]),
  ),
);

// Unicode puts the zero of every Indian script at a code ending in 6.
const toLatinDigit = (digit) => String((digit.charCodeAt(0) % 16) - 6);

/**
 * The lower-case words and numbers of a text, in any script.
 * @param {string} text
 * @returns {string[]}
 */
export function wordsOf(text) {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_ACCENTS, '')
    .replace(INVISIBLE_JOINERS, '')
    .replace(INDIAN_DIGIT, toLatinDigit);
  return plain.match(WORD) ?? [];
}

/** @param {string} word */
export const spelledOut = (word) => ABBREVIATIONS.get(word) ?? TRANSLATIONS.get(word) ?? word;
