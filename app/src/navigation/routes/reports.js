import { ReportScreen } from '../../screens/reports/ReportScreen';
import { SuspensionsScreen } from '../../screens/reports/SuspensionsScreen';

export const reportsRoutes = [
  { name: 'Report', component: ReportScreen, path: 'staff/reports/:id', audience: 'staff' },
  {
    name: 'Suspensions',
    component: SuspensionsScreen,
    path: 'staff/suspensions',
    audience: 'staff',
  },
];
