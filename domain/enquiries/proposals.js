import { OFFER } from './offers.js';
import { VISIT } from './visits.js';

/**
 * Something that one side of a thread puts to the other. A newer one of the same kind supersedes
 * it, which is how a visit is moved and an offer countered, but one that was agreed stands until
 * the newer one is agreed too.
 *
 * @typedef {object} ProposalKind
 * @property {import('../basics/lifecycle.js').Lifecycle} lifecycle Its actors are `proposer` and `recipient`.
 * @property {string} agreeingMove The recipient's yes.
 * @property {string} agreedField Where an enquiry holds the one that was agreed.
 * @property {import('zod').ZodObject} schema Its terms.
 * @property {(terms: object, context: { listing: object, now: Date }) => Record<string, string>} problems
 * @property {(terms: object, listing: object) => string} describe
 */

/** @type {Record<string, ProposalKind>} */
export const PROPOSAL_KINDS = { visit: VISIT, offer: OFFER };

export const roleIn = (proposal, userId) => (proposal.fromId === userId ? 'proposer' : 'recipient');

export function agreedStatusOf(kind) {
  const { lifecycle, agreeingMove } = PROPOSAL_KINDS[kind];
  return lifecycle.moves[agreeingMove].to;
}

export const isAgreed = ({ kind, status }) => status === agreedStatusOf(kind);

/** Waiting for an answer, or agreed. */
export const isInPlay = (proposal) =>
  Boolean(proposal) && (proposal.status === 'proposed' || isAgreed(proposal));

/** The statuses in which a proposal has come to nothing, with no other in its place. */
export const endingsOf = (kind) =>
  Object.keys(PROPOSAL_KINDS[kind].lifecycle.states).filter(
    (status) => status !== 'superseded' && !isInPlay({ kind, status }),
  );

/** An enquiry's confirmed visit or accepted offer, whether or not a change to it is waiting. */
export function agreedIn(enquiry, kind) {
  const foremost = enquiry[kind];
  return foremost && isAgreed(foremost) ? foremost : enquiry[PROPOSAL_KINDS[kind].agreedField];
}
