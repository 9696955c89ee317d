import { DORMANCY } from '#domain/accounts/dormancy.js';
import { DAY, later } from '#domain/basics/time.js';
import { setAside } from '../../server/features/recovery/setting-aside.js';
import { startRecovery } from '../../server/features/recovery/store.js';
import { transaction } from '../../server/plumbing/services.js';
import { ensureAccount } from '../logins/accounts.js';

function unusedAccount(services, profile) {
  const daysAgo = (days) => later(services.clock.now(), -days * DAY);
  return ensureAccount(services, { ...profile, createdAt: daysAgo(400), lastUsedAt: daysAgo(200) });
}

async function add(services) {
  const lockedOut = await unusedAccount(services, {
    phoneE164: '+919000000021',
    name: 'Sample Returner',
    email: 'returner@example.com',
    proofMisses: DORMANCY.misses,
  });
  await startRecovery(services, lockedOut, lockedOut.phoneE164);

  await unusedAccount(services, {
    phoneE164: '+919000000022',
    name: 'Sample Sleeper',
    email: 'sleeper@example.com',
  });

  const gone = await unusedAccount(services, { phoneE164: '+919000000023', name: 'Sample Leaver' });
  await transaction(services, (services) => setAside(services, gone));
}

export default { label: 'unused accounts', add };
