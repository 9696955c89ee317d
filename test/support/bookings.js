import { addDays, fromIst, istDate } from '#domain/basics/time.js';
import { findLocality } from '#domain/localities.js';

export function placeIn(locality = 'Whitefield', cityId = 'bangalore') {
  const { lat, lng } = findLocality(cityId, locality);
  return { cityId, locality, address: '12, 3rd Cross', lat, lng };
}

export const QUOTE = { providerName: 'Provider 1', quote: 850 };
export const REASON = { reason: 'Plans have changed' };
export const LOAN = { income: 90_000, amount: 40_00_000, consent: true };

export const providerIn = (locality, fields) => ({
  name: `Plumbers of ${locality}`,
  trades: ['plumber'],
  ...placeIn(locality, fields?.cityId),
  ...fields,
});

/** A time in India, some days after the server's today. */
export async function slotIn(client, days, time = '10:00') {
  const { now } = await client.get('/health');
  return fromIst(addDays(istDate(now), days), time).toISOString();
}

/** A plumber's visit ten days from now, with only the fields that every client must send. */
export async function bookingRequest(client, fields) {
  const { address, lat, lng } = placeIn();
  const slotStart = await slotIn(client, 10);
  return { category: 'plumber', address, lat, lng, slotStart, notes: 'A tap drips', ...fields };
}

export const book = async (customer, fields) =>
  customer.post('/bookings', await bookingRequest(customer, fields));

const WAY_TO = {
  quoted: ['requested', ({ staff }, { id }) => staff.post(`/staff/bookings/${id}/quote`, QUOTE)],
  confirmed: [
    'quoted',
    ({ customer }, { id, version }) => customer.post(`/bookings/${id}/accept`, { version }),
  ],
  in_progress: ['confirmed', ({ staff }, { id }) => staff.post(`/staff/bookings/${id}/start`)],
  completed: ['in_progress', ({ staff }, { id }) => staff.post(`/staff/bookings/${id}/complete`)],
  cancelled: ['requested', ({ customer }, { id }) => customer.post(`/bookings/${id}/cancel`)],
};

/** @param {{ customer: object, staff: object }} cast */
export async function bookingIn(status, cast, fields) {
  if (status === 'requested') return book(cast.customer, fields);
  const [previous, step] = WAY_TO[status];
  return step(cast, await bookingIn(previous, cast, fields));
}
