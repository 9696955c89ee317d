import { eq, inArray } from 'drizzle-orm';
import { inBatches } from '../../plumbing/db/batches.js';
import { announce } from '../../plumbing/events.js';
import { transaction } from '../../plumbing/services.js';
import { filesToErase, users } from './tables.js';

const ERASED_PROFILE = {
  phoneE164: null,
  name: null,
  email: null,
  cityId: null,
  isStaff: false,
  smsAlerts: false,
};

const FILES_AT_ONCE = 200;

export async function eraseNotedFiles({ db, files }) {
  for (;;) {
    const keys = (await db.select().from(filesToErase).limit(FILES_AT_ONCE)).map(({ key }) => key);
    if (keys.length === 0) return;
    await Promise.all(keys.map((key) => files.remove(key)));
    await db.delete(filesToErase).where(inArray(filesToErase.key, keys));
  }
}

/**
 * Deletes an account, all or nothing. Each feature clears its own part on `accountDeleted`, and
 * may refuse by throwing.
 */
export async function deleteAccount(services, user) {
  await transaction(services, async (services) => {
    const { db, clock } = services;
    const isUser = eq(users.id, user.id);
    const [{ deletedAt }] = await db.select().from(users).where(isUser).for('update');
    if (deletedAt) return;

    const keys = [];
    await announce(services, 'accountDeleted', { user, removeFile: (key) => keys.push({ key }) });
    for (const batch of inBatches(keys))
      await db.insert(filesToErase).values(batch).onConflictDoNothing();

    await db
      .update(users)
      .set({ ...ERASED_PROFILE, deletedAt: clock.now() })
      .where(isUser);
  });
  await eraseNotedFiles(services);
}
