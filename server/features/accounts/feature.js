import { HOUR } from '#domain/basics/time.js';
import { eraseNotedFiles } from './deletion.js';
import { profileRoutes } from './routes.js';
import { storedNamesSweep } from './stored-names.js';

export default {
  routes: [profileRoutes],
  sweeps: [
    { name: 'erase files of deleted accounts', everyMs: HOUR, run: eraseNotedFiles },
    storedNamesSweep,
  ],
};
