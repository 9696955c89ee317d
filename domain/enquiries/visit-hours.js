// The hours at which an owner shows a listing, and the slots that seekers book from them.
import * as z from 'zod';
import { HOUR, MINUTE, addDays, fromIst, istDate, later } from '../basics/time.js';
import * as field from '../input/fields.js';
import { VISIT_TIMES } from './visits.js';

export const WEEKDAYS = {
  mon: 'Mon',
  tue: 'Tue',
  wed: 'Wed',
  thu: 'Thu',
  fri: 'Fri',
  sat: 'Sat',
  sun: 'Sun',
};

export const SLOTS = { lengthMs: 30 * MINUTE, noticeMs: 2 * HOUR, daysAhead: 14 };

/** How many coming visits a seeker may hold and still book another, and how often they may book. */
export const BOOKING_LIMITS = { inAll: 8, withOneOwner: 3, aDay: 10 };

export const MOST_PERIODS = 3;

/** What the form starts with, and what it offers for each further period. */
export const USUAL_PERIODS = [
  { days: ['sat', 'sun'], from: '10:00', to: '13:00' },
  { days: ['mon', 'tue', 'wed', 'thu', 'fri'], from: '18:00', to: '20:00' },
  { days: ['sat', 'sun'], from: '16:00', to: '19:00' },
];

const TIME_TO_TRAVEL = HOUR;
const WEEK = Object.keys(WEEKDAYS);

const time = z.enum(VISIT_TIMES, 'Choose a half hour from 07:00 to 21:00');

const period = z
  .strictObject({
    days: z
      .array(field.choice(WEEKDAYS, 'Choose days of the week'), 'Choose at least one day')
      .min(1, 'Choose at least one day')
      .max(WEEK.length, 'Choose each day once')
      .overwrite((days) => WEEK.filter((day) => days.includes(day))),
    from: time,
    to: time,
  })
  .refine(({ from, to }) => from < to, { path: ['to'], message: 'The end must follow the start' });

export const visitHoursSchema = z.strictObject({
  periods: z
    .array(period, 'Give a list of periods')
    .max(MOST_PERIODS, `Give at most ${MOST_PERIODS} periods`),
});

/** The key in `WEEKDAYS` of a `YYYY-MM-DD` day. */
export const weekdayOf = (date) => WEEK[(new Date(`${date}T00:00:00Z`).getUTCDay() + 6) % 7];

/** The start of every slot that these periods hold and that can still be booked, soonest first. */
export function slotsIn(periods, now) {
  const earliest = later(now, SLOTS.noticeMs);
  const dates = Array.from({ length: SLOTS.daysAhead }, (_, days) => addDays(istDate(now), days));
  return dates.flatMap((date) => {
    const ofThatDay = periods.filter(({ days }) => days.includes(weekdayOf(date)));
    return VISIT_TIMES.filter((at) => ofThatDay.some(({ from, to }) => from <= at && at < to))
      .map((at) => fromIst(date, at))
      .filter((startsAt) => startsAt >= earliest);
  });
}

/**
 * Whether one person could not attend both visits. Two at one listing may follow straight on.
 * @param {{ listingId: string, startsAt: Date }} one
 */
export function clash(one, other) {
  const gap = one.listingId === other.listingId ? SLOTS.lengthMs : TIME_TO_TRAVEL;
  return Math.abs(one.startsAt - other.startsAt) < gap;
}
