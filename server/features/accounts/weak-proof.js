import { cautionLeft } from '#domain/accounts/dormancy.js';
import { formatDuration } from '#domain/basics/time.js';
import { conflict } from '../../plumbing/errors.js';

/** Guards what could not be undone if the wrong person had got in, while the owner can still object. */
export function refuseSoonAfterWeakProof({ clock }, user) {
  const wait = cautionLeft(user, clock.now());
  if (wait === 0) return;
  throw conflict(
    'recently_recovered',
    `This account was recovered only lately, so this has to wait. Try again in ${formatDuration(wait)}.`,
  );
}
