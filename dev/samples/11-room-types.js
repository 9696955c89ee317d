import { and, desc, eq } from 'drizzle-orm';
import { ownFieldsOf } from '#domain/listings/changes.js';
import { sharingText } from '#domain/listings/fact-wording.js';
import { listings } from '../../server/features/listings/tables.js';
import { loadListings } from '../loader/listings.js';

// Each person's rent, against that in a room for two.
const RENT_BY_SHARING = { 1: 1.5, 3: 0.8 };

/** The newest PG for two to a room in the seeker's city also lets a private room and one for three. */
async function add(services, { seeker }) {
  const wanted = { status: 'live', cityId: seeker.cityId, type: 'pg', sharing: 2 };
  const [pg] = await services.db
    .select()
    .from(listings)
    .where(and(...Object.entries(wanted).map(([name, value]) => eq(listings[name], value))))
    .orderBy(desc(listings.listedAt))
    .limit(1);
  const rooms = Object.entries(RENT_BY_SHARING).map(([sharing, share], index) => ({
    ...ownFieldsOf(pg),
    ownerId: pg.ownerId,
    verifiedAt: pg.verifiedAt.toISOString(),
    title: `${sharingText(sharing)} in a PG in ${pg.locality}`,
    sharing,
    price: Math.round((pg.price * share) / 100) * 100,
    photos: [...pg.photos.slice(index + 1), ...pg.photos.slice(0, index + 1)],
  }));
  await loadListings(services, rooms);
}

export default { label: 'room types', add };
