import { desc, eq } from 'drizzle-orm';
import * as z from 'zod';
import { MOST_OF_A_KIND } from '#domain/home/waiting.js';
import { listings } from '../listings/tables.js';
import { placeSuggestions } from './tables.js';

/** @type {import('../waiting/routes.js').WaitingKind} */
export const waitingSuggestions = {
  shape: z.object({ id: z.string(), title: z.string().nullable() }),
  find: ({ db }, owner) =>
    db
      .select({ id: listings.id, title: listings.title })
      .from(placeSuggestions)
      .innerJoin(listings, eq(listings.id, placeSuggestions.listingId))
      .where(eq(placeSuggestions.ownerId, owner.id))
      .orderBy(desc(placeSuggestions.createdAt))
      .limit(MOST_OF_A_KIND),
};
