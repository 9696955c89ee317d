import { and, desc, eq, inArray, lt } from 'drizzle-orm';
import { DAY, later } from '#domain/basics/time.js';
import { users } from '../../server/features/accounts/tables.js';
import { withRoles } from '../../server/features/accounts/users.js';
import { changeListing } from '../../server/features/listings/posting.js';
import { listings } from '../../server/features/listings/tables.js';
import { shortlistedIds } from '../../server/features/shortlist/shortlist.js';
import { approveListing } from '../../server/features/verification/decisions.js';

const lowered = (price) => Math.floor((price * 0.94) / 500) * 500;

/** A flat on the seeker's shortlist, and one for sale near the top of their results, come down in price. */
async function add(services, { seeker, staff }) {
  const isShortlisted = inArray(listings.id, await shortlistedIds(services, seeker));
  const isForSale = and(
    eq(listings.status, 'live'),
    eq(listings.cityId, seeker.cityId),
    eq(listings.purpose, 'sale'),
    eq(listings.type, 'apartment'),
    lt(listings.listedAt, later(services.clock.now(), -DAY)),
  );
  for (const wanted of [isShortlisted, isForSale]) {
    const [{ listing, owner }] = await services.db
      .select({ listing: listings, owner: users })
      .from(listings)
      .innerJoin(users, eq(users.id, listings.ownerId))
      .where(wanted)
      .orderBy(desc(listings.listedAt))
      .limit(1);
    const price = lowered(listing.price);
    const { version } = await changeListing(services, withRoles(owner), listing.id, { price });
    await approveListing(services, staff, listing.id, { version });
  }
}

export default { label: 'price drops', add };
