import * as z from 'zod';
import { MONTH_STATES } from '#domain/tenancies/book.js';
import { TENANCY_LIFECYCLE } from '#domain/tenancies/ending.js';
import { roleField } from '#domain/tenancies/input.js';

const maybeText = z.string().nullable();

const totalsShape = z.object({ paid: z.int(), due: z.int(), overdue: z.int() });

const monthShape = z.object({
  month: z.string(),
  from: z.string(),
  to: z.string(),
  dueDate: z.string(),
  due: z.int(),
  paid: z.int(),
  pending: z.int(),
  left: z.int(),
  state: z.enum(Object.keys(MONTH_STATES)),
});

const entryShape = z.object({
  id: z.string(),
  kind: z.string(),
  month: maybeText,
  amount: z.int(),
  date: z.string(),
  mode: maybeText,
  note: maybeText,
  status: z.enum(['pending', 'recorded', 'confirmed']),
  recordedBy: roleField.nullable(),
  reversesId: maybeText,
  isReversed: z.boolean(),
});

const offerShape = z.object({
  id: z.string(),
  role: roleField,
  rent: z.int(),
  deposit: z.int(),
  startDate: z.string(),
  termMonths: z.int(),
});

export const tenancySummaryShape = offerShape.extend({
  status: z.enum(Object.keys(TENANCY_LIFECYCLE.states)),
  landlordName: z.string(),
  tenantName: z.string(),
  address: z.string(),
  endDate: z.string(),
  dueDay: z.int(),
  totals: totalsShape,
  nextDue: monthShape.nullable(),
  createdAt: z.date(),
});

export const tenancyShape = tenancySummaryShape.extend({
  isCreator: z.boolean(),
  isShared: z.boolean(),
  landlordPan: maybeText,
  lockInMonths: z.int(),
  noticeMonths: z.int(),
  noticeBy: roleField.nullable(),
  noticeOn: maybeText,
  renewalId: maybeText,
  ownListingId: maybeText,
  otherParty: z.object({ name: maybeText, phoneLast4: maybeText }).nullable(),
  invitation: z
    .object({
      status: z.enum(['pending', 'expired', 'declined', 'account_deleted']),
      phoneLast4: maybeText,
      expiresAt: z.date().nullable(),
    })
    .nullable(),
  months: z.array(monthShape),
  entries: z.array(entryShape),
  depositStatement: z.object({
    advance: z.int(),
    deducted: z.int(),
    returned: z.int(),
    balance: z.int(),
  }),
});

export const rentAgendaShape = z.object({
  nextDue: monthShape.extend({ tenancyId: z.string(), address: z.string() }).nullable(),
  // An invitation may have reached a wrong number, so it holds no address and nothing of the book.
  invitations: z.array(
    offerShape.extend({ inviterName: maybeText, renewsId: maybeText, expiresAt: z.date() }),
  ),
  counts: z.object({ tenant: z.int(), landlord: z.int() }),
});

export const rentRollShape = z.object({
  totals: totalsShape,
  months: z.array(totalsShape.extend({ month: z.string(), rent: z.int() })),
});
