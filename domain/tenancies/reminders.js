import { addDays, fromIst, istDate } from '../basics/time.js';
import { renewalOpensOn } from './ending.js';
import { latestOf, periodsOf } from './schedule.js';

const SENT_AT = '09:00';
const DAYS_FROM_DUE_DATE = { rent_due_soon: -3, rent_due: 0, rent_overdue: 1 };

/** The reminders that the tenancy's months could bring, in order. Paid ones are skipped on the day. */
function calendarOf(tenancy, now) {
  const ofRent = periodsOf(tenancy, istDate(now))
    .filter(({ dueDate }) => dueDate >= istDate(tenancy.createdAt))
    .flatMap(({ month, dueDate }) =>
      Object.entries(DAYS_FROM_DUE_DATE).map(([kind, days]) => ({
        kind,
        month,
        dueDate,
        at: fromIst(addDays(dueDate, days), SENT_AT),
      })),
    );
  const renewalDay = latestOf(renewalOpensOn(tenancy), tenancy.startDate);
  const ofRenewal = { kind: 'tenancy_expiring', at: fromIst(renewalDay, SENT_AT) };
  return [...ofRent, ofRenewal].sort((a, b) => a.at - b.at);
}

export const nextReminderAt = (tenancy, now) =>
  (!tenancy.isOffer && calendarOf(tenancy, now).find(({ at }) => at > now)?.at) || null;

/** Those from `remindAt` until now. After a pause, only the latest for a month is still true. */
export function remindersDue(tenancy, now) {
  const due = calendarOf(tenancy, now).filter(({ at }) => at >= tenancy.remindAt && at <= now);
  return [...new Map(due.map((reminder) => [reminder.month, reminder])).values()];
}
