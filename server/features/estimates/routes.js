import * as z from 'zod';
import { FINER_FACTS, estimateSchema, marketQuerySchema } from '#domain/estimates/input.js';
import { byFact } from '#domain/listings/facts.js';
import { OPEN_TO_GUESTS, forCaller } from '../listings/guests.js';
import { createEstimate, marketViewOf } from './estimates.js';

const viewShape = z.object({
  market: z.object({ low: z.int(), mid: z.int(), high: z.int() }).nullable(),
  comparedBy: z.array(z.string()).optional(),
});

const basisShape = viewShape.extend({
  comparables: z.int(),
  confidence: z.enum(['normal', 'low', 'none']),
});

const estimateShape = z.object({
  id: z.string(),
  userId: z.string().nullable().describe('Null for a guest'),
  input: z.object({
    cityId: z.string(),
    locality: z.string(),
    type: z.string(),
    areaSqft: z.int(),
    rooms: z.int().nullish(),
    furnishing: z.string().nullish(),
    ...byFact(({ shape }) => shape.nullish(), FINER_FACTS),
    lat: z.number().nullish(),
    lng: z.number().nullish(),
  }),
  rentLow: z.int().nullable(),
  rentHigh: z.int().nullable(),
  valueLow: z.int().nullable(),
  valueHigh: z.int().nullable(),
  comparables: z.int(),
  rent: basisShape,
  value: basisShape,
  createdAt: z.date(),
});

export function estimateRoutes(app, services) {
  app.post(
    '/estimates',
    {
      ...OPEN_TO_GUESTS,
      config: { ...OPEN_TO_GUESTS.config, isCountedInBatches: true },
      schema: {
        summary: "Estimate a property's rent and value",
        body: estimateSchema,
        response: { 201: estimateShape },
      },
    },
    ({ user, body }, reply) => {
      reply.code(201);
      return createEstimate(services, user, body);
    },
  );

  app.get(
    '/market-view',
    {
      ...OPEN_TO_GUESTS,
      schema: {
        summary: 'What properties like this one ask',
        querystring: marketQuerySchema,
        response: { 200: viewShape },
      },
    },
    ({ user, query }) => marketViewOf(forCaller(services, user), { ...query, id: query.listingId }),
  );
}
