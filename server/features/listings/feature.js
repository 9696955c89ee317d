import { HOUR } from '#domain/basics/time.js';
import { ownListings } from './closing.js';
import { listingRoutes } from './routes.js';
import { societyKeysSweep } from './societies.js';
import { storedTextSweep } from './stored-text.js';
import { ownUploads, sweepReleasedUploads, sweepUnusedUploads } from './unused-photos.js';

export default {
  routes: [listingRoutes],
  sweeps: [
    { name: 'remove unused uploads', everyMs: HOUR, run: sweepUnusedUploads },
    storedTextSweep,
    societyKeysSweep,
  ],
  on: { photoRoomNeeded: sweepReleasedUploads },
  belongings: [ownListings, ownUploads],
};
