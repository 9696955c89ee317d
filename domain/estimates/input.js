import * as z from 'zod';
import * as field from '../input/fields.js';
import { listingDraftSchema, pinProblem } from '../listings/input.js';
import { PURPOSES, TYPES } from '../listings/kinds.js';

const { rooms, furnishing, lat, lng } = listingDraftSchema.shape;

const PROPERTY = {
  cityId: field.cityId,
  locality: field.locality,
  type: field.choice(TYPES, 'Choose a property type'),
  areaSqft: field.areaSqft,
  rooms,
  furnishing,
};

function checkPin(property, context) {
  const missing = ['lat', 'lng'].filter((name) => typeof property[name] !== 'number');
  if (missing.length === 2) return;
  const message = missing[0] ? 'Give both lat and lng' : pinProblem(property.cityId, property);
  if (message) context.addIssue({ code: 'custom', path: [missing[0] ?? 'lat'], message });
}

const fromQueryString = (number) =>
  z.preprocess((value) => (value && typeof value === 'string' ? Number(value) : value), number);

export const estimateSchema = z.strictObject({ ...PROPERTY, lat, lng }).superRefine(checkPin);

/** `listingId` names the property's own listing, which is never its own comparable. */
export const marketQuerySchema = z
  .object({
    ...PROPERTY,
    purpose: field.choice(PURPOSES, 'Choose rent or sale'),
    lat: fromQueryString(lat).optional(),
    lng: fromQueryString(lng).optional(),
    listingId: field.optional(field.id),
  })
  .superRefine(checkPin);
