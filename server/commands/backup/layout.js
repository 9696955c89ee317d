import path from 'node:path';
import { keyedHash } from '../../plumbing/secret.js';

/** Besides these, a backup holds files and a secret just as a data folder does. */
export const partsOf = (folder) => ({
  manifest: path.join(folder, 'manifest.json'),
  rows: path.join(folder, 'rows'),
});

export const checkOf = (secret) => keyedHash({ secret }, 'backup', '');
