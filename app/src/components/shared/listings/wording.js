import { formatRupees } from '#domain/basics/rupees.js';
import { formatDate, istDate } from '#domain/basics/time.js';

export const availabilityText = ({ availableFrom }, now) =>
  availableFrom && availableFrom > istDate(now) ? `From ${formatDate(availableFrom)}` : 'Now';

export const chargeText = (amount) =>
  Number.isInteger(amount) ? formatRupees(amount) : 'Not stated';

/** One of `rentingCosts`' totals. */
export const totalText = ({ amount, isExact }) =>
  `${isExact ? '' : 'From '}${formatRupees(amount)}`;
