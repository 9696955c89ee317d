import { DAILY_LIMITS } from '#domain/enquiries/lifecycle.js';
import { formatDuration, nextIstMidnight } from '#domain/time.js';
import { phoneKey } from '../accounts/users.js';
import { limitReached } from '../errors.js';
import { addToCount, currentCount } from '../limits/counters.js';

const REFUSALS = {
  enquiries: { code: 'enquiry_limit', what: 'new enquiries' },
  reveals: { code: 'reveal_limit', what: 'phone numbers' },
};

const keyOf = ({ config }, user, name) => `${name}:${phoneKey(config, user.phoneE164)}`;

/** Uses one of today's `enquiries` or `reveals`. Call it in the transaction that it pays for. */
export async function spendOneToday(services, user, name) {
  const now = services.clock.now();
  const until = nextIstMidnight(now);
  const { count } = await addToCount(services, keyOf(services, user, name), { until });
  if (count <= DAILY_LIMITS[name]) return;
  const { code, what } = REFUSALS[name];
  throw limitReached(
    code,
    `You have reached the daily limit of ${DAILY_LIMITS[name]} ${what}. It resets at midnight IST, in ${formatDuration(until - now)}.`,
    until - now,
  );
}

export const leftToday = async (services, user, name) =>
  DAILY_LIMITS[name] - (await currentCount(services, keyOf(services, user, name))).count;
