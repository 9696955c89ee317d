import * as z from 'zod';
import { cardShape, seenCardShape } from '#domain/listings/cards.js';
import { MAX_EXACT_TOTAL, MAX_PINS, boxField, searchSchema } from '#domain/search/filters.js';
import { PRICES_SAMPLED } from '#domain/search/price-bars.js';
import { announce } from '../../plumbing/events.js';
import { isUnattended } from '../../plumbing/http/callers.js';
import { idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { viewListing } from '../listing-pages/viewing.js';
import { OPEN_TO_GUESTS, forCaller } from '../listings/guests.js';
import { countsOf, priceBars } from './counts.js';
import { guestResults } from './guest-results.js';
import { nearbyPlaces, similarListings } from './neighbours.js';
import { holdsNothing, pinsJson, resultsJson } from './results.js';

export const resultsQuery = z.compile(searchSchema.safeExtend(pageQuery.shape));

const resultsShape = listOf(seenCardShape).extend({
  total: z
    .int()
    .optional()
    .describe(`On the first page. Exact up to ${MAX_EXACT_TOTAL}; a larger number means more.`),
});

const pinsShape = z.object({
  items: z.array(cardShape.pick({ id: true, lat: true, lng: true, price: true })),
  isPartial: z.boolean().describe(`The area holds more than these, its newest ${MAX_PINS}.`),
});

const searchQuery = z.compile(searchSchema);

const countsShape = z.object({
  total: z.int().describe(`Exact up to ${MAX_EXACT_TOTAL}; a larger number means more.`),
  unstated: z.int().describe('How many more would match, but do not state a filtered fact.'),
});

const barsShape = z.object({
  bars: z
    .array(z.object({ from: z.int(), to: z.int().nullable(), count: z.int() }))
    .describe(
      `Of the newest ${PRICES_SAMPLED} matches. A bar holds its \`to\`, and not its \`from\`.`,
    ),
});

const distanceKm = z.number();
const nearCardShape = seenCardShape.extend({
  distanceKm: distanceKm
    .nullable()
    .describe('For a guest it is between localities, and null within one'),
});

const nearbyShape = z.object({
  localities: z.array(z.object({ name: z.string(), lat: z.number(), lng: z.number(), distanceKm })),
  listings: z.array(nearCardShape),
});

export function searchRoutes(app, services) {
  // Text of this type goes out as it is, so its route's response schema only documents it.
  const sendJson = async (reply, text) => reply.type('application/json').send(await text);

  const aroundListing = async (find, { user, params }) =>
    find(forCaller(services, user), await viewListing(services, user, params.id));

  app.get(
    '/listings',
    {
      ...OPEN_TO_GUESTS,
      schema: {
        summary: 'Search live listings',
        querystring: resultsQuery,
        response: { 200: resultsShape },
      },
    },
    async (request, reply) => {
      const { user, query } = request;
      const found = await (user ? resultsJson : guestResults)(services, query);
      const isEmpty = user ? holdsNothing(found) : found.total === 0;
      if (isEmpty && !query.page && !isUnattended(request)) {
        await announce(services, 'searchFoundNothing', { filters: query });
      }
      return user ? sendJson(reply, found) : found;
    },
  );

  app.get(
    '/listings/count',
    {
      ...OPEN_TO_GUESTS,
      schema: {
        summary: 'How many listings a search finds',
        querystring: searchQuery,
        response: { 200: countsShape },
      },
    },
    ({ user, query }) => countsOf(forCaller(services, user), query),
  );

  app.get(
    '/listings/prices',
    {
      ...OPEN_TO_GUESTS,
      schema: {
        summary: 'A histogram of the prices that a search finds, without its budget',
        querystring: searchQuery,
        response: { 200: barsShape },
      },
    },
    ({ user, query }) => priceBars(forCaller(services, user), query),
  );

  app.get(
    '/listings/pins',
    {
      schema: {
        summary: "The pins of a search's results in a map area",
        querystring: z.compile(searchSchema.safeExtend({ bbox: boxField })),
        response: { 200: pinsShape },
      },
    },
    ({ query }, reply) => sendJson(reply, pinsJson(services, query)),
  );

  app.get(
    '/listings/:id/similar',
    {
      ...OPEN_TO_GUESTS,
      schema: {
        summary: 'Live listings like this one, nearest first',
        params: idParams,
        response: { 200: listOf(nearCardShape) },
      },
    },
    async (request) => ({ items: await aroundListing(similarListings, request), nextPage: null }),
  );

  app.get(
    '/listings/:id/nearby',
    {
      ...OPEN_TO_GUESTS,
      schema: {
        summary: 'The localities and live listings nearest to this one',
        params: idParams,
        response: { 200: nearbyShape },
      },
    },
    (request) => aroundListing(nearbyPlaces, request),
  );
}
