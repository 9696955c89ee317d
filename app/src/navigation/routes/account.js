import { SignInScreen } from '../../screens/account/SignInScreen';
import { deferred } from '../deferred';

export const accountRoutes = [
  { name: 'SignIn', component: SignInScreen, path: 'sign-in', audience: 'visitor' },
  {
    name: 'LookAround',
    component: deferred('CityPickerScreen'),
    path: 'look-around',
    audience: 'visitor',
  },
  {
    name: 'Welcome',
    component: deferred('CityPickerScreen'),
    path: 'welcome',
    audience: 'newcomer',
  },
  { name: 'Profile', component: deferred('ProfileScreen'), path: 'profile', tab: { icon: 'user' } },
  { name: 'CityPicker', component: deferred('CityPickerScreen'), path: 'city', audience: 'guest' },
  { name: 'Settings', component: deferred('SettingsScreen'), path: 'settings' },
  { name: 'Devices', component: deferred('DevicesScreen'), path: 'devices' },
  { name: 'DeleteAccount', component: deferred('DeleteAccountScreen'), path: 'delete-account' },
  { name: 'Terms', component: deferred('LegalScreen'), path: 'terms', audience: 'anyone' },
  { name: 'Privacy', component: deferred('LegalScreen'), path: 'privacy', audience: 'anyone' },
];
