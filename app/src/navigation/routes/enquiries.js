import { EnquiriesBadge } from '../../components/enquiries/EnquiriesBadge';
import { EnquiriesScreen } from '../../screens/enquiries/EnquiriesScreen';
import { ThreadScreen } from '../../screens/enquiries/ThreadScreen';

export const enquiriesRoutes = [
  {
    name: 'Enquiries',
    component: EnquiriesScreen,
    path: 'enquiries',
    tab: { icon: 'message-circle', Badge: EnquiriesBadge },
  },
  { name: 'Thread', component: ThreadScreen, path: 'enquiries/:id' },
];
