import { and, eq, ne, or } from 'drizzle-orm';
import { notFound } from '../../plumbing/errors.js';
import { isUndeleted } from './store.js';
import { listings } from './tables.js';

/** For what lies between an owner and staff. To anyone else, and to staff for a draft, it is a 404. */
export async function checkOwnOrStaff({ db }, user, id) {
  const isTheirs = or(
    eq(listings.ownerId, user.id),
    user.isStaff ? ne(listings.status, 'draft') : undefined,
  );
  if (!(await db.$count(listings, and(eq(listings.id, id), isUndeleted, isTheirs)))) {
    throw notFound('listing');
  }
}
