import { and, asc, desc, sql } from 'drizzle-orm';
import * as z from 'zod';
import * as field from '#domain/input/fields.js';
import { invalid } from '../errors.js';

const CURSOR_PARTS = {
  PgTimestamp: field.instant,
  PgUUID: field.id,
  PgText: z.string(),
  PgDateString: field.date,
  PgInteger: z.int32(),
  PgBigInt53: z.int(),
};

export const writeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

export const badCursor = () => invalid({ page: 'Pass the nextPage of the page before' });

/** The values in a `page` parameter, checked against a tuple schema. */
export function readCursor(page, schema) {
  try {
    return schema.parse(JSON.parse(Buffer.from(page, 'base64url')));
  } catch {
    throw badCursor();
  }
}

/**
 * One page of a select, by keyset, so that late pages cost the same as the first.
 *
 * @param select A drizzle select with its joins and no `where`.
 * @param {object} paging
 * @param {import('drizzle-orm').SQL} [paging.where]
 * @param {Record<string, import('drizzle-orm').Column>} paging.by The sort columns, under the
 *   names that the rows give them. Together they must be unique.
 * @param {'asc' | 'desc'} [paging.order]
 * @param {{ page?: string, limit: number }} query
 */
export async function pageOf(select, { where, by, order = 'desc' }, { page, limit }) {
  const columns = Object.values(by);
  const cursor =
    page && readCursor(page, z.tuple(columns.map((column) => CURSOR_PARTS[column.columnType])));
  const beyond = sql.raw(order === 'desc' ? '<' : '>');
  const rows = await select
    .where(and(where, cursor ? sql`${columns} ${beyond} ${cursor}` : undefined))
    .orderBy(...columns.map(order === 'desc' ? desc : asc))
    .limit(limit + 1);
  const items = rows.slice(0, limit);
  const nextPage =
    rows.length > limit ? writeCursor(Object.keys(by).map((name) => items.at(-1)[name])) : null;
  return { items, nextPage };
}
