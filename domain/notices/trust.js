import { noticeKinds, pageOf } from './entries.js';
import { LOCALITY } from './values.js';

export const TRUST_NOTICES = noticeKinds(
  {
    topic: 'listings',
    opens: pageOf('ListingPapers', 'listingId'),
    values: { locality: LOCALITY },
  },
  {
    paper_accepted: {
      title: 'Your paper is accepted',
      body: 'Your property in {locality} has earned “Owner’s papers seen”. We have erased the file.',
    },
    paper_refused: {
      title: 'Your paper was not accepted',
      body: 'We have erased the paper for your property in {locality}. See why, and add another.',
    },
    paper_lapsed: {
      title: 'Please add your paper again',
      body: 'Sorry: the paper for your property in {locality} was erased before we could check it.',
    },
    place_suggested: {
      opens: pageOf('ListingDetail', 'listingId'),
      title: 'We suggest a better locality or pin',
      body: 'It would help seekers find your property in {locality}. Accept it, or keep yours.',
    },
  },
);
