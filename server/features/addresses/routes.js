import * as z from 'zod';
import { addressSchema } from '#domain/places/addresses.js';
import { placedChangesSchema } from '#domain/places/changes.js';
import { idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { creating } from '../idempotency/creating.js';
import {
  addAddress,
  changeAddress,
  listAddresses,
  removeAddress,
  replaceAddress,
} from './addresses.js';
import { placeShape } from './place.js';
import { addresses } from './tables.js';

const addressShape = placeShape.extend({ label: z.string().nullable() });
const oneAddress = { params: idParams, response: { 200: addressShape } };

export function addressRoutes(app, services) {
  app.get(
    '/me/addresses',
    {
      schema: {
        summary: 'Saved addresses, oldest first',
        querystring: pageQuery,
        response: { 200: listOf(addressShape) },
      },
    },
    ({ user, query }) => listAddresses(services, user, query),
  );

  app.post(
    '/me/addresses',
    creating(services, {
      schema: { summary: 'Save an address', body: addressSchema },
      shape: addressShape,
      table: addresses,
      create: (services, { user, body }) => addAddress(services, user, body),
      amend: (services, { user, body }, { id }) => replaceAddress(services, user, id, body),
    }),
  );

  app.put(
    '/me/addresses/:id',
    { schema: { summary: 'Replace a saved address', body: addressSchema, ...oneAddress } },
    ({ user, params, body }) => replaceAddress(services, user, params.id, body),
  );

  app.patch(
    '/me/addresses/:id',
    {
      schema: {
        summary: 'Change a saved address’s name, or its place',
        body: placedChangesSchema(addressSchema),
        ...oneAddress,
      },
    },
    ({ user, params, body }) => changeAddress(services, user, params.id, body),
  );

  app.delete(
    '/me/addresses/:id',
    { schema: { summary: 'Remove a saved address', ...oneAddress } },
    ({ user, params }) => removeAddress(services, user, params.id),
  );
}
