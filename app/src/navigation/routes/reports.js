import { deferred } from '../deferred';

export const reportsRoutes = [
  {
    name: 'Report',
    component: deferred('ReportScreen'),
    path: 'staff/reports/:id',
    audience: 'staff',
  },
  {
    name: 'AllReports',
    component: deferred('AllReportsScreen'),
    path: 'staff/reports',
    audience: 'staff',
  },
  {
    name: 'ListingStanding',
    component: deferred('ListingStandingScreen'),
    path: 'staff/listings/:id/standing',
    audience: 'staff',
  },
  {
    name: 'Suspensions',
    component: deferred('SuspensionsScreen'),
    path: 'staff/suspensions',
    audience: 'staff',
  },
];
