// What goes into the phone's share sheet. A message is forwarded far beyond whoever it was sent to,
// so each is written for the whole world to read.
import { CITY_NAMES } from '../basics/cities.js';
import { cardCosts, cardFacts, dotted } from '../listings/card-wording.js';
import { publicNamesOf } from '../listings/guest-view.js';
import { offerText, priceText } from '../listings/wording.js';
import { listingPath } from '../open-web/paths.js';
import { queryString } from '../search/filters.js';
import { savedPlaceText } from '../search/saved.js';
import { activeFilters, whatText } from '../search/wording.js';
import { comparisonPath } from './comparison.js';
import { shareableSearch } from './search.js';

/**
 * @typedef {object} Share
 * @property {string} title The subject, for an app that has one.
 * @property {string} text
 * @property {string} path To go after the installation's public address.
 */

const MEMBERS_ONLY = {
  title: 'A listing on Chaabi',
  text: 'Have a look at this listing on Chaabi. Sign in with your mobile number to see it.',
};

const lines = (...texts) => texts.filter(Boolean).join('\n');

/** "Sample Greens, Wakad, Pune". */
export function neighbourhoodText(listing) {
  const { society, locality } = publicNamesOf(listing);
  return [...new Set([society, locality, CITY_NAMES[listing.cityId]].filter(Boolean))].join(', ');
}

/** Never the floor, which with a society all but names the door. */
export function featuresText(listing) {
  const { gender, sharing, areaSqft, furnishing } = cardFacts(listing);
  return dotted(gender, sharing, areaSqft, furnishing);
}

/** Made of facts alone: to its owner, a title shows the phone numbers that others may not see. */
const summaryOf = (listing) => [
  neighbourhoodText(listing),
  dotted(priceText(listing), ...cardCosts(listing)),
  featuresText(listing),
];

/** Any other listing's link would lead nowhere, and its owner's copy may hold an unapproved edit. */
export const isShareable = ({ status }) => status === 'live';

/**
 * A live listing, as a seeker passes it on. One that is for members only is not described.
 * @returns {Share}
 */
export function listingShare(listing) {
  const path = listingPath(listing.id);
  if (!listing.isPublic) return { ...MEMBERS_ONLY, path };
  const title = offerText(listing);
  return { title, text: lines(title, ...summaryOf(listing), 'From the owner, on Chaabi:'), path };
}

/**
 * A live listing, as its owner advertises it.
 * @returns {Share}
 */
export function ownersShare(listing) {
  const title = offerText(listing);
  const invitation = listing.isPublic
    ? 'I am the owner, so there is no brokerage. See the photos and contact me on Chaabi:'
    : 'I am the owner, so there is no brokerage. Sign in to Chaabi to see the photos and contact me:';
  return {
    title,
    text: lines(title, ...summaryOf(listing), invitation),
    path: listingPath(listing.id),
  };
}

/**
 * A search, less the sender's own places. It takes what `shareableSearch` does.
 * @returns {Share & { where: string, isCutDown: boolean }} `where` is where the link searches.
 */
export function searchShare(ownSearch, saved) {
  const { search, isCutDown } = shareableSearch(ownSearch, saved);
  const [title, where] = [whatText(search), savedPlaceText(search)];
  const filters = dotted(...activeFilters(search).map(({ text }) => text));
  return {
    title,
    text: lines(title, where, filters, 'See them on Chaabi, with no brokers:'),
    path: `/app/search?${queryString(search)}`,
    where,
    isCutDown,
  };
}

/**
 * Some of them may be for members only, so none is described.
 * @returns {Share}
 */
export const comparisonShare = (listings) => ({
  title: 'Listings side by side',
  text: `Which would you choose? See these ${listings.length} listings side by side on Chaabi:`,
  path: comparisonPath(listings.map(({ id }) => id)),
});

/** The link comes last, on a line of its own, so that no app takes a full stop for a part of it. */
export const messageWithLink = ({ text, url }) => lines(text, url);
