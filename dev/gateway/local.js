import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { MINUTE, SECOND } from '#domain/basics/time.js';
import { DEBIT_CARD } from './cards.js';
import { openJournal } from './journal.js';

const SETTLES_AFTER = SECOND;

function declineReason(amount, { card, expiresAt }, now) {
  if (now > expiresAt) return 'The bank was not reached in time';
  if (card.number === DEBIT_CARD.number) return 'This is a debit card. Use a credit card.';
  return amount % 100 === 13 ? 'Your bank declined this payment' : undefined;
}

/**
 * A gateway that moves no money. Its record lives in the data folder, apart from the database, and
 * holds no card or account number. It does not merge repeated charges, so that one would show.
 * @returns {import('../../server/plumbing/gateway.js').PaymentGateway & { charges(): object[] }}
 */
export function createLocalGateway(dataDir, clock) {
  const charges = [];
  const byPayment = new Map();
  const journal = openJournal(path.join(dataDir, 'gateway.jsonl'), ({ charge, refundOf }) => {
    if (refundOf) return void (byPayment.get(refundOf).isRefunded = true);
    charges.push(charge);
    byPayment.set(charge.paymentId, charge);
  });

  function statusOf({ reason, isRefunded, clockTime, realTime }) {
    if (reason) return 'failed';
    if (isRefunded) return 'refunded';
    // Real time counts too, since a restart puts a moved clock back.
    const age = Math.max(clock.now() - clockTime, Date.now() - realTime);
    return age >= SETTLES_AFTER ? 'settled' : 'authorized';
  }

  async function status(paymentId) {
    journal.catchUp();
    const charge = byPayment.get(paymentId);
    if (!charge) return null;
    return { gatewayRef: charge.gatewayRef, status: statusOf(charge), reason: charge.reason };
  }

  return {
    recordDeadlineMs: 2 * MINUTE,
    status,

    registerPayee: async ({ accountNo }) =>
      /^0+$/.test(accountNo)
        ? { status: 'refused', reason: 'The bank has no account with this number' }
        : { status: 'registered' },

    async charge(payeeId, amount, details) {
      const { paymentId, total } = details;
      const now = clock.now();
      const gatewayRef = `local_${randomBytes(6).toString('hex')}`;
      const reason = declineReason(amount, details, now);
      const times = { clockTime: now.getTime(), realTime: Date.now() };
      journal.add({ charge: { paymentId, amount, total, gatewayRef, reason, ...times } });
      return { gatewayRef, status: reason ? 'failed' : 'authorized', reason };
    },

    async refund(paymentId) {
      const outcome = await status(paymentId);
      if (!outcome || outcome.status === 'failed') {
        return { status: 'refused', reason: 'The gateway holds no money for this payment' };
      }
      if (outcome.status !== 'refunded') journal.add({ refundOf: paymentId });
      return { status: 'refunded' };
    },

    /** One item for every `charge` call, oldest first. */
    charges() {
      journal.catchUp();
      return charges.map((charge) => {
        const { paymentId, amount, total } = charge;
        return { paymentId, amount, total, status: statusOf(charge) };
      });
    },
  };
}
