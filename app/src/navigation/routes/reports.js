import { AllReportsScreen } from '../../screens/reports/AllReportsScreen';
import { ListingStandingScreen } from '../../screens/reports/ListingStandingScreen';
import { ReportScreen } from '../../screens/reports/ReportScreen';
import { SuspensionsScreen } from '../../screens/reports/SuspensionsScreen';

export const reportsRoutes = [
  { name: 'Report', component: ReportScreen, path: 'staff/reports/:id', audience: 'staff' },
  { name: 'AllReports', component: AllReportsScreen, path: 'staff/reports', audience: 'staff' },
  {
    name: 'ListingStanding',
    component: ListingStandingScreen,
    path: 'staff/listings/:id/standing',
    audience: 'staff',
  },
  {
    name: 'Suspensions',
    component: SuspensionsScreen,
    path: 'staff/suspensions',
    audience: 'staff',
  },
];
