// Someone who cannot sign in proves nothing but that they began a conversation, by its key. No text
// is sent and no account is looked up for them, so nothing that they see depends on a number.
import { nextIstMidnight } from '#domain/basics/time.js';
import { HELP_LIMITS } from '#domain/help/rules.js';
import { tryLater } from '../../plumbing/errors.js';
import { addToCount } from '../../plumbing/limits/counters.js';
import { isSameSecret, keyedHash } from '../../plumbing/secret.js';

export const keyOf = ({ config }, id) => keyedHash(config, 'help', id);

export const isKeyOf = (services, id, key) => isSameSecret(key, keyOf(services, id));

/**
 * Call it in the transaction that it pays for.
 * @param {string} address An `addressKey`.
 */
export async function spendGuestAllowance(services, address) {
  const now = services.clock.now();
  const until = nextIstMidnight(now);
  const limits = [
    [
      `help:${address}`,
      HELP_LIMITS.guestsADayFromOneAddress,
      'Too many requests for help have come from your network today',
    ],
    ['help:guests', HELP_LIMITS.guestsADay, 'We can take no more requests without sign-in today'],
  ];
  for (const [key, max, cause] of limits) {
    const { count } = await addToCount(services, key, { until });
    if (count > max) throw tryLater('help_limit', cause, until - now);
  }
}
