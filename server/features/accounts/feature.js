import { HOUR, SECOND } from '#domain/basics/time.js';
import { finishClearing } from './belongings.js';
import { eraseNotedFiles } from './noted-files.js';
import { profileRoutes } from './routes.js';
import { storedNamesSweep } from './stored-names.js';

export default {
  routes: [profileRoutes],
  sweeps: [
    { name: 'clear large deleted accounts', everyMs: SECOND, run: finishClearing },
    { name: 'erase files of deleted accounts', everyMs: HOUR, run: eraseNotedFiles },
    storedNamesSweep,
  ],
};
