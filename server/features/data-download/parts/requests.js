import { inArray } from 'drizzle-orm';
import { STAFF_ACTIONS } from '#domain/notices/staff-actions.js';
import { agreements } from '../../agreements/tables.js';
import { bookingShape, forCustomer } from '../../bookings/shapes.js';
import { bookings } from '../../bookings/tables.js';
import { loans } from '../../loans/tables.js';
import { staffActions } from '../../staff/tables.js';
import { allBut, ownRows } from './reading.js';

// Even the time of a report can give away who made it.
const KINDS_TOLD = Object.keys(STAFF_ACTIONS).filter(
  (kind) => STAFF_ACTIONS[kind].itemKind !== 'report',
);

/** Its note is left out: staff write it for each other, and it may speak of other people. */
function staffAction({ kind, itemId, createdAt }) {
  const { itemKind, action } = STAFF_ACTIONS[kind];
  return { item: itemKind, action, itemId, createdAt };
}

const by = { position: staffActions.position };

export const REQUEST_PARTS = {
  agreements: ownRows(agreements.userId, allBut('userId', 'version')),
  bookings: ownRows(bookings.userId, (booking) => bookingShape.parse(forCustomer(booking))),
  loanRequests: ownRows(loans.userId, allBut('userId', 'version')),
  staffDecisions: ownRows(staffActions.ownerId, staffAction, {
    by,
    where: inArray(staffActions.kind, KINDS_TOLD),
  }),
  yourWorkAsStaff: ownRows(staffActions.staffId, staffAction, { by }),
};
