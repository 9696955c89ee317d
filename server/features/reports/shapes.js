import * as z from 'zod';
import { cardShape } from '#domain/listings/cards.js';
import { WITHHOLDINGS } from '#domain/listings/lifecycle.js';
import { REPORT_KINDS, REPORT_STATES } from '#domain/reports/rules.js';
import { messageShape } from '../enquiries/shapes.js';

const text = z.string().nullable();

const PERSON_FIELDS = { userId: z.string(), userName: text, userPhone: text };

const STANDING_FIELDS = {
  timesReported: z.int(),
  isSuspended: z.boolean(),
  canSuspend: z.boolean().describe('Of a deleted account, only while a report about it is open'),
  isReportedAsScam: z.boolean(),
};

const listingShape = cardShape
  .omit({ photoCount: true, verifiedAt: true, confirmedAt: true })
  .extend({
    description: text,
    closedReason: text,
    withheldAs: z.enum(Object.keys(WITHHOLDINGS)).nullable(),
    deletedAt: z.date().nullable(),
  });

export const reportShape = z.object({
  id: z.string(),
  reason: z.enum(Object.keys(REPORT_KINDS)),
  note: text,
  status: z.enum(Object.keys(REPORT_STATES)),
  listingId: text,
  enquiryId: text,
  createdAt: z.date(),
});

export const reportRowShape = reportShape.extend({ userName: text });

export const queuedReportShape = reportShape.extend({
  ...PERSON_FIELDS,
  reporterId: text,
  dueAt: z.date().nullable(),
  overdue: z.boolean(),
  listing: listingShape.nullable(),
});

export const reportDetailShape = queuedReportShape.extend({
  reporterName: text,
  messages: z.array(messageShape).describe('Oldest first, and only while the report is open'),
  work: text.describe("What a reported seeker's introduction now says, while the report is open"),
  ...STANDING_FIELDS,
});

export const listingStandingShape = z.object({
  ...PERSON_FIELDS,
  ...STANDING_FIELDS,
  listing: listingShape,
});

export const suspensionShape = z.object({
  ...PERSON_FIELDS,
  reason: z.string(),
  createdAt: z.date(),
});
