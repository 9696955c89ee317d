/** What staff are warned of when they verify a listing. A flag decides nothing. */
export const FLAGS = {
  taken_down: 'Taken down before',
  reported: 'Reported',
  owner_taken_down: 'Owner had one taken down',
  reused_photo: 'Reused photo',
  low_price: 'Low price',
  many_listings: 'Many listings',
  suspect_text: 'Phone or brokerage',
  unfair_condition: 'Religion, caste or diet',
};

/** Live and pending listings of one owner. The count is exact up to `countedUpTo`. */
export const OWNER_LISTINGS = { usualAtMost: 5, countedUpTo: 100 };

// Shares of the market view's middle figure.
const LOW = { outsideBand: 0.7, inAnyBand: 0.5 };

/** @param {import('../estimates/market.js').Market} market */
export const isFarBelow = (price, { low, mid }) =>
  price <= mid * LOW.inAnyBand || (price < low && price < mid * LOW.outsideBand);
