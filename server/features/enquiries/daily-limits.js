import { formatDuration } from '#domain/basics/time.js';
import { DAILY_LIMITS } from '#domain/enquiries/lifecycle.js';
import { limitReached } from '../../plumbing/errors.js';

/** @returns {import('../accounts/daily-allowance.js').DailyLimit} */
function limitOn(name, code, things) {
  const max = DAILY_LIMITS[name];
  const sentence = (wait) =>
    `You have reached the daily limit of ${max} ${things}. It resets at midnight IST, in ${formatDuration(wait)}.`;
  return { name, max, refusal: (wait) => limitReached(code, sentence(wait), wait) };
}

export const DAILY_ENQUIRIES = limitOn('enquiries', 'enquiry_limit', 'new enquiries');
export const DAILY_REVEALS = limitOn('reveals', 'reveal_limit', 'phone numbers');
export const DAILY_REPLIES = limitOn('replies', 'reply_limit', 'replies sent together');
