import { OFFER } from '../enquiries/offers.js';
import { noticeKinds, pageOf } from './entries.js';
import { INSTANT, LISTING } from './values.js';

const opens = pageOf('Thread', 'enquiryId');

const OFFER_TERMS = {
  say: (terms) => OFFER.describe(terms, terms),
  store: ({ purpose, price, deposit, startDate }) => ({ purpose, price, deposit, startDate }),
};

const VISIT_NOTICES = noticeKinds(
  {
    topic: 'enquiries',
    opens,
    values: { listing: LISTING, startsAt: INSTANT },
    body: '{listing}: {startsAt}',
  },
  {
    visit_proposed: {
      title: 'Visit proposed',
      variants: { replacing: { title: 'New visit time proposed' } },
    },
    visit_confirmed: {
      title: 'Visit confirmed',
      variants: {
        booked: { title: 'Visit booked' },
        // Nobody was asked, so the other side might otherwise wait in at the old time.
        moved: {
          title: 'Visit moved',
          sms: 'Your visit with {person} has moved to {startsAt}. It is at the {listing}.',
        },
        short_notice: {
          sms: 'Your visit with {person} on {startsAt} is confirmed. It is at the {listing}.',
        },
      },
    },
    visit_declined: {
      title: 'Visit declined',
      variants: { was_change: { title: 'New visit time declined' } },
    },
    visit_cancelled: {
      title: 'Visit cancelled',
      variants: {
        was_change: { title: 'New visit time withdrawn' },
        was_agreed: {
          // A block cancels the visit, and its other side would otherwise turn up.
          crossesBlocks: true,
          sms: 'Your visit with {person} on {startsAt} is cancelled. It was at the {listing}.',
        },
      },
    },
    visit_reminder: {
      topic: 'reminders',
      title: 'Visit coming up',
      sms: 'Reminder of your visit with {person} on {startsAt}. It is at the {listing}.',
      variants: {
        off_market: {
          body: '{listing}: {startsAt}. It is off the market, so check that the visit is still on.',
          sms: 'Check with {person} that your visit on {startsAt} is still on: {listing} is off the market.',
        },
      },
    },
  },
);

const OFFER_NOTICES = noticeKinds(
  {
    topic: 'enquiries',
    opens,
    values: { listing: LISTING, terms: OFFER_TERMS },
    body: '{listing}: {terms}',
  },
  {
    offer_proposed: {
      title: 'Offer made',
      variants: { replacing: { title: 'New terms offered' } },
    },
    offer_accepted: { title: 'Offer accepted' },
    offer_declined: {
      title: 'Offer declined',
      variants: { was_change: { title: 'New terms declined' } },
    },
    offer_withdrawn: {
      title: 'Offer withdrawn',
      variants: { was_change: { title: 'New terms withdrawn' } },
    },
  },
);

const DEAL_NOTICES = noticeKinds(
  { topic: 'enquiries', opens: pageOf('Deal', 'listingId'), values: { listing: LISTING } },
  {
    deal_made: {
      title: 'The owner has chosen you',
      body: '{listing} is marked as rented to you. The agreement and the rent book come next.',
      variants: { sold: { body: '{listing} is marked as sold to you.' } },
    },
  },
);

export const PROPOSAL_NOTICES = { ...VISIT_NOTICES, ...OFFER_NOTICES, ...DEAL_NOTICES };
