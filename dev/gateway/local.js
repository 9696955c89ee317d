import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { DAY, MINUTE, SECOND } from '#domain/basics/time.js';
import { networkOf } from '#domain/payments/card.js';
import { CARD_WITH_BANK_STEP, DEBIT_CARD } from './cards.js';
import { openJournal } from './journal.js';
import { localPayees } from './payees.js';
import { readWebhook } from './webhooks.js';

const SETTLES_AFTER = SECOND;
const ARRIVES_AFTER = DAY;
const PAGE_LIFETIME = 15 * MINUTE;

const DECLINED = 'Your bank declined this payment';
const EXPIRED = 'The time to finish this payment ran out';

export const pagePath = (paymentId) => `/dev/bank/${paymentId}`;

/** The page that a charge with this card `needs` next, or the `reason` that it fails. */
function verdictOn(card, amount) {
  if (!card) return { needs: 'card' };
  if (card.number === DEBIT_CARD.number) {
    return { reason: 'This is a debit card. Use a credit card.' };
  }
  if (amount % 100 === 13) return { reason: DECLINED };
  return card.number === CARD_WITH_BANK_STEP.number ? { needs: 'approval' } : {};
}

/**
 * A gateway that moves no money. Its record lives in the data folder, apart from the database, and
 * holds no card or account number. It does not merge repeated charges, so that one would show.
 * @returns {import('../../server/plumbing/gateway.js').PaymentGateway} With more members, for pages.js.
 */
export function createLocalGateway(
  dataDir,
  clock,
  { collectsCard = false, pageLifetime = PAGE_LIFETIME } = {},
) {
  const charges = [];
  const byPayment = new Map();
  const journal = openJournal(path.join(dataDir, 'gateway.jsonl'), (entry) => {
    const { charge, answerTo, answer, refundOf, isChargeback } = entry;
    if (charge) {
      charges.push(charge);
      byPayment.set(charge.paymentId, charge);
    } else if (refundOf) {
      Object.assign(byPayment.get(refundOf), { isRefunded: true, isChargeback });
    } else if (byPayment.get(answerTo).needs) {
      Object.assign(byPayment.get(answerTo), { needs: undefined }, answer);
    }
  });

  // Real time counts too, since a restart puts a moved clock back.
  const timesNow = () => ({ clockTime: clock.now().getTime(), realTime: Date.now() });
  const ageOf = ({ clockTime, realTime }) =>
    Math.max(clock.now() - clockTime, Date.now() - realTime);

  function standingOf(charge) {
    const { paymentId, reason, isRefunded, isChargeback, needs, returnUrl, clockTime } = charge;
    if (reason) return { status: 'failed', reason };
    if (isRefunded) return { status: 'refunded', isChargeback };
    if (!needs) {
      return ageOf(charge) < SETTLES_AFTER
        ? { status: 'authorized' }
        : { status: 'settled', arrivesAt: new Date(clockTime + ARRIVES_AFTER) };
    }
    if (ageOf(charge) >= pageLifetime) return { status: 'failed', reason: EXPIRED };
    const url = new URL(pagePath(paymentId), returnUrl).href;
    return { status: 'initiated', action: { url, expiresAt: new Date(clockTime + pageLifetime) } };
  }

  const outcomeOf = (charge) => ({
    gatewayRef: charge.gatewayRef,
    card: charge.card,
    ...standingOf(charge),
  });

  function find(paymentId) {
    journal.catchUp();
    const charge = byPayment.get(paymentId);
    return charge && { ...charge, ...standingOf(charge) };
  }

  /** Gives whether the gateway ever held this payment's money. */
  function giveBack(paymentId, cause) {
    const { status } = find(paymentId) ?? {};
    const isHeld = status === 'authorized' || status === 'settled';
    if (isHeld) journal.add({ refundOf: paymentId, ...cause });
    return isHeld || status === 'refunded';
  }

  return {
    recordDeadlineMs: 2 * MINUTE,
    collectsCard,
    readWebhook,
    ...localPayees(clock),

    async charge(payeeId, amount, { paymentId, total, card, returnUrl, expiresAt }) {
      const verdict =
        clock.now() > expiresAt
          ? { reason: 'The bank was not reached in time' }
          : verdictOn(card, amount);
      const gatewayRef = `local_${randomBytes(6).toString('hex')}`;
      const charge = { paymentId, amount, total, gatewayRef, returnUrl, ...verdict, ...timesNow() };
      journal.add({ charge });
      return outcomeOf(charge);
    },

    async status(paymentId) {
      const charge = find(paymentId);
      return charge ? outcomeOf(charge) : null;
    },

    refund: async (paymentId) =>
      giveBack(paymentId)
        ? { status: 'refunded' }
        : { status: 'refused', reason: 'The gateway holds no money for this payment' },

    find,

    chargeBack: (paymentId) => giveBack(paymentId, { isChargeback: true }),

    /** Takes what the payer did on the page that a charge needs: typed a `card`, or `approves` or not. */
    answerPage(paymentId, { approves, card }) {
      const { status, needs, amount } = find(paymentId);
      if (status !== 'initiated') return;
      const taken = card && { network: networkOf(card.number), last4: card.number.slice(-4) };
      const approved = needs === 'card' ? { ...verdictOn(card, amount), card: taken } : {};
      const refused = { reason: needs === 'card' ? 'You cancelled this payment' : DECLINED };
      const answer = { ...(approves ? approved : refused), ...timesNow() };
      journal.add({ answerTo: paymentId, answer });
    },

    /** One item for every `charge` call, oldest first. */
    charges() {
      journal.catchUp();
      return charges.map((charge) => {
        const { paymentId, amount, total } = charge;
        return { paymentId, amount, total, status: standingOf(charge).status };
      });
    },
  };
}
