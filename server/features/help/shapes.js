import * as z from 'zod';
import { HELP_LIFECYCLE, HELP_SUBJECTS } from '#domain/help/rules.js';
import { STAFF_VIEW_FIELDS } from '../staff/request-queue.js';

export const summaryShape = z.object({
  id: z.string(),
  status: z.enum(Object.keys(HELP_LIFECYCLE.states)),
  version: z.int(),
  opening: z.string().describe('The start of its first message'),
  about: z.object({ kind: z.enum(Object.keys(HELP_SUBJECTS)), id: z.string() }).nullable(),
  createdAt: z.date(),
  updatedAt: z.date(),
  dueAt: z.date().nullable().describe('When staff have promised to answer'),
  overdue: z.boolean(),
});

const messages = z.array(
  z.object({ id: z.string(), isFromStaff: z.boolean(), text: z.string(), createdAt: z.date() }),
);

export const conversationShape = summaryShape.extend({ messages });

export const queuedShape = summaryShape.extend({
  ...STAFF_VIEW_FIELDS,
  text: z.string().nullable().describe('Its first message, whole'),
  userId: z.string().nullable(),
  isUnproven: z.boolean().describe('Its writer was not signed in, and could be anybody'),
  givenPhone: z.string().nullable().describe('The number that such a writer says is theirs'),
});

export const staffConversationShape = queuedShape.extend({
  messages,
  isSuspended: z.boolean().describe('Its writer can no longer sign in to read it'),
});
