import { DAY, later } from '../basics/time.js';
import { changedFields } from './changes.js';

/** Days after a listing's last approval or confirmation. */
export const FRESHNESS = { askAfterDays: 14, closeAfterDays: 45 };

const REOPENABLE_REASONS = ['expired', 'suspended'];

export const expiresAt = ({ confirmedAt }) => later(confirmedAt, FRESHNESS.closeAfterDays * DAY);

/** Whether its owner has been asked "Still available?" and has not answered. */
export const awaitsAnswer = ({ status, askedAt }) => status === 'live' && Boolean(askedAt);

/** Whether a stored listing may go live again without staff, because it is just as they left it. */
export const canReopen = (listing) =>
  REOPENABLE_REASONS.includes(listing.closedReason) &&
  !listing.withheldAs &&
  listing.listedAt !== null &&
  changedFields(listing.approved, listing).length === 0;
