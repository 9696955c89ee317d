import { deferred } from '../deferred';

export const bookingsRoutes = [
  { name: 'Services', component: deferred('ServicesScreen'), path: 'services' },
  { name: 'BookService', component: deferred('BookServiceScreen'), path: 'services/:category' },
  { name: 'Booking', component: deferred('BookingScreen'), path: 'bookings/:id' },
  { name: 'Addresses', component: deferred('AddressesScreen'), path: 'addresses' },
  { name: 'Address', component: deferred('AddressScreen'), path: 'addresses/edit' },
];
