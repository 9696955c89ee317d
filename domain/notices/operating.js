import { noticeKinds } from './entries.js';
import { DIGITS } from './values.js';

/** For staff, about the installation itself. */
export const OPERATING_NOTICES = noticeKinds(
  { topic: 'security', values: { sent: DIGITS, limit: DIGITS } },
  {
    sms_budget: {
      ownPage: {
        text: 'Near the limit, new numbers get no sign-in codes and alerts wait until morning. The rest is kept for security texts and returning users. Tell whoever runs the server: they can raise SMS_DAILY_LIMIT if the demand is real. The count starts again at midnight.',
        next: 'Go to Home',
        opens: ['Tabs', { screen: 'Home' }],
      },
      body: '{sent} of today’s {limit} texts have been sent.',
      variants: {
        low: {
          title: 'The SMS budget is running low',
          sms: "The SMS budget is running low: {sent} of today's {limit} texts have been sent.",
        },
        reserve: {
          title: 'The SMS budget is down to its reserve',
          sms: "The SMS budget is down to its reserve: {sent} of today's {limit} texts have been sent. New numbers cannot sign in.",
        },
      },
    },
  },
);
