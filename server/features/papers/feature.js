import { MINUTE } from '#domain/basics/time.js';
import { lapsePapers } from './checking.js';
import { countWaitingPapers } from './queue.js';
import { ownPaperRoutes, staffPaperRoutes } from './routes.js';
import { paperReactions } from './store.js';

export default {
  routes: [ownPaperRoutes, staffPaperRoutes],
  queues: { papers: countWaitingPapers },
  sweeps: [{ name: 'erase unchecked papers', everyMs: 10 * MINUTE, run: lapsePapers }],
  on: paperReactions,
};
