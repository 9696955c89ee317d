import { HOUR } from '#domain/basics/time.js';
import { societyKey } from '#domain/listings/societies.js';
import { reworkSweep } from '../../plumbing/db/rework.js';
import { dropOldPrices, ownEstimates } from './estimates.js';
import { estimateRoutes } from './routes.js';
import { comparables } from './tables.js';

const renewSocietyKeys = reworkSweep({
  name: 'renew society keys of comparables',
  rules: ['listings/societies.js', 'localities/'],
  table: comparables,
  reads: ['society', 'societyKey'],
  columnsOf: ({ society }) => ({ societyKey: societyKey(society) }),
});

export default {
  routes: [estimateRoutes],
  sweeps: [{ name: 'drop old prices', everyMs: HOUR, run: dropOldPrices }, renewSocietyKeys],
  belongings: [ownEstimates],
};
