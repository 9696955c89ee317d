import * as z from 'zod';
import { CATEGORY_NAMES } from '#domain/bookings/categories.js';
import { providerSchema } from '#domain/bookings/providers.js';
import * as field from '#domain/input/fields.js';
import { phoneField } from '#domain/input/phone.js';
import { placedChangesSchema } from '#domain/places/changes.js';
import { notFound } from '../../plumbing/errors.js';
import { idParams, listOf } from '../../plumbing/http/shapes.js';
import { placeShape } from '../addresses/place.js';
import { creating } from '../idempotency/creating.js';
import { queueQuery } from '../staff/queues.js';
import {
  addProvider,
  changeProvider,
  findProvider,
  listProviders,
  removeProvider,
  replaceProvider,
} from './providers.js';
import { providers } from './tables.js';

export const providerShape = placeShape.extend({
  name: z.string(),
  phoneE164: z.string().nullable(),
  trades: z.array(z.string()),
});

const body = providerSchema(phoneField);
const trade = field.choice(CATEGORY_NAMES, 'Choose a trade').optional();
const oneProvider = { params: idParams, response: { 200: providerShape } };

export function providerRoutes(app, services) {
  app.get(
    '/staff/providers',
    {
      schema: {
        summary: 'Providers, newest first',
        querystring: queueQuery.extend({ trade }),
        response: { 200: listOf(providerShape) },
      },
    },
    ({ query }) => listProviders(services, query),
  );

  app.post(
    '/staff/providers',
    creating(services, {
      schema: { summary: 'Add a provider', body },
      shape: providerShape,
      table: providers,
      create: (services, { user, body }) => addProvider(services, user, body),
      amend: (services, { user, body }, { id }) => replaceProvider(services, user, id, body),
    }),
  );

  app.get(
    '/staff/providers/:id',
    { schema: { summary: 'A provider', ...oneProvider } },
    async ({ params }) => {
      const provider = await findProvider(services, params.id);
      if (!provider) throw notFound('provider');
      return provider;
    },
  );

  app.put(
    '/staff/providers/:id',
    { schema: { summary: 'Replace a provider’s details', body, ...oneProvider } },
    (request) => replaceProvider(services, request.user, request.params.id, request.body),
  );

  app.patch(
    '/staff/providers/:id',
    {
      schema: {
        summary: 'Change some of a provider’s details',
        body: placedChangesSchema(body),
        ...oneProvider,
      },
    },
    (request) => changeProvider(services, request.user, request.params.id, request.body),
  );

  app.delete(
    '/staff/providers/:id',
    { schema: { summary: 'Take a provider off the list', ...oneProvider } },
    ({ user, params }) => removeProvider(services, user, params.id),
  );
}
