import { conflict } from '../../plumbing/errors.js';
import { withOwnedRow } from '../accounts/owned-row.js';
import { actAsStaff } from '../staff/actions.js';
import { changeOfLink } from './links.js';
import { endChange, tellOfChange } from './store.js';
import { waitingChanges } from './tables.js';

/** Stopping a change that has been stopped, or has failed, is no error: the user has their wish. */
const TOO_LATE = {
  made: 'This change has already been made',
  replaced: 'A later request has replaced this change',
};

export async function callOff(services, change, { status = 'stopped', reason } = {}) {
  await tellOfChange(services, change, {
    kind: `${change.kind}_stopped`,
    variant: reason && 'with_reason',
    values: { reason },
  });
  return endChange(services, change, status);
}

const ifStillWaiting = (services, target, stop) =>
  withOwnedRow(
    services,
    { ...target, table: waitingChanges, noun: 'change' },
    (services, change) => {
      if (TOO_LATE[change.status]) throw conflict('wrong_state', TOO_LATE[change.status]);
      return change.status === 'waiting' ? stop(services, change) : change;
    },
  );

export const stopOwnChange = (services, user, id) =>
  ifStillWaiting(services, { id, userId: user.id }, callOff);

export async function stopByLink(services, key) {
  const { id } = await changeOfLink(services, key);
  return ifStillWaiting(services, { id }, callOff);
}

export const stopAsStaff = (services, staff, id, reason) =>
  ifStillWaiting(services, { id }, async (services, change) => {
    await actAsStaff(services, staff, {
      kind: 'account_change_stopped',
      itemId: change.userId,
      ownerId: change.userId,
      values: { note: reason },
    });
    return callOff(services, change, { reason });
  });
