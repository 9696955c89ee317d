import { and, eq, lt } from 'drizzle-orm';
import { pageOf } from '../db/paging.js';
import { countQueue } from '../staff/queues.js';
import { agreements, isOpen } from './tables.js';

const waitingIn = (cityId) => and(isOpen(agreements), cityId && eq(agreements.cityId, cityId));

export const listQueue = ({ db }, query) =>
  pageOf(
    db.select().from(agreements),
    {
      where: waitingIn(query.cityId),
      by: { dueAt: agreements.dueAt, id: agreements.id },
      order: 'asc',
    },
    query,
  );

export async function countAgreementQueue(services, { cityId }) {
  const isPastDue = lt(agreements.dueAt, services.clock.now());
  return {
    waiting: await countQueue(services, agreements, waitingIn(cityId)),
    overdue: await countQueue(services, agreements, and(waitingIn(cityId), isPastDue)),
  };
}
