import * as z from 'zod';
import { addDays, formatInstant, fromIst, istDate } from '../basics/time.js';
import * as field from '../input/fields.js';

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
      lapsed: { label: 'Past', tone: 'neutral' },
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
  agreedField: 'agreedVisit',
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

/** The times that the form offers: every half hour from 07:00 to 21:00. */
export const VISIT_TIMES = Array.from(
  { length: 29 },
  (_, step) => `${String(7 + Math.floor(step / 2)).padStart(2, '0')}:${step % 2 ? '30' : '00'}`,
);

/** Reads a day and a time in India as a visit's terms. */
export const visitFormSchema = (currentTime) =>
  z
    .object({ day: field.date, time: z.enum(VISIT_TIMES, 'Choose a time') })
    .transform(({ day, time }, context) => {
      const terms = { startsAt: fromIst(day, time).toISOString() };
      const now = currentTime();
      const { startsAt: message } = VISIT.problems(terms, { now });
      if (message)
        context.addIssue({
          code: 'custom',
          path: [day === istDate(now) ? 'time' : 'day'],
          message,
        });
      return terms;
    });
