import { setTimeout as pause } from 'node:timers/promises';
import { and, eq, gt, inArray, isNull, lte, or, sql } from 'drizzle-orm';
import * as z from 'zod';
import { HOUR, MINUTE, later } from '#domain/basics/time.js';
import { purgeRows } from '../../plumbing/db/purge.js';
import { conflict } from '../../plumbing/errors.js';
import { keyedHash } from '../../plumbing/secret.js';
import { recentWrites } from './tables.js';

// After this, a write that has not ended is taken to have died with its server.
const LONGEST_WRITE = MINUTE;
const WAITING = { looks: 30, pauseMs: 100 };

const ID_RULE = 'A Write-Id is 16 to 64 random letters, digits, hyphens or underscores';
export const writeId = z.string(ID_RULE).regex(/^[\w-]{16,64}$/, ID_RULE);

export const hashOf = ({ config }, ...parts) => keyedHash(config, 'write', JSON.stringify(parts));

const isUnderWay = (idHash) => and(eq(recentWrites.idHash, idHash), isNull(recentWrites.status));

/** Notes that a write has begun. Gives false if one with its id has already. */
export async function beginWrite({ db, clock }, write) {
  const now = clock.now();
  const row = { ...write, status: null, answer: null, expiresAt: later(now, LONGEST_WRITE) };
  const begun = await db
    .insert(recentWrites)
    .values(row)
    .onConflictDoUpdate({
      target: recentWrites.idHash,
      set: row,
      setWhere: lte(recentWrites.expiresAt, now),
    })
    .returning({ idHash: recentWrites.idHash });
  return begun.length > 0;
}

export const finishWrite = ({ db, clock }, idHash, { status, answer, lifetime = HOUR }) =>
  db
    .update(recentWrites)
    .set({ status, answer, expiresAt: later(clock.now(), lifetime) })
    .where(isUnderWay(idHash));

export const abandonWrite = ({ db }, idHash) => db.delete(recentWrites).where(isUnderWay(idHash));

/** The write that succeeded under an id, if any. One that is under way is given a moment to end. */
export async function findFinishedWrite({ db, clock }, idHash) {
  for (let look = 0; look < WAITING.looks; look += 1) {
    const [write] = await db
      .select()
      .from(recentWrites)
      .where(and(eq(recentWrites.idHash, idHash), gt(recentWrites.expiresAt, clock.now())));
    if (!write || write.status) return write;
    await pause(WAITING.pauseMs);
  }
  throw conflict('write_under_way', 'We are still working on this. Try again in a moment.');
}

export const dropOldWrites = (services) =>
  purgeRows(services, recentWrites.idHash, {
    where: lte(recentWrites.expiresAt, services.clock.now()),
  });

/** Forgets a user's own writes, and every answer to someone else that names them. */
export function forgetWritesOfAccount({ db }, { user }) {
  const mentions = [user.id, user.phoneE164, user.name, user.email]
    .filter(Boolean)
    .map((detail) => sql`strpos(${recentWrites.answer}, ${JSON.stringify(detail)}) > 0`);
  // Two parties who leave at once lock the same rows, so both must do it in the same order.
  const theirs = db
    .select({ idHash: recentWrites.idHash })
    .from(recentWrites)
    .where(or(eq(recentWrites.userId, user.id), ...mentions))
    .orderBy(recentWrites.idHash)
    .for('update');
  return db.delete(recentWrites).where(inArray(recentWrites.idHash, theirs));
}
