import { randomInt } from 'node:crypto';
import { and, eq, gt, lte } from 'drizzle-orm';
import { SIGN_IN } from '#domain/accounts/accounts.js';
import { HOUR, formatDuration, later } from '#domain/basics/time.js';
import { lockName } from '../../plumbing/db/locks.js';
import { purgeRows } from '../../plumbing/db/purge.js';
import { invalid, tryLater, unavailable } from '../../plumbing/errors.js';
import { addToCount, currentCount, keepCountUntil } from '../../plumbing/limits/counters.js';
import { keyedHash } from '../../plumbing/secret.js';
import { transaction } from '../../plumbing/services.js';
import { sendSms } from '../../plumbing/sms.js';
import { phoneKey } from '../accounts/users.js';
import { codes } from './tables.js';

const hashOf = (config, phoneE164, code) => keyedHash(config, 'code', `${phoneE164}:${code}`);

const oldestValid = (clock) => later(clock.now(), -SIGN_IN.codeLifetime);

const countCodes = (services, key, amount) =>
  addToCount(services, `codes:${key}`, { until: later(services.clock.now(), HOUR), amount });

function storeCode(services, key, codeHash) {
  return transaction(services, async (services) => {
    const { db, clock } = services;
    await lockName(services, `code:${key}`);
    const now = clock.now();
    const [unused] = await db.select().from(codes).where(eq(codes.phoneKey, key));
    const wait = unused ? later(unused.sentAt, SIGN_IN.resendAfter) - now : 0;
    if (wait > 0)
      throw Object.assign(tryLater('code_just_sent', 'We have just sent you a code', wait), {
        fields: { code: 'Enter the code that we already sent' },
      });

    const { count, expiresAt } = await countCodes(services, key, 1);
    if (count > SIGN_IN.codesPerHour) {
      throw tryLater('too_many_codes', 'Too many codes for this number', expiresAt - now);
    }
    const row = { phoneKey: key, codeHash, sentAt: now };
    await db.insert(codes).values(row).onConflictDoUpdate({ target: codes.phoneKey, set: row });
  });
}

/** Texts a fresh one-time code, which replaces any earlier one. */
export async function sendCode(services, phoneE164) {
  const { db, config, sms } = services;
  const key = phoneKey(config, phoneE164);
  const code = String(randomInt(10 ** SIGN_IN.codeLength)).padStart(SIGN_IN.codeLength, '0');
  const codeHash = hashOf(config, phoneE164, code);
  await storeCode(services, key, codeHash);
  try {
    const lifetime = formatDuration(SIGN_IN.codeLifetime);
    const text = `${code} is your Chaabi code. It works for ${lifetime}. Never share it.`;
    await sendSms(sms, { to: phoneE164, text });
  } catch (error) {
    // A code that never left must not make the user wait, or use up their hour's allowance.
    await db.delete(codes).where(and(eq(codes.phoneKey, key), eq(codes.codeHash, codeHash)));
    await countCodes(services, key, -1);
    throw unavailable('sms_unavailable', 'We could not send the code. Try again shortly.', error);
  }
}

const wrongTryLimits = (key, address) => [
  {
    key: `wrong:${key}:${address}`,
    tries: SIGN_IN.wrongTriesPerAddress,
    lock: SIGN_IN.addressLock,
  },
  { key: `wrong:${key}`, tries: SIGN_IN.wrongTriesPerHour, lock: HOUR },
];

/**
 * Uses up the number's code. Call it outside any transaction, so that wrong tries stay counted.
 * @param {{ phoneE164: string, code: string, address: string }} attempt `address` is an `addressKey`.
 * @param {{ keep?: boolean }} [options] `keep` only checks it, so that it can be given again.
 * @throws A field error on `code`, or a 429 while the number is locked.
 */
export async function redeemCode(services, { phoneE164, code, address }, { keep } = {}) {
  const key = phoneKey(services.config, phoneE164);
  const isRight = await transaction(services, async (services) => {
    const { db, clock, config } = services;
    await lockName(services, `code:${key}`);
    const limits = wrongTryLimits(key, address);
    for (const limit of limits) {
      const { count, expiresAt } = await currentCount(services, limit.key);
      if (count >= limit.tries) {
        throw tryLater('too_many_tries', 'Too many wrong codes', expiresAt - clock.now());
      }
    }
    const [right] = await db
      .select()
      .from(codes)
      .where(
        and(
          eq(codes.phoneKey, key),
          eq(codes.codeHash, hashOf(config, phoneE164, code)),
          gt(codes.sentAt, oldestValid(clock)),
        ),
      );
    if (right && !keep) await db.delete(codes).where(eq(codes.phoneKey, key));
    if (right) return true;
    for (const limit of limits) {
      const until = later(clock.now(), limit.lock);
      const { count } = await addToCount(services, limit.key, { until });
      if (count === limit.tries) await keepCountUntil(services, limit.key, until);
    }
    return false;
  });
  if (!isRight) throw invalid({ code: 'That code is wrong or has expired' });
}

export const dropExpiredCodes = (services) =>
  purgeRows(services, codes.phoneKey, { where: lte(codes.sentAt, oldestValid(services.clock)) });
