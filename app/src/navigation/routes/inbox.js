import { InboxScreen } from '../../screens/inbox/InboxScreen';
import { LinkedNoticeScreen } from '../../screens/inbox/LinkedNoticeScreen';
import { NoticeScreen } from '../../screens/inbox/NoticeScreen';

export const inboxRoutes = [
  { name: 'Inbox', component: InboxScreen, path: 'inbox' },
  { name: 'Notice', component: NoticeScreen, path: 'inbox/:id' },
  { name: 'LinkedNotice', component: LinkedNoticeScreen, path: 'n' },
];
