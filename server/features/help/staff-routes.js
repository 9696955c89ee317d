import { stateLabels } from '#domain/basics/lifecycle.js';
import { helpAnswerSchema } from '#domain/help/input.js';
import { HELP_LIFECYCLE } from '#domain/help/rules.js';
import { decisionSchema } from '#domain/input/decision.js';
import * as field from '#domain/input/fields.js';
import { idParams, listOf } from '../../plumbing/http/shapes.js';
import { queueQuery } from '../staff/queues.js';
import { answerRequest, closeRequest, findForStaff, listShelf, reopenRequest } from './desk.js';
import { queuedShape, staffConversationShape } from './shapes.js';

const ONE_CONVERSATION = { params: idParams, response: { 200: staffConversationShape } };

const DECISIONS = {
  answer: {
    summary: 'Answer, and close it too if asked',
    body: helpAnswerSchema,
    act: answerRequest,
  },
  close: { summary: 'Close it with no answer', body: decisionSchema({}), act: closeRequest },
  reopen: { summary: 'Put it back in the queue', body: decisionSchema({}), act: reopenRequest },
};

export function staffHelpRoutes(app, services) {
  app.get(
    '/staff/help',
    {
      schema: {
        summary: 'Requests for help from every city: waiting, earliest deadline first; or others',
        querystring: queueQuery.extend({
          shelf: field
            .choice(stateLabels(HELP_LIFECYCLE), 'Choose waiting, answered or closed')
            .default('waiting'),
        }),
        response: { 200: listOf(queuedShape) },
      },
    },
    ({ query }) => listShelf(services, query),
  );

  app.get(
    '/staff/help/:id',
    { schema: { summary: 'A request for help, with its writer', ...ONE_CONVERSATION } },
    ({ params }) => findForStaff(services, params.id),
  );

  for (const [move, { act, ...schema }] of Object.entries(DECISIONS)) {
    app.post(
      `/staff/help/:id/${move}`,
      { schema: { ...schema, ...ONE_CONVERSATION } },
      async ({ user, params, body }) => {
        await act(services, user, params.id, body);
        return findForStaff(services, params.id);
      },
    );
  }
}
