import { HOUR } from '#domain/basics/time.js';
import { societyKeysSweepOf } from '../listings/societies.js';
import { dropOldPrices, forgetWhereabouts, ownEstimates } from './estimates.js';
import { estimateRoutes } from './routes.js';
import { comparables } from './tables.js';

export default {
  routes: [estimateRoutes],
  sweeps: [
    { name: 'drop old prices', everyMs: HOUR, run: dropOldPrices },
    societyKeysSweepOf(comparables),
  ],
  on: { listingsCleared: forgetWhereabouts },
  belongings: [ownEstimates],
};
