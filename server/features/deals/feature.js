import { eq, or } from 'drizzle-orm';
import { DAY, later } from '#domain/basics/time.js';
import { MOST_OF_A_KIND, REMINDER_DAYS } from '#domain/home/waiting.js';
import { forgetDeal } from './making.js';
import { dealRoutes } from './routes.js';
import { dealShape } from './shapes.js';
import { deals } from './tables.js';
import { listDeals } from './views.js';

/** Recent lettings between two members, for which this one has neither agreement nor rent book. */
async function findUnbegun(services, user) {
  const since = later(services.clock.now(), -REMINDER_DAYS * DAY);
  const { items } = await listDeals(services, user, { since, limit: MOST_OF_A_KIND });
  return items.filter(
    ({ listing, otherParty, agreementId, tenancyId }) =>
      listing?.purpose === 'rent' && otherParty && !agreementId && !tenancyId,
  );
}

export default {
  routes: [dealRoutes],
  waiting: { deal: { shape: dealShape, find: findUnbegun } },
  belongings: [
    {
      id: deals.listingId,
      of: (userId) => or(eq(deals.ownerId, userId), eq(deals.seekerId, userId)),
    },
  ],
  on: { listingSubmitted: forgetDeal, listingDeleted: forgetDeal },
};
