/** The states in which a request waits for staff. */
export const OPEN_STATUSES = ['submitted', 'drafting'];

/** @type {import('../basics/lifecycle.js').Lifecycle} */
export const AGREEMENT_LIFECYCLE = {
  noun: 'agreement',
  states: {
    submitted: { label: 'Submitted', tone: 'waiting' },
    drafting: { label: 'Drafting', tone: 'info' },
    delivered: { label: 'Delivered', tone: 'good' },
    cancelled: { label: 'Cancelled', tone: 'neutral' },
  },
  moves: {
    takeUp: { from: ['submitted'], to: 'drafting', by: ['staff'] },
    correct: { from: [...OPEN_STATUSES, 'delivered'], by: ['staff'] },
    deliver: { from: OPEN_STATUSES, to: 'delivered', by: ['staff'] },
    replace: { from: ['delivered'], by: ['staff'] },
    cancel: { from: OPEN_STATUSES, to: 'cancelled', by: ['requester', 'staff', 'system'] },
  },
};
