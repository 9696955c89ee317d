import * as z from 'zod';
import * as field from '../fields.js';
import { addDays, formatInstant, istDate } from '../time.js';

export const VISIT_DAYS_AHEAD = 60;

/** @type {import('./proposals.js').ProposalKind} */
export const VISIT = {
  lifecycle: {
    noun: 'visit',
    states: {
      proposed: { label: 'Proposed', tone: 'waiting' },
      confirmed: { label: 'Confirmed', tone: 'good' },
      declined: { label: 'Declined', tone: 'bad' },
      cancelled: { label: 'Cancelled', tone: 'neutral' },
      superseded: { label: 'Moved', tone: 'neutral' },
    },
    moves: {
      confirm: { from: ['proposed'], to: 'confirmed', by: ['recipient'] },
      decline: { from: ['proposed'], to: 'declined', by: ['recipient'] },
      withdraw: { from: ['proposed'], to: 'cancelled', by: ['proposer'] },
      cancel: { from: ['confirmed'], to: 'cancelled', by: ['proposer', 'recipient'] },
    },
  },
  agreeingMove: 'confirm',
  schema: z.strictObject({ startsAt: field.instant }),

  problems({ startsAt }, { now }) {
    if (new Date(startsAt) <= now) return { startsAt: 'That time has already passed' };
    if (istDate(startsAt) > addDays(istDate(now), VISIT_DAYS_AHEAD)) {
      return { startsAt: `Choose a day within the next ${VISIT_DAYS_AHEAD} days` };
    }
    return {};
  },

  describe: ({ startsAt }) => formatInstant(startsAt),
};
