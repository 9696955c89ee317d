import { HOUR } from '#domain/time.js';
import { photoRoutes, uploadRoutes } from './routes.js';
import { removeUnsharedUploads, sweepUnusedUploads } from './unused.js';

export default {
  routes: [uploadRoutes, photoRoutes],
  sweeps: [{ name: 'remove unused uploads', everyMs: HOUR, run: sweepUnusedUploads }],
  on: { accountDeleted: removeUnsharedUploads },
};
