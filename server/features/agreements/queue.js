import { and, between, eq, isNotNull, not } from 'drizzle-orm';
import { pageOf } from '../../plumbing/db/paging.js';
import { queueDeadlines } from '../staff/deadlines.js';
import { agreements, awaitsPdf } from './tables.js';

const { id, deliveredAt, isErased } = agreements;
const deadlines = queueDeadlines(agreements);

const SHELVES = {
  waiting: { holds: awaitsPdf(agreements), ...deadlines.earliestFirst },
  delivered: {
    holds: and(isNotNull(deliveredAt), not(isErased)),
    by: { deliveredAt, id },
    order: 'desc',
  },
};

const inCity = (cityId) => cityId && eq(agreements.cityId, cityId);

/** A reference is the start of an id, so it is a range of the primary key. */
const withReference = (reference) =>
  reference && between(id, reference.padEnd(32, '0'), reference.padEnd(32, 'f'));

export function listQueue({ db }, query) {
  const { holds, ...sorting } = SHELVES[query.shelf];
  const where = and(holds, inCity(query.cityId), withReference(query.reference));
  return pageOf(db.select().from(agreements), { where, ...sorting }, query);
}

export const countAgreementQueue = (services, { cityId }) =>
  deadlines.count(services, and(SHELVES.waiting.holds, inCity(cityId)));
