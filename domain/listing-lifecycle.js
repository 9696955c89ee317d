/** @type {import('./lifecycle.js').Lifecycle} */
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
  },
};
