import { noticeKinds } from './entries.js';
import { DIGITS, TEXT } from './values.js';

export const PAYEE_NOTICES = noticeKinds(
  {
    topic: 'tenancies',
    values: { name: TEXT, last4: DIGITS, reason: TEXT },
    opens: ({ payeeId }) => ['Pay', { payeeId }],
  },
  {
    payee_ready: {
      title: 'You can pay your new payee',
      body: 'The bank has checked {name}. Nothing has been paid yet.',
      sms: 'The bank has checked your payee, {name}. You can pay them now.',
    },
    payee_refused: {
      title: 'A payee was refused',
      body: 'You cannot pay {name} with the details that you gave. The reason: {reason}',
      sms: 'The bank refused your payee, {name}. Nothing was paid.',
    },
    payout_account_ready: {
      topic: 'security',
      opens: () => ['Payouts'],
      title: 'You can be paid now',
      body: 'The bank has checked the account ending in {last4}. Payments to you go to it.',
      sms: 'The bank has checked your account ending in {last4}. You can be paid now.',
    },
    payout_account_refused: {
      topic: 'security',
      opens: () => ['Payouts'],
      title: 'Your payout account was refused',
      body: 'Nobody can pay the account ending in {last4}, so add it again or give another. The reason: {reason}',
      sms: 'The bank refused your payout account ending in {last4}. Add another under Get paid.',
    },
    rent_account_ready: {
      opens: ({ tenancyId, listingId }) =>
        tenancyId ? ['Tenancy', { id: tenancyId }] : ['Pay', { listingId, category: 'rent' }],
      title: 'You can pay your rent by card',
      body: 'The bank has checked the payout account of {person}, which ends in {last4}.',
    },
  },
);
