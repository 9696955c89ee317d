import { HOUR, MINUTE } from '#domain/basics/time.js';
import { dropOldKeys, forgetKeysOfAccount } from './keys.js';
import { dropOldWrites, forgetWritesOfAccount } from './recent-writes.js';
import { writeRoutes } from './routes.js';

export default {
  routes: [writeRoutes],
  sweeps: [
    { name: 'drop old request keys', everyMs: HOUR, run: dropOldKeys },
    { name: 'drop the answers to old writes', everyMs: MINUTE, run: dropOldWrites },
  ],
  on: {
    async accountDeleted(services, event) {
      await forgetKeysOfAccount(services, event);
      await forgetWritesOfAccount(services, event);
    },
  },
};
