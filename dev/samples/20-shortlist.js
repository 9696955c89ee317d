import { and, desc, eq } from 'drizzle-orm';
import { MAX_COMPARED } from '#domain/shortlist/rules.js';
import { listings } from '../../server/features/listings/tables.js';
import { addToShortlist } from '../../server/features/shortlist/shortlist.js';

/** Flats alike enough to be worth comparing. */
async function add(services, { seeker }) {
  const wanted = {
    status: 'live',
    cityId: seeker.cityId,
    purpose: 'rent',
    type: 'apartment',
    rooms: 2,
  };
  const flats = await services.db
    .select({ id: listings.id })
    .from(listings)
    .where(and(...Object.entries(wanted).map(([name, value]) => eq(listings[name], value))))
    .orderBy(desc(listings.listedAt))
    .limit(MAX_COMPARED);
  for (const { id } of flats) await addToShortlist(services, seeker, id);
}

export default { label: 'shortlist', add };
