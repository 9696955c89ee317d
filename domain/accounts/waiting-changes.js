import { HOUR } from '../basics/time.js';

export const WAIT_HOURS = 48;
export const CHANGE_WAIT = WAIT_HOURS * HOUR;

/** Fewer than a number's allowance of warnings, so that asking in a loop cannot silence one. */
export const CHANGES_A_DAY = 5;

/** What someone who has taken an account would change first, and so what must wait. */
export const CHANGE_KINDS = {
  payout_account: 'New payout account',
  upi_id: 'New UPI ID',
  number: 'New mobile number',
};

/** A change is `replaced` by a later request, and has `failed` if it was refused when it fell due. */
export const CHANGE_STATUSES = ['waiting', 'made', 'stopped', 'replaced', 'failed'];

export const SAME_NUMBER = 'This is your number already';
