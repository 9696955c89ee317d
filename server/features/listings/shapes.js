import * as z from 'zod';
import { stateLabels } from '#domain/basics/lifecycle.js';
import * as field from '#domain/input/fields.js';
import { ownFieldsOf } from '#domain/listings/changes.js';
import { byFact } from '#domain/listings/facts.js';
import { canReopen } from '#domain/listings/freshness.js';
import { listingDraftSchema } from '#domain/listings/input.js';
import { isCommercial } from '#domain/listings/kinds.js';
import { LISTING_LIFECYCLE } from '#domain/listings/lifecycle.js';
import { VOUCHED_FACTS } from '#domain/listings/vouched.js';
import { inOwnersWords } from './typed-text.js';

export const listingStatus = field.choice(
  stateLabels(LISTING_LIFECYCLE),
  'Choose a listing status',
);

export const listingBody = listingDraftSchema.extend({
  commercial: z.boolean('Send true or false').optional(),
  isPublic: z
    .boolean('Send true or false')
    .optional()
    .describe('Shows it to guests and search engines. It acts at once, in any status.'),
});

const text = z.string().nullable();
const instant = z.date().nullable();

/** Any of them may be missing from a draft. */
export const ownFieldsShape = z.object(
  byFact(({ shape, isList }) => (isList ? shape : shape.nullable())),
);

export const listingShape = z.object({
  id: z.string(),
  ownerId: z.string(),
  status: listingStatus,
  version: z.int(),
  ...ownFieldsShape.shape,
  commercial: z.boolean(),
  isPublic: z.boolean(),
  vouched: ownFieldsShape
    .pick(byFact(() => true, VOUCHED_FACTS))
    .nullable()
    .describe('For its owner: what staff last approved, against which edits are judged'),
  rejectReason: text,
  closedReason: text,
  submittedAt: instant,
  verifiedAt: instant,
  papersSeenAt: instant.describe('When staff saw a tax receipt or power bill for this address'),
  confirmedAt: instant,
  askedAt: instant,
  discardAt: instant.describe(
    'When an abandoned draft will be deleted. Any PATCH, even of {}, keeps it.',
  ),
  canReopen: z.boolean(),
  createdAt: z.date(),
  updatedAt: z.date(),
});

export const namedListingShape = listingShape.extend({ ownerName: text });

/** A stored row with the rest of what `listingShape` needs. */
export const presentListing = (row) => ({
  ...inOwnersWords(row),
  commercial: isCommercial(row.type),
  vouched: row.vouched && ownFieldsOf(row.vouched),
  canReopen: canReopen(row),
});
