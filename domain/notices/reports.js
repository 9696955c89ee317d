import { noticeKinds, pageOf } from './entries.js';
import { ownListingsIn } from './listings.js';
import { LISTING } from './values.js';

export const REPORT_NOTICES = noticeKinds(
  { topic: 'listings', values: { listing: LISTING } },
  {
    report_decided: {
      title: 'Thank you for your report',
      ownPage: {
        text: 'They are not told who reported them. If they trouble you, block them from the menu of your thread.',
        next: 'Search for a home',
        opens: ['Tabs', { screen: 'Search' }],
      },
      variants: {
        dismissed: { body: 'We looked into it and took no action this time.' },
        taken_down: { body: 'We have taken the listing down.' },
        suspended: { body: 'We have suspended the account.' },
        taken_down_and_suspended: {
          body: 'We have taken the listing down and suspended the account.',
        },
      },
    },
    scam_warning: {
      topic: 'scams',
      opens: (notice) =>
        (notice.enquiryId ? pageOf('Thread', 'enquiryId') : pageOf('Receipt', 'paymentId'))(notice),
      title: 'Scam warning: send no money',
      body: 'We took down {listing} as a scam. Send its owner no money, and do not meet them. If you have paid, call your bank and the cybercrime helpline 1930 now.',
      sms: 'We took down {listing} as a scam. Send its owner no money, and do not meet them. If you have paid, call your bank and 1930 now.',
      variants: {
        to_payer: {
          title: 'Scam warning: send no more money',
          body: 'We took down {listing}, which you paid for, as a scam. Send no more money. Call your bank and the cybercrime helpline 1930 now, with this receipt at hand.',
          sms: 'We took down {listing}, which you paid for, as a scam. Send no more money. Call your bank and the cybercrime helpline 1930 now.',
        },
      },
    },
    listing_taken_down: {
      opens: ownListingsIn('closed'),
      title: 'Your listing was taken down',
      body: '{listing} is out of search. See why in My listings.',
      sms: 'Your listing was taken down. {listing} is out of search. See why in My listings.',
    },
    account_suspended: {
      topic: 'security',
      ownPage: {
        text: 'A suspension closes your listings and enquiries. Once it is lifted, you can bring your listings back.',
        next: 'Open My listings',
        opens: ownListingsIn('closed')(),
      },
      title: 'Your account is suspended',
      body: 'Our team found that it broke the terms of use.',
      sms: 'Your account is suspended. Our team found that it broke the terms of use.',
      linksTo: 'terms',
    },
    account_restored: {
      topic: 'security',
      opens: ownListingsIn('closed'),
      title: 'Your account is restored',
      body: 'You can sign in again, and bring your listings back from My listings.',
      sms: 'Your account is restored. You can sign in again, and bring your listings back from My listings.',
    },
  },
);
