import { SIGN_IN } from '#domain/accounts/accounts.js';
import { DAY, later } from '#domain/basics/time.js';
import { sessions } from '../../server/features/auth/tables.js';

const DEVICES = [
  { deviceName: 'Chrome, Windows', daysOld: 6, daysIdle: 2 },
  { deviceName: 'Galaxy A14', daysOld: 40, daysIdle: 21 },
];

async function add({ db, clock }, { seeker }) {
  const daysAgo = (days) => later(clock.now(), -days * DAY);
  await db.insert(sessions).values(
    DEVICES.map(({ deviceName, daysOld, daysIdle }) => ({
      userId: seeker.id,
      deviceName,
      signedInAt: daysAgo(daysOld),
      lastUsedAt: daysAgo(daysIdle),
      expiresAt: later(daysAgo(daysOld), SIGN_IN.sessionLifetime),
    })),
  );
}

export default { label: 'devices', add };
