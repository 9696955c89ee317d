import { takeDownSchema } from '#domain/reports/penalties.js';
import { reasonSchema } from '#domain/staff/desk.js';
import { idParams } from '../../plumbing/http/shapes.js';
import { penaliseListing, upholdReport } from './decisions.js';
import { findReport } from './queue.js';
import { listingStandingShape, reportDetailShape } from './shapes.js';
import { findListingStanding } from './standing.js';

const MOVES = {
  'take-down': { body: takeDownSchema, penalty: { takeDown: true } },
  suspend: { body: reasonSchema, penalty: { suspend: true } },
};

/** What staff may be looking at when they make one of those moves. */
const COLLECTIONS = {
  reports: {
    decide: upholdReport,
    find: findReport,
    shape: reportDetailShape,
    summaries: {
      'take-down': 'Take the reported listing down',
      suspend: 'Suspend the reported account',
    },
  },
  listings: {
    decide: penaliseListing,
    find: findListingStanding,
    shape: listingStandingShape,
    summaries: { 'take-down': 'Take a listing down', suspend: "Suspend a listing's owner" },
  },
};

export function penaltyRoutes(app, services) {
  app.get(
    '/staff/listings/:id/standing',
    {
      schema: {
        summary: 'A listing that has been public, with its owner and their penalties',
        params: idParams,
        response: { 200: listingStandingShape },
      },
    },
    ({ params }) => findListingStanding(services, params.id),
  );

  for (const [collection, { decide, find, shape, summaries }] of Object.entries(COLLECTIONS)) {
    for (const [move, { body, penalty }] of Object.entries(MOVES)) {
      app.post(
        `/staff/${collection}/:id/${move}`,
        { schema: { summary: summaries[move], params: idParams, body, response: { 200: shape } } },
        async ({ user, params, body }) => {
          await decide(services, user, params.id, { ...body, ...penalty });
          return find(services, params.id);
        },
      );
    }
  }
}
