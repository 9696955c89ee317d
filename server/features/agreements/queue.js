import { and, between, eq, isNotNull, lt, not } from 'drizzle-orm';
import { pageOf } from '../../plumbing/db/paging.js';
import { countQueue } from '../staff/queues.js';
import { agreements, isOpen } from './tables.js';

const { id, dueAt, deliveredAt, isErased } = agreements;

const SHELVES = {
  waiting: { holds: isOpen(agreements), by: { dueAt, id }, order: 'asc' },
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

export async function countAgreementQueue(services, { cityId }) {
  const isWaiting = and(SHELVES.waiting.holds, inCity(cityId));
  const isPastDue = lt(dueAt, services.clock.now());
  return {
    waiting: await countQueue(services, agreements, isWaiting),
    overdue: await countQueue(services, agreements, and(isWaiting, isPastDue)),
  };
}
