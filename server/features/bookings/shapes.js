import * as z from 'zod';
import { CATEGORIES } from '#domain/bookings/categories.js';
import { BOOKING_LIFECYCLE } from '#domain/bookings/lifecycle.js';
import { placeShape } from '../addresses/place.js';
import { STAFF_VIEW_FIELDS } from '../staff/request-queue.js';

const words = z.string().nullable();
const moment = z.date().nullable();

export const bookingShape = placeShape.extend({
  userId: z.string(),
  listingId: words,
  category: z.enum(Object.keys(CATEGORIES)),
  status: z.enum(Object.keys(BOOKING_LIFECYCLE.states)),
  version: z.int(),
  slotStart: z.date(),
  notes: z.string(),
  budget: z.int().nullable(),
  rooms: z.array(z.string()).nullable(),
  providerName: words,
  providerPhone: words,
  quote: z.int().nullable(),
  quoteExpiresAt: moment,
  quoteOutcome: z.enum(['declined', 'expired']).nullable(),
  cancelRequestedAt: moment,
  cancelReason: words,
  keepReason: words,
  createdAt: z.date(),
  quotedAt: moment,
  confirmedAt: moment,
  startedAt: moment,
  completedAt: moment,
  cancelledAt: moment,
});

export const staffBookingShape = bookingShape.extend(STAFF_VIEW_FIELDS);

/** The customer gets the provider's number once they have accepted the quote. */
export const forCustomer = (booking) => ({
  ...booking,
  providerPhone: booking.confirmedAt && booking.providerPhone,
});
