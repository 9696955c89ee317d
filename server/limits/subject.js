import { MINUTE } from '#domain/time.js';
import { dropLapsedCounts } from './counters.js';

export default {
  sweeps: [{ name: 'drop lapsed counts', everyMs: 5 * MINUTE, run: dropLapsedCounts }],
};
