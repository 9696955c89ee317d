import path from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { SetupError } from '../errors.js';

export const MIGRATIONS = { migrationsFolder: path.join(import.meta.dirname, '../../migrations') };

export const NAMING = { casing: 'snake_case' };

/** Applies missing migrations with the driver's migrator, and refuses a later release's data. */
export async function bringUpToDate(db, migrate) {
  await migrate(db, MIGRATIONS);
  const { rows } = await db.execute(
    sql`select max(created_at) as newest from drizzle.__drizzle_migrations`,
  );
  if (Number(rows[0].newest) > readMigrationFiles(MIGRATIONS).at(-1).folderMillis) {
    throw new SetupError('This database was written by a newer Chaabi; upgrade before opening it.');
  }
}

export const migrationCount = () => readMigrationFiles(MIGRATIONS).length;

/** Discards everything, leaving empty tables as they were after the first `count` migrations. */
export async function rebuildSchemaAt(tx, count) {
  const migrations = readMigrationFiles(MIGRATIONS).slice(0, count);
  const statements = [
    'drop schema public cascade',
    'create schema public',
    ...migrations.flatMap((migration) => migration.sql),
  ];
  for (const statement of statements) await tx.execute(sql.raw(statement));
  await tx.execute(
    sql`delete from drizzle.__drizzle_migrations where created_at > ${migrations.at(-1).folderMillis}`,
  );
}
