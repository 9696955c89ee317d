import { and, eq, inArray, ne, or } from 'drizzle-orm';
import { isOutdatedBy } from '#domain/tenancies/changes.js';
import { ROLES } from '#domain/tenancies/parties.js';
import { changeTerms, hasRole } from './store.js';
import { tenancies, tenancyChanges } from './tables.js';

const MOST_SHOWN = 20;

const isOpen = eq(tenancyChanges.status, 'proposed');

export const changesOf = ({ db }, { id }, where) =>
  db
    .select()
    .from(tenancyChanges)
    .where(and(eq(tenancyChanges.tenancyId, id), where))
    .orderBy(tenancyChanges.position);

/** The books, each with its `changes`. */
export async function withChanges({ db }, books) {
  const changes = await db
    .select()
    .from(tenancyChanges)
    .where(
      inArray(
        tenancyChanges.tenancyId,
        books.map(({ id }) => id),
      ),
    )
    .orderBy(tenancyChanges.position);
  return books.map((book) => ({
    ...book,
    changes: changes.filter(({ tenancyId }) => tenancyId === book.id),
  }));
}

/** Ends those of a held tenancy's open proposals that pass `isMeant`. */
export async function closeProposals(services, tenancy, status, isMeant) {
  const ids = (await changesOf(services, tenancy, isOpen)).filter(isMeant).map(({ id }) => id);
  if (ids.length === 0) return;
  await services.db
    .update(tenancyChanges)
    .set({ status, answeredAt: services.clock.now() })
    .where(inArray(tenancyChanges.id, ids));
}

/** Changes the terms on a subject, and with that ends the proposals made on the old ones. */
export async function reviseTerms(services, tenancy, subject, terms) {
  await changeTerms(services, tenancy, terms);
  await closeProposals(services, tenancy, 'outdated', (change) => isOutdatedBy(subject, change));
}

/** The proposals that wait for this user's answer, oldest first. */
export function proposalsTo({ db }, user) {
  const { id, kind, tenancyId, proposedBy, position } = tenancyChanges;
  const sides = Object.keys(ROLES).map((role) => and(hasRole(user, role), ne(proposedBy, role)));
  return db
    .select({ id, kind, tenancyId, proposedBy, address: tenancies.address })
    .from(tenancyChanges)
    .innerJoin(tenancies, eq(tenancies.id, tenancyId))
    .where(and(isOpen, or(...sides)))
    .orderBy(position)
    .limit(MOST_SHOWN);
}
