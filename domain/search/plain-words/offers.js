// "Did you mean": what words that were not used may have been meant for.
import { slipsFromPrefix } from '../../localities/edit-distance.js';
import { wordsOf } from '../../localities/words.js';
import { suggestLocalities } from '../../localities.js';
import { suggestLandmarks } from '../../places/landmarks.js';
import { remembered } from './look-ups.js';
import { has } from './phrases.js';

const MOST_OFFERS = 4;
const MOST_WORDS = 3;
// A search that is all unknown words is no misspelling, and each try goes through a city's lists.
const MOST_TRIES = 6;
const LETTERS_TO_COMPLETE = 3;
const LETTERS_FOR_ONE_SLIP = 5;
const LETTERS_FOR_TWO_SLIPS = 8;

const COMMON_WORDS = `furnished, unfurnished, apartment, independent house, villa, office, parking,
  balcony, power backup, swimming pool, security, family, bachelors, students, girls, sharing, metro,
  ground floor, ready to move, under construction, deposit, maintenance`.split(/,\s+/);

const IN_NAMES = ['unknown', 'builder', 'streetEnding', 'societyEnding', 'station', 'direction'];

const lettersOf = (text) => wordsOf(text).join('');

/** Whether the letters are a slip or two from a name, or from its first words: "manyta". */
function isNearMiss(letters, name) {
  const most = [LETTERS_FOR_ONE_SLIP, LETTERS_FOR_TWO_SLIPS].filter(
    (least) => letters.length >= least,
  ).length;
  const words = wordsOf(name);
  return words.some((_, last) => {
    const start = words.slice(0, last + 1).join('');
    const isWholeWord = most > 0 || words.length === 1;
    return (
      isWholeWord &&
      slipsFromPrefix(letters, start, most || 1) <= (most || 1) &&
      slipsFromPrefix(start, letters, most || 1) <= (most || 1)
    );
  });
}

const named = (kind) => (place) => ({ name: place.name ?? place, kind });

const placesLike = remembered((cityId, typed) => [
  ...suggestLocalities(cityId, typed, MOST_OFFERS).map(named('locality')),
  ...suggestLandmarks(cityId, typed, MOST_OFFERS).map(named('landmark')),
]);

function candidatesFor(typed, { cityId, societies, isLast }) {
  const letters = lettersOf(typed);
  if (letters.length < LETTERS_TO_COMPLETE) return [];
  const all = [
    ...COMMON_WORDS.map(named('word')),
    ...placesLike(cityId, typed),
    ...societies.map(named('society')),
  ];
  const completes = ({ name }) =>
    isLast &&
    wordsOf(name).some((_, first, words) => words.slice(first).join('').startsWith(letters));
  const completions = all.filter(completes).map((each) => ({ ...each, isCompletion: true }));
  if (completions.length > 0 || letters.length === LETTERS_TO_COMPLETE) return completions;
  return all.filter(({ name }) => isNearMiss(letters, name)).slice(0, 2);
}

/** The stretches that could be a name, the last first and then the longest. */
function triesIn(terms, unused) {
  const tries = [];
  terms.forEach((term, last) => {
    for (let first = last; first > last - MOST_WORDS && terms[first]; first -= 1) {
      // A place may be the start of a longer one: "Baner pashan li".
      const isPlace = terms[first].is.wish?.locality && first < last;
      if (!isPlace && !(unused.has(terms[first]) && has(terms[first], IN_NAMES))) break;
      if (terms.slice(first, last + 1).some(({ is }) => is.unknown))
        tries.unshift({ start: terms[first].start, end: term.end });
      if (isPlace) break;
    }
  });
  return tries.slice(0, MOST_TRIES);
}

/**
 * @param {string} text
 * @param {import('./phrases.js').Term[]} terms
 * @param {Set<object>} unused
 * @param {{ cityId: string, societies: string[] }} setting
 * @returns {import('../read-search.js').Offer[]}
 */
export function offersFor(text, terms, unused, setting) {
  const offers = [];
  let firstOffered = Infinity;
  for (const { start, end } of triesIn(terms, unused)) {
    if (end > firstOffered) continue;
    const typed = text.slice(start, end);
    for (const candidate of candidatesFor(typed, { ...setting, isLast: end === text.length })) {
      offers.push({
        typed,
        ...candidate,
        text: text.slice(0, start) + candidate.name + text.slice(end),
      });
      firstOffered = start;
    }
  }
  return offers.slice(0, MOST_OFFERS);
}
