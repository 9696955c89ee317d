import * as z from 'zod';
import { formatRupees } from '../basics/rupees.js';
import { addDays, formatDate, istDate } from '../basics/time.js';
import { depositField, depositFrom } from '../input/deposits.js';
import * as field from '../input/fields.js';
import { PRICE_LIMITS, listingProblems } from '../listings/input.js';

export const OFFER_DAYS_AHEAD = 365;

const DEPOSIT_MONTHS = { usual: 12, most: 36 };
const USUAL_TOKEN_SHARE = 0.2;

/** Some homes are let on a heavy deposit and little rent, so what the owner asks sets a limit too. */
function depositProblem({ price, deposit }, listing) {
  if (listing.purpose === 'sale') return deposit >= price && 'A token must be less than the price';
  const most = Math.max(DEPOSIT_MONTHS.most * price, 2 * (listing.deposit ?? 0));
  return deposit > most && `At this rent, the deposit can be at most ${formatRupees(most)}`;
}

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
  agreedField: 'agreedOffer',
  schema: z
    .strictObject({
      price: field.rupees({ min: PRICE_LIMITS.rent.min, max: PRICE_LIMITS.sale.max }),
      deposit: field.optional(depositField),
      startDate: field.date,
    })
    .check(depositFrom('price')),

  problems({ price, deposit, startDate }, { listing, now }) {
    const today = istDate(now);
    const problems = {
      price: listingProblems({ purpose: listing.purpose, price }).price,
      deposit: depositProblem({ price, deposit }, listing),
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

/** Reads an offer's terms, and holds them to its listing's limits. */
export const offerFormSchema = (listing, currentTime) =>
  OFFER.schema.transform((terms, context) => {
    const problems = OFFER.problems(terms, { listing, now: currentTime() });
    for (const [name, message] of Object.entries(problems))
      context.addIssue({ code: 'custom', path: [name], message });
    return terms;
  });

/** Sentences about terms that are allowed, but look like a slip of the finger. */
export function doubtsAbout({ price, deposit }, listing) {
  const listed = formatRupees(listing.price);
  const isRent = listing.purpose === 'rent';
  return [
    price < listing.price / 2 && `This is less than half of the listed ${listed}.`,
    price > listing.price * 2 && `This is more than twice the listed ${listed}.`,
    isRent &&
      deposit > Math.max(DEPOSIT_MONTHS.usual * price, listing.deposit ?? 0) &&
      `The deposit is more than ${DEPOSIT_MONTHS.usual} months’ rent.`,
    !isRent &&
      deposit > USUAL_TOKEN_SHARE * price &&
      'The token is more than a fifth of the price.',
  ].filter(Boolean);
}

/** An owner marks a home rented or sold on accepting an offer, often before the token is paid. */
export const takesToken = ({ status, closedReason }, hasAcceptedOffer) =>
  status === 'live' ||
  (hasAcceptedOffer && status === 'closed' && ['rented', 'sold'].includes(closedReason));
