import { and, eq, ne } from 'drizzle-orm';
import { isSameBuilding } from '#domain/listings/buildings.js';
import { LISTING_COLUMNS, summaryOf } from '../listings/summary.js';
import { listings } from '../listings/tables.js';

const MOST_SHOWN = 12;

/** The other live listings of a PG, cheapest first: its owner's PGs in the same building. */
export async function otherRoomTypes({ db }, { id, ownerId, type, purpose, cityId }) {
  if (type !== 'pg' || !purpose || !cityId) return [];
  // The viewer's copy may have no address and a rounded pin.
  const [{ approved }] = await db.select(LISTING_COLUMNS).from(listings).where(eq(listings.id, id));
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
      ),
    )
    .orderBy(listings.price, listings.id);
  return others
    .filter((other) => isSameBuilding(approved, other.approved))
    .slice(0, MOST_SHOWN)
    .map(summaryOf);
}
