import { sql } from 'drizzle-orm';
import { unusedConditions } from './conditions.js';
import { criteriaOf } from './criteria.js';
import { finderFor } from './finders.js';
import { kindRangesOf } from './kinds.js';
import { sourceFor } from './sources.js';
import { STATEMENTS } from './statements.js';

const preparedByDatabase = new WeakMap();

/** Searches have few shapes, so each one's statement is written and planned only once. */
function prepared(db, question, shape) {
  if (!preparedByDatabase.has(db)) preparedByDatabase.set(db, new Map());
  const known = preparedByDatabase.get(db);
  const identity = `${question} ${shape.source.name} ${shape.finder.column} ${shape.sort} ${shape.omitted} ${shape.unused}`;
  if (!known.has(identity)) {
    const { fields, query } = STATEMENTS[question](shape);
    const statement = db.select(fields).from(sql`(${query}) answer`);
    // PostgreSQL would cut a name as long as the identity to 63 bytes, and confuse two.
    known.set(identity, statement.prepare(`search ${question} ${known.size}`));
  }
  return known.get(identity);
}

/**
 * Runs one of the statements for a search. It must not be called inside a transaction.
 * @param {keyof STATEMENTS} question
 * @param {import('#domain/search/filters.js').Filters} filters
 * @param {object} values Those of the statement's own placeholders, and any `sort` or `omitted`.
 */
export function runSearch(services, question, filters, values) {
  const criteria = criteriaOf(filters);
  const finder = finderFor(filters, criteria);
  const kindRanges = kindRangesOf(filters);
  const unused = unusedConditions(criteria);
  if (kindRanges.isExact) unused.push('kind');

  const { sort, omitted } = values;
  const shape = { source: sourceFor(services), finder, sort, omitted, unused };
  const statement = prepared(services.database.searchDb, question, shape);
  const keys = finder.keysFor(filters, criteria);
  return statement.execute(Object.assign(criteria, kindRanges.bounds, values, { keys }));
}
