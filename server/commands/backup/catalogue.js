// What the database says about its own tables, so that a backup needs no list to keep up to date.
import { sql } from 'drizzle-orm';

const rowsOf = async (db, query) => (await db.execute(query)).rows;

/**
 * Each table's name, and the columns that hold stored values. The two that tell who has viewed a
 * listing today are left out, since a backup would outlast the day.
 */
export const tablesIn = (db) =>
  rowsOf(
    db,
    sql`select relname::text as name, json_agg(attname order by attnum) as columns
        from pg_class join pg_attribute on attrelid = pg_class.oid
        where relnamespace = 'public'::regnamespace and relkind = 'r'
          and relname not in ('view_keys', 'view_marks')
          and attnum > 0 and not attisdropped and attgenerated = ''
        group by relname order by relname`,
  );

/** Statements that drop each foreign key, and add it again. */
export const foreignKeysIn = (db) =>
  rowsOf(
    db,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
          format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
        from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );

/** Statements that move each sequence past the values in its column. */
export const sequencesIn = (db) =>
  rowsOf(
    db,
    sql`select format('select setval(%L, max(%I)) from %I', pg_get_serial_sequence(quote_ident(table_name), column_name), column_name, table_name) as advance
        from information_schema.columns
        where table_schema = 'public' and (is_identity = 'YES' or column_default like 'nextval%')`,
  );

/** How many migrations have been applied, which is none in a database that Chaabi has never opened. */
export async function migrationsIn(db) {
  const [{ journal }] = await rowsOf(
    db,
    sql`select to_regclass('drizzle.__drizzle_migrations')::text as journal`,
  );
  return journal ? db.$count(sql`drizzle.__drizzle_migrations`) : 0;
}

export async function holdsData(db) {
  for (const { name } of await tablesIn(db)) {
    const [row] = await rowsOf(db, sql`select 1 from ${sql.identifier(name)} limit 1`);
    if (row) return true;
  }
  return false;
}
