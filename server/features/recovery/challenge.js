// What the holder of a dormant account's number must say before they are signed in.
import { eq } from 'drizzle-orm';
import { DORMANCY, isDormant } from '#domain/accounts/dormancy.js';
import { UNNAMED } from '#domain/accounts/names.js';
import { formatInstant } from '#domain/basics/time.js';
import { isOwnName } from '#domain/recovery/own-name.js';
import { isPastDue } from '#domain/staff/desk.js';
import { ApiError, conflict, invalid } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { users } from '../accounts/tables.js';
import { isNumberSuspended } from '../accounts/users.js';
import { payoutAccountOf } from '../payees/payout-accounts.js';
import { holdsAnythingPrivate } from './holdings.js';
import { setAside } from './setting-aside.js';
import {
  changeAccount,
  isFromHolder,
  lockAccountWhere,
  openRecoveryOf,
  startRecovery,
  wakeAccount,
} from './store.js';

function progressOf({ clock }, recovery, account) {
  if (!isFromHolder(recovery, account)) {
    return 'Someone has asked our team for this number’s old account, and they are checking that.';
  }
  if (recovery.agreedBy) {
    return 'One of our team has agreed that the account is yours. We will text you once a second has checked.';
  }
  if (isPastDue(recovery.dueAt, clock.now())) {
    return 'Our team is running late. They will still ring this number, and text you what they decide.';
  }
  return `Our team will ring this number by ${formatInstant(recovery.dueAt)} to check that the account is yours, and text you what they decide.`;
}

/** Anybody could guess the stand-in for a name that cannot be shown. */
const provingNamesOf = ({ name, typedName }) =>
  typedName && name === UNNAMED ? [typedName] : [name, typedName];

async function isProved(services, account, { name, accountLast4 }) {
  const payout = await payoutAccountOf(services, account.id);
  const isNamed = provingNamesOf(account).some((stored) => isOwnName(name, stored));
  return isNamed && (!payout || payout.accountNo.slice(-4) === accountLast4);
}

/** The refusal is the same whichever part was wrong, and whether or not there is a payout account. */
async function countMiss(services, account) {
  const proofMisses = account.proofMisses + 1;
  await changeAccount(services, account, { proofMisses });
  const left = DORMANCY.misses - proofMisses;
  if (left > 1) return invalid({ proof: `That does not match. You have ${left} tries left.` });
  if (left === 1) return invalid({ proof: 'That does not match. You have one try left.' });
  const recovery = await startRecovery(services, account, account.phoneE164);
  const progress = progressOf(services, recovery, account);
  return new ApiError(400, 'in_recovery', progress, { fields: { proof: progress } });
}

/** Gives its refusal instead of throwing it, so that a miss stays counted. */
async function judge(services, account, { proof, startAfresh }) {
  if (startAfresh) return void (await setAside(services, account));
  const recovery = await openRecoveryOf(services, account);
  if (recovery) return conflict('in_recovery', progressOf(services, recovery, account));
  if (account.proofMisses >= DORMANCY.misses) {
    return conflict('recovery_refused', 'Our team could not confirm that the account is yours.');
  }
  if (!(await holdsAnythingPrivate(services, account))) return undefined;
  if (!proof) {
    return conflict(
      'dormant_account',
      'This number has an account that has not been used for a long time. Show that it is yours, or start afresh.',
    );
  }
  if (!(await isProved(services, account, proof))) return countMiss(services, account);
  return void (await wakeAccount(services, account));
}

/** A suspended number is left as it is, for the sign-in itself to refuse. */
export async function challengeIfDormant(services, { phoneE164, answer }) {
  const { db, clock } = services;
  const hasNumber = eq(users.phoneE164, phoneE164);
  const needsChallenge = (account) => account && isDormant(account, clock.now());
  const [seen] = await db.select().from(users).where(hasNumber);
  if (!needsChallenge(seen)) return;

  const refusal = await transaction(services, async (services) => {
    const account = await lockAccountWhere(services, hasNumber);
    if (!needsChallenge(account) || (await isNumberSuspended(services, phoneE164))) return null;
    return judge(services, account, answer);
  });
  if (refusal) throw refusal;
}
