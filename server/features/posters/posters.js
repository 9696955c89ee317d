import { eq } from 'drizzle-orm';
import { formatPhone } from '#domain/accounts/accounts.js';
import { listingPath } from '#domain/open-web/paths.js';
import { isShareable } from '#domain/sharing/messages.js';
import { posterWords } from '#domain/sharing/poster.js';
import { conflict } from '../../plumbing/errors.js';
import { findNamedListing } from '../listings/named.js';
import { listings } from '../listings/tables.js';

/**
 * The poster for one of the owner's live listings.
 * @returns {Promise<import('../../plumbing/pdf/render.js').Sign>}
 */
export async function posterOf(services, owner, id, { origin, withPhone }) {
  const listing = await findNamedListing(services, id, eq(listings.ownerId, owner.id));
  if (!isShareable(listing)) throw conflict('not_live', 'Only a live listing can have a poster');
  const phone = withPhone ? formatPhone(owner.phoneE164) : undefined;
  return { ...posterWords(listing, phone), url: origin + listingPath(listing.id) };
}
