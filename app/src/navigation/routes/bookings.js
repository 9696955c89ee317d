import { AddressesScreen } from '../../screens/addresses/AddressesScreen';
import { AddressScreen } from '../../screens/addresses/AddressScreen';
import { BookingScreen } from '../../screens/bookings/BookingScreen';
import { BookServiceScreen } from '../../screens/bookings/BookServiceScreen';
import { ServicesScreen } from '../../screens/bookings/ServicesScreen';

export const bookingsRoutes = [
  { name: 'Services', component: ServicesScreen, path: 'services' },
  { name: 'BookService', component: BookServiceScreen, path: 'services/:category' },
  { name: 'Booking', component: BookingScreen, path: 'bookings/:id' },
  { name: 'Addresses', component: AddressesScreen, path: 'addresses' },
  { name: 'Address', component: AddressScreen, path: 'addresses/edit' },
];
