import { HOUR } from '#domain/basics/time.js';
import { clearAbandonedDrafts } from './sweep.js';

export default {
  sweeps: [{ name: 'clear abandoned drafts', everyMs: HOUR, run: clearAbandonedDrafts }],
};
