import { SIGN_IN } from '../accounts/accounts.js';
import { DORMANCY } from '../accounts/dormancy.js';
import { WAIT_HOURS } from '../accounts/waiting-changes.js';
import { TIME_TO_DELIVER } from '../agreements/rules.js';
import { formatRupees } from '../basics/rupees.js';
import { HOUR, MINUTE, SECOND } from '../basics/time.js';
import { QUOTE_HOURS } from '../bookings/lifecycle.js';
import { FRESHNESS } from '../listings/freshness.js';
import { VERIFICATION_TARGET_HOURS } from '../listings/lifecycle.js';
import { CASHBACK_CAP, CASHBACK_PERCENT, FEE_PERCENT } from '../payments/pricing.js';

const SIGNING_IN = {
  title: 'Signing in',
  answers: {
    'My code has not come': `Check the number, and that your phone has a signal. You can ask again after ${SIGN_IN.resendAfter / SECOND} seconds, up to ${SIGN_IN.codesPerHour} times an hour. A code works for ${SIGN_IN.codeLifetime / MINUTE} minutes. Tell it to nobody: our team never asks for one.`,
    'I have lost my number': `If any phone or browser is still signed in, open Settings there and choose Change number. Your account moves after ${WAIT_HOURS} hours. If none is, ask your carrier for a new SIM with the same number, or write to us.`,
    'Someone moved my account to another number': `Write to us at once, with the number that it had. For ${DORMANCY.contestableDays} days after a move, our team can check that the account is yours and give it back.`,
    'My account is suspended':
      'We suspend an account for brokering, scams, false details or abuse. If we have got it wrong, write to us with your number and what happened, and our team will look again.',
  },
};

const OTHER_TOPICS = [
  {
    title: 'Finding a home',
    answers: {
      'Do I pay any brokerage?':
        'No. Searching, contacting an owner and posting are all free. If someone asks for brokerage, report them from the listing or your conversation.',
      'Has Chaabi visited the property?':
        'No. Our team reviews a listing’s details and photos before it goes live, but does not visit it or check its title. See the property and its papers before you pay, and never pay for a visit.',
      'I think I have been cheated':
        'Send no more money. Call your bank and the cybercrime helpline 1930 now. Then report the listing from the foot of its page, so that we can warn others.',
    },
  },
  {
    title: 'Paying',
    answers: {
      'What does paying by card cost?': `The fee is ${FEE_PERCENT}%, and you see it before you pay. You get ${CASHBACK_PERCENT}% back, up to ${formatRupees(CASHBACK_CAP)} a payment, to spend on later fees.`,
      'My payment says Checking or Processing':
        'Do not pay again. We keep asking the bank and never charge you twice for it. The receipt changes as soon as we hear. If a bank takes money for a payment that has failed, we return it to your card.',
      'Can I get a payment back?':
        'A payment goes straight to the person you named, and we do not hold it, so ask them first. If that fails, open its receipt and choose Get help with this payment.',
    },
  },
  {
    title: 'Letting or selling',
    answers: {
      'When will my listing go live?': `We aim to review it within ${VERIFICATION_TARGET_HOURS} hours. If we send it back, My listings says what to change.`,
      'Why has my listing closed?': `A listing closes ${FRESHNESS.closeAfterDays} days after it was last approved or confirmed. We first ask whether it is still available, on day ${FRESHNESS.askAfterDays}. You can bring it back from My listings, which also gives any other reason.`,
    },
  },
  {
    title: 'Agreements and services',
    answers: {
      'When will my agreement be ready?': `We aim to send it within ${TIME_TO_DELIVER / HOUR} hours, and it is free. You then stamp, sign and register it yourself.`,
      'My agreement has a mistake':
        'Do not sign it. Open it under Agreements and choose Ask for a correction. We correct the details and send you a new PDF.',
      'How do I cancel a booking?': `Open it under Service bookings. Until you accept a quote, which lasts ${QUOTE_HOURS} hours, you can cancel at once for free. After that, ask to cancel and our team will answer.`,
    },
  },
];

/** Short answers by topic. Whoever is not in their account most likely came about that. */
export const topicsFor = ({ isMember }) =>
  isMember ? [...OTHER_TOPICS, SIGNING_IN] : [SIGNING_IN, ...OTHER_TOPICS];
