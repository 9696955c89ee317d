import { HOUR } from '#domain/basics/time.js';
import { centresSweep } from './centre-columns.js';
import { ownListings } from './closing.js';
import { listingRoutes } from './routes.js';
import { societyKeysSweepOf } from './societies.js';
import { stationsSweep } from './station-column.js';
import { storedTextSweep } from './stored-text.js';
import { listings } from './tables.js';
import { ownUploads, sweepReleasedUploads, sweepUnusedUploads } from './unused-photos.js';
import { waiting } from './waiting.js';

export default {
  routes: [listingRoutes],
  sweeps: [
    { name: 'remove unused uploads', everyMs: HOUR, run: sweepUnusedUploads },
    storedTextSweep,
    societyKeysSweepOf(listings),
    stationsSweep,
    centresSweep,
  ],
  on: { photoRoomNeeded: sweepReleasedUploads },
  waiting,
  belongings: [ownListings, ownUploads],
};
