import { SAME_NUMBER } from '#domain/accounts/waiting-changes.js';
import { textOfNotice } from '#domain/notices/sms-messages.js';
import { conflict, invalid } from '../../plumbing/errors.js';
import { sendText } from '../../plumbing/limits/texts.js';
import { transaction } from '../../plumbing/services.js';
import { spendDailyAllowance } from '../accounts/daily-allowance.js';
import { requireFreshCode } from '../accounts/fresh-code.js';
import { lockAccount } from '../accounts/hold.js';
import { moveAccount, requireFreeNumber } from '../accounts/moving.js';
import { updateUser } from '../accounts/users.js';
import { refuseSoonAfterWeakProof } from '../accounts/weak-proof.js';
import { redeemCode } from '../auth/codes.js';
import { endChange, tellOfChange } from '../waiting-changes/store.js';
import { DAILY_CHANGES, startWaiting } from '../waiting-changes/waiting.js';

const kind = 'number';

/** The operator knows staff by number, so one who moved would slip past `staff revoke`. */
function refuseStaff({ isStaff }) {
  if (!isStaff) return;
  throw conflict('is_staff', 'The operator must revoke your staff role before your number changes');
}

const textFormerNumber = (services, to, values) =>
  sendText(
    services,
    textOfNotice({ kind: 'number_changed', variant: 'to_former', values }, to, services.config),
  );

async function moveAtOnce(services, user, phoneE164) {
  const change = { userId: user.id, kind, last4: phoneE164.slice(-4) };
  const moved = await transaction(services, async (services) => {
    const moved = await moveAccount(services, user.id, phoneE164);
    await spendDailyAllowance(services, moved, DAILY_CHANGES);
    await endChange(services, change, 'replaced');
    await tellOfChange(services, change, { kind: 'number_changed' });
    return moved;
  });
  await textFormerNumber(services, user.phoneE164, change);
  return { user: moved, change: null };
}

const moveLater = (services, user, phoneE164) =>
  transaction(services, async (services) => {
    await lockAccount(services, user);
    await requireFreeNumber(services, phoneE164);
    const request = { kind, details: { phoneE164 }, last4: phoneE164.slice(-4) };
    return { user, change: await startWaiting(services, user, request) };
  });

/**
 * The session's fresh code proves the old number, and `code` the new. With the old SIM lost, the wait
 * takes the place of its proof. Whether the new number is free is said only after its code.
 * @param {import('../auth/callers.js').Caller} caller
 */
export async function changeNumber(services, user, { phone, code, isOldNumberLost }, caller) {
  refuseStaff(user);
  refuseSoonAfterWeakProof(services, user);
  if (phone === user.phoneE164) throw invalid({ phone: SAME_NUMBER });
  if (!isOldNumberLost) requireFreshCode(services, user);
  await redeemCode(services, { phoneE164: phone, code, caller });
  return (isOldNumberLost ? moveLater : moveAtOnce)(services, user, phone);
}

/** That nobody objected is weak proof of whose account it is. */
export async function moveAfterWait(services, change, account) {
  refuseStaff(account);
  await moveAccount(services, account.id, change.details.phoneE164);
  await updateUser(services, account.id, { weaklyProvedAt: services.clock.now() });
  await tellOfChange(services, change, { kind: 'number_changed' });
}
