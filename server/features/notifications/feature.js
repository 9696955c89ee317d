import { HOUR, SECOND } from '#domain/basics/time.js';
import { belongings, purgeOldNotifications } from './inbox.js';
import { notificationRoutes } from './routes.js';
import { sendSmsCopies } from './sms-copies.js';

export default {
  routes: [notificationRoutes],
  sweeps: [
    { name: 'purge old notifications', everyMs: HOUR, run: purgeOldNotifications },
    { name: 'send SMS copies', everyMs: SECOND, run: sendSmsCopies, last: true },
  ],
  belongings,
};
