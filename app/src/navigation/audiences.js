import { isOnboarded, isStaff } from '#domain/accounts/accounts.js';
import { SignInFirstScreen } from '../screens/account/SignInScreen';

/** @typedef {'guest' | 'newcomer' | 'member'} Standing A newcomer has yet to give a name and a city. */

/** @returns {Standing} */
export function standingOf(user) {
  if (!user) return 'guest';
  return isOnboarded(user) ? 'member' : 'newcomer';
}

const AUDIENCES_OF = {
  guest: ['visitor', 'guest', 'anyone'],
  newcomer: ['newcomer', 'anyone'],
  member: ['guest', 'member', 'anyone'],
};

export const needsAccount = ({ audience = 'member' }) => ['member', 'staff'].includes(audience);

/** What someone is shown at a route: its screen, sign-in in its place, or nothing. */
export function screenFor(user, route) {
  const { audience = 'member', component } = route;
  if (!user && needsAccount(route)) return SignInFirstScreen;
  const standing = standingOf(user);
  const isAllowed =
    audience === 'staff'
      ? standing === 'member' && isStaff(user)
      : AUDIENCES_OF[standing].includes(audience);
  return isAllowed ? component : undefined;
}
