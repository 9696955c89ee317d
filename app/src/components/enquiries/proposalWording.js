export const PROPOSAL_WORDING = {
  visit: {
    icon: 'calendar',
    start: 'Propose a visit',
    counter: 'Another time',
    change: 'Move visit',
  },
  offer: { icon: 'tag', start: 'Make an offer', counter: 'Counter', change: 'Change terms' },
};
