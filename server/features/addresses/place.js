import { doublePrecision, text } from 'drizzle-orm/pg-core';
import * as z from 'zod';

export const placeColumns = () => ({
  cityId: text().notNull(),
  locality: text().notNull(),
  address: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
});

export const placeShape = z.object({
  id: z.string(),
  cityId: z.string(),
  locality: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
});
