export const HOURS_TO_RESPOND = 48;

/**
 * Nothing here says "approved": Chaabi passes on a lead, and only the lender decides.
 * @type {import('../basics/lifecycle.js').Lifecycle}
 */
export const LOAN_LIFECYCLE = {
  noun: 'loan request',
  states: {
    submitted: { label: 'Submitted', tone: 'waiting' },
    contacted: { label: 'Contacted', tone: 'info' },
    declined: { label: 'Declined', tone: 'bad' },
  },
  moves: {
    contact: { from: ['submitted'], to: 'contacted', by: ['staff'] },
    decline: { from: ['submitted', 'contacted'], to: 'declined', by: ['staff'] },
  },
};

export const LOAN_SHELVES = { waiting: 'Waiting', contacted: 'Contacted', declined: 'Declined' };
