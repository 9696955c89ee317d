import { and, eq } from 'drizzle-orm';
import {
  PROPOSAL_KINDS,
  agreedIn,
  isAgreed,
  isInPlay,
  roleIn,
} from '#domain/enquiries/proposals.js';
import { isShortNotice } from '#domain/enquiries/visit-timetable.js';
import { noticeText } from '#domain/notices/catalogue.js';
import { absenceOf } from '#domain/shortlist/rules.js';
import { conflict, invalid, notFound } from '../../plumbing/errors.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { listingOf, listingUnavailable } from '../listings/summary.js';
import { appendMessage } from './messages.js';
import { notifyOtherParty, withEnquiry } from './parties.js';
import { standingIn, storeProposal } from './standing.js';
import { proposals } from './tables.js';

/** Every step is a line in the thread, and a notice to the other side. */
export async function recordStep(services, { enquiry, listing, user }, proposal, variant) {
  const { kind, status, startsAt } = proposal;
  const terms = { ...proposal, purpose: listing.purpose };
  const notice = { kind: `${kind}_${status}`, variant, values: { listing, startsAt, terms } };
  const text = `${noticeText(notice, 'title')}\n${PROPOSAL_KINDS[kind].describe(proposal, listing)}`;
  await appendMessage(services, enquiry, user, { kind, text });
  await notifyOtherParty(services, enquiry, user, notice);
}

function problemsWith({ clock }, kind, terms, listing) {
  if (absenceOf(listing) === 'gone') throw listingUnavailable(listing);
  return PROPOSAL_KINDS[kind].problems(terms, { listing, now: clock.now() });
}

/** Puts a `visit` or an `offer` to the other side, in place of any earlier one. */
export const propose = (services, user, enquiryId, kind, terms) =>
  withEnquiry(services, user, enquiryId, async (services, enquiry) => {
    const listing = await listingOf(services, enquiry);
    const problems = problemsWith(services, kind, terms, listing);
    if (Object.keys(problems).length > 0) throw invalid(problems);

    const { [kind]: earlier } = await standingIn(services, enquiryId);
    const startsAt = terms.startsAt && new Date(terms.startsAt);
    const proposal = await storeProposal(services, {
      ...terms,
      startsAt,
      enquiryId,
      kind,
      fromId: user.id,
      status: 'proposed',
    });
    const variant = isInPlay(earlier) ? 'replacing' : undefined;
    await recordStep(services, { enquiry, listing, user }, proposal, variant);
    return proposal;
  });

function statusAfterAnswer(proposal, user, move) {
  const { kind, status } = proposal;
  const { lifecycle } = PROPOSAL_KINDS[kind];
  const role = roleIn(proposal, user.id);
  if (status === 'superseded') {
    throw conflict('superseded', `This ${kind} has been replaced by a newer one`);
  }
  if (status === 'lapsed') {
    throw conflict('out_of_date', 'That time has already passed. Propose a new visit instead.');
  }
  if (!lifecycle.moves[move].by.includes(role)) {
    throw conflict('not_your_move', `Only the other person can ${move} this ${kind}`);
  }
  return statusAfter(lifecycle, status, move, role);
}

/** Turning down a change is other news than calling off what was agreed. */
function variantOfAnswer(proposal, agreedBefore, now) {
  if (isAgreed(proposal)) {
    return proposal.kind === 'visit' && isShortNotice(proposal, now) ? 'short_notice' : undefined;
  }
  if (!agreedBefore) return undefined;
  return agreedBefore.id === proposal.id ? 'was_agreed' : 'was_change';
}

/** Makes one of the lifecycle's moves. Naming the proposal means nobody agrees to terms unseen. */
export async function answerProposal(services, user, { kind, id }, move) {
  const isThisOne = and(eq(proposals.id, id), eq(proposals.kind, kind));
  const [found] = await services.db.select().from(proposals).where(isThisOne);
  if (!found) throw notFound(kind);

  return withEnquiry(services, user, found.enquiryId, async (services, enquiry) => {
    const [current] = await services.db.select().from(proposals).where(isThisOne);
    const status = statusAfterAnswer(current, user, move);
    const listing = await listingOf(services, enquiry);
    if (isAgreed({ kind, status })) {
      const [problem] = Object.values(problemsWith(services, kind, current, listing));
      if (problem) throw conflict('out_of_date', `${problem}. Propose a new ${kind} instead.`);
    }
    const agreedBefore = agreedIn(await standingIn(services, enquiry.id), kind);
    const proposal = await storeProposal(services, { ...current, status });
    const variant = variantOfAnswer(proposal, agreedBefore, services.clock.now());
    await recordStep(services, { enquiry, listing, user }, proposal, variant);
    return proposal;
  });
}
