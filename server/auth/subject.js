import { HOUR } from '#domain/time.js';
import { dropExpiredCodes } from './codes.js';
import { authRoutes } from './routes.js';
import { dropExpiredSessions } from './sessions.js';

export default {
  routes: [authRoutes],
  sweeps: [
    { name: 'drop expired codes', everyMs: HOUR, run: dropExpiredCodes },
    { name: 'drop expired sessions', everyMs: HOUR, run: dropExpiredSessions },
  ],
};
