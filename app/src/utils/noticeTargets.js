import { NOTICE_TARGET_IDS } from '#domain/notices/targets.js';

const TARGETS = {
  enquiryId: { icon: 'message-circle', tags: ['Enquiry'] },
  tenancyId: { icon: 'key', tags: ['Tenancy'] },
  paymentId: { icon: 'credit-card', tags: ['Payment'] },
  agreementId: { icon: 'file-text', tags: ['Agreement'] },
  bookingId: { icon: 'tool', tags: ['Booking'] },
  loanId: { icon: 'percent', tags: ['Loan'] },
  listingId: { icon: 'home', tags: ['Listing', 'MyListings', 'Shortlist'] },
};

const idsIn = (notice) => NOTICE_TARGET_IDS.filter((name) => notice[name]);

export const ALL_NOTICE_TAGS = Object.values(TARGETS).flatMap(({ tags }) => tags);

/** The cached data that a notification makes stale. */
export const tagsOfNotice = (notice) => idsIn(notice).flatMap((name) => TARGETS[name].tags);

export const iconOfNotice = (notice) => TARGETS[idsIn(notice)[0]]?.icon ?? 'bell';
