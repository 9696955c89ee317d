import * as z from 'zod';
import { reasonSchema } from '../staff/desk.js';

/**
 * What staff do about a listing, its owner, or both at once.
 * @typedef {object} Penalty
 * @property {string} reason
 * @property {boolean} [takeDown]
 * @property {boolean} [isScam] Whether a take-down warns those who dealt with the listing.
 * @property {boolean} [suspend]
 */

const yesOrNo = z.boolean('Send true or false').optional();

export const takeDownSchema = reasonSchema.extend({
  isScam: yesOrNo.describe('By default, whether a report of it that was not dismissed says Scam'),
  suspend: yesOrNo.describe('Also suspend its owner'),
});

export const OUTCOMES = {
  taken_down: 'Listing taken down',
  suspended: 'Account suspended',
  taken_down_and_suspended: 'Listing taken down and account suspended',
};

/** @returns {keyof OUTCOMES} */
export function outcomeOf({ takeDown, suspend }) {
  if (!takeDown) return 'suspended';
  return suspend ? 'taken_down_and_suspended' : 'taken_down';
}

/** One that is down for something else can still turn out to be a scam. */
export const canTakeDown = ({ closedReason, withheldAs }, { isScam }) =>
  closedReason !== 'taken_down' || (isScam && withheldAs !== 'scam');
