import { SECOND } from '#domain/basics/time.js';
import { finishTellingOfDrops, startTellingOfDrop } from './price-drops.js';
import { shortlistRoutes } from './routes.js';
import { forgetShortlist } from './shortlist.js';

export default {
  routes: [shortlistRoutes],
  sweeps: [{ name: 'finish price-drop notices', everyMs: SECOND, run: finishTellingOfDrops }],
  on: { listingApproved: startTellingOfDrop, accountDeleted: forgetShortlist },
};
