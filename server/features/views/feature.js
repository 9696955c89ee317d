import { HOUR, SECOND } from '#domain/basics/time.js';
import { dropOldKeys, dropOldMarks, forgetViews, storeViews } from './counting.js';

async function countViews(services) {
  await storeViews(services);
  await dropOldKeys(services);
}

export default {
  sweeps: [
    { name: 'count views', everyMs: 10 * SECOND, run: countViews, atClose: storeViews },
    { name: 'drop old view marks', everyMs: HOUR, run: dropOldMarks },
  ],
  on: { listingDeleted: forgetViews },
};
