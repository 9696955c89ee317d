// What each person may see of a stored listing. Its columns may hold an edit that staff have not
// seen, so nothing reaches anyone but its owner except through here.
import { ownFieldsOf } from './changes.js';
import { isClosedByStaff } from './lifecycle.js';

/**
 * How someone stands to a listing.
 * @typedef {object} Viewer
 * @property {string} [id]
 * @property {boolean} [isStaff]
 * @property {boolean} [isFollowing] They have shortlisted it or asked about it.
 * @property {boolean} [knowsOwner] They have been given its owner's number.
 */

/** @type {Viewer} */
export const ANYONE = {};

export const isUnderReview = ({ status }) => ['pending_verification', 'rejected'].includes(status);

const seesEdits = (viewer, listing) =>
  viewer.id === listing.ownerId || Boolean(viewer.isStaff && isUnderReview(listing));

/**
 * The listing as it stands, for its owner and for staff who review it. Everyone else gets only what
 * was approved, and nothing if it never was.
 * @param {Viewer} viewer
 */
export function listingSeenBy(viewer, listing) {
  if (viewer.id && seesEdits(viewer, listing)) return listing;
  const { approved, status, typedText } = listing;
  if (!approved) return undefined;
  return {
    ...listing,
    ...ownFieldsOf(approved),
    ...(!viewer.isStaff && !viewer.knowsOwner && { address: null }),
    typedText: viewer.isStaff && status === 'live' ? typedText : null,
    // A rejection is between the owner and staff.
    status: isUnderReview(listing) ? 'pending_verification' : status,
    rejectReason: null,
    askedAt: null,
  };
}

/**
 * Whether its own page opens. A thread, a shortlist or a receipt may still name one that does not.
 * @param {Viewer} viewer
 */
export function mayOpenPage(viewer, listing) {
  if (seesEdits(viewer, listing)) return true;
  if (!listing.approved || (isClosedByStaff(listing) && !viewer.isStaff)) return false;
  return !isUnderReview(listing) || Boolean(viewer.isFollowing);
}
