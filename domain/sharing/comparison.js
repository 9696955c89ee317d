import { MAX_COMPARED, absenceOf } from '../shortlist/rules.js';

const ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

export const comparisonPath = (ids) => `/app/compare?ids=${ids.join()}`;

/** The listings that a link's `ids` name, whatever a chat app has cut from it or added to it. */
export const comparedIds = (ids) =>
  [...new Set(String(ids).toLowerCase().match(ID))].slice(0, MAX_COMPARED);

/**
 * What has become of a shared comparison's listings.
 * @param {Array<object | null>} found Null for each whose page does not open to this reader.
 * @returns {{ listings: object[], offMarket: number, unseen: number }} The live ones, and how many
 *   of the others there are.
 */
export function sortOutCompared(found) {
  const seen = found.filter(Boolean);
  const listings = seen.filter((listing) => !absenceOf(listing));
  return { listings, offMarket: seen.length - listings.length, unseen: found.length - seen.length };
}

export const offMarketText = (count) =>
  count === 1
    ? 'One of the listings in this comparison is no longer available.'
    : `${count} of the listings in this comparison are no longer available.`;

/** The server does not tell a guest which of the two it is. */
export const unseenByGuestText = (count) =>
  count === 1
    ? 'One of the listings in this comparison is for members only, or has been removed.'
    : `${count} of the listings in this comparison are for members only, or have been removed.`;
