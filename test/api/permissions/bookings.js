import { QUOTE, REASON, bookingIn, bookingRequest } from '../../support/bookings.js';
import { ownerAndStaff, ownerOnly, signedIn, staffOnly } from '../../support/permission-rows.js';

const onBooking = (route, expect, status = 'requested', bodyFor = () => undefined) => ({
  route,
  expect,
  async prepare({ owner, staff }) {
    const booking = await bookingIn(status, { customer: owner, staff });
    const path = route.split(' ')[1].replace(':id', booking.id);
    return { path, body: await bodyFor(booking, owner) };
  },
});

export default [
  {
    route: 'POST /bookings',
    expect: signedIn(201),
    prepare: async ({ owner }) => ({ body: await bookingRequest(owner) }),
  },
  { route: 'GET /bookings', expect: signedIn() },
  onBooking('GET /bookings/:id', ownerAndStaff()),
  onBooking('POST /bookings/:id/accept', ownerOnly(), 'quoted', ({ version }) => ({ version })),
  onBooking('POST /bookings/:id/decline', ownerOnly(), 'quoted'),
  onBooking('POST /bookings/:id/cancel', ownerOnly()),
  onBooking('POST /bookings/:id/request-cancellation', ownerOnly(), 'confirmed', () => REASON),
  { route: 'GET /staff/bookings', expect: staffOnly() },
  { route: 'GET /staff/management', expect: staffOnly() },
  onBooking('GET /staff/bookings/:id', staffOnly()),
  onBooking('GET /staff/bookings/:id/providers', staffOnly()),
  onBooking('POST /staff/bookings/:id/assign', staffOnly(), 'requested', () => ({
    providerName: QUOTE.providerName,
  })),
  onBooking('POST /staff/bookings/:id/quote', staffOnly(), 'requested', () => QUOTE),
  onBooking('POST /staff/bookings/:id/start', staffOnly(), 'confirmed'),
  onBooking('POST /staff/bookings/:id/complete', staffOnly(), 'in_progress'),
  onBooking('POST /staff/bookings/:id/cancel', staffOnly(), 'confirmed', () => REASON),
  onBooking('POST /staff/bookings/:id/keep', staffOnly(), 'confirmed', async ({ id }, owner) => {
    await owner.post(`/bookings/${id}/request-cancellation`, REASON);
    return REASON;
  }),
];
