import { OFFER } from './offers.js';
import { VISIT } from './visits.js';

/**
 * Something that one side of a thread puts to the other. A newer one of the same kind supersedes
 * it, which is how a visit is moved and an offer countered.
 *
 * @typedef {object} ProposalKind
 * @property {import('../basics/lifecycle.js').Lifecycle} lifecycle Its actors are `proposer` and `recipient`.
 * @property {string} agreeingMove The recipient's yes.
 * @property {import('zod').ZodObject} schema Its terms.
 * @property {(terms: object, context: { listing: object, now: Date }) => Record<string, string>} problems
 * @property {(terms: object, listing: object) => string} describe
 */

/** @type {Record<string, ProposalKind>} */
export const PROPOSAL_KINDS = { visit: VISIT, offer: OFFER };

export const roleIn = (proposal, userId) => (proposal.fromId === userId ? 'proposer' : 'recipient');

export function isAgreed({ kind, status }) {
  const { lifecycle, agreeingMove } = PROPOSAL_KINDS[kind];
  return status === lifecycle.moves[agreeingMove].to;
}

/** Waiting for an answer, or agreed. */
export const isInPlay = (proposal) =>
  Boolean(proposal) && (proposal.status === 'proposed' || isAgreed(proposal));
