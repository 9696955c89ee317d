import * as z from 'zod';
import * as field from '#domain/input/fields.js';
import { listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { listActions } from './entries.js';

const entryShape = z.object({
  id: z.string(),
  staffId: z.string(),
  staffName: z.string().nullable(),
  kind: z.string(),
  title: z.string(),
  action: z.string(),
  itemKind: z.string(),
  itemId: z.string(),
  itemName: z.string(),
  isItemGone: z.boolean(),
  note: z.string().nullable(),
  createdAt: z.date(),
});

export function staffLogRoutes(app, services) {
  app.get(
    '/staff/activity',
    {
      schema: {
        summary: 'Who did what, newest first',
        querystring: pageQuery.extend({ itemId: field.id.optional() }),
        response: { 200: listOf(entryShape) },
      },
    },
    ({ query }) => listActions(services, query),
  );
}
