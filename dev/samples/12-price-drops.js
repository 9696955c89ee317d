import { and, desc, eq, lt } from 'drizzle-orm';
import { DAY, later } from '#domain/basics/time.js';
import { PURPOSES } from '#domain/listings/kinds.js';
import { users } from '../../server/features/accounts/tables.js';
import { withRoles } from '../../server/features/accounts/users.js';
import { changeListing } from '../../server/features/listings/posting.js';
import { listings } from '../../server/features/listings/tables.js';
import { approveListing } from '../../server/features/verification/decisions.js';

const lowered = (price) => Math.floor((price * 0.94) / 500) * 500;

/** A flat for rent and one for sale, near the top of the seeker's results, come down in price. */
async function add(services, { seeker, staff }) {
  for (const purpose of Object.keys(PURPOSES)) {
    const [{ listing, owner }] = await services.db
      .select({ listing: listings, owner: users })
      .from(listings)
      .innerJoin(users, eq(users.id, listings.ownerId))
      .where(
        and(
          eq(listings.status, 'live'),
          eq(listings.cityId, seeker.cityId),
          eq(listings.purpose, purpose),
          eq(listings.type, 'apartment'),
          lt(listings.listedAt, later(services.clock.now(), -DAY)),
        ),
      )
      .orderBy(desc(listings.listedAt))
      .limit(1);
    const price = lowered(listing.price);
    const { version } = await changeListing(services, withRoles(owner), listing.id, { price });
    await approveListing(services, staff, listing.id, { version });
  }
}

export default { label: 'price drops', add };
