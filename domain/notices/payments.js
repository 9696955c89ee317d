import { noticeKinds, pageOf } from './entries.js';
import { PAYMENT_FAILURES } from './payment-failures.js';
import { RUPEES, TEXT } from './values.js';

export const PAYMENT_NOTICES = noticeKinds(
  {
    topic: 'tenancies',
    opens: pageOf('Receipt', 'paymentId'),
    values: { amount: RUPEES, total: RUPEES, cashback: RUPEES, reason: TEXT },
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
