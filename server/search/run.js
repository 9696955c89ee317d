import { sql } from 'drizzle-orm';
import { criteriaOf } from './criteria.js';
import { finderFor } from './finders.js';
import { STATEMENTS } from './statements.js';

const preparedByDatabase = new WeakMap();

function prepared(db, kind, finder, sort) {
  if (!preparedByDatabase.has(db)) preparedByDatabase.set(db, new Map());
  const known = preparedByDatabase.get(db);
  const name = ['search', kind, finder, sort].join(' ');
  if (!known.has(name)) {
    const { fields, query } = STATEMENTS[kind](finder, sort);
    known.set(
      name,
      db
        .select(fields)
        .from(sql`(${query}) answer`)
        .prepare(name),
    );
  }
  return known.get(name);
}

/**
 * Runs one of the statements for a search. It must not be called inside a transaction.
 * @param {keyof STATEMENTS} kind
 * @param {import('#domain/search.js').Filters} filters
 * @param {object} values Those of the statement's own placeholders, and its `sort` if it has one.
 */
export function runSearch({ database }, kind, filters, values) {
  const criteria = criteriaOf(filters);
  const { column, keys } = finderFor(filters, criteria);
  const statement = prepared(database.searchDb, kind, column, values.sort);
  return statement.execute({ ...criteria, ...values, keys });
}
