import { HOUR } from '#domain/basics/time.js';
import { challengeIfDormant } from './challenge.js';
import { keepFormerNumber, purgeFormerNumbers } from './former-numbers.js';
import { numberRoutes, recoveryRoutes } from './routes.js';
import { deleteUnclaimedAccounts } from './setting-aside.js';
import { forgetRecoveries } from './store.js';
import { countRecoveries } from './views.js';

export default {
  routes: [recoveryRoutes, numberRoutes],
  queues: { recoveries: countRecoveries },
  sweeps: [
    { name: 'delete unclaimed accounts', everyMs: HOUR, run: deleteUnclaimedAccounts },
    { name: 'purge former numbers', everyMs: HOUR, run: purgeFormerNumbers },
  ],
  on: {
    signingIn: challengeIfDormant,
    numberChanged: keepFormerNumber,
    accountDeleted: forgetRecoveries,
  },
};
