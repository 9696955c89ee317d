// Finds names in Latin letters from their sound in an Indian script.
import { outlineOf, soundsOf, soundsOfName, spellingCosts } from './sounds.js';
import { CASE_ENDINGS, OTHER_MEANINGS } from './translations.js';
import { plainPhrase } from './words.js';

/** A longer name has room for more oddities of spelling before it could be another name. */
const allowanceFor = (heard) => Math.min(0.9 + heard.length * 0.35, 4.75);

const withOtherMeanings = (phrase) =>
  phrase.replace(/\S+/g, (word) => OTHER_MEANINGS.get(word) ?? word);

/** The ways to read a text, the most literal first. */
function readingsOf(typed) {
  const phrase = plainPhrase(typed);
  const bare = CASE_ENDINGS.filter(([ending]) => ending.test(phrase)).map(([ending, replaced]) =>
    plainPhrase(phrase.replace(ending, replaced)),
  );
  const phrases = [phrase, ...bare].flatMap((one) => [one, withOtherMeanings(one)]);
  return [...new Set(phrases)].map(soundsOf).filter(Boolean);
}

/** The names within the allowance, likeliest first. Equals keep their order. */
function likeliest(spoken, heard, costOf) {
  const most = allowanceFor(heard);
  return spoken
    .map(({ name, said }) => ({ name, cost: costOf(spellingCosts(heard, said, most)) }))
    .filter(({ cost }) => cost <= most)
    .sort((a, b) => a.cost - b.cost)
    .map(({ name }) => name);
}

/**
 * @typedef {object} SoundIndex
 * @property {(typed: string) => string | undefined} find The name that the text sounds like.
 * @property {(typed: string) => string[]} startingLike The names that a half-typed text may begin,
 *   likeliest first.
 */

/**
 * Building one takes some milliseconds, so keep it.
 * @param {string[]} names In Latin letters, best known first. Capitals may be initials.
 * @returns {SoundIndex}
 */
export function soundIndex(names) {
  const spoken = [...new Set(names)].flatMap((name) =>
    soundsOfName(name).map((said) => ({ name, said, outline: outlineOf(said) })),
  );
  const byOutline = new Map();
  for (const one of spoken)
    byOutline.set(one.outline, [...(byOutline.get(one.outline) ?? []), one]);

  function alike(heard) {
    return likeliest(byOutline.get(outlineOf(heard)) ?? [], heard, (costs) => costs.at(-1));
  }

  function startingAlike(heard) {
    const start = outlineOf(heard);
    const candidates = spoken.filter(({ outline }) => outline.startsWith(start));
    return likeliest(candidates, heard, (costs) => Math.min(...costs.slice(1)));
  }

  return {
    find: (typed) => readingsOf(typed).flatMap(alike)[0],
    startingLike: (typed) => [...new Set(readingsOf(typed).flatMap(startingAlike))],
  };
}
