// A renewal is a new tenancy from the day after the last. In a shared book it starts as an offer,
// which holds nothing: the deposit moves when it is accepted, and otherwise the offer is deleted.
import { and, eq, inArray, isNull, lte, or } from 'drizzle-orm';
import { MAX_DEPOSIT } from '#domain/input/deposits.js';
import { workThrough } from '../../plumbing/db/batches.js';
import { conflict } from '../../plumbing/errors.js';
import { notify } from '../notifications/notify.js';
import { openBook } from './books.js';
import { isInvited } from './invitees.js';
import { reviseTerms } from './proposals.js';
import { changeTenancy, holdParties, isPartyTo } from './store.js';
import { tenancies } from './tables.js';

// A removed party's copy takes the place of its original among their terms.
const renews = ({ id, copiedFromId }) => inArray(tenancies.renewsId, [id, copiedFromId ?? id]);
const isRenewedBy = ({ renewsId }) =>
  or(eq(tenancies.id, renewsId), eq(tenancies.copiedFromId, renewsId));

/** The id of the term that follows, if this user has it or is invited to it. */
export async function renewalIdOf(services, user, tenancy) {
  const [renewal] = await services.db
    .select({ id: tenancies.id })
    .from(tenancies)
    .where(and(renews(tenancy), or(isPartyTo(user), isInvited(services, user))));
  return renewal?.id ?? null;
}

export async function refuseIfRenewed(services, user, tenancy, message) {
  if (await renewalIdOf(services, user, tenancy)) throw conflict('already_renewed', message);
}

const MOST_TERMS_EACH_WAY = 24;

/** A tenancy among the user's terms that it renews or is renewed by, in order. */
export async function termsAround({ db }, user, tenancy) {
  async function follow(linkFrom) {
    const found = [tenancy];
    while (found.length <= MOST_TERMS_EACH_WAY) {
      const [next] = await db
        .select()
        .from(tenancies)
        .where(and(isPartyTo(user), linkFrom(found.at(-1))));
      if (!next) break;
      found.push(next);
    }
    return found.slice(1);
  }
  const earlier = await follow(isRenewedBy);
  const later = await follow(renews);
  return [...earlier.reverse(), tenancy, ...later];
}

/** The term that a tenancy renews, if any. Hold it before the renewal, as starting one does. */
export async function holdRenewed({ db }, { renewsId }) {
  if (!renewsId) return undefined;
  const [row] = await db
    .select()
    .from(tenancies)
    .where(eq(tenancies.id, renewsId))
    .for('no key update');
  return row;
}

/** Credit can take a balance past what any deposit may be. That part stays where it is. */
export async function depositLeftIn(services, tenancy) {
  const { balance } = (await openBook(services, tenancy)).depositStatement;
  return Math.min(Math.max(0, balance), MAX_DEPOSIT);
}

/** Takes what is left of a held tenancy's deposit out of it, and gives the amount. */
export async function carryDeposit(services, renewed) {
  const deposit = await depositLeftIn(services, renewed);
  await reviseTerms(services, renewed, 'ending', {
    depositCarried: renewed.depositCarried + deposit,
  });
  return deposit;
}

export const returnDeposit = (services, renewed) =>
  changeTenancy(services, renewed, { depositCarried: 0 });

export const dropOffersFor = ({ db }, { id }) =>
  db.delete(tenancies).where(and(eq(tenancies.renewsId, id), tenancies.isOffer));

/** Its invitation has expired, or was closed when an account changed hands. */
export async function dropLapsedOffers(services) {
  const { invitationExpiresAt: expiresAt } = tenancies;
  const hasLapsed = and(
    tenancies.isOffer,
    or(isNull(expiresAt), lte(expiresAt, services.clock.now())),
  );
  await workThrough(services, async (services, limit) => {
    const found = await services.db.select().from(tenancies).where(hasLapsed).limit(limit);
    if (found.length === 0) return 0;
    await holdParties(services, found);
    const ids = found.map(({ id }) => id);
    const dropped = await services.db
      .delete(tenancies)
      .where(and(inArray(tenancies.id, ids), hasLapsed))
      .returning();
    await notify(
      services,
      dropped
        .filter(({ invitationExpiresAt }) => invitationExpiresAt)
        .map(({ tenantId, landlordId, renewsId }) => ({
          userId: tenantId ?? landlordId,
          kind: 'tenancy_declined',
          variant: 'renewal_expired',
          about: { tenancyId: renewsId },
        })),
    );
    return found.length;
  });
}
