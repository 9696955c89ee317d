// What an owner's listings put on their Home.
import { and, desc, eq, gt, isNotNull } from 'drizzle-orm';
import * as z from 'zod';
import { DAY, later } from '#domain/basics/time.js';
import { MOST_OF_A_KIND, REMINDER_DAYS } from '#domain/home/waiting.js';
import { isUndeleted } from './store.js';
import { listings } from './tables.js';

const shape = z.object({ id: z.string(), title: z.string().nullable() });

const ownListings = (status, matching) => (services, owner) =>
  services.db
    .select({ id: listings.id, title: listings.title })
    .from(listings)
    .where(
      and(
        eq(listings.ownerId, owner.id),
        eq(listings.status, status),
        isUndeleted,
        matching(services.clock.now()),
      ),
    )
    .orderBy(desc(listings.createdAt))
    .limit(MOST_OF_A_KIND);

/** @type {Record<string, import('../waiting/routes.js').WaitingKind>} */
export const waiting = {
  still_available: { shape, find: ownListings('live', () => isNotNull(listings.askedAt)) },
  rejected_listing: {
    shape,
    find: ownListings('rejected', (now) =>
      gt(listings.updatedAt, later(now, -REMINDER_DAYS * DAY)),
    ),
  },
};
