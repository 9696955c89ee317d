import { noticeKinds, pageOf } from './entries.js';
import { LISTING } from './values.js';

export const ENQUIRY_NOTICES = noticeKinds(
  { topic: 'enquiries', opens: pageOf('Thread', 'enquiryId'), values: { listing: LISTING } },
  {
    enquiry_received: {
      title: 'New enquiry',
      body: '{listing}: someone is waiting for your reply.',
      sms: 'New enquiry from {person} about your {listing}. They are waiting for your reply.',
      variants: {
        reopened: {
          title: 'Enquiry reopened',
          sms: 'Enquiry reopened by {person} about your {listing}. They are waiting for your reply.',
        },
        // Closing and reopening must not be a way to text an owner over and over.
        reopened_by_closer: { title: 'Enquiry reopened', sms: null },
      },
    },
    enquiry_responded: { title: 'The owner has replied', body: '{listing}' },
    enquiry_closed: {
      title: 'Enquiry closed',
      body: '{listing}',
      variants: {
        declined: {
          title: 'An answer to your enquiry',
          body: '{listing}: the owner cannot go ahead this time, and has left you a note. We hope that the next one works out.',
        },
        listing_deleted: { body: '{listing}, which you asked about, was removed by its owner.' },
        account_deleted: { body: 'The other person has deleted their account.' },
        account_set_aside: {
          body: 'The other person’s number now belongs to someone else. Trust no request for money from it.',
        },
        suspended: {
          topic: 'scams',
          body: 'We have suspended the other person. Send them no money.',
          sms: 'We have suspended {person}, whom you were talking to. Send them no money.',
        },
      },
    },
    listing_unavailable: {
      title: 'No longer available',
      body: '{listing}, which you asked about, is off the market.',
    },
  },
);
