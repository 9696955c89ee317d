import { noticeKinds } from './entries.js';
import { DIGITS, EXACT, INSTANT, TEXT } from './values.js';

const values = { last4: DIGITS, dueAt: INSTANT, link: EXACT, reason: TEXT };

const PAYOUT_NOTICES = noticeKinds(
  { topic: 'security', values, opens: () => ['Payouts'] },
  {
    payout_account_set: {
      title: 'Payout account added',
      body: 'Payments to you now go to the account ending in {last4}.',
      sms: 'Payout account added. Payments to you now go to the account ending in {last4}.',
      variants: {
        pending: {
          body: 'Payments to you will go to the account ending in {last4} once the bank has checked it.',
          sms: 'Payout account added. Payments will go to the account ending in {last4} once the bank has checked it.',
        },
        changed: {
          title: 'Payout account changed',
          sms: 'Payout account changed. Payments to you now go to the account ending in {last4}.',
        },
      },
    },
    payout_account_waiting: {
      title: 'A new payout account is waiting',
      body: 'Payments to you will go to the account ending in {last4} from {dueAt}. If you did not ask for this, stop it now.',
      sms: 'Payments to you will go to the account ending in {last4} from {dueAt}. Not you? Open Chaabi and tap Stop this change on Home.',
      linksTo: null,
      variants: {
        with_link: {
          sms: 'Payments to you will go to the account ending in {last4} from {dueAt}. Not you? Stop it: {link}',
        },
      },
    },
    payout_account_stopped: {
      title: 'New payout account stopped',
      body: 'Payments to you will not go to the account ending in {last4}.',
      sms: 'The change was stopped. Payments to you will not go to the account ending in {last4}.',
      variants: {
        with_reason: {
          body: 'Payments to you will not go to the account ending in {last4}. Our reason: {reason}',
        },
      },
    },
    rent_account_changed: {
      opens: ({ tenancyId, listingId }) =>
        tenancyId ? ['Tenancy', { id: tenancyId }] : ['Pay', { listingId, category: 'rent' }],
      title: 'Your landlord’s account has changed',
      body: 'Rent for {person} now goes to the account ending in {last4}. Check it with them before you pay.',
      sms: 'The payout account of your landlord, {person}, now ends in {last4}. Check it with them before you pay rent.',
      variants: {
        waiting: {
          title: 'Your landlord’s account may change',
          body: 'From {dueAt}, rent for {person} is due to go to the account ending in {last4}. We will ask you to confirm it before you pay.',
          sms: 'We have been asked to change the payout account of your landlord, {person}, from {dueAt}. Check that they know of it.',
        },
        stopped: {
          title: 'Your landlord’s account is not changing',
          body: 'The change was stopped. Send no rent for {person} to the account ending in {last4}.',
          sms: null,
        },
      },
    },
    payouts_paused: {
      title: 'Payments to you are paused',
      body: 'Nobody can pay the account ending in {last4} through Chaabi until you resume payments.',
      sms: 'Payments to the account ending in {last4} are paused. Check that account under Get paid.',
    },
  },
);

const NUMBER_NOTICES = noticeKinds(
  { topic: 'security', values, opens: () => ['ChangeNumber'] },
  {
    number_changed: {
      title: 'Your number has changed',
      body: 'You now sign in with the number ending in {last4}.',
      sms: 'Your account has moved to this number. Sign in with it from now on.',
      variants: {
        to_former: {
          sms: 'Your account has moved from this number to the one ending in {last4}.',
          linksTo: null,
        },
      },
    },
    number_waiting: {
      title: 'A new number is waiting',
      body: 'Your account will move to the number ending in {last4} on {dueAt}. If you did not ask for this, stop it now.',
      sms: 'Your account will move to the number ending in {last4} on {dueAt}. Not you? Open Chaabi and tap Stop this change on Home.',
      linksTo: null,
      variants: {
        with_link: {
          sms: 'Your account will move to the number ending in {last4} on {dueAt}. Not you? Stop it: {link}',
        },
      },
    },
    number_stopped: {
      title: 'New number stopped',
      body: 'Your account will not move to the number ending in {last4}.',
      sms: 'The change was stopped. Your account will not move to the number ending in {last4}.',
      variants: {
        with_reason: {
          body: 'Your account will not move to the number ending in {last4}. Our reason: {reason}',
        },
      },
    },
  },
);

export const ACCOUNT_NOTICES = { ...PAYOUT_NOTICES, ...NUMBER_NOTICES };
