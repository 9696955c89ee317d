import { CompareScreen } from '../../screens/shortlist/CompareScreen';
import { ShortlistScreen } from '../../screens/shortlist/ShortlistScreen';

export const shortlistRoutes = [
  { name: 'Shortlist', component: ShortlistScreen, path: 'shortlist', tab: { icon: 'heart' } },
  { name: 'Compare', component: CompareScreen, path: 'compare' },
];
