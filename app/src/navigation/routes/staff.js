import { ActivityScreen } from '../../screens/staff/ActivityScreen';
import { ProviderScreen } from '../../screens/staff/ProviderScreen';
import { ProvidersScreen } from '../../screens/staff/ProvidersScreen';
import { StaffBookingScreen } from '../../screens/staff/StaffBookingScreen';
import { StaffDeskScreen } from '../../screens/staff/StaffDeskScreen';
import { StaffLoanScreen } from '../../screens/staff/StaffLoanScreen';

export const staffRoutes = [
  { name: 'StaffDesk', component: StaffDeskScreen, path: 'staff' },
  { name: 'StaffActivity', component: ActivityScreen, path: 'staff/activity' },
  { name: 'StaffBooking', component: StaffBookingScreen, path: 'staff/bookings/:id' },
  { name: 'StaffLoan', component: StaffLoanScreen, path: 'staff/loans/:id' },
  { name: 'Providers', component: ProvidersScreen, path: 'staff/providers' },
  { name: 'Provider', component: ProviderScreen, path: 'staff/providers/edit' },
].map((route) => ({ ...route, audience: 'staff' }));
