import { CLOSING_CAUSES } from './causes.js';

const UNDER_WAY = ['open', 'responded'];

/** @type {import('../basics/lifecycle.js').Lifecycle} */
export const ENQUIRY_LIFECYCLE = {
  noun: 'enquiry',
  states: {
    open: { label: 'Open', tone: 'waiting' },
    responded: { label: 'Responded', tone: 'good' },
    closed: { label: 'Closed', tone: 'neutral' },
  },
  moves: {
    ask: { from: UNDER_WAY, by: ['seeker'] },
    reply: { from: UNDER_WAY, to: 'responded', by: ['owner'] },
    reveal: { from: UNDER_WAY, by: ['seeker'] },
    close: { from: UNDER_WAY, to: 'closed', by: ['seeker', 'owner', 'system'] },
    reopen: { from: ['closed'], to: 'open', by: ['seeker'] },
  },
};

export const DAILY_LIMITS = { enquiries: 40, reveals: 20, replies: 300 };

export const ENQUIRY_BOXES = { received: 'Received', sent: 'Sent' };

export const SIDE_OF_BOX = { received: 'owner', sent: 'seeker' };

export const sideOf = (enquiry, userId) => (enquiry.ownerId === userId ? 'owner' : 'seeker');

export const boxOf = (enquiry, userId) => (enquiry.ownerId === userId ? 'received' : 'sent');

export const otherPartyId = (enquiry, userId) =>
  enquiry.ownerId === userId ? enquiry.seekerId : enquiry.ownerId;

/**
 * Whether asking again reopens it. An owner's closing holds until the listing is relisted. Two whom
 * a suspension parted may have a let home to talk about, so they need no live listing.
 */
export function isReopenable({ status, closedBy, closedFor }, listing) {
  if (status !== 'closed' || ![null, 'seeker'].includes(closedBy)) return false;
  if (closedFor && !CLOSING_CAUSES[closedFor]?.isOver) return false;
  return closedFor === 'suspension_lifted'
    ? listing.closedReason !== 'taken_down'
    : listing.status === 'live';
}
