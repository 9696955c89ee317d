import * as z from 'zod';
import { CHARTED_DAYS, FIX_WORDS, QUIET_REASONS } from '#domain/listing-stats/advice.js';
import { idParams } from '../../plumbing/http/shapes.js';
import { listingShape } from '../listings/shapes.js';
import { statsOf } from './stats.js';

const countsShape = z.object({
  views: z.int().describe('Each person once a day, but not its owner or staff'),
  saves: z.int().describe('People who still have it shortlisted'),
  contacts: z.int(),
});

const fixShape = z.object({
  kind: z.enum(Object.keys(FIX_WORDS)),
  price: z.int().optional().describe('What to ask instead'),
  seekers: z.int().optional(),
  photos: z.int().optional(),
  facts: z.array(z.string()).optional(),
});

const statsShape = countsShape.extend({
  days: z
    .array(countsShape.extend({ day: z.string() }))
    .describe(`The last ${CHARTED_DAYS} days in India, ending with today`),
  quietReason: z.enum(Object.keys(QUIET_REASONS)).nullable().describe('Null once it has a contact'),
  fixes: z.array(fixShape),
  listing: listingShape.pick({
    id: true,
    title: true,
    status: true,
    type: true,
    purpose: true,
    price: true,
  }),
});

export function statsRoutes(app, services) {
  app.get(
    '/listings/:id/stats',
    {
      config: { perMinute: 240 },
      schema: {
        summary: 'How a listing is doing, for its owner. Views are at most a minute old.',
        params: idParams,
        response: { 200: statsShape },
      },
    },
    ({ user, params }) => statsOf(services, user, params.id),
  );
}
