import * as z from 'zod';
import { CITY_IDS } from '../basics/cities.js';
import { FURNISHINGS, PURPOSES, TYPES } from './kinds.js';

/** As much of a listing as a list shows. */
export const cardShape = z.object({
  id: z.string(),
  purpose: z.enum(Object.keys(PURPOSES)),
  type: z.enum(Object.keys(TYPES)),
  title: z.string(),
  price: z.int(),
  areaSqft: z.int(),
  rooms: z.int().nullable(),
  furnishing: z.enum(Object.keys(FURNISHINGS)).nullable(),
  cityId: z.enum(CITY_IDS),
  locality: z.string(),
  lat: z.number(),
  lng: z.number(),
  photo: z.string().nullable(),
  verifiedAt: z.coerce.date(),
  confirmedAt: z.coerce.date().nullable(),
});

export const CARD_FIELDS = Object.keys(cardShape.shape);
