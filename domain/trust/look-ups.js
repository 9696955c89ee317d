import * as z from 'zod';
import { AGREEMENT_LIFECYCLE } from '../agreements/lifecycle.js';
import { agreementReference } from '../agreements/rules.js';
import { formatRupees } from '../basics/rupees.js';
import { CATEGORY_NAMES } from '../bookings/categories.js';
import { BOOKING_LIFECYCLE } from '../bookings/lifecycle.js';
import { HELP_LIFECYCLE } from '../help/rules.js';
import { phoneField } from '../input/phone.js';
import { LISTING_LIFECYCLE } from '../listings/lifecycle.js';
import { LOAN_LIFECYCLE } from '../loans/lifecycle.js';
import { PAYMENT_LIFECYCLE } from '../payments/lifecycle.js';
import { REPORT_KINDS, REPORT_STATES } from '../reports/rules.js';

export const LOOK_UP_LIMITS = { perDay: 100, openMinutes: 60 };

export const lookUpSchema = z.strictObject({ phone: phoneField });

const REPORTS = {
  itemKind: 'report',
  states: REPORT_STATES,
  nameOf: ({ reason }) => REPORT_KINDS[reason],
};

/** What a look-up shows of a person, in order. `itemKind` is one of `STAFF_ITEMS`. */
export const PERSON_LISTS = {
  listings: {
    title: 'Listings',
    none: 'No listings',
    itemKind: 'listing',
    states: LISTING_LIFECYCLE.states,
    nameOf: ({ title }) => title,
  },
  agreements: {
    title: 'Agreements',
    none: 'No agreements',
    itemKind: 'agreement',
    states: AGREEMENT_LIFECYCLE.states,
    nameOf: (agreement) => `Agreement ${agreementReference(agreement)}`,
  },
  bookings: {
    title: 'Bookings',
    none: 'No bookings',
    itemKind: 'booking',
    states: BOOKING_LIFECYCLE.states,
    nameOf: ({ category }) => CATEGORY_NAMES[category],
  },
  loans: {
    title: 'Loan requests',
    none: 'No loan requests',
    itemKind: 'loan request',
    states: LOAN_LIFECYCLE.states,
    nameOf: ({ amount }) => `A loan of ${formatRupees(amount)}`,
  },
  payments: {
    title: 'Payments',
    none: 'No payments',
    itemKind: 'payment',
    states: PAYMENT_LIFECYCLE.states,
    nameOf: ({ amount }) => `A payment of ${formatRupees(amount)}`,
  },
  help: {
    title: 'Requests for help',
    none: 'No requests for help',
    itemKind: 'help request',
    states: HELP_LIFECYCLE.states,
    nameOf: ({ opening }) => opening,
  },
  'reports-about': { title: 'Reports about them', none: 'No reports about them', ...REPORTS },
  'reports-by': { title: 'Reports by them', none: 'No reports by them', ...REPORTS },
};
