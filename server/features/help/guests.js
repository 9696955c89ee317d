// Someone who cannot sign in proves nothing but that they began a conversation, by its key. No text
// is sent and no account is looked up for them, so nothing that they see depends on a number.
import { nextIstMidnight } from '#domain/basics/time.js';
import { mayGuestAsk } from '#domain/help/rules.js';
import { tryLater } from '../../plumbing/errors.js';
import { addToCount } from '../../plumbing/limits/counters.js';
import { isSameSecret, keyedHash } from '../../plumbing/secret.js';

export const keyOf = ({ config }, id) => keyedHash(config, 'help', id);

export const isKeyOf = (services, id, key) => isSameSecret(key, keyOf(services, id));

/** @typedef {{ address: string, block: string }} Origin An `addressKey` and a `blockKey`. */

/**
 * Call it in the transaction that it pays for.
 * @param {Origin} origin
 */
export async function spendGuestAllowance(services, { address, block }) {
  const now = services.clock.now();
  const until = nextIstMidnight(now);
  const add = async (key) => (await addToCount(services, `help:${key}`, { until })).count;
  const isAllowed = mayGuestAsk({
    fromAddress: await add(address),
    fromBlock: await add(block),
    inAll: await add('guests'),
  });
  if (isAllowed) return;
  const cause = 'Too many requests for help have come from your network today';
  throw tryLater('help_limit', cause, until - now);
}
