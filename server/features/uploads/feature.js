import { HOUR } from '#domain/basics/time.js';
import { weighUploads } from './quota.js';
import { photoRoutes, uploadRoutes } from './routes.js';

export default {
  routes: [uploadRoutes, photoRoutes],
  sweeps: [{ name: 'weigh uploads', everyMs: HOUR, run: weighUploads }],
};
