import { sql } from 'drizzle-orm';
import { transaction } from '../../server/plumbing/services.js';

const ROWS_READ = sql`select sum(seq_tup_read + idx_tup_fetch)::int from pg_stat_xact_user_tables`;

/** Runs `work` in a transaction, and gives how many rows PostgreSQL read for it. */
export const countRowsRead = (services, work) =>
  transaction(services, async (services) => {
    const total = async () => (await services.db.execute(ROWS_READ)).rows[0].sum;
    const before = await total();
    await work(services);
    return (await total()) - before;
  });
