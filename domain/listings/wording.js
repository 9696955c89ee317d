// How a listing reads in a line or two. Each function takes a card, a listing or a partial draft,
// and gives nothing for what the draft lacks.
import { CITY_NAMES } from '../basics/cities.js';
import { formatRupeesShort } from '../basics/rupees.js';
import { FACTS, factText } from './facts.js';
import { TYPES, isLetPerPerson, isSizedInBhk } from './kinds.js';

/** "2 BHK apartment", "1 RK apartment", "PG", "Plot". */
export const kindText = ({ type, rooms, isStudio }) =>
  rooms && isSizedInBhk(type)
    ? `${factText(FACTS.rooms, { type, rooms, isStudio })} ${TYPES[type].toLowerCase()}`
    : TYPES[type];

/** "2 BHK apartment for rent". */
export const offerText = (listing) => `${kindText(listing)} for ${listing.purpose}`;

/** What follows the figure of a price: " / month", " / month per person", or nothing for a sale. */
export function periodText(listing) {
  if (listing.purpose !== 'rent') return '';
  return isLetPerPerson(listing) ? ' / month per person' : ' / month';
}

/** "₹25,000 / month", "₹1.25 Cr". */
export const priceText = (listing) =>
  listing.price ? formatRupeesShort(listing.price) + periodText(listing) : undefined;

/** What stands beneath a price's bare figure. */
export function priceCaption(listing) {
  if (listing.purpose !== 'rent') return 'asking price';
  return isLetPerPerson(listing) ? 'per person a month' : 'per month';
}

/** "1,200 sq ft". */
export const areaText = (listing) => factText(FACTS.areaSqft, listing);

/** "Baner, Pune". */
export const placeText = ({ locality, cityId }) =>
  [locality, CITY_NAMES[cityId]].filter(Boolean).join(', ') || undefined;

/** "2 BHK apartment in Baner". Unlike a title, it can hold no name or street. */
export const listingName = (listing) => `${kindText(listing)} in ${listing.locality}`;
