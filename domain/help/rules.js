import { DAY, HOUR, later } from '../basics/time.js';

export const HOURS_TO_ANSWER = 24;
export const DAYS_TO_CLOSE = 7;

/** Days for which a closed conversation is kept. A guest has no account by which to delete theirs. */
export const DAYS_KEPT = { member: 365, guest: 30 };

export const HELP_LIMITS = {
  membersADay: 20,
  guestsADayFromOneAddress: 5,
  guestsADayFromOneBlock: 25,
  guestsInAFlood: 1000,
  messageLength: 2000,
  messagesInARow: 10,
  messages: 100,
};

/** What a conversation can be about, and the screen on which its writer sees that. */
export const HELP_SUBJECTS = {
  payment: { label: 'About a payment', opening: 'Open the payment', screen: 'Receipt' },
  booking: { label: 'About a booking', opening: 'Open the booking', screen: 'Booking' },
  agreement: { label: 'About an agreement', opening: 'Open the agreement', screen: 'Agreement' },
  listing: { label: 'About a listing', opening: 'Open the listing', screen: 'ListingDetail' },
};

const OPEN = ['waiting', 'answered'];

/** @type {import('../basics/lifecycle.js').Lifecycle} */
export const HELP_LIFECYCLE = {
  noun: 'conversation',
  states: {
    waiting: { label: 'Waiting', tone: 'waiting' },
    answered: { label: 'Answered', tone: 'good' },
    closed: { label: 'Closed', tone: 'neutral' },
  },
  moves: {
    write: { from: [...OPEN, 'closed'], to: 'waiting', by: ['writer'] },
    answer: { from: [...OPEN, 'closed'], to: 'answered', by: ['staff'] },
    close: { from: OPEN, to: 'closed', by: ['writer', 'staff', 'system'] },
    reopen: { from: ['answered', 'closed'], to: 'waiting', by: ['staff'] },
  },
};

/** When staff must answer, once a conversation has this status. Writing again never delays it. */
export const dueAfter = (status, { dueAt }, now) =>
  status === 'waiting' ? (dueAt ?? later(now, HOURS_TO_ANSWER * HOUR)) : null;

export const daysBefore = (now, days) => later(now, -days * DAY);

/**
 * Takes today's counts of guests' requests, this one included. Even in a flood each block of addresses
 * has its first, or whoever took an account could keep its owner from telling us.
 */
export const mayGuestAsk = ({ fromAddress, fromBlock, inAll }) =>
  fromAddress <= HELP_LIMITS.guestsADayFromOneAddress &&
  fromBlock <= (inAll > HELP_LIMITS.guestsInAFlood ? 1 : HELP_LIMITS.guestsADayFromOneBlock);

/** Why its writer cannot add to these messages for now, if they cannot. */
export function whyCannotWrite({ status, messages }) {
  if (messages.length >= HELP_LIMITS.messages) {
    return 'This conversation is full. Start a new one from Help.';
  }
  const latest = messages.slice(-HELP_LIMITS.messagesInARow);
  const isUnanswered =
    latest.length === HELP_LIMITS.messagesInARow && !latest.some((each) => each.isFromStaff);
  if (!isUnanswered) return undefined;
  return status === 'closed'
    ? 'This conversation is closed. Start a new one from Help.'
    : 'We have all your messages. You can write again once we have answered.';
}

const OPENING_LENGTH = 120;

/** The start of a first message, by which lists name its conversation. */
export function openingOf(text) {
  const letters = [...text.replace(/\s+/g, ' ')];
  return letters.slice(0, OPENING_LENGTH).join('') + (letters.length > OPENING_LENGTH ? '…' : '');
}
