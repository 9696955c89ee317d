import { and, eq, inArray } from 'drizzle-orm';
import * as z from 'zod';
import * as field from '#domain/input/fields.js';
import { readPhone } from '#domain/input/phone.js';
import { reasonSchema } from '#domain/staff/desk.js';
import { idParams, listOf } from '../../plumbing/http/shapes.js';
import { users } from '../accounts/tables.js';
import { queueQuery } from '../staff/queues.js';
import { STAFF_VIEW_FIELDS, requestQueue } from '../staff/request-queue.js';
import { changeShape } from './routes.js';
import { stopAsStaff } from './stopping.js';
import { waitingChanges } from './tables.js';

const queue = requestQueue(waitingChanges, 'change');

const queuedShape = changeShape.extend({ ...STAFF_VIEW_FIELDS, userId: z.string() });

/** A change has no city of its own, so it goes by its customer's. */
function ofCustomers({ db }, { cityId, search }) {
  const phone = search && (readPhone(search).value ?? search);
  const isWanted = and(cityId && eq(users.cityId, cityId), phone && eq(users.phoneE164, phone));
  const customers = db.select({ id: users.id }).from(users).where(isWanted);
  return isWanted && inArray(waitingChanges.userId, customers);
}

export const countWaitingChanges = (services, filter) =>
  queue.count(services, {}, ofCustomers(services, filter));

export function staffChangeRoutes(app, services) {
  app.get(
    '/staff/changes',
    {
      schema: {
        summary: 'Waiting changes of payout account, UPI ID or number, soonest first',
        querystring: queueQuery.extend({
          search: field.optional(field.text({ missing: 'Enter a mobile number', max: 100 })),
        }),
        response: { 200: listOf(queuedShape) },
      },
    },
    ({ query: { cityId, search, ...paging } }) =>
      queue.list(services, paging, ofCustomers(services, { cityId, search })),
  );

  app.post(
    '/staff/changes/:id/stop',
    {
      schema: {
        summary: 'Stop a customer’s waiting change. They are told the reason.',
        params: idParams,
        body: reasonSchema,
        response: { 200: changeShape },
      },
    },
    ({ user, params, body }) => stopAsStaff(services, user, params.id, body.reason),
  );
}
