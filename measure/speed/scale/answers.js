import assert from 'node:assert/strict';
import pLimit from 'p-limit';
import * as z from 'zod';
import { distanceKm } from '#domain/basics/geo.js';
import { cardShape } from '#domain/listings/cards.js';
import { MAX_EXACT_TOTAL } from '#domain/search/filters.js';
import { PRICES_SAMPLED } from '#domain/search/price-bars.js';
import { orderOf } from './rival-filters.js';
import { sum } from './usage.js';

// A fact left out says the same as a null.
const card = cardShape
  .extend({ _geoDistance: z.unknown().optional() })
  .strict()
  .transform((fields) =>
    Object.fromEntries(
      Object.entries(fields).filter(([name, value]) => value !== null && name in cardShape.shape),
    ),
  );

// Meilisearch sorts by whole metres.
const SAME_KM = 0.002;

const capped = (total) => Math.min(total, MAX_EXACT_TOTAL + 1);

async function readPages(contender, visit) {
  const pages = [];
  let page;
  while (pages.length < visit.pages && page !== null) {
    const answer = await contender.ask(visit, page);
    pages.push(contender.read(answer));
    page = contender.pageAfter(answer, page);
  }
  return { pages, isAll: page === null };
}

/** Chaabi's histogram is of the newest matches, so bars compare only when that is all of them. */
function histogramOf({ bars }) {
  const counts = bars.map(({ count }) => count).filter(Boolean);
  const total = Math.min(sum(counts), PRICES_SAMPLED);
  return { total, counts: total < PRICES_SAMPLED ? counts.sort() : [] };
}

async function answerOf(contender, visit) {
  const { pages, isAll } = await readPages(contender, visit);
  if (visit.route === '/prices') return histogramOf(pages[0]);
  const total = capped(pages[0].total);
  if (visit.route === '/count') return { total };

  const cards = pages.flatMap(({ items }) => items.map((item) => card.parse(item)));
  const { field } = orderOf(visit.filters);
  if (!field) {
    const [place, second] = visit.filters.near;
    return { total, distances: second ? [] : cards.map((one) => distanceKm(one, place)) };
  }
  // These listings were approved only once, at the moment that "newest" sorts by.
  const ranks = cards.map((one) => Number(one[field.replace('listedAt', 'verifiedAt')]));
  return {
    total,
    ranks,
    // Each contender breaks ties its own way, so a tie that runs past the last page may differ.
    cards: cards
      .filter((_, place) => isAll || ranks[place] !== ranks.at(-1))
      .toSorted((a, b) => a.id.localeCompare(b.id)),
  };
}

function assertAlike(
  { distances = [], ...answer },
  { distances: wanted = [], ...expected },
  problem,
) {
  assert.deepEqual(answer, expected, problem);
  assert.ok(
    wanted.every((km, place) => Math.abs(km - distances[place]) < SAME_KM),
    problem,
  );
}

/** Throws unless every contender gives the first one's totals, order and cards. */
export async function checkAnswers(contenders, visits) {
  const [[firstName, first], ...others] = Object.entries(contenders);
  const totals = await pLimit(4).map(visits, async (visit) => {
    const expected = await answerOf(first, visit);
    for (const [name, contender] of others) {
      const problem = `${name} and ${firstName} answer ${visit.route}?${visit.query} differently`;
      assertAlike(await answerOf(contender, visit), expected, problem);
    }
    return expected.total;
  });
  const empty = totals.filter((total) => total === 0).length;
  const common = totals.filter((total) => total > MAX_EXACT_TOTAL).length;
  console.log(
    `All agree on ${totals.length} searches: ${empty} find nothing, ${common} over ${MAX_EXACT_TOTAL}`,
  );
}
