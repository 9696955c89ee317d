// The kinds of value that sentences share: see `ValueKind` in sentences.js.
import { DELETED_ACCOUNT } from '../accounts/accounts.js';
import { UNNAMED } from '../accounts/names.js';
import { formatRupees } from '../basics/rupees.js';
import { formatDate, formatInstant, formatMonth } from '../basics/time.js';
import { listingName } from '../listings/wording.js';

export const TEXT = { say: String };
export const RUPEES = { say: formatRupees };
export const DATE = { say: formatDate };
export const MONTH = { say: formatMonth };
export const INSTANT = { say: formatInstant };

export const LISTING = {
  say: listingName,
  store: ({ type, rooms, locality }) => ({ type, rooms, locality }),
};

/** An account as it is when the sentence is read. No name is stored, so none outlives its account. */
export const PERSON = {
  say: (account) => (!account || account.deletedAt ? DELETED_ACCOUNT : (account.name ?? UNNAMED)),
};
