import { deferred } from '../deferred';

export const homeRoutes = [
  {
    name: 'Home',
    component: deferred('HomeScreen'),
    path: '',
    audience: 'guest',
    tab: { icon: 'home' },
  },
];
