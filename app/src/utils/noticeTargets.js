import { NOTICE_TARGET_IDS } from '#domain/notices/targets.js';

const TARGETS = {
  enquiryId: { screen: 'Thread', icon: 'message-circle', tags: ['Enquiry'] },
  tenancyId: { screen: 'Tenancy', icon: 'key', tags: ['Tenancy'] },
  paymentId: { screen: 'Receipt', icon: 'credit-card', tags: ['Payment'] },
  agreementId: { screen: 'Agreement', icon: 'file-text', tags: ['Agreement'] },
  bookingId: { screen: 'Booking', icon: 'tool', tags: ['Booking'] },
  loanId: { screen: 'Loans', isList: true, icon: 'percent', tags: ['Loan'] },
  listingId: {
    screen: 'ListingDetail',
    icon: 'home',
    tags: ['Listing', 'MyListings', 'Shortlist'],
  },
};

const SCREENS_BY_KIND = {
  listing_rejected: ['MyListings', { status: 'rejected' }],
  listing_expired: ['MyListings', { status: 'closed' }],
  listing_taken_down: ['MyListings', { status: 'closed' }],
  account_restored: ['MyListings', { status: 'closed' }],
  payout_account_set: ['Payouts'],
};

const idsIn = (notice) => NOTICE_TARGET_IDS.filter((name) => notice[name]);

export const ALL_NOTICE_TAGS = Object.values(TARGETS).flatMap(({ tags }) => tags);

/** The cached data that a notification makes stale. */
export const tagsOfNotice = (notice) => idsIn(notice).flatMap((name) => TARGETS[name].tags);

export const iconOfNotice = (notice) => TARGETS[idsIn(notice)[0]]?.icon ?? 'bell';

/** The arguments of `navigate` that open what a notification is about. */
export function screenOfNotice(notice) {
  if (notice.kind in SCREENS_BY_KIND) return SCREENS_BY_KIND[notice.kind];
  const [name] = idsIn(notice);
  if (!name) return ['Inbox'];
  const { screen, isList } = TARGETS[name];
  return isList ? [screen] : [screen, { id: notice[name] }];
}
