import { deferred } from '../deferred';

export const inboxRoutes = [
  { name: 'Inbox', component: deferred('InboxScreen'), path: 'inbox' },
  { name: 'Notice', component: deferred('NoticeScreen'), path: 'inbox/:id' },
  { name: 'LinkedNotice', component: deferred('LinkedNoticeScreen'), path: 'n' },
];
