import { deferred } from '../deferred';

export const shortlistRoutes = [
  {
    name: 'Shortlist',
    component: deferred('ShortlistScreen'),
    path: 'shortlist',
    tab: { icon: 'heart' },
  },
  { name: 'Compare', component: deferred('CompareScreen'), path: 'compare', audience: 'guest' },
];
