import { distanceKm } from '../basics/geo.js';
import { societyKey } from './societies.js';

// An owner places each pin by hand, so two for one building seldom meet.
const PINS_WITHIN_KM = { anyAddress: 0.04, sameAddress: 0.5 };

const plainly = (address) => address?.toLowerCase().replace(/[\s,.#-]/g, '');

const isSameAddress = (one, other) => plainly(one.address) === plainly(other.address);

/** Whether two listings of one owner are in one building, by their exact pins and addresses. */
export function isSameBuilding(one, other) {
  const reachKm = PINS_WITHIN_KM[isSameAddress(one, other) ? 'sameAddress' : 'anyAddress'];
  return distanceKm(one, other) <= reachKm;
}

/**
 * The same, as a guest is told it. It goes by no pin, and never joins a listing that shows its
 * floor to one that shows its society.
 */
export const isSameBuildingToGuests = (one, other) =>
  isSameAddress(one, other) && societyKey(one.society) === societyKey(other.society);
