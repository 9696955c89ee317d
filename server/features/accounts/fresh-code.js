import { hasFreshCode } from '#domain/accounts/accounts.js';
import { conflict } from '../../plumbing/errors.js';

/** Guards what someone with a stolen token must not be able to do. */
export function requireFreshCode({ clock }, user) {
  if (hasFreshCode(user, clock.now())) return;
  throw conflict('code_needed', 'Confirm that it is you with a new code');
}
