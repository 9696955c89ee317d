import { MINUTE } from '#domain/basics/time.js';
import { freshnessRoutes } from './routes.js';
import { keepListingsFresh } from './sweep.js';

export default {
  routes: [freshnessRoutes],
  sweeps: [{ name: 'keep listings fresh', everyMs: MINUTE, run: keepListingsFresh }],
};
