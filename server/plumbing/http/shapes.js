import * as z from 'zod';
import * as field from '#domain/input/fields.js';

const PAGE_SIZE = { usual: 20, max: 100 };

export const idParams = z.object({ id: field.id });

export const pageQuery = z.object({
  page: z.string().max(400).optional(),
  limit: field.wholeNumber({ min: 1, max: PAGE_SIZE.max }).default(PAGE_SIZE.usual),
});

export const listOf = (item) => z.object({ items: z.array(item), nextPage: z.string().nullable() });

/** The answer of an action that leaves nothing to show. */
export const emptyShape = z.object({});

export const errorShape = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()),
  }),
});
