import { eq, getTableColumns, inArray } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { describeAction } from '#domain/notices/staff-actions.js';
import { itemName } from '#domain/notices/staff-items.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { users } from '../accounts/tables.js';
import { agreements } from '../agreements/tables.js';
import { bookings } from '../bookings/tables.js';
import { helpRequests } from '../help/tables.js';
import { listings } from '../listings/tables.js';
import { loans } from '../loans/tables.js';
import { payments } from '../payments/tables.js';
import { providers } from '../providers/tables.js';
import { recoveries } from '../recovery/tables.js';
import { reports } from '../reports/tables.js';
import { staffActions } from '../staff/tables.js';

const ITEM_TABLES = {
  account: users,
  agreement: agreements,
  booking: bookings,
  'help request': helpRequests,
  listing: listings,
  'loan request': loans,
  payment: payments,
  provider: providers,
  recovery: recoveries,
  report: reports,
};

const owners = alias(users, 'owners');

/** The rows that are still there, by id, in one query for each kind. */
async function itemsOf({ db }, entries) {
  const ids = entries.map(({ itemId }) => itemId);
  const tables = new Set(entries.map(({ itemKind }) => ITEM_TABLES[itemKind]));
  const found = await Promise.all(
    [...tables]
      .filter(Boolean)
      .map((table) => db.select().from(table).where(inArray(table.id, ids))),
  );
  return new Map(found.flat().flatMap((item) => (item.deletedAt ? [] : [[item.id, item]])));
}

export async function listActions(services, { itemId, ...paging }) {
  const page = await pageOf(
    services.db
      .select({ ...getTableColumns(staffActions), staffName: users.name, owner: owners })
      .from(staffActions)
      .innerJoin(users, eq(users.id, staffActions.staffId))
      .leftJoin(owners, eq(owners.id, staffActions.ownerId)),
    { where: itemId && eq(staffActions.itemId, itemId), by: { position: staffActions.position } },
    paging,
  );
  const entries = page.items.map((entry) => ({ ...entry, ...describeAction(entry) }));
  const items = await itemsOf(services, entries);
  const named = entries.map((entry) => ({
    ...entry,
    itemName: itemName(entry.itemKind, items.get(entry.itemId), entry.owner),
    isItemGone: !items.has(entry.itemId),
  }));
  return { ...page, items: named };
}
