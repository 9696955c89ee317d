import { noticeKinds } from './entries.js';
import { TEXT } from './values.js';

export const ACCOUNT_NOTICES = noticeKinds(
  { topic: 'security', values: { last4: TEXT } },
  {
    payout_account_set: {
      opens: () => ['Payouts'],
      title: 'Payout account added',
      body: 'Payments to you now go to the account ending in {last4}.',
      sms: 'Payout account added. Payments to you now go to the account ending in {last4}.',
      variants: {
        changed: {
          title: 'Payout account changed',
          sms: 'Payout account changed. Payments to you now go to the account ending in {last4}.',
        },
      },
    },
  },
);
