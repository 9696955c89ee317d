import { eq } from 'drizzle-orm';
import {
  CHANGE_KINDS,
  CHANGE_LIFECYCLE,
  MAX_CHANGES,
  canPropose,
  clashesWithRenewal,
  differingFrom,
  sideOf,
} from '#domain/tenancies/changes.js';
import { isKeptAlone } from '#domain/tenancies/parties.js';
import { conflict, invalid, limitReached, notAllowed, notFound } from '../../plumbing/errors.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { changesOf, closeProposals, reviseTerms } from './proposals.js';
import { refuseIfRenewed } from './renewals.js';
import { refuseIfOffer, refuseIfStale, tellOtherParty, today, withTenancy } from './store.js';
import { tenancyChanges } from './tables.js';

async function check(services, user, tenancy, change) {
  const { kind, terms } = change;
  refuseIfOffer(tenancy);
  if (!canPropose(tenancy, kind, today(services))) {
    throw conflict('wrong_state', 'That change cannot be made to this tenancy now');
  }
  if (clashesWithRenewal(change)) {
    await refuseIfRenewed(
      services,
      user,
      tenancy,
      'This tenancy has a renewal. Make the change there.',
    );
  }
  const problems = CHANGE_KINDS[kind].problems?.(tenancy, terms, today(services));
  if (problems) throw invalid(problems);
}

function apply(services, tenancy, { kind, terms }) {
  const { subject, apply } = CHANGE_KINDS[kind];
  return reviseTerms(services, tenancy, subject, apply(tenancy, terms, today(services)));
}

const tellOfChange = (services, tenancy, kind, change) =>
  tellOtherParty(services, tenancy, { kind, values: { change: change.kind } });

export async function propose(services, user, tenancy, change) {
  const { db, clock } = services;
  const { subject, before } = CHANGE_KINDS[change.kind];
  await check(services, user, tenancy, change);
  if ((await db.$count(tenancyChanges, eq(tenancyChanges.tenancyId, tenancy.id))) >= MAX_CHANGES) {
    throw limitReached('too_many_changes', `A tenancy takes ${MAX_CHANGES} changes`);
  }
  await closeProposals(
    services,
    tenancy,
    'replaced',
    ({ kind }) => CHANGE_KINDS[kind].subject === subject,
  );
  const wasMadeAlone = isKeptAlone(tenancy);
  await db.insert(tenancyChanges).values({
    ...change,
    tenancyId: tenancy.id,
    before: before(tenancy, change.terms, today(services)),
    proposedBy: tenancy.role,
    createdAt: clock.now(),
    ...(wasMadeAlone ? { status: 'accepted', answeredAt: clock.now() } : { status: 'proposed' }),
    wasMadeAlone,
  });
  if (wasMadeAlone) await apply(services, tenancy, change);
  else await tellOfChange(services, tenancy, 'tenancy_change_proposed', change);
}

export const proposeChange = (services, user, { id, kind, note, version, ...asked }) =>
  withTenancy(services, user, id, (services, tenancy) => {
    refuseIfStale(tenancy, version);
    const terms = kind === 'correction' ? differingFrom(tenancy, asked) : asked;
    if (kind === 'correction' && Object.keys(terms).length === 0) {
      throw conflict('nothing_changed', 'None of the details has been changed');
    }
    return propose(services, user, tenancy, { kind, terms, note });
  });

/** @param {'accept' | 'decline' | 'withdraw'} move */
export const answerChange =
  (move) =>
  (services, user, { id, changeId }) =>
    withTenancy(services, user, id, async (services, tenancy) => {
      const change = (await changesOf(services, tenancy)).find((each) => each.id === changeId);
      if (!change) throw notFound('change');
      const [side, { by }] = [sideOf(tenancy, change), CHANGE_LIFECYCLE.moves[move]];
      if (change.status === 'proposed' && !by.includes(side)) {
        throw notAllowed(
          side === 'proposer'
            ? 'The other party answers your proposal'
            : 'Only its proposer can withdraw it',
        );
      }
      const status = statusAfter(CHANGE_LIFECYCLE, change.status, move, side);
      await closeProposals(services, tenancy, status, (each) => each.id === changeId);
      if (move === 'accept') {
        await check(services, user, tenancy, change);
        await apply(services, tenancy, change);
      }
      await tellOfChange(services, tenancy, `tenancy_change_${status}`, change);
    });
