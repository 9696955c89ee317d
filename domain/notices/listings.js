import { areaText, kindText, placeText, priceText } from '../listings/wording.js';
import { noticeKinds, pageOf } from './entries.js';
import { COUNT, DATE, LISTING, LOCALITY, RUPEES, kindOf } from './values.js';

export const ownListingsIn = (status) => () => ['MyListings', { status }];

const isNamed = (draft) => draft.type && draft.locality;

const DRAFT = {
  ...LISTING,
  say: (draft) => (isNamed(draft) ? LISTING.say(draft) : 'An unfinished listing'),
  inSms: (draft) => (isNamed(draft) ? LISTING.inSms(draft) : 'unfinished'),
};

export const LISTING_NOTICES = noticeKinds(
  {
    topic: 'listings',
    opens: pageOf('ListingDetail', 'listingId'),
    values: { listing: LISTING, locality: LOCALITY, closesOn: DATE, days: COUNT },
  },
  {
    listing_approved: {
      title: 'Your listing is live',
      body: 'Your property in {locality} is verified and now shows in search.',
      sms: 'Your listing is live. Your property in {locality} is verified and now shows in search.',
    },
    // The reason may name a person or an address, so it stays on the listing.
    listing_rejected: {
      opens: ownListingsIn('rejected'),
      title: 'Your listing needs changes',
      body: 'We could not verify your property in {locality}. See why in My listings.',
      sms: 'Your listing needs changes. We could not verify your property in {locality}. See why in My listings.',
    },
    still_available: {
      topic: 'reminders',
      title: 'Still available?',
      body: '{listing} closes on {closesOn} unless you confirm it.',
      sms: 'Still available? {listing} closes on {closesOn} unless you confirm it in My listings.',
      variants: {
        several: {
          sms: 'Still available? Several of your listings will close unless you confirm them in My listings.',
        },
        untexted: { sms: null },
      },
    },
    listing_expired: {
      opens: ownListingsIn('closed'),
      title: 'Your listing has closed',
      body: '{listing} went {days} days without being confirmed.',
      sms: 'Your listing has closed. {listing} was not confirmed in time. Reopen it in My listings.',
      variants: {
        several: {
          sms: 'Several of your listings have closed. They were not confirmed in time. Reopen them in My listings.',
        },
        untexted: { sms: null },
      },
    },
    draft_expiring: {
      topic: 'reminders',
      opens: ownListingsIn('draft'),
      values: { listing: DRAFT, goesOn: DATE },
      title: 'Keep this draft?',
      body: '{listing} will be deleted on {goesOn}, with its photos, unless you keep it.',
      sms: 'Your draft listing ({listing}) will be deleted on {goesOn} unless you keep it in My listings.',
      variants: {
        several: {
          sms: 'Several of your draft listings will be deleted on {goesOn} unless you keep them in My listings.',
        },
        untexted: { sms: null },
      },
    },
    draft_expired: {
      opens: ownListingsIn('draft'),
      values: { listing: DRAFT },
      title: 'Your draft was deleted',
      body: '{listing} was not kept in time. You can post it afresh.',
    },
    saved_search_match: {
      title: 'New match for your saved search',
      body: '{kind} in {place}\n{price} · {area}',
      values: {
        kind: { say: kindText, store: kindOf },
        place: { say: placeText, store: ({ cityId, locality }) => ({ cityId, locality }) },
        price: { say: priceText, store: ({ purpose, price }) => ({ purpose, price }) },
        area: { say: areaText, store: ({ areaSqft }) => ({ areaSqft }) },
      },
    },
    price_drop: {
      values: { listing: LISTING, was: RUPEES, price: RUPEES },
      title: 'Price drop on your shortlist',
      body: '{listing} is down from {was} to {price}.',
      variants: { rent: { body: '{listing} is down from {was} to {price} a month.' } },
    },
  },
);
