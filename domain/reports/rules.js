import * as z from 'zod';
import * as field from '../input/fields.js';
import { OUTCOMES } from './penalties.js';

/** What a user can report. */
export const REPORT_REASONS = {
  already_let: 'Already let',
  broker: 'Broker',
  scam: 'Scam',
  wrong_details: 'Wrong details',
  abuse: 'Abuse',
};

/** Those, and what the server reports by itself. */
export const REPORT_KINDS = { ...REPORT_REASONS, edited_text: 'Flagged text edited in' };

/** These accuse a person, so they still need deciding once that person has deleted their account. */
export const ACCUSATIONS = ['broker', 'scam', 'abuse'];

export const REPORT_STATES = {
  open: { label: 'Open', tone: 'waiting' },
  dismissed: { label: 'Dismissed', tone: 'neutral' },
  taken_down: { label: OUTCOMES.taken_down, tone: 'bad' },
  suspended: { label: OUTCOMES.suspended, tone: 'bad' },
};

export const REPORT_TARGET_HOURS = 24;

/** How many of a thread's latest messages staff can read when it is reported. */
export const REPORTED_MESSAGES = 30;

export const reportSchema = z.strictObject({
  reason: field.choice(REPORT_REASONS, 'Choose what is wrong'),
  note: field.optional(field.reason),
});

/** Staff decide no report that they made, nor one about themselves. */
export const isPartyTo = ({ reporterId, userId }, user) => [reporterId, userId].includes(user.id);
