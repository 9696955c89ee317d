// A sentence names its values in braces, as in "Rent for {month} is due". It stays whole, so that
// it can be translated or registered with a carrier, and its values stay plain data until it is read.

/**
 * @typedef {object} ValueKind
 * @property {(stored: any) => string} say
 * @property {(stored: any) => string | undefined} [inSms] What a text says in its place. A kind that
 *   can hold what someone typed needs one, which passes that through `harmlessWords`.
 * @property {boolean} [isExact] A text carries it unchanged, however long.
 * @property {(given: any) => unknown} [store] What is kept of it, when that is not all.
 */

export const PLACEHOLDER = /\{(\w+)\}/g;

export const placeholdersIn = (...sentences) => [
  ...new Set([...sentences.join(' ').matchAll(PLACEHOLDER)].map(([, name]) => name)),
];

/** @param {Record<string, ValueKind>} kinds */
export const fillSentence = (sentence, kinds, values) =>
  sentence.replace(PLACEHOLDER, (placeholder, name) => kinds[name].say(values[name]));

/**
 * The values to store under these names.
 * @param {Record<string, ValueKind>} kinds
 * @throws If one was not given, since its sentence could never be read.
 */
export const storedValues = (names, kinds, given) =>
  Object.fromEntries(
    names.map((name) => {
      if ((given[name] ?? null) === null) throw new Error(`No value was given for {${name}}`);
      return [name, kinds[name].store?.(given[name]) ?? given[name]];
    }),
  );
