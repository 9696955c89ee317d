import { HOUR, MINUTE, SECOND } from '#domain/basics/time.js';
import { belongings, purgeOldNotifications } from './inbox.js';
import { notificationRoutes } from './routes.js';
import { warnStaffOfBudget } from './sms-budget.js';
import { sendSmsCopies } from './sms-copies.js';
import { sendDigests } from './sms-digests.js';

export default {
  routes: [notificationRoutes],
  sweeps: [
    { name: 'purge old notifications', everyMs: HOUR, run: purgeOldNotifications },
    { name: 'warn staff of the SMS budget', everyMs: SECOND, run: warnStaffOfBudget },
    { name: 'send SMS digests', everyMs: MINUTE, run: sendDigests },
    { name: 'send SMS copies', everyMs: SECOND, run: sendSmsCopies, last: true },
  ],
  belongings,
};
