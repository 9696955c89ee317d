import { and, eq, ne } from 'drizzle-orm';
import { isSameBuilding, isSameBuildingToGuests } from '#domain/listings/buildings.js';
import { guestSummaries } from '../listings/guests.js';
import { LISTING_COLUMNS, summaryOf } from '../listings/summary.js';
import { listings } from '../listings/tables.js';

const MOST_SHOWN = 12;

/** The other live listings of a PG, cheapest first: its owner's PGs in the same building. */
export async function otherRoomTypes(services, { id, type, purpose, cityId }) {
  const { db, isForGuest } = services;
  if (type !== 'pg' || !purpose || !cityId) return [];
  // The viewer's copy may have no address, owner or exact pin.
  const [{ approved, ownerId }] = await db
    .select(LISTING_COLUMNS)
    .from(listings)
    .where(eq(listings.id, id));
  if (!approved) return [];
  const others = await db
    .select(LISTING_COLUMNS)
    .from(listings)
    .where(
      and(
        eq(listings.ownerId, ownerId),
        eq(listings.status, 'live'),
        eq(listings.type, type),
        eq(listings.purpose, purpose),
        eq(listings.cityId, cityId),
        ne(listings.id, id),
        isForGuest ? eq(listings.isPublic, true) : undefined,
      ),
    )
    .orderBy(listings.price, listings.id);
  const isBeside = isForGuest ? isSameBuildingToGuests : isSameBuilding;
  const shown = others.filter((other) => isBeside(approved, other.approved)).slice(0, MOST_SHOWN);
  if (!isForGuest) return shown.map(summaryOf);
  const ids = shown.map((other) => other.id);
  return guestSummaries(services, ids);
}
