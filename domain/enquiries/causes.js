const SUSPENDED = {
  warning: 'We have suspended this person. Send them no money.',
  own: 'It closed when your account was suspended.',
};

const SCAM = {
  warning:
    'We took down this person’s listing as a scam. Send them no money, and do not meet them.',
  own: 'It closed when our team took down your listing.',
};

const toBoth = (sentence) => ({ seeker: sentence, owner: sentence });
const byOwner = ({ warning, own }) => ({ seeker: warning, owner: own, warns: 'seeker' });
const bySeeker = ({ warning, own }) => ({ seeker: own, owner: warning, warns: 'owner' });

/**
 * Why a thread is closed, besides a party's own choice, in the words that each side reads. A cause
 * keeps the thread closed unless it `isOver`.
 * @type {Record<string, { seeker: string, owner: string, warns?: string, isOver?: true }>}
 */
export const CLOSING_CAUSES = {
  listing_deleted: { seeker: 'The owner removed the listing.', owner: 'You removed the listing.' },
  account_deleted: toBoth('The other person has deleted their account.'),
  account_set_aside: toBoth('The other person’s number now belongs to someone else.'),
  account_given_back: {
    ...toBoth('It closed when a number changed hands. That account is back with its owner.'),
    isOver: true,
  },
  owner_suspended: byOwner(SUSPENDED),
  seeker_suspended: bySeeker(SUSPENDED),
  suspension_lifted: {
    ...toBoth('It closed during a suspension, which has been lifted.'),
    isOver: true,
  },
  owner_scam: byOwner(SCAM),
  seeker_scam: bySeeker(SCAM),
  scam_cleared: {
    ...toBoth('It closed when we took a listing down. We have since verified that listing again.'),
    isOver: true,
  },
};

export const isWarned = ({ closedFor }, side) => CLOSING_CAUSES[closedFor]?.warns === side;
