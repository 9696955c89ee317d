import { and, eq, isNull } from 'drizzle-orm';
import { MAX_REQUESTS_A_DAY, TIME_TO_DELIVER, premisesUseOf } from '#domain/agreements/rules.js';
import { later } from '#domain/basics/time.js';
import { listingSeenBy } from '#domain/listings/sight.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { invalid } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { spendDailyAllowance } from '../accounts/daily-allowance.js';
import { withAccountHeld } from '../accounts/hold.js';
import { listings } from '../listings/tables.js';
import {
  cancelOpenAgreements,
  checkStartDate,
  lockAgreement,
  moveAgreement,
  pdfKey,
} from './records.js';
import { agreements } from './tables.js';

const ERASED = {
  isErased: true,
  isPdfOutdated: false,
  landlordName: '',
  tenantName: '',
  address: '',
  cancelReason: null,
};

const DAILY_LIMIT = {
  name: 'agreement',
  max: MAX_REQUESTS_A_DAY,
  cause: `You can request ${MAX_REQUESTS_A_DAY} agreements a day`,
};

/** A listing's city and use, from what this user may see of it. */
async function premisesOf({ db }, user, listingId) {
  const [listing] = await db
    .select()
    .from(listings)
    .where(and(eq(listings.id, listingId), isNull(listings.deletedAt)));
  const seen = listing && listingSeenBy({ id: user.id }, listing);
  if (!seen) throw invalid({ listingId: 'That listing is no longer available' });
  return { cityId: seen.cityId, use: seen.type && premisesUseOf(seen.type) };
}

export const requestAgreement = (services, user, request) =>
  withAccountHeld(services, user, async (services) => {
    const now = services.clock.now();
    checkStartDate(services, request.startDate);
    await spendDailyAllowance(services, user, DAILY_LIMIT);
    const listed = request.listingId ? await premisesOf(services, user, request.listingId) : {};
    const [agreement] = await services.db
      .insert(agreements)
      .values({
        ...request,
        cityId: request.cityId ?? listed.cityId,
        use: request.use ?? listed.use,
        userId: user.id,
        status: 'submitted',
        createdAt: now,
        dueAt: later(now, TIME_TO_DELIVER),
      })
      .returning();
    return agreement;
  });

export const listRequests = ({ db }, user, query) =>
  pageOf(
    db.select().from(agreements),
    {
      where: eq(agreements.userId, user.id),
      by: { createdAt: agreements.createdAt, id: agreements.id },
    },
    query,
  );

export const cancelRequest = (services, user, id, { version }) =>
  transaction(services, async (services) => {
    // Staff have a route of their own for this, which asks why and logs it.
    const agreement = await lockAgreement(services, { id: user.id }, id);
    return moveAgreement(services, agreement, { move: 'cancel', actor: 'requester', version });
  });

/** Cancels a deleted account's open requests, and removes every name, address and PDF. */
export async function eraseRequests(services, { user, removeFile }) {
  const { db } = services;
  const areTheirs = eq(agreements.userId, user.id);
  await cancelOpenAgreements(services, areTheirs);
  for (const { id, edition } of await db
    .update(agreements)
    .set(ERASED)
    .where(areTheirs)
    .returning()) {
    if (edition > 0) removeFile(pdfKey({ id, edition }));
    // A server killed in the middle of a delivery leaves the next edition's file behind.
    removeFile(pdfKey({ id, edition: edition + 1 }));
  }
}
