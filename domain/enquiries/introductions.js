// What a seeker tells an owner about themselves. Every part of it is optional.
import * as z from 'zod';
import { addDays } from '../basics/time.js';
import * as field from '../input/fields.js';
import { phoneNumbersIn } from '../input/phones-in-text.js';

/**
 * @typedef {object} Introduction
 * @property {keyof HOUSEHOLDS | null} household
 * @property {string | null} work
 * @property {boolean | null} hasPets
 * @property {string | null} moveIn A day, as `YYYY-MM-DD`.
 */

/** One of each kind that a listing `welcomes`. */
export const HOUSEHOLDS = {
  families: 'Family',
  couples: 'Couple',
  bachelors: 'Bachelor',
  students: 'Student',
};

export const MOVE_IN_DAYS_AHEAD = 730;

const work = field
  .text({ missing: 'Say what you do', max: 80 })
  .refine(
    (typed) => phoneNumbersIn(typed).length === 0,
    'Leave phone numbers out of this. Sharing your own is a separate choice.',
  );

export const introductionSchema = z.strictObject({
  household: field.optional(field.choice(HOUSEHOLDS, 'Choose who will live there')),
  work: field.optional(work),
  hasPets: z.boolean('Choose yes or no').nullish(),
  moveIn: field.optional(field.date),
  sharesPhone: z.boolean('Choose yes or no').default(false),
});

export const savedIntroductionSchema = introductionSchema.extend({
  isAutomatic: z.boolean('Choose yes or no').default(true),
});

/** @returns {Record<string, string>} */
export function problemsWithMoveIn({ moveIn }, today) {
  if (moveIn && moveIn < today) return { moveIn: 'That moving date has already passed' };
  if (moveIn && moveIn > addDays(today, MOVE_IN_DAYS_AHEAD)) {
    return { moveIn: 'Choose a moving date within two years' };
  }
  return {};
}

/**
 * What there is to send today, if anything. A moving date that has passed says nothing any more.
 * @returns {Introduction | null}
 */
export function introductionFrom({ household, work, hasPets, moveIn }, today) {
  const parts = {
    household: household ?? null,
    work: work ?? null,
    hasPets: hasPets ?? null,
    moveIn: moveIn && moveIn >= today ? moveIn : null,
  };
  return Object.values(parts).some((part) => part !== null) ? parts : null;
}

export const isIntroduced = (enquiry) => Boolean(enquiry.introduction || enquiry.sharesPhone);

/** "Family · Nurse", or nothing. */
export const introductionLine = (introduction) =>
  [HOUSEHOLDS[introduction?.household], introduction?.work].filter(Boolean).join(' · ');
