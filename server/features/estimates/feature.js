import { HOUR } from '#domain/basics/time.js';
import { dropOldPrices, ownEstimates } from './estimates.js';
import { estimateRoutes } from './routes.js';

export default {
  routes: [estimateRoutes],
  sweeps: [{ name: 'drop old prices', everyMs: HOUR, run: dropOldPrices }],
  belongings: [ownEstimates],
};
