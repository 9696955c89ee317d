// The kinds of value that sentences share: see `ValueKind` in sentences.js.
import { DELETED_ACCOUNT } from '../accounts/accounts.js';
import { UNNAMED } from '../accounts/names.js';
import { formatRupees } from '../basics/rupees.js';
import { formatDate, formatInstant, formatMonth } from '../basics/time.js';
import { groupDigits } from '../basics/words.js';
import { kindText, listingName } from '../listings/wording.js';
import { SMS_LIMITS } from '../sms/limits.js';
import { harmlessWords } from '../sms/variables.js';

/** Words that someone may have typed. */
export const TEXT = { say: String, inSms: (words) => harmlessWords(String(words)) };
/** Digits of our own, such as the last four of an account. */
export const DIGITS = { say: String };
/** Its owner typed it, so a text leaves out what could be taken for a link or a number to call. */
export const UPI_ENDING = { say: String, inSms: (end) => /[\w-]{0,4}@[a-z]+$/.exec(end)?.[0] };
export const COUNT = { say: groupDigits };
/** A code or a link of our own. */
export const EXACT = { say: String, isExact: true };
export const RUPEES = { say: formatRupees };
export const DATE = { say: formatDate };
export const MONTH = { say: formatMonth };
export const INSTANT = { say: formatInstant };

/** Where both do not fit, "3 BHK independent house" gives way to the locality as "3 BHK". */
function briefListingName(listing) {
  const kind = kindText(listing);
  const locality = harmlessWords(listing.locality);
  if (!locality) return kind;
  const name = listingName({ ...listing, locality });
  return name.length > SMS_LIMITS.valueLength
    ? `${kind.replace(/(BHK|RK) .+/, '$1')} in ${locality}`
    : name;
}

export const LOCALITY = { say: String, inSms: (name) => harmlessWords(name) ?? 'your area' };

/** What `kindText` needs of a listing. */
export const kindOf = ({ type, rooms, isStudio }) => ({
  type,
  rooms,
  ...(isStudio && { isStudio }),
});

export const LISTING = {
  say: listingName,
  inSms: briefListingName,
  store: (listing) => ({ ...kindOf(listing), locality: listing.locality }),
};

/** An account as it is when the sentence is read. No name is stored, so none outlives its account. */
export const PERSON = {
  say: (account) => (!account || account.deletedAt ? DELETED_ACCOUNT : (account.name ?? UNNAMED)),
  inSms: (account) => harmlessWords(account?.name ?? '') ?? 'a Chaabi member',
};
