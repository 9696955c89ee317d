import { HOUR } from '#domain/basics/time.js';
import { challengeIfDormant } from './challenge.js';
import { numberRoutes, recoveryRoutes } from './routes.js';
import { deleteUnclaimedAccounts } from './setting-aside.js';
import { forgetRecoveries } from './store.js';
import { countRecoveries } from './views.js';

export default {
  routes: [recoveryRoutes, numberRoutes],
  queues: { recoveries: countRecoveries },
  sweeps: [{ name: 'delete unclaimed accounts', everyMs: HOUR, run: deleteUnclaimedAccounts }],
  on: { signingIn: challengeIfDormant, accountDeleted: forgetRecoveries },
};
