import { capitalise } from '#domain/basics/words.js';
import { PROPOSAL_KINDS } from '#domain/enquiries/proposals.js';
import { idParams } from '../../plumbing/http/shapes.js';
import { creating } from '../idempotency/creating.js';
import { answerProposal, propose } from './proposals.js';
import { PROPOSAL_SHAPES } from './shapes.js';
import { proposals } from './tables.js';

/** `POST /enquiries/:id/visits` and `/offers`, and a route such as `/offers/:id/accept` for each move. */
export function proposalRoutes(app, services) {
  for (const [kind, { lifecycle, schema }] of Object.entries(PROPOSAL_KINDS)) {
    const create = (services, { user, params, body }) =>
      propose(services, user, params.id, kind, body);
    app.post(`/enquiries/:id/${kind}s`, {
      config: { perMinute: 30 },
      ...creating(services, {
        schema: {
          summary: `Propose a new ${kind}, in place of any earlier one`,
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
