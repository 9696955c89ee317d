import { eq } from 'drizzle-orm';
import { forgetHours } from './hours.js';
import { visitHoursRoutes } from './routes.js';
import { visitHours } from './tables.js';

export default {
  routes: [visitHoursRoutes],
  belongings: [{ id: visitHours.listingId, of: (userId) => eq(visitHours.ownerId, userId) }],
  on: { listingDeleted: forgetHours },
};
