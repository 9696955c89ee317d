import { formatRupeesShort } from '../basics/rupees.js';
import { groupDigits } from '../basics/words.js';

/**
 * A week's figures, from the sums that are stored under these names. Null means not known.
 * @param {Record<string, number>} sums
 */
export function figuresFrom(sums) {
  const sum = (name) => sums[name] ?? 0;
  return {
    liveListings: sums.liveListings ?? null,
    verified: sum('verified'),
    minutesToVerify: sums.verified ? Math.round(sum('verifySeconds') / sums.verified / 60) : null,
    enquiries: sum('enquiries'),
    answered: sum('answered'),
    lettings: sum('lettings'),
    sales: sum('sales'),
    payments: sum('payments'),
    paid: sum('paid'),
    fees: sum('fees'),
    refunds: sum('refunds'),
    feesRefunded: sum('feesRefunded'),
    texts: sum('texts'),
    emptySearches: sum('emptySearches'),
  };
}

export const FIGURE_HEADINGS = {
  liveListings: 'Live listings',
  verified: 'Listings verified',
  minutesToVerify: 'Average minutes to verify',
  enquiries: 'Enquiries',
  answered: 'Enquiries answered',
  lettings: 'Lettings',
  sales: 'Sales',
  payments: 'Payments',
  paid: 'Paid (₹)',
  fees: 'Fees (₹)',
  refunds: 'Refunds',
  feesRefunded: 'Fees refunded (₹)',
  texts: 'Texts sent',
  emptySearches: 'Searches that found nothing',
};

function waitText(minutes) {
  return minutes < 60 ? `${minutes} min` : `${Number((minutes / 60).toFixed(1))} h`;
}

const counted = (name, detail) => ({
  title: FIGURE_HEADINGS[name],
  valueOf: (week) => week[name],
  format: groupDigits,
  detail,
});

/** The desk's charts. Each takes a week's figures. */
export const CHARTS = [
  counted('liveListings', () => 'At the latest count of the week'),
  {
    title: 'Time to verify',
    valueOf: ({ minutesToVerify }) => minutesToVerify,
    format: waitText,
    detail: ({ verified }) => `On average. Listings approved: ${groupDigits(verified)}`,
  },
  {
    title: FIGURE_HEADINGS.answered,
    // An enquiry from before the figures were kept can still be answered.
    valueOf: ({ enquiries, answered }) =>
      enquiries > 0 ? Math.min(100, Math.round((100 * answered) / enquiries)) : null,
    format: (percent) => `${percent}%`,
    detail: ({ enquiries }) => `So far. Enquiries that week: ${groupDigits(enquiries)}`,
  },
  counted('lettings', ({ sales }) => `Marked rented. Marked sold: ${groupDigits(sales)}`),
  counted('payments', ({ paid }) => `${formatRupeesShort(paid)} in all`),
  {
    title: 'Fees',
    valueOf: ({ fees }) => fees,
    format: formatRupeesShort,
    detail: ({ feesRefunded }) => `Before ${formatRupeesShort(feesRefunded)} refunded`,
  },
  { ...counted('texts', () => 'Sign-in codes included'), isForAllCities: true },
  counted('emptySearches', () => 'By members and guests'),
];
