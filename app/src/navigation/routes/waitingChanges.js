import { deferred } from '../deferred';

export const waitingChangesRoutes = [
  { name: 'ChangeNumber', component: deferred('ChangeNumberScreen'), path: 'change-number' },
  { name: 'StopChange', component: deferred('StopChangeScreen'), path: 'stop', audience: 'anyone' },
];
