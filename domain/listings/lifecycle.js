/** @type {import('../basics/lifecycle.js').Lifecycle} */
export const LISTING_LIFECYCLE = {
  noun: 'listing',
  states: {
    draft: { label: 'Draft', tone: 'neutral' },
    pending_verification: { label: 'Pending', tone: 'waiting' },
    live: { label: 'Live', tone: 'good' },
    rejected: { label: 'Rejected', tone: 'bad' },
    closed: { label: 'Closed', tone: 'neutral' },
  },
  moves: {
    submit: { from: ['draft', 'rejected', 'closed'], to: 'pending_verification', by: ['owner'] },
    approve: { from: ['pending_verification'], to: 'live', by: ['staff'] },
    reject: { from: ['pending_verification'], to: 'rejected', by: ['staff'] },
    reverify: { from: ['live'], to: 'pending_verification', by: ['owner'] },
    close: { from: ['live', 'pending_verification'], to: 'closed', by: ['owner', 'system'] },
    closeRejected: { from: ['rejected'], to: 'closed', by: ['owner', 'system'] },
    confirm: { from: ['live', 'closed'], to: 'live', by: ['owner'] },
    takeDown: {
      from: ['live', 'pending_verification', 'rejected', 'closed'],
      to: 'closed',
      by: ['staff'],
    },
  },
};

/** The move that marks a listing rented or sold. A rejected one has it only if it was once live. */
export const closingMoveOf = ({ status, verifiedAt }) =>
  status === 'rejected' && verifiedAt ? 'closeRejected' : 'close';

export const VERIFICATION_TARGET_HOURS = 48;

export const CLOSED_REASONS = {
  rented: 'Rented',
  sold: 'Sold',
  withdrawn: 'Withdrawn',
  expired: 'Not confirmed in time',
  taken_down: 'Taken down',
  suspended: 'Closed by a suspension',
};

/** Why a listing is kept back until staff approve it again, whatever its owner does meanwhile. */
export const WITHHOLDINGS = {
  reported: 'Held back over a report',
  taken_down: CLOSED_REASONS.taken_down,
  scam: 'Taken down as a scam',
};

/** Such a listing may be a scam, so its page is kept from the public. */
export const isHiddenByStaff = ({ closedReason, withheldAs }) =>
  closedReason === 'suspended' || Boolean(withheldAs);

/** The reason for which an owner closes a listing. */
export const dealFor = (purpose) => (purpose === 'sale' ? 'sold' : 'rented');

/** What brings a listing to staff. */
export const SUBMISSIONS = { new: 'New listing', edit: 'Edited', relisting: 'Relisted' };
