import { NOTICES } from '#domain/notices/catalogue.js';
import { NOTICE_TARGET_IDS } from '#domain/notices/targets.js';
import { CHANGE_TAGS } from '../redux/api/waitingChangesApi';

const TARGETS = {
  enquiryId: { icon: 'message-circle', tags: ['Enquiry'] },
  tenancyId: { icon: 'key', tags: ['Tenancy'] },
  paymentId: { icon: 'credit-card', tags: ['Payment'] },
  agreementId: { icon: 'file-text', tags: ['Agreement'] },
  bookingId: { icon: 'tool', tags: ['Booking'] },
  loanId: { icon: 'percent', tags: ['Loan'] },
  helpId: { icon: 'life-buoy', tags: ['Help'] },
  listingId: { icon: 'home', tags: ['Listing', 'MyListings', 'Shortlist'] },
  payeeId: { icon: 'credit-card', tags: ['Payee'] },
};

const OWN_ACCOUNT = { icon: 'shield', tags: CHANGE_TAGS };

const targetsOf = (notice) => [
  ...NOTICE_TARGET_IDS.filter((name) => notice[name]).map((name) => TARGETS[name]),
  ...(NOTICES[notice.kind]?.topic === 'security' ? [OWN_ACCOUNT] : []),
];

export const ALL_NOTICE_TAGS = [...Object.values(TARGETS), OWN_ACCOUNT].flatMap(({ tags }) => tags);

/** The cached data that a notification makes stale. */
export const tagsOfNotice = (notice) => targetsOf(notice).flatMap(({ tags }) => tags);

export const iconOfNotice = (notice) => targetsOf(notice)[0]?.icon ?? 'bell';
