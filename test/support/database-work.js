import { sql } from 'drizzle-orm';
import { transaction } from '../../server/plumbing/services.js';

/** Runs `work` in a transaction, and gives what it added to a sum over PostgreSQL's own counters. */
const counting = (counters) => (services, work) =>
  transaction(services, async (services) => {
    const total = async () =>
      (await services.db.execute(sql`select sum(${counters})::int from pg_stat_xact_user_tables`))
        .rows[0].sum;
    const before = await total();
    await work(services);
    return (await total()) - before;
  });

export const countRowsRead = counting(sql`seq_tup_read + idx_tup_fetch`);
