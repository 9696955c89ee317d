import * as z from 'zod';
import { PROPOSAL_SHAPES, enquiryShape } from '../enquiries/shapes.js';

const offer = PROPOSAL_SHAPES.offer.nullable().describe('The accepted one');

export const candidateShape = z.object({
  enquiryId: z.string(),
  name: z.string().nullable(),
  stage: z.enum(['agreed', 'visited', 'visiting', 'enquired']),
  offer,
  visitAt: z.date().nullable(),
  activeAt: z.date(),
});

export const dealShape = z.object({
  listingId: z.string(),
  listing: enquiryShape.shape.listing.nullish().describe('None if it was never approved'),
  isOwner: z.boolean(),
  enquiryId: z.string().nullable(),
  otherParty: z.object({ id: z.string(), name: z.string().nullable() }).nullable(),
  offer,
  agreementId: z.string().nullable(),
  tenancyId: z.string().nullable(),
  createdAt: z.date(),
});
