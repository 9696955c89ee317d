import * as z from 'zod';
import * as field from '#domain/input/fields.js';
import { LOOK_UP_LIMITS, PERSON_LISTS, lookUpSchema } from '#domain/trust/look-ups.js';
import { idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { isNumberSuspended } from '../accounts/users.js';
import { listOfPerson } from './lists.js';
import { lookUp, personFoundBy } from './look-ups.js';

const text = z.string().nullable();

const personShape = z.object({
  id: z.string(),
  name: text,
  phoneE164: text,
  cityId: text,
  isStaff: z.boolean(),
  isSuspended: z.boolean(),
  createdAt: z.date(),
  lastUsedAt: z.date().nullable(),
});

const itemShape = z.object({ id: z.string(), name: text, status: z.string(), createdAt: z.date() });

export function lookUpRoutes(app, services) {
  app.post(
    '/staff/look-ups',
    {
      schema: {
        summary: `Look up a number. It is logged, and limited to ${LOOK_UP_LIMITS.perDay} a day.`,
        body: lookUpSchema,
        response: { 200: z.object({ lookUpId: text.describe('Null if it has no account') }) },
      },
    },
    ({ user, body }) => lookUp(services, user, body),
  );

  app.get(
    '/staff/look-ups/:id',
    {
      schema: {
        summary: `Whom your look-up found, for ${LOOK_UP_LIMITS.openMinutes} minutes after it`,
        params: idParams,
        response: { 200: personShape },
      },
    },
    async ({ user, params }) => {
      const person = await personFoundBy(services, user, params.id);
      const { phoneE164 } = person;
      const isSuspended = phoneE164 !== null && (await isNumberSuspended(services, phoneE164));
      return { ...person, isSuspended };
    },
  );

  app.get(
    '/staff/look-ups/:id/items',
    {
      schema: {
        summary: "One list of that person's listings, requests or reports",
        params: idParams,
        querystring: pageQuery.extend({ list: field.choice(PERSON_LISTS, 'Choose a list') }),
        response: { 200: listOf(itemShape) },
      },
    },
    async ({ user, params, query: { list, ...paging } }) => {
      const person = await personFoundBy(services, user, params.id);
      return listOfPerson(services, user, { personId: person.id, list }, paging);
    },
  );
}
