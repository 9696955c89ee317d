import { OFFER } from '../enquiries/offers.js';
import { noticeKinds, pageOf } from './entries.js';
import { INSTANT, LISTING } from './values.js';

const opens = pageOf('Thread', 'enquiryId');

const OFFER_TERMS = {
  say: (terms) => OFFER.describe(terms, terms),
  store: ({ purpose, price, deposit, startDate }) => ({ purpose, price, deposit, startDate }),
};

const VISIT_NOTICES = noticeKinds(
  { opens, values: { listing: LISTING, startsAt: INSTANT }, body: '{listing}: {startsAt}' },
  {
    visit_proposed: {
      title: 'Visit proposed',
      variants: { replacing: { title: 'New visit time proposed' } },
    },
    visit_confirmed: { title: 'Visit confirmed' },
    visit_declined: { title: 'Visit declined' },
    visit_cancelled: { title: 'Visit cancelled' },
  },
);

const OFFER_NOTICES = noticeKinds(
  { opens, values: { listing: LISTING, terms: OFFER_TERMS }, body: '{listing}: {terms}' },
  {
    offer_proposed: {
      title: 'Offer made',
      variants: { replacing: { title: 'New terms offered' } },
    },
    offer_accepted: { title: 'Offer accepted' },
    offer_declined: { title: 'Offer declined' },
    offer_withdrawn: { title: 'Offer withdrawn' },
  },
);

export const PROPOSAL_NOTICES = { ...VISIT_NOTICES, ...OFFER_NOTICES };
