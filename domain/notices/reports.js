import { noticeKinds } from './entries.js';
import { ownListingsIn } from './listings.js';
import { LISTING } from './values.js';

export const REPORT_NOTICES = noticeKinds(
  { opens: () => ['Inbox'], values: { listing: LISTING } },
  {
    report_decided: {
      title: 'Thank you for your report',
      variants: {
        dismissed: { body: 'We looked into it and took no action this time.' },
        taken_down: { body: 'We have taken the listing down.' },
        suspended: { body: 'We have suspended the account.' },
      },
    },
    listing_taken_down: {
      opens: ownListingsIn('closed'),
      title: 'Your listing was taken down',
      body: '{listing} is out of search. See why in My listings.',
      sms: 'Your listing was taken down. {listing} is out of search. See why in My listings.',
    },
    account_suspended: {
      title: 'Your account is suspended',
      body: 'Our team found that it broke the terms of use.',
      sms: 'Your account is suspended. Our team found that it broke the terms of use.',
    },
    account_restored: {
      opens: ownListingsIn('closed'),
      title: 'Your account is restored',
      body: 'You can sign in again, and reopen your listings from My listings.',
      sms: 'Your account is restored. You can sign in again, and reopen your listings from My listings.',
    },
  },
);
