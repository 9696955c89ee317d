import { capitalise } from '#domain/basics/words.js';
import { PROPOSAL_KINDS, agreedStatusOf } from '#domain/enquiries/proposals.js';
import * as field from '#domain/input/fields.js';
import { idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { creating } from '../idempotency/creating.js';
import { listAgreed } from './agreed.js';
import { answerProposal, propose } from './proposals.js';
import { PROPOSAL_SHAPES, agreedShape } from './shapes.js';
import { proposals } from './tables.js';

/** For visits and offers alike: `GET /offers`, `POST /enquiries/:id/offers`, and a route for each move. */
export function proposalRoutes(app, services) {
  for (const [kind, { lifecycle, schema }] of Object.entries(PROPOSAL_KINDS)) {
    app.get(
      `/${kind}s`,
      {
        schema: {
          summary: `The ${agreedStatusOf(kind)} ${kind}s of open enquiries, soonest first`,
          querystring: pageQuery.extend({ listingId: field.id.optional() }),
          response: { 200: listOf(agreedShape(kind)) },
        },
      },
      ({ user, query }) => listAgreed(services, user, kind, query),
    );

    const create = (services, { user, params, body }) =>
      propose(services, user, params.id, kind, body);
    app.post(`/enquiries/:id/${kind}s`, {
      config: { perMinute: 30 },
      ...creating(services, {
        schema: {
          summary: `Propose a new ${kind}, in place of any that awaits an answer`,
          params: idParams,
          body: schema,
        },
        shape: PROPOSAL_SHAPES[kind],
        table: proposals,
        create,
        amend: create,
      }),
    });

    for (const move of Object.keys(lifecycle.moves)) {
      app.post(
        `/${kind}s/:id/${move}`,
        {
          schema: {
            summary: `${capitalise(move)} the ${kind}`,
            params: idParams,
            response: { 200: PROPOSAL_SHAPES[kind] },
          },
        },
        ({ user, params }) => answerProposal(services, user, { kind, id: params.id }, move),
      );
    }
  }
}
