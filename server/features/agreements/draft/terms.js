import { isLeaveAndLicence } from '#domain/agreements/rules.js';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { lastDayOfTerm } from '#domain/basics/months.js';
import { formatRupees, numberInWords } from '#domain/basics/rupees.js';
import { formatDate } from '#domain/basics/time.js';
import { countOf } from '#domain/basics/words.js';

const LEASE_WORDS = { owner: 'Landlord', occupant: 'Tenant', rentWord: 'rent' };
const LICENCE_WORDS = { owner: 'Licensor', occupant: 'Licensee', rentWord: 'licence fee' };

/** A template tag whose values may be bold. */
export const rich = (phrases, ...values) =>
  phrases.flatMap((phrase, index) => [phrase, values[index] ?? []].flat());

export const bold = (text) => ({ bold: text });

export const months = (count) => bold(countOf(count, 'month'));

export const money = (amount) =>
  rich`${bold(formatRupees(amount))} (Rupees ${numberInWords(amount)} only)`;

/** A request, with the words and dates that its clauses are written from. */
export function termsOf(agreement) {
  const isLicence = isLeaveAndLicence(agreement);
  const endOf = (count) => formatDate(lastDayOfTerm(agreement.startDate, count));
  return {
    ...agreement,
    ...(isLicence ? LICENCE_WORDS : LEASE_WORDS),
    isLicence,
    isCommercial: agreement.use === 'commercial',
    city: CITY_NAMES[agreement.cityId],
    firstDay: formatDate(agreement.startDate),
    lastDay: endOf(agreement.termMonths),
    lastLockedDay: endOf(agreement.lockInMonths),
  };
}
