import { and, lt } from 'drizzle-orm';
import { later } from '#domain/basics/time.js';
import { isPastDue } from '#domain/staff/desk.js';
import { countQueue } from './queues.js';

/**
 * The deadlines of a staff queue, whose rows are due `allowed` milliseconds after the instant in
 * their column `from`.
 */
export const queueDeadlines = (table, { from = 'dueAt', allowed = 0 } = {}) => ({
  /** For `pageOf`. */
  earliestFirst: { by: { [from]: table[from], id: table.id }, order: 'asc' },

  of({ clock }, row, isWaiting = row[from] !== null) {
    const dueAt = isWaiting ? later(row[from], allowed) : null;
    return { dueAt, overdue: isPastDue(dueAt, clock.now()) };
  },

  /** @param {import('drizzle-orm').SQL} isWaiting */
  async count(services, isWaiting) {
    const isLate = lt(table[from], later(services.clock.now(), -allowed));
    return {
      waiting: await countQueue(services, table, isWaiting),
      overdue: await countQueue(services, table, and(isWaiting, isLate)),
    };
  },
});
