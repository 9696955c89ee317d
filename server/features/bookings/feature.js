import { MINUTE } from '#domain/basics/time.js';
import { followProvider } from './provider.js';
import { QUEUES } from './queues.js';
import { bookingRoutes } from './routes.js';
import { staffBookingRoutes } from './staff-routes.js';
import { clearBookingsOfAccount, expireQuotes } from './system-moves.js';

export default {
  routes: [bookingRoutes, staffBookingRoutes],
  sweeps: [{ name: 'expire quotes', everyMs: MINUTE, run: expireQuotes }],
  queues: { bookings: QUEUES.bookings.count, management: QUEUES.management.count },
  on: { accountDeleted: clearBookingsOfAccount, providerEdited: followProvider },
};
