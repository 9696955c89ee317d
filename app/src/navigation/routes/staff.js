import { deferred } from '../deferred';

export const staffRoutes = [
  { name: 'StaffDesk', component: deferred('StaffDeskScreen'), path: 'staff' },
  { name: 'StaffActivity', component: deferred('ActivityScreen'), path: 'staff/activity' },
  { name: 'Figures', component: deferred('FiguresScreen'), path: 'staff/figures' },
  { name: 'StaffBooking', component: deferred('StaffBookingScreen'), path: 'staff/bookings/:id' },
  { name: 'StaffLoan', component: deferred('StaffLoanScreen'), path: 'staff/loans/:id' },
  { name: 'StaffPaper', component: deferred('StaffPaperScreen'), path: 'staff/papers/:id' },
  { name: 'LookUp', component: deferred('LookUpScreen'), path: 'staff/look-up' },
  { name: 'Providers', component: deferred('ProvidersScreen'), path: 'staff/providers' },
  { name: 'Provider', component: deferred('ProviderScreen'), path: 'staff/providers/edit' },
].map((route) => ({ ...route, audience: 'staff' }));
