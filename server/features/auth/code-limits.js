// Strangers share a number's limits. A known device or session has its own, so that they cannot lock
// it out. Since each sign-in makes another, the known ones are also limited together.
import { SIGN_IN } from '#domain/accounts/accounts.js';
import { HOUR, later } from '#domain/basics/time.js';
import { tryLater } from '../../plumbing/errors.js';
import { addToCount, currentCount, keepCountUntil } from '../../plumbing/limits/counters.js';

/** @typedef {import('./callers.js').Caller & { key: string, knownId?: string }} Asker `key` is the number's. */

const KNOWN_TOGETHER = 2;

export const unusedCodesKey = ({ address }) => `unused codes:${address}`;

/**
 * @param {Asker} asker
 * @returns {Array<import('../../plumbing/limits/spending.js').Limit & { cause: string }>}
 */
export function requestLimits({ clock }, asker) {
  const { key, knownId, isUnlimited } = asker;
  const { codesPerHour: max } = SIGN_IN;
  const ofAddress = {
    key: unusedCodesKey(asker),
    max: SIGN_IN.unusedCodesPerAddress,
    cause: 'Too many codes were asked for on this network',
  };
  const limits = knownId
    ? [{ key: `codes:${key}:${knownId}` }, { key: `codes:${key}:known`, max: KNOWN_TOGETHER * max }]
    : [{ key: `codes:${key}` }, ...(isUnlimited ? [] : [ofAddress])];
  const usual = { max, until: later(clock.now(), HOUR), cause: 'Too many codes for this number' };
  return limits.map((limit) => ({ ...usual, ...limit }));
}

function wrongTryLimits({ key, knownId, address }) {
  const { wrongTriesPerAddress, addressLock, wrongTriesPerHour } = SIGN_IN;
  return [
    { key: `wrong:${key}:${knownId ?? address}`, tries: wrongTriesPerAddress, lock: addressLock },
    knownId
      ? { key: `wrong:${key}:known`, tries: KNOWN_TOGETHER * wrongTriesPerHour, lock: HOUR }
      : { key: `wrong:${key}`, tries: wrongTriesPerHour, lock: HOUR },
  ];
}

/** @param {Asker} asker */
export async function requireTriesLeft(services, asker) {
  for (const limit of wrongTryLimits(asker)) {
    const { count, expiresAt } = await currentCount(services, limit.key);
    if (count >= limit.tries) {
      throw tryLater('too_many_tries', 'Too many wrong codes', expiresAt - services.clock.now());
    }
  }
}

/** @param {Asker} asker */
export async function countWrongTry(services, asker) {
  for (const limit of wrongTryLimits(asker)) {
    const until = later(services.clock.now(), limit.lock);
    const { count } = await addToCount(services, limit.key, { until });
    if (count === limit.tries) await keepCountUntil(services, limit.key, until);
  }
}
