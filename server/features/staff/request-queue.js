import { and, eq, getTableColumns, isNotNull } from 'drizzle-orm';
import * as z from 'zod';
import { pageOf } from '../../plumbing/db/paging.js';
import { notFound } from '../../plumbing/errors.js';
import { users } from '../accounts/tables.js';
import { queueDeadlines } from './deadlines.js';

/** What staff see of a request beyond its own fields. */
export const STAFF_VIEW_FIELDS = {
  customerName: z.string().nullable(),
  customerPhone: z.string().nullable(),
  dueAt: z.date().nullable(),
  overdue: z.boolean(),
};

/**
 * The staff's view of a table of requests, whose rows have a `userId`, a `cityId` and, for as long
 * as they are open, a `dueAt`. A `scope` narrows it to one of several queues in that table.
 */
export function requestQueue(table, noun) {
  const select = ({ db }) =>
    db
      .select({
        ...getTableColumns(table),
        customerName: users.name,
        customerPhone: users.phoneE164,
      })
      .from(table)
      .innerJoin(users, eq(users.id, table.userId));
  const isWaiting = (scope) => and(scope, isNotNull(table.dueAt));
  const inCity = (cityId, where) => and(where, cityId && eq(table.cityId, cityId));
  const deadlines = queueDeadlines(table);
  const flagged = (services, row) => ({ ...row, ...deadlines.of(services, row) });

  /** Any of the requests, open or not. `where` and the sorting are as for `pageOf`. */
  async function listWhere(services, { cityId, ...paging }, { where, ...sorting }) {
    const selection = { where: inCity(cityId, where), ...sorting };
    const { items, nextPage } = await pageOf(select(services), selection, paging);
    return { items: items.map((row) => flagged(services, row)), nextPage };
  }

  return {
    async find(services, id) {
      const [row] = await select(services).where(eq(table.id, id));
      if (!row) throw notFound(noun);
      return flagged(services, row);
    },
    listWhere,
    list: (services, query, scope) =>
      listWhere(services, query, { where: isWaiting(scope), ...deadlines.earliestFirst }),
    count: (services, { cityId }, scope) =>
      deadlines.count(services, inCity(cityId, isWaiting(scope))),
  };
}
