import { HOUR, MINUTE } from '#domain/basics/time.js';
import { ownPrivateFiles } from './store.js';
import { eraseStrayFiles, eraseUnwantedFiles } from './sweeps.js';

export default {
  sweeps: [
    { name: 'erase unwanted private files', everyMs: MINUTE, run: eraseUnwantedFiles },
    { name: 'erase stray private files', everyMs: HOUR, run: eraseStrayFiles },
  ],
  belongings: [ownPrivateFiles],
};
