import { DETAIL_FIELDS } from '#domain/agreements/input.js';
import { conflict } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { notify } from '../notifications/notify.js';
import { actAsStaff } from '../staff/actions.js';
import { lockAgreement, moveAgreement } from './records.js';

/** What each move is called in the staff log, and what the requester is told. */
const STAFF_MOVES = {
  takeUp: {
    action: 'taken up',
    kind: 'agreement_drafting',
    title: 'We are drafting your agreement',
    body: 'We will tell you as soon as it is ready.',
  },
  correct: {
    action: 'corrected',
    kind: 'agreement_corrected',
    title: "We updated your agreement's details",
    body: 'Open the request to check them.',
  },
  deliver: {
    action: 'delivered',
    kind: 'agreement_delivered',
    title: 'Your agreement is ready',
    body: 'Next: stamp, sign and register.',
    bySms: true,
  },
  replace: {
    action: 'replaced',
    kind: 'agreement_replaced',
    title: 'Your agreement has been corrected',
    body: 'Use the new PDF in place of the earlier one.',
    bySms: true,
  },
  cancel: {
    action: 'cancelled',
    kind: 'agreement_cancelled',
    title: 'We could not prepare your agreement',
    body: 'Open the request to see why.',
  },
};

/**
 * Moves a locked agreement, logs who did it and tells the requester.
 * @param {{ move: string, changes?: object, version?: number, note?: string }} decision `version`
 *   is the one that staff saw, for a decision that rests on the details.
 */
export async function moveAsStaff(services, staff, agreement, { move, changes, version, note }) {
  const { id, userId } = agreement;
  const { action, ...notice } = STAFF_MOVES[move];
  const entry = { action, note, itemKind: 'agreement', itemId: id, ownerId: userId };
  await actAsStaff(services, staff, entry);
  const moved = await moveAgreement(services, agreement, { move, changes, actor: 'staff' });
  if (version !== undefined && version !== agreement.version) {
    throw conflict('stale_version', 'A colleague has just changed this request. Check it again.');
  }
  await notify(services, { ...notice, userId, about: { agreementId: id } });
  return moved;
}

const decide = (services, staff, id, decision) =>
  transaction(services, async (services) =>
    moveAsStaff(services, staff, await lockAgreement(services, staff, id), decision),
  );

export const takeUp = (services, staff, id) => decide(services, staff, id, { move: 'takeUp' });

export const cancelAsStaff = (services, staff, id, { reason }) =>
  decide(services, staff, id, { move: 'cancel', changes: { cancelReason: reason }, note: reason });

export const correctDetails = (services, staff, id, { version, ...details }) =>
  transaction(services, async (services) => {
    const agreement = await lockAgreement(services, staff, id);
    const changes = { ...details, isPdfOutdated: agreement.status === 'delivered' };
    const moved = await moveAsStaff(services, staff, agreement, {
      move: 'correct',
      changes,
      version,
    });
    if (DETAIL_FIELDS.every((name) => moved[name] === agreement[name])) {
      throw conflict('nothing_changed', 'None of the details has been changed');
    }
    return moved;
  });
