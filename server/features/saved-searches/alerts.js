// A listing can match thousands of searches. Its approval alerts only the first few, so that staff
// never wait for the rest, and a sweep takes over from there.
import { eq, inArray, sql } from 'drizzle-orm';
import { whileMore } from '../../plumbing/db/batches.js';
import { transaction } from '../../plumbing/services.js';
import { notify } from '../notifications/notify.js';
import { claimMatches } from './matches.js';
import { listingsToAlert, sentAlerts } from './tables.js';

export const ALERTS_WITH_APPROVAL = 20;

// Small, so that requests get their turn between batches.
const SWEEP_BATCH = { listings: 5, alerts: 100 };

function noticesOf({ card, userIds }) {
  const notice = {
    kind: 'saved_search_match',
    values: { kind: card, place: card, price: card, area: card },
    about: { listingId: card.id },
  };
  return userIds.map((userId) => ({ ...notice, userId }));
}

/** @returns {Promise<boolean>} Whether nobody is left to tell. */
async function sendAlerts(services, wanted) {
  const { matches, isAll } = await claimMatches(services, wanted);
  await notify(services, matches.flatMap(noticesOf));
  return isAll;
}

/** Alerts those who wait for such listings. Call it in the transaction that makes them live. */
export async function startAlerts(services, listingIds, atOnce = ALERTS_WITH_APPROVAL) {
  if (await sendAlerts(services, { listingIds, limit: atOnce })) return;
  await services.db
    .insert(listingsToAlert)
    .select(sql`select unnest(${sql.param(listingIds)}::uuid[])`)
    .onConflictDoNothing();
}

/** @returns {Promise<boolean>} Whether there was anything to do. */
const sendNextBatch = (services) =>
  transaction(services, async (services) => {
    const { db } = services;
    const due = await db
      .select()
      .from(listingsToAlert)
      .limit(SWEEP_BATCH.listings)
      .for('update', { skipLocked: true });
    if (due.length === 0) return false;
    const listingIds = due.map(({ listingId }) => listingId);
    if (await sendAlerts(services, { listingIds, limit: SWEEP_BATCH.alerts })) {
      await db.delete(listingsToAlert).where(inArray(listingsToAlert.listingId, listingIds));
    }
    return true;
  });

export const finishAlerts = (services) => whileMore(services, () => sendNextBatch(services));

/** Whoever opens their inbox does not wait for their turn in the sweep. */
export async function finishAlertsTo(services, user) {
  const waiting = await services.db.select().from(listingsToAlert);
  if (waiting.length === 0) return;
  const listingIds = waiting.map(({ listingId }) => listingId);
  const wanted = { listingIds, limit: SWEEP_BATCH.alerts, userId: user.id };
  while (!(await transaction(services, (services) => sendAlerts(services, wanted))));
}

export const forgetAlertsTo = ({ db }, user) =>
  db.delete(sentAlerts).where(eq(sentAlerts.userId, user.id));

export const forgetAlertsOf = ({ db }, listing) =>
  db.delete(sentAlerts).where(eq(sentAlerts.listingId, listing.id));
