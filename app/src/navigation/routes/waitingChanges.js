import { ChangeNumberScreen } from '../../screens/account/ChangeNumberScreen';
import { StopChangeScreen } from '../../screens/account/StopChangeScreen';

export const waitingChangesRoutes = [
  { name: 'ChangeNumber', component: ChangeNumberScreen, path: 'change-number' },
  { name: 'StopChange', component: StopChangeScreen, path: 'stop', audience: 'anyone' },
];
