import { formatRupees } from '../basics/rupees.js';
import { formatAge, formatMonth } from '../basics/time.js';

/** Why a payment looks like a repeat. Two months' rent looks so too, until the months are named. */
export function duplicateWarning(earlier, { amount, month }, now) {
  const [sum, age] = [formatRupees(amount), formatAge(earlier.createdAt, now)];
  const sent = earlier.month
    ? `You sent ${sum} to this payee ${age}, as rent for ${formatMonth(earlier.month)}.`
    : `You sent ${sum} to this payee ${age}.`;
  if (!month) return sent;
  return month === earlier.month
    ? `${sent} This one is for the same month.`
    : `${sent} This one is rent for ${formatMonth(month)}.`;
}
