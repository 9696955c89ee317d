import { and, desc, eq, getTableColumns, isNull, notExists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { hasRole } from './store.js';
import { rentEntries, tenancies } from './tables.js';

const MOST_LISTED = 200;

const reversals = alias(rentEntries, 'reversals');

/** The latest entries that stand on a tenant's word alone, across a landlord's books. */
export const unconfirmedEntriesOf = ({ db }, user) =>
  db
    .select({ ...getTableColumns(rentEntries), tenantName: tenancies.tenantName })
    .from(rentEntries)
    .innerJoin(tenancies, eq(tenancies.id, rentEntries.tenancyId))
    .where(
      and(
        hasRole(user, 'landlord'),
        eq(rentEntries.status, 'recorded'),
        isNull(rentEntries.reversesId),
        notExists(db.select().from(reversals).where(eq(reversals.reversesId, rentEntries.id))),
      ),
    )
    .orderBy(desc(rentEntries.position))
    .limit(MOST_LISTED);
