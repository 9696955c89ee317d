import { noticeKinds, pageOf } from './entries.js';
import { PAYMENT_FAILURES } from './payment-failures.js';
import { DATE, RUPEES, TEXT } from './values.js';

export const PAYMENT_NOTICES = noticeKinds(
  {
    topic: 'tenancies',
    opens: pageOf('Receipt', 'paymentId'),
    values: { amount: RUPEES, total: RUPEES, cashback: RUPEES, reason: TEXT, arrivesOn: DATE },
  },
  {
    payment_settled: {
      title: 'You paid {amount}',
      body: 'Your receipt is ready.',
      variants: {
        with_cashback: { body: 'Your receipt is ready. You earned {cashback} cashback.' },
      },
    },
    payment_received: {
      title: 'You received {amount}',
      body: 'It was sent to your payout account.',
      variants: {
        on_its_way: {
          body: 'It was sent to your payout account. Your bank should have it by {arrivesOn}.',
        },
      },
    },
    payment_failed: {
      title: 'Your payment of {amount} failed',
      variants: Object.fromEntries(
        Object.entries(PAYMENT_FAILURES).map(([failure, body]) => [failure, { body }]),
      ),
    },
    payment_refunded: {
      title: '{total} was refunded',
      body: 'It goes back to the card that you paid with.',
      variants: {
        to_recipient: {
          title: 'A payment of {amount} to you was refunded',
          body: 'Open it to see why.',
        },
        chargeback: {
          title: 'Your bank took back a payment of {total}',
          body: 'It no longer counts as paid, and its cashback is reversed.',
        },
        chargeback_to_recipient: {
          title: 'A payment of {amount} to you was charged back',
          body: 'The payer’s bank took it back after a dispute, so it no longer counts as paid.',
        },
        late_charge: {
          body: 'Your card was charged after this payment had failed, so the money goes back to it.',
        },
      },
    },
    payment_not_refunded: {
      title: 'Your refund of {total} did not go through',
      body: 'The payment still stands, and our staff have been told.',
    },
    refund_refused: {
      opens: pageOf('StaffPayment', 'paymentId'),
      title: 'The gateway refused a refund of {total}',
      body: 'The payer has not got their money back. The gateway gave no reason.',
      variants: {
        with_reason: { body: 'The payer has not got their money back. The gateway said: {reason}' },
      },
    },
  },
);
