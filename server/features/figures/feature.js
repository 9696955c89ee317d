import { MINUTE, SECOND } from '#domain/basics/time.js';
import { searchFoundNothing, storeNotes, textsSent } from './noted.js';
import * as reactions from './reactions.js';
import { figureRoutes } from './routes.js';
import { addUp, countLiveListings } from './sums.js';

export default {
  routes: [figureRoutes],
  sweeps: [
    { name: 'store noted figures', everyMs: 10 * SECOND, run: storeNotes, atClose: storeNotes },
    { name: 'add up figures', everyMs: MINUTE, run: addUp },
    { name: 'count live listings', everyMs: 15 * MINUTE, run: countLiveListings },
  ],
  on: { ...reactions, searchFoundNothing, textsSent },
};
