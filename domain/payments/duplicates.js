import { formatRupees } from '../basics/rupees.js';
import { formatAge, formatMonth } from '../basics/time.js';

/** Why a payment looks like a repeat. Two months' rent looks so too, until the months are named. */
export function duplicateWarning(earlier, { amount, month }, now) {
  const [sum, age] = [formatRupees(amount), formatAge(earlier.createdAt, now)];
  const sent = earlier.month
    ? `You sent ${sum} to this payee ${age}, as rent for ${formatMonth(earlier.month)}.`
    : `You sent ${sum} to this payee ${age}.`;
  const sentences = [sent];
  if (earlier.canContinue) sentences.push('It is not finished: you can continue it from History.');
  if (month && month === earlier.month) sentences.push('This one is for the same month.');
  else if (month) sentences.push(`This one is rent for ${formatMonth(month)}.`);
  return sentences.join(' ');
}
