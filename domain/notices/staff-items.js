import { agreementReference } from '../agreements/rules.js';
import { CATEGORY_NAMES } from '../bookings/categories.js';
import { fillSentence } from './sentences.js';
import { LISTING, PERSON, RUPEES, TEXT } from './values.js';

const VALUES = {
  owner: PERSON,
  listing: LISTING,
  id: { say: (id) => agreementReference({ id }) },
  category: { say: (category) => CATEGORY_NAMES[category] },
  amount: RUPEES,
  name: TEXT,
  opening: TEXT,
};

/** What staff act on: how the log names it, what it says once that is `gone`, and its screen. */
export const STAFF_ITEMS = {
  listing: {
    name: '{listing}, listed by {owner}',
    gone: 'A listing that has been deleted',
    screen: 'ReviewListing',
  },
  report: {
    name: 'A report about {owner}',
    gone: 'A report about a deleted account',
    screen: 'Report',
  },
  account: { name: 'The account of {owner}', gone: 'A deleted account' },
  number: { gone: 'A number with no account' },
  recovery: {
    name: 'A request for the account of {owner}',
    gone: 'A request for an account that has been deleted',
    screen: 'Recovery',
  },
  agreement: { name: 'Agreement {id}, for {owner}', screen: 'Agreement' },
  booking: { name: '{category}, booked by {owner}', screen: 'StaffBooking' },
  provider: {
    name: 'The provider {name}',
    gone: 'A provider who has left the list',
    screen: 'Provider',
  },
  'loan request': {
    name: 'A loan of {amount}, for {owner}',
    gone: 'A deleted account’s loan request',
    screen: 'StaffLoan',
  },
  'help request': {
    name: 'A request for help: {opening}',
    gone: 'A request for help that is no longer kept',
    screen: 'StaffHelp',
  },
  payment: {
    name: 'A payment of {amount} by {owner}',
    gone: 'A payment that is no longer kept',
    screen: 'StaffPayment',
  },
};

/** @param {object} [item] Its stored row, if there still is one. */
export function itemName(itemKind, item, owner) {
  const { name, gone } = STAFF_ITEMS[itemKind];
  return item ? fillSentence(name, VALUES, { ...item, listing: item, owner }) : gone;
}
