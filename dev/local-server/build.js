import { buildServer } from '../../server/assembly/build.js';
import { users } from '../../server/features/accounts/tables.js';
import { isMarkedLocal, markLocal } from '../../server/plumbing/db/marks.js';
import { openDatabase } from '../../server/plumbing/db/open.js';
import { SetupError } from '../../server/plumbing/errors.js';
import { openFiles } from '../../server/plumbing/files.js';
import { storedSecret } from '../../server/plumbing/secret.js';
import { createLocalGateway } from '../gateway/local.js';
import { ensureAccount } from '../logins/accounts.js';
import { STAFF_ACCOUNTS } from '../logins/people.js';
import { createMovableClock } from '../stand-ins/clock.js';
import { createLocalSms } from '../stand-ins/sms.js';
import { isDirectCaller } from './direct-callers.js';
import { devRoutes } from './routes.js';

export const LOCAL_DEFAULTS = {
  DATA_DIR: '.chaabi-local',
  LOG_LEVEL: 'warn',
  // Its texts cost nothing, and benchmarks sign in by the thousand.
  SMS_DAILY_LIMIT: '1000000',
  LENDER_NAME: 'Sample Finance Ltd',
  OPERATOR_NAME: 'Sample Homes Pvt Ltd',
  OPERATOR_ADDRESS: '1 Sample Road, Bangalore 560001',
  OPERATOR_CONTACT: 'help@chaabi.example',
  GRIEVANCE_OFFICER: 'Sample Officer',
  GRIEVANCE_CONTACT: 'grievances@chaabi.example',
};

async function claimDatabase(database) {
  if (await isMarkedLocal(database.db)) return;
  if ((await database.db.$count(users)) > 0) {
    await database.close();
    throw new SetupError(
      'This database holds real data, which test logins must not reach; choose another DATA_DIR or DATABASE_URL.',
    );
  }
  await markLocal(database.db);
}

/**
 * The real server with stand-ins for the outside world, two staff accounts and the /dev routes.
 * @param {ReturnType<import('../../server/plumbing/config.js').readConfig>} settings
 * @param {object} [standIns] Replacements for `database`, `sms`, `gateway`, `files` or `clock`.
 */
export async function buildLocalServer(settings, standIns = {}) {
  const database = standIns.database ?? (await openDatabase(settings));
  await claimDatabase(database);
  const secret = settings.secret ?? (await storedSecret(settings.dataDir));
  const clock = standIns.clock ?? createMovableClock();
  const app = await buildServer({
    database,
    config: { ...settings, secret, isUnlimitedAddress: isDirectCaller },
    files: openFiles(settings.dataDir),
    clock,
    sms: createLocalSms(),
    gateway: createLocalGateway(settings.dataDir, clock),
    ...standIns,
  });
  app.addHook('onListen', async () => void (app.services.config.publicUrl ??= app.listeningOrigin));
  await app.register(async (scope) => devRoutes(scope, app.services));
  for (const account of STAFF_ACCOUNTS) await ensureAccount(app.services, account);
  return app;
}
