// What a search result or a chat's preview says of a public page.
import { cardCosts, cardFacts, dotted } from '../listings/card-wording.js';
import { VERIFICATION_TARGET_HOURS } from '../listings/lifecycle.js';
import { offerText, placeText, priceText } from '../listings/wording.js';
import { totalText } from '../search/wording.js';
import { ABSENCE_NOTES } from '../shortlist/rules.js';

export const PROMISE = 'Verified homes, direct from owners. No brokerage, ever.';

/** "₹25,000 / month · Bright 2 BHK near the metro". The end may be cut off, so the price leads. */
export const listingHeadline = (listing) => dotted(priceText(listing), listing.title);

/** "2 BHK apartment for rent in Baner, Pune". */
export const placedOfferText = (listing) => `${offerText(listing)} in ${placeText(listing)}`;

export function listingSummary(listing) {
  const { rooms, ...facts } = cardFacts(listing);
  const particulars = dotted(
    placedOfferText(listing),
    ...Object.values(facts),
    ...cardCosts(listing),
  );
  return `${particulars}. Direct from the owner, with no brokerage.`;
}

/** A public page shows no last version of a listing that is not live. */
export const PUBLIC_ABSENCE_NOTES = {
  reverifying: `The owner has made a change, which we aim to check within ${VERIFICATION_TARGET_HOURS} hours. Try this same link again then.`,
  paused: 'It may return at this same link if its owner updates it.',
  gone: ABSENCE_NOTES.gone,
};

export const placeHeadline = (place) => `Homes for rent and sale in ${placeText(place)}`;

/** @param {{ search: object, total: number }[]} shelves What is on offer there. */
export function placeSummary(place, shelves) {
  if (shelves.length === 0) return `Nothing is listed in ${placeText(place)} just now. ${PROMISE}`;
  const stock = shelves.map(({ search, total }) => totalText(search, total)).join(', ');
  return `In ${placeText(place)}: ${stock}. ${PROMISE}`;
}
