import { nextIstMidnight } from '#domain/time.js';
import { phoneKey } from '../accounts/users.js';
import { tryLater } from '../errors.js';
import { addToCount } from './counters.js';

/**
 * Uses one of a number's allowance for the day. Call it in the transaction that it pays for.
 * @param {{ name: string, max: number, cause: string }} limit
 * @throws A 429 whose code is `<name>_limit`.
 */
export async function spendDailyAllowance(services, user, { name, max, cause }) {
  const now = services.clock.now();
  const until = nextIstMidnight(now);
  const key = `${name}:${phoneKey(services.config, user.phoneE164)}`;
  const { count } = await addToCount(services, key, { until });
  if (count > max) throw tryLater(`${name}_limit`, cause, until - now);
}
