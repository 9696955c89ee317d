import { sql } from 'drizzle-orm';

export const LIVE_CHANNEL = 'chaabi_live';

/**
 * Sends events to their users' open sockets, on every server, when the transaction commits.
 * @param {Array<{ userId: string, type: string }>} events Each under 8,000 bytes, NOTIFY's limit.
 */
export const publish = ({ db }, events) =>
  db.execute(
    sql`select pg_notify(${LIVE_CHANNEL}, event::text)
        from json_array_elements(${JSON.stringify(events)}::text::json) as event`,
  );
