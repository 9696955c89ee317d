import { DAY, MINUTE } from '#domain/basics/time.js';
import { countWaitingChanges, staffChangeRoutes } from './queue.js';
import { ownChangeRoutes, stopLinkRoutes } from './routes.js';
import { forgetChanges, purgeEndedChanges } from './store.js';
import { makeDueChanges } from './waiting.js';

export default {
  routes: [ownChangeRoutes, stopLinkRoutes, staffChangeRoutes],
  sweeps: [
    { name: 'make changes that have waited', everyMs: MINUTE, run: makeDueChanges },
    { name: 'purge ended changes', everyMs: DAY, run: purgeEndedChanges },
  ],
  queues: { changes: countWaitingChanges },
  on: { accountDeleted: forgetChanges },
};
