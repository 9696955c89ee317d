import { HOUR } from '#domain/basics/time.js';
import { dropOldPrices, forgetEstimates } from './estimates.js';
import { estimateRoutes } from './routes.js';

export default {
  routes: [estimateRoutes],
  sweeps: [{ name: 'drop old prices', everyMs: HOUR, run: dropOldPrices }],
  on: { accountDeleted: forgetEstimates },
};
