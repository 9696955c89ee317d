import { mock } from 'node:test';
import { sql } from 'drizzle-orm';
import { tablesIn } from '../../../server/commands/backup/catalogue.js';

// A note is part of the transaction that it tells of, so a rollback takes it back too.
const NOTE_TAKER = sql`
  create schema watch;
  create unlogged table watch.notes (id serial primary key, what text);
  create function watch.note() returns trigger language plpgsql as $$ begin
    insert into watch.notes (what) values (case tg_table_name
      when 'counters' then split_part(to_jsonb(coalesce(new, old)) ->> 'key', ':', 1) || ' count'
      else tg_table_name end);
    return null;
  end $$`;

/**
 * Watches every table and stored file of a server on PostgreSQL.
 * @returns {Promise<() => Promise<string[]>>} Names what has changed since it was last called.
 */
export async function watchWrites({ db, files }) {
  await db.execute(NOTE_TAKER);
  for (const { name } of await tablesIn(db)) {
    await db.execute(sql`create trigger watch after insert or update or delete
      on ${sql.identifier(name)} for each row execute function watch.note()`);
  }
  const fileCalls = ['write', 'remove'].map((name) => mock.method(files, name).mock);

  let seen = 0;
  return async () => {
    const { rows } = await db.execute(
      sql`select * from watch.notes where id > ${seen} order by id`,
    );
    seen = rows.at(-1)?.id ?? seen;
    const changed = new Set(rows.map(({ what }) => what));
    for (const calls of fileCalls) {
      if (calls.callCount() > 0) changed.add('files');
      calls.resetCalls();
    }
    return [...changed];
  };
}
