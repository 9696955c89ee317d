import * as z from 'zod';
import * as field from '#domain/input/fields.js';
import { MAX_EXACT_TOTAL, MAX_PINS } from '#domain/search/filters.js';
import { readCursor, writeCursor } from '../../plumbing/db/paging.js';
import { nearestFirst } from './nearest-first.js';
import { ORDERS } from './orders.js';
import { runSearch } from './run.js';

const NO_ID = '00000000-0000-0000-0000-000000000000';

export const fromStart = (sort, filters) => ({
  sort,
  afterKey: ORDERS[sort].keyBeforeFirst(filters),
  afterId: NO_ID,
  enough: MAX_EXACT_TOTAL + 1,
});

const CURSORS = Object.fromEntries(
  Object.keys(ORDERS).map((sort) => [
    sort,
    z.tuple([z.literal(sort), z.int(), field.id, z.boolean()]),
  ]),
);

function fromCursor(start, page) {
  const [, afterKey, afterId, isCommon] = readCursor(page, CURSORS[start.sort]);
  // Matches that the first page found to be common need no counting again.
  return { ...start, afterKey, afterId, ...(isCommon && { enough: 0 }) };
}

const inIndexOrder = async (services, filters, values) =>
  (await runSearch(services, 'cards', filters, values))[0];

/** One page of a search, as JSON text made from the stored cards without parsing them. */
export async function resultsJson(services, { page, limit, ...filters }) {
  const sort = filters.sort ?? 'newest';
  const start = fromStart(sort, filters);
  const position = page ? fromCursor(start, page) : start;
  const values = { ...position, shown: limit, limit: limit + 1 };
  const found = await (sort === 'nearest' ? nearestFirst : inIndexOrder)(services, filters, values);

  const { total, cards, hasMore, lastKey, lastId } = found;
  const nextPage = hasMore ? writeCursor([sort, lastKey, lastId, total === position.enough]) : null;
  const counted = page ? '' : `,"total":${total}`;
  return `{"items":[${cards}],"nextPage":${JSON.stringify(nextPage)}${counted}}`;
}

/** Whether such a page is empty. A page with a card is longer, and need not be read. */
export const holdsNothing = (json) => json.length < 100 && JSON.parse(json).items.length === 0;

/** A map area's pins, as JSON text. Of too many it keeps the newest, which lie all over the area. */
export async function pinsJson(services, filters) {
  const newest = { ...fromStart('newest', filters), limit: MAX_PINS };
  const [{ total, pins }] = await runSearch(services, 'pins', filters, newest);
  return `{"items":${pins},"isPartial":${total > MAX_PINS}}`;
}
