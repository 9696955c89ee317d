import { DELETED_ACCOUNT } from '#domain/accounts/accounts.js';
import { UNNAMED } from '#domain/accounts/names.js';
import { addDays, formatDate, istDate } from '#domain/basics/time.js';

export const partyName = ({ name, isDeleted }) => (isDeleted ? DELETED_ACCOUNT : (name ?? UNNAMED));

/** An instant's day in India, as "Today", "Tomorrow", "Yesterday", "3 Feb" or, in another year, "3 Feb 2026". */
export function dayLabel(instant, now) {
  const [day, today] = [istDate(instant), istDate(now)];
  if (day === today) return 'Today';
  if (day === addDays(today, 1)) return 'Tomorrow';
  if (day === addDays(today, -1)) return 'Yesterday';
  return formatDate(day).replace(` ${today.slice(0, 4)}`, '');
}
