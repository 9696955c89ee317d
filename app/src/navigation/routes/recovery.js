import { deferred } from '../deferred';

export const recoveryRoutes = [
  {
    name: 'Recovery',
    component: deferred('RecoveryScreen'),
    path: 'staff/recoveries/:id',
    audience: 'staff',
  },
  {
    name: 'StaffNumber',
    component: deferred('NumberScreen'),
    path: 'staff/numbers',
    audience: 'staff',
  },
];
