import assert from 'node:assert/strict';
import pLimit from 'p-limit';
import { cardShape } from '#domain/listings/cards.js';
import { MAX_EXACT_TOTAL } from '#domain/search/filters.js';
import { orderOf } from './rival-filters.js';

// A fact left out says the same as a null.
const card = cardShape
  .strict()
  .transform((fields) =>
    Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null)),
  );

async function answerOf(contender, visit) {
  const pages = [];
  let page;
  while (pages.length < visit.pages && page !== null) {
    const answer = await contender.ask(visit, page);
    pages.push(contender.read(answer));
    page = contender.pageAfter(answer, page);
  }
  const cards = pages.flatMap(({ items }) => items.map((item) => card.parse(item)));
  // These listings were approved only once, at the moment that "newest" sorts by.
  const field = orderOf(visit.filters).field.replace('listedAt', 'verifiedAt');
  const ranks = cards.map((one) => Number(one[field]));
  return {
    total: Math.min(pages[0].total, MAX_EXACT_TOTAL + 1),
    ranks,
    // Each contender breaks ties its own way, so a tie that runs past the last page may differ.
    cards: cards
      .filter((_, place) => page === null || ranks[place] !== ranks.at(-1))
      .toSorted((a, b) => a.id.localeCompare(b.id)),
  };
}

/** Throws unless every contender gives the first one's totals, order and cards. */
export async function checkAnswers(contenders, visits) {
  const [[firstName, first], ...others] = Object.entries(contenders);
  const totals = await pLimit(4).map(visits, async (visit) => {
    const expected = await answerOf(first, visit);
    for (const [name, contender] of others) {
      const problem = `${name} and ${firstName} answer ${visit.query} differently`;
      assert.deepEqual(await answerOf(contender, visit), expected, problem);
    }
    return expected.total;
  });
  const empty = totals.filter((total) => total === 0).length;
  const common = totals.filter((total) => total > MAX_EXACT_TOTAL).length;
  console.log(
    `All agree on ${totals.length} searches: ${empty} find nothing, ${common} over ${MAX_EXACT_TOTAL}`,
  );
}
