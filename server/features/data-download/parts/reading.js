import { and, eq } from 'drizzle-orm';
import { pageOf } from '../../../plumbing/db/paging.js';

/**
 * One list in a user's download.
 * @typedef {object} Part
 * @property {import('drizzle-orm').Column[]} follows The columns that tie its rows to the user.
 * @property {(services: object, user: object) => AsyncIterable<object[]>} read Gives no empty page.
 */

export const ROWS_AT_ONCE = 200;

/**
 * Every page of a list, in turn.
 * @param {(query: { page?: string, limit: number }) => ReturnType<typeof pageOf>} readPage
 */
export async function* eachPage(readPage, view = (row) => row) {
  let page;
  do {
    const { items, nextPage } = await readPage({ page, limit: ROWS_AT_ONCE });
    if (items.length > 0) yield items.map(view);
    page = nextPage;
  } while (page);
}

/** The same for a select. No row is missed or repeated, so long as its `by` columns never change. */
export const eachPageOf = (select, paging, view) =>
  eachPage((query) => pageOf(select(), { order: 'asc', ...paging }, query), view);

export const byAge = ({ createdAt, id }) => ({ createdAt, id });

export const only =
  (...names) =>
  (row) =>
    Object.fromEntries(names.map((name) => [name, row[name]]));

/** For rows that are wholly the user's, so that a column added later is included by itself. */
export const allBut =
  (...names) =>
  (row) =>
    Object.fromEntries(Object.entries(row).filter(([name]) => !names.includes(name)));

/**
 * The rows whose `owner` column names the user.
 * @returns {Part}
 */
export const ownRows = (owner, view, { by = byAge(owner.table), where } = {}) => ({
  follows: [owner],
  read: ({ db }, user) =>
    eachPageOf(
      () => db.select().from(owner.table),
      { where: and(eq(owner, user.id), where), by },
      view,
    ),
});
