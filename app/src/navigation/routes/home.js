import { HomeScreen } from '../../screens/home/HomeScreen';

export const homeRoutes = [
  { name: 'Home', component: HomeScreen, path: '', tab: { icon: 'home' } },
];
