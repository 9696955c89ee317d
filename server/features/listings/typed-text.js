import { hidePhoneNumbers } from '#domain/input/phones-in-text.js';

/**
 * The columns that store a listing's words. A phone number is kept in `typedText` alone, so that
 * nothing that reads a title or a description can give one away.
 */
export function textColumns(typed) {
  const typedText = { title: typed.title, description: typed.description };
  const title = typed.title && hidePhoneNumbers(typed.title);
  const description = typed.description && hidePhoneNumbers(typed.description);
  const hidesNothing = title === typed.title && description === typed.description;
  return { title, description, typedText: hidesNothing ? null : typedText };
}

/** A stored listing in its owner's own words, which only they and staff may read. */
export const inOwnersWords = (listing) => ({ ...listing, ...listing.typedText });
