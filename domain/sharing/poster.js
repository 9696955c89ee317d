// The sheet that an owner prints and hangs on the gate.
import { cardCosts, dotted } from '../listings/card-wording.js';
import { GUEST, listingSeenBy } from '../listings/sight.js';
import { suggestTitle } from '../listings/title.js';
import { kindText, priceText } from '../listings/wording.js';
import { featuresText, neighbourhoodText } from './messages.js';

export const POSTER_NAMES = { rent: 'To Let poster', sale: 'For Sale poster' };

const HEADLINES = { rent: 'TO LET', sale: 'FOR SALE' };

export const posterPath = (id, { withPhone } = {}) =>
  `/listings/${id}/poster${withPhone ? '?withPhone=true' : ''}`;

/** Not a title that would repeat the rest, nor one with gaps where something private was hidden. */
function remarkOf(stored, seen) {
  const { title: typed } = { ...stored, ...stored.typedText };
  return seen.title === typed && typed !== suggestTitle(stored) ? typed : undefined;
}

/**
 * It hangs in the street, so it says only what a guest would see.
 * @param {object} stored A live listing, as the server keeps it.
 * @param {string} [phone] As it is to be printed, if the owner has asked for that.
 */
export function posterWords(stored, phone) {
  const listing = listingSeenBy(GUEST, stored);
  return {
    title: POSTER_NAMES[listing.purpose],
    headline: HEADLINES[listing.purpose],
    subject: kindText(listing),
    price: priceText(listing),
    costs: dotted(...cardCosts(listing)),
    place: neighbourhoodText(listing),
    facts: featuresText(listing),
    remark: remarkOf(stored, listing),
    phone,
    invitation: 'Scan for photos and details',
    promise: 'No brokerage to pay',
  };
}
