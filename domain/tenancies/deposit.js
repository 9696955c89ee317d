import { ENTRY_KINDS, countsOn, isDisputed, ofKind, sumOf, totalOf } from './entries.js';

const ofDeposit = (entries) => entries.filter(({ kind }) => ENTRY_KINDS[kind].isOfDeposit);

function outgoingsOf({ depositCarried }, entries, today) {
  const counted = ofDeposit(entries).filter((entry) => countsOn(today, entry));
  return {
    deducted: totalOf(ofKind('deduction', counted)),
    returned: totalOf(ofKind('deposit_return', counted)),
    usedForRent: totalOf(ofKind('from_deposit', counted)),
    carried: depositCarried,
    total: totalOf(counted) + depositCarried,
    ofCredit: sumOf(counted, 'ofCredit'),
  };
}

/** The tenant's overpayment that has gone back to them or elsewhere, and so can pay no month. */
export function spentCreditOf(tenancy, entries, today) {
  const { total, ofCredit } = outgoingsOf(tenancy, entries, today);
  return Math.max(ofCredit, total - tenancy.deposit);
}

/**
 * The deposit and the `advance` are what was deducted, returned, used for rent or carried to a
 * renewal, and the `balance`. `disputed` is how much of those entries either side disputes.
 * @param {number} advance All that the tenant has paid beyond what they owe.
 */
export function depositStatementOf(tenancy, entries, today, advance) {
  const { total, ofCredit, ...outgoings } = outgoingsOf(tenancy, entries, today);
  return {
    advance,
    ...outgoings,
    disputed: totalOf(ofDeposit(entries).filter(isDisputed)),
    balance: tenancy.deposit + advance - total,
  };
}
