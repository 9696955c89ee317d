import { dealFor } from '#domain/listings/lifecycle.js';

const DEAL_WORDING = {
  rented: {
    action: 'Mark rented',
    answer: 'No, rented',
    question: 'Who is it rented to?',
    consent: 'Yes, it is rented',
    done: 'Marked as rented',
    to: (name) => `Rented to ${name}`,
    toYou: 'Rented to you',
  },
  sold: {
    action: 'Mark sold',
    answer: 'No, sold',
    question: 'Who is it sold to?',
    consent: 'Yes, it is sold',
    done: 'Marked as sold',
    to: (name) => `Sold to ${name}`,
    toYou: 'Sold to you',
  },
};

/** The words for a listing's being rented or sold, whichever it is up for. */
export const dealWordsFor = (listing) => DEAL_WORDING[dealFor(listing?.purpose)];
