// A search must cost no further query, and a text that has gone must not fail over its count. So
// both are only noted in memory, and a sweep stores them.
import { and, desc, eq, sql } from 'drizzle-orm';
import { EMPTY_SEARCHES, gistOf } from '#domain/figures/empty-searches.js';
import { weekOf } from '#domain/figures/weeks.js';
import { lockName } from '../../plumbing/db/locks.js';
import { heldBack } from '../../plumbing/held-back.js';
import { transaction } from '../../plumbing/services.js';
import { addToFigures } from './sums.js';
import { emptySearches } from './tables.js';

// For a city, between two sweeps. Further searches join only its total.
const MOST_DESCRIBED = 100;

/** By week and city, the `amounts` to add and the `searches` to describe. */
const noted = heldBack(() => new Map());

function noteOf(services, cityId) {
  const at = services.clock.now();
  const key = `${weekOf(at)} ${cityId}`;
  const notes = noted(services);
  return notes.get(key) ?? notes.set(key, { at, cityId, amounts: {}, searches: [] }).get(key);
}

export function textsSent(services, { count }) {
  const { amounts } = noteOf(services);
  amounts.texts = (amounts.texts ?? 0) + count;
}

export function searchFoundNothing(services, { filters }) {
  const { amounts, searches } = noteOf(services, filters.cityId);
  amounts.emptySearches = (amounts.emptySearches ?? 0) + 1;
  if (searches.length < MOST_DESCRIBED) searches.push(filters);
}

/** Adds to the searches of a city and week, and keeps only the commonest. */
async function describeSearches(services, { at, cityId, searches }) {
  const { db } = services;
  const week = weekOf(at);
  await lockName(services, `empty searches:${cityId}`);
  await db.execute(sql`
    insert into ${emptySearches} (week, city_id, gist, count)
    select ${week}::date, ${cityId}::text, gist, count(*)
    from jsonb_array_elements(${JSON.stringify(searches.map(gistOf))}) gist group by gist
    on conflict (week, city_id, gist) do update set count = ${emptySearches.count} + excluded.count`);
  const areTheirs = and(eq(emptySearches.week, week), eq(emptySearches.cityId, cityId));
  const rarest = db
    .select({ gist: emptySearches.gist })
    .from(emptySearches)
    .where(areTheirs)
    // Chance settles a tie, so that a full list still lets a new search in.
    .orderBy(desc(emptySearches.count), sql`random()`)
    .offset(EMPTY_SEARCHES.kept);
  await db.delete(emptySearches).where(and(areTheirs, sql`gist = any(array(${rarest}))`));
}

/** A note is taken before it is stored, so a failure may lose ten seconds but counts nothing twice. */
export async function storeNotes(services) {
  const notes = noted(services);
  for (const [key, note] of [...notes]) {
    notes.delete(key);
    await transaction(services, async (services) => {
      await addToFigures(services, note);
      if (note.searches.length > 0) await describeSearches(services, note);
    });
  }
}
