import * as z from 'zod';
import { stateLabels } from '#domain/basics/lifecycle.js';
import * as field from '#domain/input/fields.js';
import { canReopen } from '#domain/listings/freshness.js';
import { listingDraftSchema } from '#domain/listings/input.js';
import { isCommercial } from '#domain/listings/kinds.js';
import { LISTING_LIFECYCLE } from '#domain/listings/lifecycle.js';
import { inOwnersWords } from './typed-text.js';

export const listingStatus = field.choice(
  stateLabels(LISTING_LIFECYCLE),
  'Choose a listing status',
);

export const listingBody = listingDraftSchema.extend({
  commercial: z.boolean('Send true or false').optional(),
});

const text = z.string().nullable();
const number = z.number().nullable();
const instant = z.date().nullable();

export const listingShape = z.object({
  id: z.string(),
  ownerId: z.string(),
  status: listingStatus,
  version: z.int(),
  purpose: text,
  type: text,
  commercial: z.boolean(),
  title: text,
  description: text,
  price: number,
  deposit: number,
  maintenance: number,
  areaSqft: number,
  rooms: number,
  furnishing: text,
  amenities: z.array(z.string()),
  photos: z.array(z.string()),
  availableFrom: text,
  cityId: text,
  locality: text,
  address: text,
  lat: number,
  lng: number,
  rejectReason: text,
  closedReason: text,
  submittedAt: instant,
  verifiedAt: instant,
  confirmedAt: instant,
  askedAt: instant,
  canReopen: z.boolean(),
  createdAt: z.date(),
  updatedAt: z.date(),
});

export const namedListingShape = listingShape.extend({ ownerName: text });

/** A stored row with the rest of what `listingShape` needs. */
export const presentListing = (row) => ({
  ...inOwnersWords(row),
  commercial: isCommercial(row.type),
  canReopen: canReopen(row),
});
