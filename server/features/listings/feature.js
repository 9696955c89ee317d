import { HOUR } from '#domain/basics/time.js';
import { clearListingsOfAccount } from './closing.js';
import { listingRoutes } from './routes.js';
import { storedTextSweep } from './stored-text.js';
import { removeUnsharedUploads, sweepUnusedUploads } from './unused-photos.js';

async function accountDeleted(services, deletion) {
  await clearListingsOfAccount(services, deletion);
  await removeUnsharedUploads(services, deletion);
}

export default {
  routes: [listingRoutes],
  sweeps: [
    { name: 'remove unused uploads', everyMs: HOUR, run: sweepUnusedUploads },
    storedTextSweep,
  ],
  on: { accountDeleted },
};
