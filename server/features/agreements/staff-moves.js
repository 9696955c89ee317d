import { DETAIL_FIELDS } from '#domain/agreements/input.js';
import { conflict } from '../../plumbing/errors.js';
import { announce } from '../../plumbing/events.js';
import { transaction } from '../../plumbing/services.js';
import { notify } from '../notifications/notify.js';
import { actAsStaff } from '../staff/actions.js';
import { checkStartDate, lockAgreement, moveAgreement } from './records.js';

/** What each move is called in the staff log, and what the requester is told. */
const STAFF_MOVES = {
  takeUp: { logged: 'agreement_taken_up', told: 'agreement_drafting' },
  correct: { logged: 'agreement_corrected', told: 'agreement_corrected' },
  deliver: { logged: 'agreement_delivered', told: 'agreement_delivered' },
  replace: { logged: 'agreement_replaced', told: 'agreement_replaced' },
  cancel: { logged: 'agreement_cancelled', told: 'agreement_cancelled' },
};

/**
 * Moves a locked agreement, logs who did it and tells the requester.
 * @param {{ move: string, changes?: object, version?: number, note?: string }} decision
 */
export async function moveAsStaff(services, staff, agreement, { move, changes, version, note }) {
  const { id, userId } = agreement;
  const { logged, told } = STAFF_MOVES[move];
  const entry = { kind: logged, values: { note }, itemId: id, ownerId: userId };
  await actAsStaff(services, staff, entry);
  const moved = await moveAgreement(services, agreement, {
    move,
    changes,
    version,
    actor: 'staff',
  });
  await notify(services, { kind: told, userId, about: { agreementId: id } });
  return moved;
}

const decide = (services, staff, id, decision) =>
  transaction(services, async (services) =>
    moveAsStaff(services, staff, await lockAgreement(services, staff, id), decision),
  );

export const takeUp = (services, staff, id, { version }) =>
  decide(services, staff, id, { move: 'takeUp', version });

export const cancelAsStaff = (services, staff, id, { reason, version }) =>
  decide(services, staff, id, {
    move: 'cancel',
    changes: { cancelReason: reason },
    note: reason,
    version,
  });

export const correctDetails = (services, staff, id, { version, ...details }) =>
  transaction(services, async (services) => {
    const agreement = await lockAgreement(services, staff, id);
    if (details.startDate !== agreement.startDate) checkStartDate(services, details.startDate);
    const changes = { ...details, isPdfOutdated: agreement.status === 'delivered' };
    const moved = await moveAsStaff(services, staff, agreement, {
      move: 'correct',
      changes,
      version,
    });
    if (DETAIL_FIELDS.every((name) => moved[name] === agreement[name])) {
      throw conflict('nothing_changed', 'None of the details has been changed');
    }
    await announce(services, 'agreementCorrected', { agreement: moved, before: agreement });
    return moved;
  });
