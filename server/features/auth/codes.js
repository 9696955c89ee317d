import { randomUUID, timingSafeEqual } from 'node:crypto';
import { and, eq, gt, lte } from 'drizzle-orm';
import { SIGN_IN } from '#domain/accounts/accounts.js';
import { later, nextIstMidnight } from '#domain/basics/time.js';
import { codeMessage } from '#domain/notices/sms-messages.js';
import { lockName } from '../../plumbing/db/locks.js';
import { purgeRows } from '../../plumbing/db/purge.js';
import { invalid, tryLater, unavailable } from '../../plumbing/errors.js';
import { giveBack, spend } from '../../plumbing/limits/spending.js';
import { sendText } from '../../plumbing/limits/texts.js';
import { keyedHash } from '../../plumbing/secret.js';
import { transaction } from '../../plumbing/services.js';
import { users } from '../accounts/tables.js';
import { phoneKey } from '../accounts/users.js';
import { knownAs } from './callers.js';
import { countWrongTry, requestLimits, requireTriesLeft, unusedCodesKey } from './code-limits.js';
import { codes } from './tables.js';

/** Only the installation's secret turns a stored seed into its code. */
function codeOf(config, { seed }) {
  const number = Buffer.from(keyedHash(config, 'code', seed), 'base64url').readUIntBE(0, 6);
  return String(number % 10 ** SIGN_IN.codeLength).padStart(SIGN_IN.codeLength, '0');
}

const oldestValid = (clock) => later(clock.now(), -SIGN_IN.codeLifetime);

/** A transaction in which a number's askers take turns. `work` gets its code, if one is outstanding. */
async function withCodeOf(services, { phoneE164, caller }, work) {
  const key = phoneKey(services.config, phoneE164);
  const asker = { ...caller, key, knownId: await knownAs(services, phoneE164, caller) };
  return transaction(services, async (services) => {
    await lockName(services, `code:${key}`);
    const [outstanding] = await services.db
      .select()
      .from(codes)
      .where(and(eq(codes.phoneKey, key), gt(codes.sentAt, oldestValid(services.clock))));
    return work(services, asker, outstanding);
  });
}

/** Tells the client that it can go on without another text. */
const pointingTo = (outstanding, refusal) =>
  Object.assign(
    refusal,
    outstanding && { fields: { code: 'Enter the code that we already sent' } },
  );

const storeCode = (services, request) =>
  withCodeOf(services, request, async (services, asker, earlier) => {
    const now = services.clock.now();
    const refusal = (...reasons) => pointingTo(earlier, tryLater(...reasons));
    const wait = earlier ? later(earlier.sentAt, SIGN_IN.resendAfter) - now : 0;
    if (wait > 0) throw refusal('code_just_sent', 'We have just sent you a code', wait);

    const [{ spent, reached }] = await spend(services, [requestLimits(services, asker)]);
    if (reached) throw refusal('too_many_codes', reached.cause, reached.expiresAt - now);
    const row = {
      phoneKey: asker.key,
      seed: earlier?.seed ?? randomUUID(),
      sentAt: now,
      countedAsUnused: [
        ...(earlier?.countedAsUnused ?? []),
        ...spent.filter(({ key }) => key === unusedCodesKey(asker)),
      ],
    };
    await services.db
      .insert(codes)
      .values(row)
      .onConflictDoUpdate({ target: codes.phoneKey, set: row });
    return { row, earlier, spent };
  });

/**
 * A code that never left must not make the user wait, or use up their hour's allowance. One that may
 * have left still counts against its address, or a slow provider would lift every limit.
 */
const unstoreCode = (services, request, { row, earlier, spent, isLate }) =>
  withCodeOf(services, request, async (services, asker, outstanding) => {
    if (outstanding?.seed !== row.seed) return;
    const { db } = services;
    await (earlier ? db.update(codes).set(earlier) : db.delete(codes)).where(
      eq(codes.phoneKey, asker.key),
    );
    await giveBack(
      services,
      isLate ? spent.filter(({ key }) => key !== unusedCodesKey(asker)) : spent,
    );
  });

/**
 * Texts a number its one-time code. One that is outstanding is sent again and lasts afresh, since a
 * new one would let a stranger spoil the code that the owner is typing.
 * @param {{ phoneE164: string, caller: import('./callers.js').Caller }} request
 */
export async function sendCode(services, request) {
  const { db, clock, config } = services;
  const { phoneE164: to } = request;
  const isReturning = (await db.$count(users, eq(users.phoneE164, to))) > 0;
  const stored = await storeCode(services, request);
  const { status, error, isLate } = await sendText(services, {
    to,
    ...codeMessage(codeOf(config, stored.row)),
    allowance: isReturning ? 'returningCode' : 'firstCode',
  });
  if (status === 'sent') return;
  await unstoreCode(services, request, { ...stored, isLate });
  const untilMidnight = nextIstMidnight(clock.now()) - clock.now();
  throw pointingTo(
    stored.earlier,
    status === 'failed'
      ? unavailable('sms_unavailable', 'We could not send the code. Try again shortly.', error)
      : tryLater('sms_limit', 'We cannot send any more codes today', untilMidnight),
  );
}

/**
 * Uses up the number's code. Call it outside any transaction, so that wrong tries stay counted.
 * @param {{ phoneE164: string, code: string, caller: import('./callers.js').Caller }} attempt
 * @param {{ keep?: boolean }} [options] `keep` only checks it, so that it can be given again.
 * @throws A field error on `code`, or a 429 while the number is locked.
 */
export async function redeemCode(services, attempt, { keep } = {}) {
  const isRight = await withCodeOf(services, attempt, async (services, asker, outstanding) => {
    await requireTriesLeft(services, asker);
    if (!outstanding) return false;
    const rightCode = codeOf(services.config, outstanding);
    if (!timingSafeEqual(Buffer.from(attempt.code), Buffer.from(rightCode))) {
      await countWrongTry(services, asker);
      return false;
    }
    if (keep) return true;
    await services.db.delete(codes).where(eq(codes.phoneKey, asker.key));
    await giveBack(services, outstanding.countedAsUnused);
    return true;
  });
  if (!isRight) throw invalid({ code: 'That code is wrong or has expired' });
}

export const dropExpiredCodes = (services) =>
  purgeRows(services, codes.phoneKey, { where: lte(codes.sentAt, oldestValid(services.clock)) });
