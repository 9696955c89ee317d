import { InboxScreen } from '../../screens/inbox/InboxScreen';
import { NoticeScreen } from '../../screens/inbox/NoticeScreen';

export const inboxRoutes = [
  { name: 'Inbox', component: InboxScreen, path: 'inbox' },
  { name: 'Notice', component: NoticeScreen, path: 'inbox/:id' },
];
