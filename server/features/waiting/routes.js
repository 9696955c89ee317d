import * as z from 'zod';
import { inWaitingOrder } from '#domain/home/waiting.js';

/**
 * One kind of thing that can wait for a user. Its name needs a place in `WAITING_ORDER`.
 * @typedef {object} WaitingKind
 * @property {z.ZodObject} shape
 * @property {(services: object, user: object) => Promise<object[]>} find Gives a few at most.
 */

export function waitingRoutes(app, services) {
  const kinds = services.features.flatMap(({ waiting = {} }) => Object.entries(waiting));
  const shapes = kinds.map(([kind, { shape }]) => shape.extend({ kind: z.literal(kind) }));

  app.get(
    '/me/waiting',
    {
      schema: {
        summary: 'The visits, enquiries and listings that wait for the user, most pressing first',
        response: { 200: z.object({ items: z.array(z.discriminatedUnion('kind', shapes)) }) },
      },
    },
    async ({ user }) => {
      const items = [];
      for (const [kind, { find }] of kinds) {
        items.push(...(await find(services, user)).map((item) => ({ ...item, kind })));
      }
      return { items: inWaitingOrder(items, services.clock.now()) };
    },
  );
}
