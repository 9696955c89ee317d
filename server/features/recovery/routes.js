import * as z from 'zod';
import * as field from '#domain/input/fields.js';
import { phoneField } from '#domain/input/phone.js';
import { vouchSchema } from '#domain/recovery/rules.js';
import { reasonSchema } from '#domain/staff/desk.js';
import { idParams, listOf } from '../../plumbing/http/shapes.js';
import { queueQuery } from '../staff/queues.js';
import { agreeToRecovery, proposeRecovery, refuseRecovery } from './decisions.js';
import { clearNumber, describeNumber, lookUpNumber } from './numbers.js';
import { numberShape, recoveryDetailShape, recoveryShape } from './shapes.js';
import { findRecovery, listRecoveries } from './views.js';

const DECISIONS = {
  agree: {
    summary: 'Agree to a recovery. The second staff member to do so gives the account back.',
    body: vouchSchema,
    decide: agreeToRecovery,
  },
  refuse: { summary: 'Refuse a recovery', body: reasonSchema, decide: refuseRecovery },
};

export function recoveryRoutes(app, services) {
  const one = { params: idParams, response: { 200: recoveryDetailShape } };

  app.get(
    '/staff/recoveries',
    {
      schema: {
        summary: 'Open requests for an account, earliest deadline first',
        querystring: queueQuery,
        response: { 200: listOf(recoveryShape) },
      },
    },
    ({ query }) => listRecoveries(services, query),
  );

  app.post(
    '/staff/recoveries',
    {
      schema: {
        summary: 'Propose giving an account back on a number, as the first of two to agree',
        body: vouchSchema.extend({ userId: field.id, phone: phoneField }),
        response: { 201: recoveryDetailShape },
      },
    },
    async ({ user, body }, reply) => {
      const id = await proposeRecovery(services, user, body);
      return reply.code(201).send(await findRecovery(services, id));
    },
  );

  app.get(
    '/staff/recoveries/:id',
    { schema: { summary: 'A recovery, with what to check the caller against', ...one } },
    ({ params }) => findRecovery(services, params.id),
  );

  for (const [move, { decide, ...schema }] of Object.entries(DECISIONS)) {
    app.post(
      `/staff/recoveries/:id/${move}`,
      { schema: { ...schema, ...one } },
      async ({ user, params, body }) => {
        await decide(services, user, params.id, body);
        return findRecovery(services, params.id);
      },
    );
  }
}

export function numberRoutes(app, services) {
  const response = { 200: numberShape };

  app.get(
    '/staff/numbers',
    {
      schema: {
        summary: 'The accounts that a number has had, and what is held against it. It is logged.',
        querystring: z.object({ phone: phoneField }),
        response,
      },
    },
    ({ user, query }) => lookUpNumber(services, user, query),
  );

  app.post(
    '/staff/numbers/clear',
    {
      schema: {
        summary: "Lift a number's suspension and blocks for its new holder",
        body: reasonSchema.extend({ phone: phoneField }),
        response,
      },
    },
    async ({ user, body }) => {
      await clearNumber(services, user, body);
      return describeNumber(services, body.phone);
    },
  );
}
