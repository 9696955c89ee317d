import { HOUR } from '#domain/basics/time.js';
import { dropExpiredCodes } from './codes.js';
import { authRoutes } from './routes.js';
import { dropExpiredSessions, signOutEverywhere } from './sessions.js';

export default {
  routes: [authRoutes],
  sweeps: [
    { name: 'drop expired codes', everyMs: HOUR, run: dropExpiredCodes },
    { name: 'drop expired sessions', everyMs: HOUR, run: dropExpiredSessions },
  ],
  on: { accountDeleted: (services, { user }) => signOutEverywhere(services, user.id) },
};
