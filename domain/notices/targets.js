/** The ids that a notification can carry. It is about the first of these that it has. */
export const NOTICE_TARGET_IDS = [
  'enquiryId',
  'tenancyId',
  'paymentId',
  'agreementId',
  'bookingId',
  'loanId',
  'helpId',
  'listingId',
  'payeeId',
];
