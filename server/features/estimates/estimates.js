import { randomUUID } from 'node:crypto';
import { and, eq, getTableColumns, inArray, isNull, lt, sql } from 'drizzle-orm';
import { istDate } from '#domain/basics/time.js';
import { comparedBy, placeOf } from '#domain/estimates/likeness.js';
import { marketView } from '#domain/estimates/market.js';
import { comparableSince, estimatedRange } from '#domain/estimates/range.js';
import { derivedTraits } from '#domain/estimates/traits.js';
import { isLetPerPerson } from '#domain/listings/kinds.js';
import { societyKey } from '#domain/listings/societies.js';
import { preparedOnce } from '../../plumbing/db/prepared.js';
import { purgeRows } from '../../plumbing/db/purge.js';
import { users } from '../accounts/tables.js';
import { forCaller } from '../listings/guests.js';
import { findCandidates, findComparables } from './comparables.js';
import { comparables, estimates } from './tables.js';

// With these, a view would move with the comparables' own, which a guest could then work out.
const NO_PIN_OR_FLOOR = { pin: undefined, isPinExact: false, floor: null };

/** A listing or a form's fields, with all that a comparison works out from them. */
function asCompared({ clock, isForGuest }, listing) {
  return {
    ...listing,
    ...placeOf(listing),
    ...derivedTraits(listing),
    thisYear: Number(istDate(clock.now()).slice(0, 4)),
    societyKey: societyKey(listing.society),
    ...(isForGuest && NO_PIN_OR_FLOOR),
  };
}

const NO_VIEW = { market: null };

function viewOf(property, candidates) {
  const market = marketView(property, candidates);
  return market ? { market, comparedBy: comparedBy(property, candidates) } : NO_VIEW;
}

/**
 * What listings like this one ask, and what they were compared by. It works inside a transaction,
 * and for a listing in any status.
 * @param {object} listing A stored row or a draft's fields. One with an `id` is left out of its own view.
 * @returns {Promise<{ market: import('#domain/estimates/market.js').Market | null, comparedBy?: string[] }>}
 */
export async function marketViewOf(services, listing) {
  const property = { ...asCompared(services, listing), listingId: listing.id };
  const [{ candidates }] = await findCandidates(services, property);
  return viewOf(property, candidates);
}

export const marketFor = async (services, listing) =>
  (await marketViewOf(services, listing)).market;

/** A property's range and market view, under `rent` and under `sale`. */
export async function appraise(services, input) {
  const property = asCompared(services, input);
  const rows = await findComparables(services, property);
  return Object.fromEntries(
    rows.map(({ purpose, rate, candidates }) => {
      const hasPeers = rate.comparables > 0 || isLetPerPerson(input);
      const view = hasPeers ? viewOf({ ...property, purpose }, candidates) : NO_VIEW;
      return [purpose, { ...estimatedRange(input.areaSqft, rate), ...view }];
    }),
  );
}

/** Holds the account as `withAccountHeld` would, but in one round trip. A deleted one stores nothing. */
const insertEstimate = preparedOnce('insert_estimate', (db) => {
  const values = Object.entries(getTableColumns(estimates)).map(([name, column]) => [
    name,
    sql`${sql.param(sql.placeholder(name), column)}::${sql.raw(column.getSQLType())}`.as(name),
  ]);
  return db.insert(estimates).select(
    db
      .select(Object.fromEntries(values))
      .from(users)
      .where(and(eq(users.id, sql.placeholder('userId')), isNull(users.deletedAt)))
      .for('key share'),
  );
});

/** @param {object} [user] None for a guest, whose estimate is not kept. */
export async function createEstimate(services, user, input) {
  const { rent, sale } = await appraise(forCaller(services, user), input);
  const estimate = {
    id: randomUUID(),
    userId: user?.id ?? null,
    input,
    rentLow: rent.low,
    rentHigh: rent.high,
    valueLow: sale.low,
    valueHigh: sale.high,
    comparables: rent.comparables + sale.comparables,
    createdAt: services.clock.now(),
  };
  if (user) await insertEstimate(services.db).execute(estimate);
  return { ...estimate, rent, value: sale };
}

/** @type {import('../accounts/belongings.js').Belongings} */
export const ownEstimates = { id: estimates.id, of: (userId) => eq(estimates.userId, userId) };

/** The prices of a deleted account's listings still count, but no longer tell where its owner lived. */
export const forgetWhereabouts = ({ db }, { ids }) =>
  db
    .update(comparables)
    .set({ society: null, societyKey: null, floor: null })
    .where(inArray(comparables.listingId, ids));

function dropOlder(services, id, instant) {
  const where = lt(instant, comparableSince(services.clock.now()));
  return purgeRows(services, id, { where });
}

/** Keeps the indexes to the twelve months that count, so that reads stay short over the years. */
export async function dropOldPrices(services) {
  await dropOlder(services, comparables.listingId, comparables.verifiedAt);
  await dropOlder(services, estimates.id, estimates.createdAt);
}
