import { seenCardShape } from '#domain/listings/cards.js';
import { GUEST_DEPTH, queryOf, queryString } from '#domain/search/filters.js';
import { badCursor } from '../../plumbing/db/paging.js';
import { signInFor } from '../../plumbing/errors.js';
import { isSameSecret, keyedHash } from '../../plumbing/secret.js';
import { forGuest, guestSummaries } from '../listings/guests.js';
import { resultsJson } from './results.js';

/** A guest's cursor also counts what they have been shown, and is signed for the one search. */
function sealed({ config }, filters, { cursor, passed }) {
  const position = `${cursor}.${passed}`;
  const search = queryString(queryOf(filters));
  return `${position}.${keyedHash(config, 'guest page', `${position} ${search}`)}`;
}

function unsealed(services, filters, page) {
  const [cursor, passed] = page.split('.');
  if (!isSameSecret(page, sealed(services, filters, { cursor, passed }))) throw badCursor();
  return { cursor, passed: Number(passed) };
}

/** The cards for what search found for a guest. */
export async function guestCards(services, found) {
  const ids = found.map(({ id }) => id);
  return (await guestSummaries(services, ids)).map((summary) => seenCardShape.parse(summary));
}

/**
 * One page of a search among public listings.
 * @param {import('#domain/search/filters.js').Filters & { page?: string, limit: number }} query
 * @returns {Promise<{ items: object[], nextPage: string | null, total?: number }>}
 */
export async function guestResults(services, { page, limit, ...filters }) {
  const { cursor, passed = 0 } = page ? unsealed(services, filters, page) : {};
  if (passed >= GUEST_DEPTH) {
    throw signInFor('sign_in_for_more', `Sign in to see more than ${GUEST_DEPTH} results`);
  }
  const asked = { ...filters, page: cursor, limit: Math.min(limit, GUEST_DEPTH - passed) };
  const { items, nextPage, total } = JSON.parse(await resultsJson(forGuest(services), asked));
  const next = { cursor: nextPage, passed: passed + items.length };
  return {
    items: await guestCards(services, items),
    nextPage: nextPage && sealed(services, filters, next),
    total,
  };
}
