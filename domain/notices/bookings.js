import { CATEGORIES } from '../bookings/categories.js';
import { noticeKinds, pageOf } from './entries.js';
import { INSTANT, RUPEES } from './values.js';

export const BOOKING_NOTICES = noticeKinds(
  {
    topic: 'services',
    opens: pageOf('Booking', 'bookingId'),
    values: {
      service: { say: (category) => CATEGORIES[category].name },
      appointment: { say: (category) => CATEGORIES[category].slotName },
      slotStart: INSTANT,
      quote: RUPEES,
      quoteExpiresAt: INSTANT,
    },
  },
  {
    booking_requested: {
      title: '{service}: request received',
      body: '{appointment} on {slotStart}. A quote comes next.',
    },
    booking_assigned: {
      title: '{service}: provider assigned',
      body: 'Open the booking to see who it is.',
    },
    booking_provider_updated: {
      title: '{service}: the provider’s details have changed',
      body: 'Open the booking for their name and number.',
    },
    booking_quoted: {
      title: '{service}: your quote is {quote}',
      body: 'Accept or decline it by {quoteExpiresAt}.',
      sms: 'Your quote for {service} is {quote}. Accept or decline it by {quoteExpiresAt}.',
    },
    booking_confirmed: {
      title: '{service}: confirmed',
      body: '{appointment} on {slotStart}. Pay the provider directly.',
      variants: {
        after_meeting: { body: 'Agree a starting day with the provider, and pay them directly.' },
      },
    },
    booking_quote_declined: {
      title: '{service}: quote declined',
      body: 'We will look for another.',
    },
    booking_quote_expired: {
      title: '{service}: quote expired',
      body: 'We will send you a fresh one.',
    },
    booking_cancelled: {
      title: '{service}: cancelled',
      body: 'There is nothing to pay.',
      variants: { by_staff: { body: 'Open the booking to see why.' } },
    },
    booking_cancellation_requested: {
      title: '{service}: cancellation requested',
      body: 'We will check with the provider and tell you.',
    },
    booking_kept: { title: '{service}: we could not cancel', body: 'Open the booking to see why.' },
    booking_started: {
      title: '{service}: work has started',
      body: 'We will tell you when it is complete.',
    },
    booking_completed: {
      title: '{service}: completed',
      body: 'The agreed price is {quote}, paid directly to the provider.',
    },
    // For the staff member who arranged the provider.
    customer_decided: {
      opens: pageOf('StaffBooking', 'bookingId'),
      body: '{appointment} on {slotStart}. Let the provider know.',
      variants: {
        accepted: { title: '{service}: the customer accepted your quote' },
        accepted_after_meeting: {
          title: '{service}: the customer accepted your quote',
          body: 'Ask the provider to agree a starting day with them.',
        },
        declined: { title: '{service}: the customer declined your quote' },
        cancelled: { title: '{service}: the customer cancelled' },
        asks_to_cancel: { title: '{service}: the customer asks to cancel' },
      },
    },
  },
);
