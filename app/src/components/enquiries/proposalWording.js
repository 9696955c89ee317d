import { agreedIn } from '#domain/enquiries/proposals.js';

/** Each kind's words. Those under `ofChange` are for a proposal to change what was agreed. */
export const PROPOSAL_WORDING = {
  visit: {
    icon: 'calendar',
    title: 'Visit',
    start: 'Propose a visit',
    book: 'Book a visit',
    counter: 'Another time',
    change: 'Move visit',
    agreed: 'Visit confirmed',
    stillAgreed: 'Still confirmed',
    toAnswer: 'Visit to answer',
    pending: 'Visit pending',
    confirm: { button: 'Confirm visit' },
    decline: {
      button: 'Decline visit',
      question: { title: 'Decline this visit?', confirmTitle: 'Yes, decline it' },
    },
    withdraw: {
      button: 'Withdraw visit',
      question: { title: 'Withdraw this visit?', confirmTitle: 'Yes, withdraw it' },
    },
    cancel: {
      button: 'Cancel visit',
      question: {
        title: 'Cancel this visit?',
        confirmTitle: 'Yes, cancel it',
        cancelTitle: 'Keep visit',
      },
    },
    ofChange: {
      toAnswer: 'New time to answer',
      pending: 'New time pending',
      decline: {
        button: 'Decline new time',
        question: { title: 'Decline this new time?', confirmTitle: 'Yes, decline it' },
      },
      withdraw: {
        button: 'Withdraw new time',
        question: { title: 'Withdraw this new time?', confirmTitle: 'Yes, withdraw it' },
      },
    },
  },
  offer: {
    icon: 'tag',
    title: 'Offer',
    start: 'Make an offer',
    counter: 'Counter',
    change: 'Change terms',
    agreed: 'Offer accepted',
    stillAgreed: 'Still accepted',
    toAnswer: 'Offer to answer',
    pending: 'Offer pending',
    accept: {
      button: 'Accept offer',
      question: { title: 'Accept this offer?', confirmTitle: 'Yes, accept it' },
    },
    decline: {
      button: 'Decline offer',
      question: { title: 'Decline this offer?', confirmTitle: 'Yes, decline it' },
    },
    withdraw: {
      button: 'Withdraw offer',
      question: { title: 'Withdraw this offer?', confirmTitle: 'Yes, withdraw it' },
    },
    ofChange: {
      toAnswer: 'New terms to answer',
      pending: 'New terms pending',
      decline: {
        button: 'Decline new terms',
        question: { title: 'Decline these new terms?', confirmTitle: 'Yes, decline them' },
      },
      withdraw: {
        button: 'Withdraw new terms',
        question: { title: 'Withdraw these new terms?', confirmTitle: 'Yes, withdraw them' },
      },
    },
  },
};

/** The words for a thread's visit or offer as it stands. */
export const wordingIn = (enquiry, kind) => ({
  ...PROPOSAL_WORDING[kind],
  ...(agreedIn(enquiry, kind) && PROPOSAL_WORDING[kind].ofChange),
});
