import { NumberScreen } from '../../screens/recovery/NumberScreen';
import { RecoveryScreen } from '../../screens/recovery/RecoveryScreen';

export const recoveryRoutes = [
  { name: 'Recovery', component: RecoveryScreen, path: 'staff/recoveries/:id', audience: 'staff' },
  { name: 'StaffNumber', component: NumberScreen, path: 'staff/numbers', audience: 'staff' },
];
