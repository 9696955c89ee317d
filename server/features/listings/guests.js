import { and, inArray, sql } from 'drizzle-orm';
import { GUEST, isKnownToGuests, listingSeenBy, mayOpenPage } from '#domain/listings/sight.js';
import { notFound, signInFor } from '../../plumbing/errors.js';
import { findNamedListing, selectNamedListings } from './named.js';
import { isUndeleted } from './store.js';
import { LISTING_COLUMNS, asSummary } from './summary.js';
import { listings } from './tables.js';

/** Services with which search and estimates know only public listings, and none of their pins. */
export const forGuest = (services) => ({ ...services, isForGuest: true });

/** @param {object} [user] None for a guest. */
export const forCaller = (services, user) => (user ? services : forGuest(services));

const MAP_PARAMETERS = ['bbox', 'lat', 'lng'];

async function keepGuestsOffTheMap({ user, query, body }) {
  if (user) return;
  const isGiven = (name) => (query[name] ?? body?.[name] ?? '') !== '';
  if (MAP_PARAMETERS.some(isGiven)) throw signInFor('not_signed_in', 'Sign in to use the map');
}

/** The options of a route that guests may read too. Its handler passes on `forCaller`'s services. */
export const OPEN_TO_GUESTS = { config: { access: 'guests' }, preValidation: keepGuestsOffTheMap };

/** A public listing's approved copy, even while an edit of it is with staff. */
export async function lastPublicCopy(services, id) {
  const listing = await findNamedListing(services, id);
  if (!isKnownToGuests(listing)) throw notFound('listing');
  return listingSeenBy(GUEST, listing);
}

const SUMMARY_COLUMNS = {
  ...LISTING_COLUMNS,
  isPublic: listings.isPublic,
  // No list shows the description, which is the dearest part to make fit for a guest.
  approved: sql`${listings.approved} - 'description'`.mapWith(listings.approved),
};

/** These listings as a guest's lists show them, in this order, less any that has just left their sight. */
export async function guestSummaries(services, ids) {
  if (ids.length === 0) return [];
  const rows = await selectNamedListings(services, SUMMARY_COLUMNS).where(
    and(inArray(listings.id, ids), isUndeleted),
  );
  return ids
    .flatMap((id) => rows.filter((row) => row.id === id && mayOpenPage(GUEST, row)))
    .map((row) => asSummary(listingSeenBy(GUEST, row)));
}
