import { writesForLandlord } from './parties.js';

export const MAX_ENTRIES = 400;

export const RENT_KINDS = { outside: 'Paid outside the app', tax_withheld: 'Tax withheld (TDS)' };
export const DEPOSIT_KINDS = { deduction: 'Deduction', deposit_return: 'Deposit returned' };
const KINDS = { card: 'Credit card', ...RENT_KINDS, ...DEPOSIT_KINDS };

export const MODES = { upi: 'UPI', bank_transfer: 'Bank transfer', cash: 'Cash', cheque: 'Cheque' };

export function describeEntry({ kind, mode, reversesId }) {
  if (reversesId) return kind === 'card' ? 'Refund' : 'Correction';
  return MODES[mode] ?? KINDS[kind];
}

/** Who stands behind an entry, as the book, the ledger and the receipts all say it. */
export function describeSource({ kind, status, recordedBy, reversesId }) {
  if (status === 'pending') return 'On its way through Chaabi';
  if (kind === 'card') return reversesId ? 'Returned to the card' : 'Paid through Chaabi';
  if (!recordedBy) return 'Recorded by someone since removed';
  const recorded = `Recorded by the ${recordedBy}`;
  if (reversesId || recordedBy === 'landlord') return recorded;
  return `${recorded}, ${status === 'confirmed' ? 'confirmed' : 'not confirmed'} by the landlord`;
}

/** Whether an entry still counts: it has gone through, and nothing has taken it back. */
export const stands = (entry) =>
  entry.status !== 'pending' && !entry.reversesId && !entry.isReversed;

export const canConfirm = ({ role }, entry) =>
  role === 'landlord' && stands(entry) && entry.status === 'recorded';

export const canReverse = (tenancy, entry) =>
  entry.kind !== 'card' &&
  stands(entry) &&
  (entry.recordedBy === tenancy.role || writesForLandlord(tenancy));
