import { distanceKm } from '../basics/geo.js';

// An owner places each pin by hand, so two for one building seldom meet.
const PINS_WITHIN_KM = { anyAddress: 0.04, sameAddress: 0.5 };

const plainly = (address) => address?.toLowerCase().replace(/[\s,.#-]/g, '');

/** Whether two listings of one owner are in one building, by their exact pins and addresses. */
export function isSameBuilding(one, other) {
  const isSameAddress = plainly(one.address) === plainly(other.address);
  return distanceKm(one, other) <= PINS_WITHIN_KM[isSameAddress ? 'sameAddress' : 'anyAddress'];
}
