import { formatRupees } from '#domain/basics/rupees.js';
import { BOOKING_LIFECYCLE } from '#domain/bookings/lifecycle.js';

/** For `useDecisionSheets`. */
export const changedQuestion = ({ status, providerName, quote, cancelRequestedAt }) => ({
  title: 'This booking has changed since you began',
  message: [
    `Status: ${BOOKING_LIFECYCLE.states[status].label}`,
    providerName && `Provider: ${providerName}`,
    quote && `Price: ${formatRupees(quote)}`,
    cancelRequestedAt && 'Cancellation has been requested.',
  ]
    .filter(Boolean)
    .join('\n'),
});
