import * as z from 'zod';
import { CLOSING_CAUSES } from '#domain/enquiries/causes.js';
import { MARKS } from '#domain/enquiries/choosing.js';
import { VERDICTS } from '#domain/enquiries/fit.js';
import { HOUSEHOLDS } from '#domain/enquiries/introductions.js';
import { ENQUIRY_BOXES, ENQUIRY_LIFECYCLE } from '#domain/enquiries/lifecycle.js';
import { PROPOSAL_KINDS } from '#domain/enquiries/proposals.js';

const statusIn = (lifecycle) => z.enum(Object.keys(lifecycle.states));

export const messageShape = z.object({
  id: z.string(),
  number: z.int(),
  fromId: z.string(),
  text: z.string(),
  kind: z.enum(['text', ...Object.keys(PROPOSAL_KINDS)]),
  clientId: z.string().nullable(),
  at: z.date(),
});

const proposalShape = (kind, terms) =>
  z.object({
    id: z.string(),
    enquiryId: z.string(),
    kind: z.literal(kind),
    fromId: z.string(),
    status: statusIn(PROPOSAL_KINDS[kind].lifecycle),
    ...terms,
  });

export const PROPOSAL_SHAPES = {
  visit: proposalShape('visit', { startsAt: z.date() }),
  offer: proposalShape('offer', {
    price: z.int(),
    deposit: z.int().nullable(),
    startDate: z.string(),
  }),
};

export const introductionShape = z.object({
  household: z.enum(Object.keys(HOUSEHOLDS)).nullable(),
  work: z.string().nullable(),
  hasPets: z.boolean().nullable(),
  moveIn: z.string().nullable(),
});

const verdict = z.enum(Object.keys(VERDICTS));

export const fitShape = z.object({
  verdict,
  household: verdict,
  hasPets: verdict,
  moveIn: verdict,
});

export const listingShape = z.object({
  id: z.string(),
  status: z.string(),
  closedReason: z.string().nullish(),
  purpose: z.string().nullish(),
  type: z.string().nullish(),
  title: z.string().nullish(),
  price: z.int().nullish(),
  deposit: z.int().nullish(),
  areaSqft: z.int().nullish(),
  rooms: z.int().nullish(),
  isStudio: z.boolean().nullish(),
  sharing: z.int().nullish(),
  cityId: z.string().nullish(),
  locality: z.string().nullish(),
  photo: z.string().nullish(),
});

const commonShape = z.object({
  id: z.string(),
  listingId: z.string(),
  seekerId: z.string(),
  ownerId: z.string(),
  status: statusIn(ENQUIRY_LIFECYCLE),
  closedBy: z.string().nullable(),
  closedFor: z.enum(Object.keys(CLOSING_CAUSES)).nullable(),
  listing: listingShape,
  otherParty: z.object({ id: z.string(), name: z.string().nullable(), isDeleted: z.boolean() }),
  introduction: introductionShape.nullable(),
  sharesPhone: z.boolean(),
  mark: z.enum(Object.keys(MARKS)).nullable().describe('Always null for the seeker'),
  messageCount: z.int(),
  unreadCount: z.int(),
  seekerReadUpTo: z.int(),
  ownerReadUpTo: z.int().nullable(),
  createdAt: z.date(),
  activeAt: z.date(),
});

export const enquiryRowShape = commonShape.extend({ lastMessage: messageShape.nullable() });

export const enquiryShape = commonShape.extend({
  messages: z.array(messageShape).describe('The latest messages, oldest first'),
  ownerPhoneE164: z.string().nullable(),
  seekerPhoneE164: z.string().nullable().describe('For the owner, while the seeker shares it'),
  fit: fitShape.nullable().describe('For the owner'),
  hasBlocked: z.boolean(),
  visit: PROPOSAL_SHAPES.visit.nullable(),
  offer: PROPOSAL_SHAPES.offer.nullable(),
  agreedVisit: PROPOSAL_SHAPES.visit.nullable().describe('Stands while `visit` is a change to it'),
  agreedOffer: PROPOSAL_SHAPES.offer.nullable().describe('Stands while `offer` is a change to it'),
});

export const agreedShape = (kind) =>
  PROPOSAL_SHAPES[kind].extend(commonShape.pick({ listing: true, otherParty: true }).shape);

export const boxSummaryShape = z.object({
  unread: z.object({ received: z.int(), sent: z.int() }),
  latestBox: z.enum(Object.keys(ENQUIRY_BOXES)).nullable(),
});
