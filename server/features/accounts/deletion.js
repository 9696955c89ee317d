import { eq } from 'drizzle-orm';
import { announce } from '../../plumbing/events.js';
import { transaction } from '../../plumbing/services.js';
import { lockForDeletion, startClearing } from './belongings.js';
import { notingFiles } from './noted-files.js';
import { users } from './tables.js';

const ERASED_PROFILE = {
  phoneE164: null,
  name: null,
  typedName: null,
  email: null,
  cityId: null,
  isStaff: false,
  smsAlerts: false,
  smsTopics: {},
};

/**
 * Deletes an account, all or nothing. Each feature clears its own part on `accountDeleted`, and may
 * refuse by throwing. What there can be any amount of, it lists under `belongings` instead.
 * Its files are only noted, to be erased after the commit.
 */
export const deleteAccount = (services, user) =>
  transaction(services, async (services) => {
    if ((await lockForDeletion(services, user.id)).deletedAt) return;
    await announce(services, 'accountDeleting', { user });
    await notingFiles(services, (removeFile) =>
      announce(services, 'accountDeleted', { user, removeFile }),
    );
    await services.db
      .update(users)
      .set({ ...ERASED_PROFILE, deletedAt: services.clock.now() })
      .where(eq(users.id, user.id));
    await startClearing(services, user.id);
  });
