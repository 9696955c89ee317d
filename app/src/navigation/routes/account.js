import { CityPickerScreen } from '../../screens/account/CityPickerScreen';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { DevicesScreen } from '../../screens/account/DevicesScreen';
import { LegalScreen } from '../../screens/account/LegalScreen';
import { ProfileScreen } from '../../screens/account/ProfileScreen';
import { SettingsScreen } from '../../screens/account/SettingsScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';

export const accountRoutes = [
  { name: 'SignIn', component: SignInScreen, path: 'sign-in', audience: 'visitor' },
  { name: 'Welcome', component: CityPickerScreen, path: 'welcome', audience: 'newcomer' },
  { name: 'Profile', component: ProfileScreen, path: 'profile', tab: { icon: 'user' } },
  { name: 'CityPicker', component: CityPickerScreen, path: 'city' },
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  { name: 'Devices', component: DevicesScreen, path: 'devices' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'delete-account' },
  { name: 'Terms', component: LegalScreen, path: 'terms', audience: 'anyone' },
  { name: 'Privacy', component: LegalScreen, path: 'privacy', audience: 'anyone' },
];
