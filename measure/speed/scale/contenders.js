import { pageQuery } from '../../../server/plumbing/http/shapes.js';
import { connectTo } from './load.js';
import {
  meilisearchQuery,
  meilisearchRequest,
  readMeilisearchAnswer,
} from './meilisearch-queries.js';

const { limit } = pageQuery.parse({});

/**
 * @typedef {object} Contender
 * @property {{ name: string, pid: number }[]} processes Those whose CPU and memory it costs.
 * @property {(visit: object, page?: string | number) => Promise<Buffer>} ask
 * @property {(answer: Buffer, page?: string | number) => string | number | null} pageAfter
 * @property {(answer: Buffer) => { items: object[], total?: number }} read
 */

// Paging is at the end of an answer, so the load generator need not parse the cards.
const endOf = (answer) => answer.toString('latin1', Math.max(0, answer.length - 200));

/** @returns {Contender} */
export function searchRoute({ url, path = '/listings', signIns, processes }) {
  const send = connectTo(url);
  const callers = [...signIns.values()].map((authorization) => ({ authorization }));
  return {
    processes,
    ask: ({ number, route, query }, page) =>
      send({
        method: 'GET',
        path: `${path}${route}?${query}${page ? `&page=${page}` : ''}`,
        headers: callers[number % callers.length],
      }),
    pageAfter: (answer) => /"nextPage":"([^"]+)"/.exec(endOf(answer))?.[1] ?? null,
    read: JSON.parse,
  };
}

/** @returns {Contender} */
export function meilisearchDirectly({ url, visits, processes }) {
  const send = connectTo(url);
  const queries = visits.map(({ filters, route }) => meilisearchQuery(filters, route));
  return {
    processes,
    ask: ({ number }, offset = 0) => send(meilisearchRequest(queries[number], { offset, limit })),
    pageAfter(answer, offset = 0) {
      const total = Number(/"estimatedTotalHits":(\d+)/.exec(endOf(answer))?.[1]);
      return offset + limit < total ? offset + limit : null;
    },
    read: readMeilisearchAnswer,
  };
}
