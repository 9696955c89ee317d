// How the facts read that take more than a figure and a noun.
import { countOf, groupDigits } from '../basics/words.js';
import { customaryArea } from '../input/areas.js';
import { AREA_KIND_CHOICES, isSizedInBhk } from './kinds.js';

/** "2 BHK", or "2 rooms" where every type meant is let by the room. */
export function roomsText(figure, types) {
  if (!types || types.some(isSizedInBhk)) return `${figure} BHK`;
  return figure === '1' ? '1 room' : `${figure} rooms`;
}

/** "950 sq ft carpet", or for a plot "1,800 sq ft (200 sq yd)". */
export function sizeText(sqft, { type, cityId, areaKind }) {
  const size = `${groupDigits(sqft)} sq ft`;
  if (type === 'plot' && cityId) return `${size} (${customaryArea(sqft, cityId)})`;
  return areaKind ? `${size} ${AREA_KIND_CHOICES[areaKind].label.toLowerCase()}` : size;
}

function ordinal(number) {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return `${number}${(!isTeen && ['th', 'st', 'nd', 'rd'][number % 10]) || 'th'}`;
}

/** "Ground floor", "3rd floor of 7", "Basement". */
export function floorText(floor, { totalFloors } = {}) {
  if (floor < 0) return floor === -1 ? 'Basement' : `Basement ${-floor}`;
  const name = floor === 0 ? 'Ground floor' : `${ordinal(floor)} floor`;
  return totalFloors ? `${name} of ${totalFloors}` : name;
}

export const storeysText = (floors) =>
  floors === 0 ? 'Ground floor only' : `Ground and ${countOf(floors, 'floor')}`;

const SHARING = ['Private room', 'Double sharing', 'Triple sharing'];

export const sharingText = (people) => SHARING[people - 1] ?? `${people} sharing`;

/** `22:30` as "10:30 pm". */
export function clockText(time) {
  const [hour, minutes] = time.split(':');
  return `${hour % 12 || 12}${minutes === '00' ? '' : `:${minutes}`} ${hour < 12 ? 'am' : 'pm'}`;
}
