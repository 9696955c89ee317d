// How the database holds and tests each filter in the table of facts.
import { sql } from 'drizzle-orm';
import { date, integer, smallint } from 'drizzle-orm/pg-core';
import { isAlwaysStated } from '#domain/listings/facts.js';
import { FACT_FILTERS } from '#domain/search/fact-filters.js';
import { bits, numbering } from './codes.js';

/**
 * @typedef {import('drizzle-orm').SQLWrapper} Sql
 * @typedef {object} StoredFilter
 * @property {Function} rowColumn The type of the fact's column in `live_listings`.
 * @property {(stated: Sql) => Sql} rowValue What that holds, from the listing's own column.
 * @property {Function} criterionColumn The type of its criteria's columns in `saved_searches`.
 * @property {Record<string, (filters: object) => unknown>} criteria One for each parameter. When a
 *   search leaves the filter out, they give values that every listing passes.
 * @property {(row: Sql, wanted: Record<string, Sql>) => Sql} passes
 */

// Unlike a mask of today's choices, it also passes those that are added after a search is saved.
const EVERY_BIT = -1;

/** An unstated number is held as the lowest that its column can hold, which no bound reaches. */
function storedNumber(fact) {
  const [column, highest] =
    fact.kind === 'count' ? [smallint, 2 ** 15 - 1] : [integer, 2 ** 31 - 1];
  const unstated = -highest;
  return {
    highest,
    unstated,
    rowColumn: column,
    rowValue: (stated) => (isAlwaysStated(fact) ? stated : sql`coalesce(${stated}, ${unstated})`),
    criterionColumn: column,
  };
}

/** @type {Record<string, (filter: import('#domain/search/fact-filters.js').FactFilter) => StoredFilter>} */
const TESTS = {
  anyOf({ param, choices, ceiling }) {
    const mask = bits(choices);
    return {
      rowColumn: smallint,
      rowValue: (stated) =>
        numbering(choices).sql(ceiling ? sql`least(coalesce(${stated}, 0), ${ceiling})` : stated),
      criterionColumn: integer,
      criteria: { [param]: (filters) => (filters[param] ? mask.of(filters[param]) : EVERY_BIT) },
      passes: (row, wanted) => sql`(1 << ${row}) & ${wanted[param]} <> 0`,
    };
  },

  allOf({ param, choices }) {
    const mask = bits(choices);
    return {
      rowColumn: integer,
      rowValue: mask.sql,
      criterionColumn: integer,
      criteria: { [param]: (filters) => mask.of(filters[param] ?? []) },
      passes: (row, wanted) => sql`${row} & ${wanted[param]} = ${wanted[param]}`,
    };
  },

  between({ names: [min, max], fact }) {
    const { highest, unstated, ...storage } = storedNumber(fact);
    const lowestPassed = (filters) => (Number.isInteger(filters[max]) ? unstated + 1 : unstated);
    return {
      ...storage,
      criteria: {
        [min]: (filters) => Math.min(filters[min] ?? lowestPassed(filters), highest),
        [max]: (filters) => Math.min(filters[max] ?? highest, highest),
      },
      passes: (row, wanted) => sql`${row} between ${wanted[min]} and ${wanted[max]}`,
    };
  },

  atLeast({ names: [min], fact }) {
    const { highest, unstated, ...storage } = storedNumber(fact);
    return {
      ...storage,
      criteria: { [min]: (filters) => Math.min(filters[min] ?? unstated, highest) },
      passes: (row, wanted) => sql`${row} >= ${wanted[min]}`,
    };
  },

  onOrBefore: ({ param }) => ({
    rowColumn: date,
    rowValue: (stated) => sql`coalesce(${stated}, '-infinity')`,
    criterionColumn: date,
    criteria: { [param]: (filters) => filters[param] ?? 'infinity' },
    passes: (row, wanted) => sql`${row} <= ${wanted[param]}`,
  }),
};

/** @type {Record<string, StoredFilter>} By the name of the fact, which is also its column's. */
export const STORED_FILTERS = Object.fromEntries(
  FACT_FILTERS.map((filter) => [filter.fact.name, TESTS[filter.test](filter)]),
);

export const FILTERED_FACTS = Object.keys(STORED_FILTERS);

/** An object with a key for each of those. */
export const byFilteredFact = (valueOf) =>
  Object.fromEntries(FILTERED_FACTS.map((name) => [name, valueOf(STORED_FILTERS[name], name)]));

export const FACT_CRITERIA = Object.values(STORED_FILTERS).flatMap(
  ({ criteria, criterionColumn }) =>
    Object.entries(criteria).map(([name, of]) => ({ name, of, column: criterionColumn })),
);
