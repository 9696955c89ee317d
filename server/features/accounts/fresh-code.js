import { hasFreshCode } from '#domain/accounts/accounts.js';
import { ApiError } from '../../plumbing/errors.js';

/** Guards what someone with a stolen token must not be able to do. */
export function requireFreshCode({ clock }, user) {
  if (hasFreshCode(user, clock.now())) return;
  const message = 'Confirm that it is you with a new code';
  throw new ApiError(409, 'code_needed', message, { fields: { code: message } });
}
