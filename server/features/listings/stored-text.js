import { hidePhoneNumbers } from '#domain/input/phones-in-text.js';
import { FREE_TEXTS, byFact } from '#domain/listings/facts.js';
import { reworkSweep } from '../../plumbing/db/rework.js';
import { listings } from './tables.js';
import { inOwnersWords, textColumns } from './typed-text.js';

/** What a stored listing's words, and those of its approved copies, come to under today's rule. */
function rehiddenColumns(listing) {
  const columns = textColumns(inOwnersWords(listing));
  // Words that an edit has since replaced are no longer known as typed, so they can only lose more.
  const wordsOf = (copy, name) =>
    copy[name] === listing[name] ? columns[name] : copy[name] && hidePhoneNumbers(copy[name]);
  const rehidden = (copy) =>
    copy && { ...copy, ...byFact(({ name }) => wordsOf(copy, name), FREE_TEXTS) };
  return { ...columns, approved: rehidden(listing.approved), vouched: rehidden(listing.vouched) };
}

export const storedTextSweep = reworkSweep({
  name: 'hide phone numbers in stored listings',
  rules: ['input/phones-in-text.js', 'input/figures-in-text.js', 'input/other-figures.js'],
  table: listings,
  columnsOf: rehiddenColumns,
});
