import { HOUR } from '../basics/time.js';
import { isCommercial } from '../listings/kinds.js';
import { isPastDue } from '../staff/desk.js';
import { OPEN_STATUSES } from './lifecycle.js';

export const USES = { residential: 'Residential', commercial: 'Commercial' };
export const DESK_SHELVES = { waiting: 'To fulfil', delivered: 'Delivered' };

export const TIME_TO_DELIVER = 24 * HOUR;
export const MAX_PDF_MEGABYTES = 10;
export const MAX_REQUESTS_A_DAY = 50;

const LEAVE_AND_LICENCE_CITIES = ['mumbai', 'pune'];
const SHORTEST_REGISTERED_TERM = 12;

export const premisesUseOf = (listingType) =>
  isCommercial(listingType) ? 'commercial' : 'residential';

export const isLeaveAndLicence = ({ cityId }) => LEAVE_AND_LICENCE_CITIES.includes(cityId);

export const canBeDrafted = ({ cityId, use }) => Boolean(cityId && use);

/** A correction keeps its request's deadline, since the requester is still without a right PDF. */
export const isOverdue = ({ status, isPdfOutdated, dueAt }, now) =>
  (OPEN_STATUSES.includes(status) || isPdfOutdated) && isPastDue(dueAt, now);

export function agreementTitle(agreement) {
  if (isLeaveAndLicence(agreement)) return 'Leave and licence agreement';
  return agreement.use === 'commercial' ? 'Commercial lease agreement' : 'Rental agreement';
}

/** What people quote to staff, and what names the file. */
export const agreementReference = ({ id }) => id.slice(0, 8).toUpperCase();

export const agreementFileName = (agreement) => `agreement-${agreementReference(agreement)}.pdf`;

export function registrationNote(agreement) {
  if (isLeaveAndLicence(agreement)) {
    return 'In Mumbai and Pune, an agreement of any term generally needs registration.';
  }
  const longTerms = `${SHORTEST_REGISTERED_TERM} months or more`;
  return agreement.termMonths >= SHORTEST_REGISTERED_TERM
    ? `A term of ${longTerms}, like this one, generally needs registration.`
    : `Registration is generally needed for terms of ${longTerms}, and for every term in Mumbai and Pune.`;
}
