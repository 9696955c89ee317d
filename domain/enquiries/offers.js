import * as z from 'zod';
import { formatRupees } from '../basics/rupees.js';
import { addDays, formatDate, istDate } from '../basics/time.js';
import * as field from '../input/fields.js';
import { PRICE_LIMITS, listingProblems } from '../listings/input.js';

export const OFFER_DAYS_AHEAD = 365;

/** @type {import('./proposals.js').ProposalKind} */
export const OFFER = {
  lifecycle: {
    noun: 'offer',
    states: {
      proposed: { label: 'Proposed', tone: 'waiting' },
      accepted: { label: 'Accepted', tone: 'good' },
      declined: { label: 'Declined', tone: 'bad' },
      withdrawn: { label: 'Withdrawn', tone: 'neutral' },
      superseded: { label: 'Countered', tone: 'neutral' },
    },
    moves: {
      accept: { from: ['proposed'], to: 'accepted', by: ['recipient'] },
      decline: { from: ['proposed'], to: 'declined', by: ['recipient'] },
      withdraw: { from: ['proposed'], to: 'withdrawn', by: ['proposer'] },
    },
  },
  agreeingMove: 'accept',
  schema: z.strictObject({
    price: field.rupees({ min: PRICE_LIMITS.rent.min, max: PRICE_LIMITS.sale.max }),
    deposit: field.optional(field.rupees({ min: 0, max: PRICE_LIMITS.sale.max })),
    startDate: field.date,
  }),

  problems({ price, startDate }, { listing, now }) {
    const today = istDate(now);
    const problems = {
      price: listingProblems({ purpose: listing.purpose, price }).price,
      startDate:
        (startDate < today && 'That day has already passed') ||
        (startDate > addDays(today, OFFER_DAYS_AHEAD) && 'Choose a day within the next year'),
    };
    return Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem));
  },

  describe({ price, deposit, startDate }, { purpose }) {
    const isRent = purpose === 'rent';
    return [
      `${formatRupees(price)}${isRent ? ' a month' : ''}`,
      deposit && `${formatRupees(deposit)} ${isRent ? 'deposit' : 'token'}`,
      `${isRent ? 'from' : 'by'} ${formatDate(startDate)}`,
    ]
      .filter(Boolean)
      .join(', ');
  },
};
