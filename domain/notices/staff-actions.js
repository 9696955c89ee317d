import { fillSentence, placeholdersIn, storedValues } from './sentences.js';
import { RUPEES, TEXT } from './values.js';

const VALUES = { quote: RUPEES, provider: TEXT, note: TEXT, last4: TEXT, staff: TEXT };

/** By the thing acted on, then by the action: its title, and its note if that is not one typed. */
const WORDING = {
  listing: {
    approved: ['Approved by {staff}'],
    rejected: ['Rejected by {staff}'],
    'taken down': ['Taken down by {staff}'],
    'paper opened': ['Owner’s paper opened by {staff}'],
    'paper accepted': ['Owner’s paper accepted by {staff}'],
    'paper refused': ['Owner’s paper refused by {staff}'],
    'place suggested': ['Locality or pin suggested by {staff}'],
  },
  report: {
    dismissed: ['Dismissed by {staff}'],
    upheld: ['Upheld by {staff}'],
  },
  account: {
    suspended: ['Suspended by {staff}'],
    restored: ['Restored by {staff}'],
    'looked up': ['Looked up by {staff}'],
    'change stopped': ['Change stopped by {staff}'],
    'number cleared': ['Number cleared for a new holder by {staff}'],
  },
  number: {
    'looked up': ['Looked up by {staff}', 'It ends in {last4}'],
  },
  recovery: {
    agreed: ['Agreed to by {staff}'],
    refused: ['Refused by {staff}'],
  },
  agreement: {
    'taken up': ['Taken up by {staff}'],
    corrected: ['Corrected by {staff}'],
    delivered: ['Delivered by {staff}'],
    replaced: ['Replaced by {staff}'],
    cancelled: ['Cancelled by {staff}'],
  },
  booking: {
    assigned: ['Assigned by {staff}', '{provider}'],
    quoted: ['Quoted by {staff}', '{quote}, {provider}'],
    started: ['Started by {staff}'],
    completed: ['Completed by {staff}'],
    cancelled: ['Cancelled by {staff}'],
    kept: ['Kept by {staff}'],
  },
  provider: {
    added: ['Added by {staff}', '{provider}'],
    edited: ['Edited by {staff}', '{provider}'],
    removed: ['Removed by {staff}', '{provider}'],
  },
  'loan request': {
    'marked contacted': ['Marked contacted by {staff}'],
    'marked declined': ['Marked declined by {staff}'],
  },
  'help request': {
    answered: ['Answered by {staff}'],
    'answered and closed': ['Answered and closed by {staff}'],
    closed: ['Closed by {staff}'],
    reopened: ['Reopened by {staff}'],
  },
  payment: {
    'refund started': ['Refund started by {staff}'],
    refunded: ['Refunded by {staff}'],
    'refund refused': ['The gateway refused a refund by {staff}'],
  },
};

/** Every kind of staff action, by a stored name such as `listing_taken_down`. */
export const STAFF_ACTIONS = Object.fromEntries(
  Object.entries(WORDING).flatMap(([itemKind, actions]) =>
    Object.entries(actions).map(([action, [title, note]]) => [
      `${itemKind} ${action}`.replaceAll(' ', '_'),
      { itemKind, action, title, note },
    ]),
  ),
);

const noteOf = ({ kind, values }) => (values?.note ? '{note}' : STAFF_ACTIONS[kind].note);

export const actionValuesToStore = (action) =>
  storedValues(placeholdersIn(noteOf(action)), VALUES, action.values);

/** @param {{ kind: string, values: object | null, staffName: string | null }} stored */
export function describeAction(stored) {
  const { itemKind, action, title } = STAFF_ACTIONS[stored.kind];
  const note = stored.values && noteOf(stored);
  return {
    itemKind,
    action,
    title: fillSentence(title, VALUES, { staff: stored.staffName ?? 'a former colleague' }),
    note: note ? fillSentence(note, VALUES, stored.values) : null,
  };
}
