// What each person may see of a stored listing. Its columns may hold an edit that staff have not
// seen, so nothing reaches anyone but its owner except through here.
import { hasOtherAddress } from './addresses.js';
import { ownFieldsOf } from './changes.js';
import { hiddenFromGuests } from './guest-view.js';
import { isHiddenByStaff } from './lifecycle.js';

/**
 * How someone stands to a listing.
 * @typedef {object} Viewer
 * @property {string} [id]
 * @property {boolean} [isGuest] They have not signed in.
 * @property {boolean} [isStaff]
 * @property {boolean} [isFollowing] They have shortlisted it or asked about it.
 * @property {boolean} [knowsOwner] They have been given its owner's number.
 */

/** @type {Viewer} */
export const ANYONE = {};

/** @type {Viewer} */
export const GUEST = { isGuest: true };

export const isUnderReview = ({ status }) => ['pending_verification', 'rejected'].includes(status);

const seesEdits = (viewer, listing) =>
  viewer.id === listing.ownerId || Boolean(viewer.isStaff && isUnderReview(listing));

/** Three decimals, which is about 110 metres. The database's `public_degrees` does the same sums. */
export const publicDegrees = (degrees) => Math.floor(degrees * 1000 + 0.5) / 1000;

/** The pin for whoever may not see the address. Search and estimates know no other. */
export const publicPin = ({ lat, lng }) => ({ lat: publicDegrees(lat), lng: publicDegrees(lng) });

/** The exact pin goes only with the address, which a listing loses when its owner deletes it. */
function placeSeenBy(viewer, { address, lat, lng }) {
  const seesAddress = address && (viewer.isStaff || viewer.knowsOwner);
  return seesAddress ? { address, lat, lng } : { address: null, ...publicPin({ lat, lng }) };
}

/** A rejection is between the owner and staff. To others it is a pause, which nobody is working on. */
function publicStateOf({ status, closedReason, withheldAs }) {
  if (withheldAs) return { status: 'closed', closedReason: 'taken_down' };
  return status === 'rejected'
    ? { status: 'closed', closedReason: 'paused' }
    : { status, closedReason };
}

/**
 * The listing as it stands, for its owner and for staff who review it. Everyone else gets only what
 * was approved, and nothing if it never was.
 * @param {Viewer} viewer
 */
export function listingSeenBy(viewer, listing) {
  if (viewer.id && seesEdits(viewer, listing)) return listing;
  const { approved, status, typedText, papersSeenAt } = listing;
  if (!approved) return undefined;
  const seen = {
    ...listing,
    ...ownFieldsOf(approved),
    ...placeSeenBy(viewer, approved),
    typedText: viewer.isStaff && status === 'live' ? typedText : null,
    ...publicStateOf(listing),
    // Papers may have been accepted for a new address, which is not yet the one shown.
    papersSeenAt: papersSeenAt && !hasOtherAddress(approved, listing) ? papersSeenAt : null,
    vouched: null,
    rejectReason: null,
    askedAt: null,
  };
  return viewer.isGuest ? { ...seen, ...hiddenFromGuests(listing) } : seen;
}

/** Whether the world may learn what has become of it, which a link on a poster calls for. */
export const isKnownToGuests = (listing) =>
  Boolean(listing.isPublic && listing.approved) && !isHiddenByStaff(listing);

/**
 * Whether its own page opens. A thread, a shortlist or a receipt may still name one that does not.
 * @param {Viewer} viewer
 */
export function mayOpenPage(viewer, listing) {
  if (viewer.isGuest) return isKnownToGuests(listing) && !isUnderReview(listing);
  if (seesEdits(viewer, listing)) return true;
  if (!listing.approved || (isHiddenByStaff(listing) && !viewer.isStaff)) return false;
  return !isUnderReview(listing) || Boolean(viewer.isFollowing);
}
