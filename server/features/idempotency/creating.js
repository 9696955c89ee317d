import * as z from 'zod';
import { createOnce } from './keys.js';

const KEY_RULE = 'Send an Idempotency-Key header of 1 to 255 plain characters';
export const idempotencyKey = z.string(KEY_RULE).regex(/^[ -~]{1,255}$/, KEY_RULE);

const headers = z.object({
  'idempotency-key': idempotencyKey
    .optional()
    .describe('A repeat with the same key answers 200, and creates nothing more'),
});

/**
 * The options of a route that creates something, which a client that missed the answer may repeat.
 * @param {import('./keys.js').Creation & { schema: object, shape: z.ZodType,
 *   present?: (item: object, request: object) => unknown, onCreated?: (request: object) => void }} route
 *   `present` turns the row into `shape`, and `onCreated` follows the commit of a new one.
 */
export const creating = (services, { schema, shape, present, onCreated, ...creation }) => ({
  schema: { ...schema, headers, response: { 200: shape, 201: shape } },
  async handler(request, reply) {
    const { item, isNew } = await createOnce(services, request, creation);
    if (isNew) onCreated?.(request);
    return reply.code(isNew ? 201 : 200).send(present ? await present(item, request) : item);
  },
});
