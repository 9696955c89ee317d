import { noticeKinds, pageOf } from './entries.js';

export const RECOVERY_NOTICES = noticeKinds(
  { topic: 'security', values: {} },
  {
    account_given_back: {
      ownPage: { next: 'Open your profile', opens: ['Tabs', { screen: 'Profile' }] },
      title: 'Your account is yours again',
      body: 'Two of our team agreed to give it back. Check your details, listings and payout account.',
      sms: 'We have given your account back. Sign in with this number.',
    },
    recovery_refused: {
      ownPage: { next: 'See signed-in devices', opens: ['Devices'] },
      title: 'A request for your account was refused',
      body: 'Our team could not confirm that it came from you.',
      sms: 'We could not confirm that the account is yours. Sign in to start a new one.',
      // Its reader cannot reach the account that holds this notice.
      linksTo: 'inbox',
    },
    party_set_aside: {
      opens: pageOf('Tenancy', 'tenancyId'),
      title: 'Your landlord’s number has a new holder',
      body: 'The number that {person} used now belongs to someone else. Trust no request for money from it. Rent cannot go to their Chaabi account for now.',
      sms: 'The number of your landlord, {person}, now belongs to someone else. Trust no request for money from it.',
      variants: {
        tenant: {
          title: 'Your tenant’s number has a new holder',
          body: 'The number that {person} used now belongs to someone else. They cannot see the rent book for now.',
          sms: 'The number of your tenant, {person}, now belongs to someone else. Reach them another way.',
        },
      },
    },
    party_given_back: {
      opens: pageOf('Tenancy', 'tenancyId'),
      title: 'Your rent book is shared again',
      body: 'Our team has given {person} their account back.',
    },
    payee_set_aside: {
      opens: () => ['Payments'],
      title: 'An owner’s number has a new holder',
      body: 'The number that {person} used now belongs to someone else. Trust no request for money from it.',
      sms: 'The number of {person}, an owner you paid, now belongs to someone else. Trust no request for money from it.',
    },
  },
);
