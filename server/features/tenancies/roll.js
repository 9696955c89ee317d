// A landlord's tenancies, added up from their summaries.
import { inArray, sql } from 'drizzle-orm';
import { CHART_FIGURES, chartMonthsOn } from '#domain/tenancies/summary.js';
import { hasRole, today } from './store.js';
import { isFresh, isStale, withSummaries } from './summaries.js';
import { tenancies } from './tables.js';

const FIGURES = ['paid', 'due', 'overdue', 'disputed'];

export const figureOf = (name) => sql`(${tenancies.summary} ->> ${name}::text)::bigint`;

/**
 * The database adds up the summaries that are fresh, and names the rest in the same statement.
 * @param {{ column: import('drizzle-orm').SQL, of: (row: object) => number }[]} figures
 * @returns {Promise<{ count: number, sums: number[] }>}
 */
async function addUp(services, user, figures) {
  const { db } = services;
  const sums = figures.map(({ column }) => sql`sum(${column}) filter (where ${isFresh(services)})`);
  const [found] = await db
    .select({
      count: sql`count(*)::int`,
      fresh: sql`to_json(array[${sql.join(sums, sql`, `)}])`,
      staleIds: sql`json_agg(${tenancies.id}) filter (where ${isStale(services)})`,
    })
    .from(tenancies)
    .where(hasRole(user, 'landlord'));
  const rows = found.staleIds
    ? await db.select().from(tenancies).where(inArray(tenancies.id, found.staleIds))
    : [];
  const stale = await withSummaries(services, rows);
  return {
    count: found.count,
    sums: figures.map(({ of }, index) =>
      stale.reduce((total, row) => total + of(row), found.fresh[index] ?? 0),
    ),
  };
}

const named = (names, values) =>
  Object.fromEntries(names.map((name, index) => [name, values[index]]));

const ofSummary = (name) => ({ column: figureOf(name), of: ({ summary }) => summary[name] });

const ofChart = (index) => ({
  column: sql`${tenancies.chart}[${sql.raw(String(index + 1))}]`,
  of: ({ chart }) => chart[index],
});

const IS_OVERDUE = {
  column: sql`sign(${figureOf('overdue')})`,
  of: ({ summary }) => Math.sign(summary.overdue),
};

/** How many tenancies a landlord has, and what in them is overdue or waits for them. */
export async function lettingsOf(services, user) {
  const names = ['overdue', 'toConfirm', 'toAnswer'];
  const { count, sums } = await addUp(services, user, [...names.map(ofSummary), IS_OVERDUE]);
  return { count, ...named([...names, 'overdueCount'], sums) };
}

export async function rentRollOf(services, user) {
  const months = chartMonthsOn(today(services));
  const cells = Array.from({ length: months.length * CHART_FIGURES.length }, (_, at) =>
    ofChart(at),
  );
  const { sums } = await addUp(services, user, [...FIGURES.map(ofSummary), ...cells]);
  const chart = sums.slice(FIGURES.length);
  return {
    totals: named(FIGURES, sums),
    months: months.map((month, index) => ({
      month,
      ...named(CHART_FIGURES, chart.slice(index * CHART_FIGURES.length)),
    })),
  };
}
