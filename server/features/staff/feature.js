import { HOUR } from '#domain/basics/time.js';
import { notesAboutOwner } from './actions.js';
import { claimRoutes } from './claim-routes.js';
import { claimsOfStaff, purgeLapsedClaims } from './claims.js';
import { queueRoutes } from './queues.js';

export default {
  routes: [queueRoutes, claimRoutes],
  sweeps: [{ name: 'purge lapsed claims', everyMs: HOUR, run: purgeLapsedClaims }],
  belongings: [notesAboutOwner, claimsOfStaff],
};
