import { eq } from 'drizzle-orm';
import { requestQueue } from '../staff/request-queue.js';
import { bookings } from './tables.js';

const { find, list, count } = requestQueue(bookings, 'booking');

const queueNamed = (name) => ({
  list: (services, query) => list(services, query, eq(bookings.queue, name)),
  count: (services, query) => count(services, query, eq(bookings.queue, name)),
});

export const QUEUES = { bookings: queueNamed('bookings'), management: queueNamed('management') };

export const findBookingForStaff = find;
