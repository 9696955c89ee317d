import { ownFieldsOf } from './changes.js';
import { isLetByTheRoom } from './kinds.js';
import { readAd } from './read-ad.js';

// Left blank, so that a copy cannot go out saying what was true only of its original.
const OF_ONE_UNIT = ['title', 'availableFrom', 'bedsFree'];
const OF_ONE_ROOM_TYPE = ['sharing', 'hasOwnBathroom', 'price'];

/**
 * The beginnings of a listing for another flat in the building, or another room type of a PG.
 * It names the same photos, which are therefore stored and counted once.
 * @returns {{ fields: object, firstAsked: string }} The latter is the first field to change.
 */
export function similarTo(listing) {
  const isRoom = isLetByTheRoom(listing.type);
  const differing = [...OF_ONE_UNIT, ...(isRoom ? OF_ONE_ROOM_TYPE : ['floor'])];
  // A description is often a pasted ad, which gives the original's floor or rent.
  const described = listing.cityId ? readAd(listing.description ?? '', listing.cityId) : {};
  if (differing.some((name) => name in described)) differing.push('description');
  const blanks = Object.fromEntries(differing.map((name) => [name, null]));
  return {
    fields: ownFieldsOf({ ...listing, ...blanks }),
    firstAsked: isRoom ? 'sharing' : 'address',
  };
}
