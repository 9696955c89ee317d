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
 * @property {(row: Sql) => Sql} [isUnstated]
 */

// Unlike a mask of today's choices, it also passes those that are added after a search is saved.
const EVERY_BIT = -1;

const METRES_IN_KM = 1000;

/** An unstated number is held at the end of its column's range, which no bound reaches. */
function storedNumber(fact, end) {
  const [column, highest] = ['count', 'number'].includes(fact.kind)
    ? [smallint, 2 ** 15 - 1]
    : [integer, 2 ** 31 - 1];
  const unstated = end === 'low' ? -highest : highest;
  return {
    highest,
    unstated,
    rowColumn: column,
    rowValue: (stated) => (isAlwaysStated(fact) ? stated : sql`coalesce(${stated}, ${unstated})`),
    criterionColumn: column,
    isUnstated: (row) => sql`${row} = ${sql.raw(String(unstated))}`,
  };
}

/** @param {(filters: object) => number | undefined} limitOf */
function atMost(fact, limitOf) {
  const max = `${fact.name}Max`;
  const { highest, unstated, ...storage } = storedNumber(fact, 'high');
  const limit = (most) => (Number.isInteger(most) ? Math.min(most, highest - 1) : unstated);
  return {
    ...storage,
    criteria: { [max]: (filters) => limit(limitOf(filters)) },
    passes: (row, wanted) => sql`${row} <= ${wanted[max]}`,
  };
}

const isZero = (row) => sql`${row} = 0`;

function oneAmong({ param, choices, ceiling, suitsAll }) {
  const mask = bits(choices);
  const chosen = (keys) => mask.of(suitsAll ? [...keys, suitsAll] : keys);
  return {
    rowColumn: smallint,
    rowValue: (stated) =>
      numbering(choices).sql(ceiling ? sql`least(coalesce(${stated}, 0), ${ceiling})` : stated),
    criterionColumn: integer,
    criteria: { [param]: (filters) => (filters[param] ? chosen(filters[param]) : EVERY_BIT) },
    passes: (row, wanted) => sql`(1 << ${row}) & ${wanted[param]} <> 0`,
    isUnstated: isZero,
  };
}

function someAmong({ param, choices }) {
  const mask = bits(choices);
  return {
    rowColumn: smallint,
    rowValue: mask.sql,
    criterionColumn: integer,
    criteria: { [param]: (filters) => (filters[param] ? mask.of(filters[param]) : EVERY_BIT) },
    // No choice has the lowest bit, so with it an empty list passes where every bit is wanted.
    passes: (row, wanted) => sql`(${row} | 1)::int & ${wanted[param]} <> 0`,
    isUnstated: isZero,
  };
}

/** @type {Record<string, (filter: import('#domain/search/fact-filters.js').FactFilter) => StoredFilter>} */
const TESTS = {
  anyOf: (filter) => (filter.fact.isList ? someAmong : oneAmong)(filter),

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
    const { highest, unstated, ...storage } = storedNumber(fact, 'low');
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
    const { highest, unstated, ...storage } = storedNumber(fact, 'low');
    return {
      ...storage,
      criteria: { [min]: (filters) => Math.min(filters[min] ?? unstated, highest) },
      passes: (row, wanted) => sql`${row} >= ${wanted[min]}`,
    };
  },

  atMost: ({ fact, names: [max] }) => atMost(fact, (filters) => filters[max]),

  within: ({ fact, names: [km] }) =>
    atMost(fact, (filters) => filters[km] && Math.round(filters[km] * METRES_IN_KM)),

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
