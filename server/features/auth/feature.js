import { HOUR, MINUTE } from '#domain/basics/time.js';
import { dropExpiredCodes } from './codes.js';
import { deletionRoutes } from './deletion-routes.js';
import { dropExpiredDevices, forgetDevices } from './devices.js';
import { storeUses } from './last-use.js';
import { authRoutes } from './routes.js';
import { sessionRoutes } from './session-routes.js';
import { dropExpiredSessions, signOutEverywhere } from './sessions.js';

export default {
  routes: [authRoutes, sessionRoutes, deletionRoutes],
  sweeps: [
    { name: 'store last uses', everyMs: MINUTE, run: storeUses },
    { name: 'drop expired codes', everyMs: HOUR, run: dropExpiredCodes },
    { name: 'drop expired sessions', everyMs: HOUR, run: dropExpiredSessions },
    { name: 'drop expired devices', everyMs: HOUR, run: dropExpiredDevices },
  ],
  on: {
    async accountDeleted(services, { user }) {
      await signOutEverywhere(services, user.id);
      await forgetDevices(services, user.id);
    },
  },
};
