import { ENTRY_KINDS, MODES } from './entries.js';

export function describeEntry({ kind, mode, meter, reversesId, recordedBy }) {
  if (reversesId) return kind === 'card' && !recordedBy ? 'Refund' : 'Correction';
  return meter ? 'Electricity' : (MODES[mode] ?? ENTRY_KINDS[kind].label);
}

export const describeMeter = ({ from, to, rate }) =>
  `Meter readings ${from} to ${to}, at ₹${rate} a unit`;

const DISPUTED = {
  landlord: 'Disputed by the landlord',
  tenant: 'Disputed by the tenant',
};

const RECORDED = { landlord: 'Recorded by the landlord', tenant: 'Recorded by the tenant' };

function describeCardSource({ status, paidTo, reversesId, recordedBy }) {
  if (reversesId) return recordedBy ? RECORDED[recordedBy] : 'Returned to the card';
  if (!paidTo && status === 'disputed') return 'Paid through Chaabi, disputed by the landlord';
  if (!paidTo) return 'Paid through Chaabi';
  return {
    confirmed: `Paid through Chaabi to ${paidTo}, confirmed by the landlord`,
    recorded: `Paid through Chaabi to ${paidTo}, not confirmed by the landlord`,
    disputed: `Paid through Chaabi to ${paidTo}, disputed by the landlord`,
  }[status];
}

/** Who stands behind an entry, as the book, the ledger and the receipts all say it. */
export function describeSource(entry) {
  const { kind, status, recordedBy, reversesId, disputedBy } = entry;
  if (status === 'pending') return 'On its way through Chaabi';
  if (kind === 'card') return describeCardSource(entry);
  if (status === 'disputed') return DISPUTED[disputedBy];
  if (!recordedBy) return 'Recorded by someone since removed';
  if (reversesId || recordedBy === 'landlord') return RECORDED[recordedBy];
  return status === 'confirmed'
    ? 'Recorded by the tenant, confirmed by the landlord'
    : 'Recorded by the tenant, not confirmed by the landlord';
}
