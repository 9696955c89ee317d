import { isDeepStrictEqual } from 'node:util';
import { hidePhoneNumbers } from '#domain/input/phones-in-text.js';
import { FREE_TEXTS, byFact } from '#domain/listings/facts.js';

/**
 * The columns that store a listing's words. A phone number is kept in `typedText` alone, so that
 * nothing that reads a title or a description can give one away.
 */
export function textColumns(typed) {
  const typedText = byFact(({ name }) => typed[name], FREE_TEXTS);
  const shown = byFact(({ name }) => typed[name] && hidePhoneNumbers(typed[name]), FREE_TEXTS);
  return { ...shown, typedText: isDeepStrictEqual(shown, typedText) ? null : typedText };
}

/** A stored listing in its owner's own words, which only they and staff may read. */
export const inOwnersWords = (listing) => ({ ...listing, ...listing.typedText });
