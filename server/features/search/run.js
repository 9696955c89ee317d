import { sql } from 'drizzle-orm';
import { criteriaOf, unusedConditions } from './criteria.js';
import { finderFor, kindRanges, settledByRanges } from './finders.js';
import { STATEMENTS } from './statements.js';

const preparedByDatabase = new WeakMap();

function prepared(db, kind, shape) {
  if (!preparedByDatabase.has(db)) preparedByDatabase.set(db, new Map());
  const known = preparedByDatabase.get(db);
  const name = [kind, ...Object.values(shape)].join(' ');
  if (!known.has(name)) {
    const { fields, query } = STATEMENTS[kind](shape);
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
 * @param {import('#domain/search/filters.js').Filters} filters
 * @param {object} values Those of the statement's own placeholders, and its `sort` if it has one.
 */
export function runSearch({ database }, kind, filters, values) {
  const criteria = criteriaOf(filters);
  const { column, keys } = finderFor(filters, criteria);
  const unused = [...unusedConditions(criteria), ...settledByRanges(criteria)];
  const shape = { finder: column, sort: values.sort, unused };
  const statement = prepared(database.searchDb, kind, shape);
  return statement.execute(Object.assign(criteria, kindRanges(filters), values, { keys }));
}
