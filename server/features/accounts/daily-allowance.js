import { nextIstMidnight } from '#domain/basics/time.js';
import { tryLater } from '../../plumbing/errors.js';
import { addToCount, copyCounts, currentCount } from '../../plumbing/limits/counters.js';
import { phoneKey } from './users.js';

/**
 * @typedef {object} DailyLimit
 * @property {string} name
 * @property {number} max
 * @property {string} [cause] Begins the sentence of the usual refusal, a 429 coded `<name>_limit`.
 * @property {(waitMs: number) => Error} [refusal] Takes the place of that refusal.
 */

const keyOf = ({ config }, user, name) => `${name}:${phoneKey(config, user.phoneE164)}`;

/**
 * Uses one of a number's allowance for the day. Call it in the transaction that it pays for.
 * @param {DailyLimit} limit
 */
export async function spendDailyAllowance(services, user, limit) {
  const { name, max, cause, refusal = (wait) => tryLater(`${name}_limit`, cause, wait) } = limit;
  const now = services.clock.now();
  const until = nextIstMidnight(now);
  const { count } = await addToCount(services, keyOf(services, user, name), { until });
  if (count > max) throw refusal(until - now);
}

/** @param {DailyLimit} limit */
export const leftToday = async (services, user, { name, max }) =>
  max - (await currentCount(services, keyOf(services, user, name))).count;

/** What one number has used today also counts against another. */
export const carryDailyCounts = (services, fromPhone, toPhone) =>
  copyCounts(services, {
    from: phoneKey(services.config, fromPhone),
    to: phoneKey(services.config, toPhone),
    until: nextIstMidnight(services.clock.now()),
  });
