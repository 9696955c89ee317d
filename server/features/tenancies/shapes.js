import * as z from 'zod';
import { MONTH_STATES } from '#domain/tenancies/book.js';
import { CHANGE_KINDS, CHANGE_LIFECYCLE } from '#domain/tenancies/changes.js';
import { TENANCY_LIFECYCLE } from '#domain/tenancies/ending.js';
import { roleField } from '#domain/tenancies/input.js';
import { upiIdToPayShape } from '../payees/shapes.js';

const maybeText = z.string().nullable();

const totalsShape = z.object({ paid: z.int(), due: z.int(), overdue: z.int(), disputed: z.int() });

const monthShape = z.object({
  month: z.string(),
  from: z.string(),
  to: z.string(),
  dueDate: z.string(),
  due: z.int().describe('Its rent'),
  charges: z.int().describe('Its maintenance and bills'),
  maintenance: z.int(),
  waived: z.int(),
  paid: z.int(),
  rentPaid: z.int().describe('The part of `paid` that a rent receipt shows'),
  pending: z.int(),
  left: z.int(),
  disputed: z.int().describe('The part of `left` that the two sides disagree on'),
  isPartMonth: z.boolean(),
  state: z.enum(Object.keys(MONTH_STATES)),
});

const nextDueShape = monthShape.extend({
  toPay: z
    .int()
    .describe('What is undisputed of this month, and of any later one that has fallen due'),
});

const monthInBookShape = monthShape.extend({
  payments: z.array(z.object({ entryId: z.string(), amount: z.int(), rent: z.int() })),
  billIds: z.array(z.string()),
});

const entryShape = z.object({
  id: z.string(),
  kind: z.string(),
  month: maybeText,
  amount: z.int(),
  date: z.string(),
  mode: maybeText,
  note: maybeText,
  meter: z.object({ from: z.number(), to: z.number(), rate: z.number() }).nullable(),
  paidTo: maybeText.describe('The account that the tenant typed in for a card payment'),
  status: z.enum(['pending', 'recorded', 'confirmed', 'disputed']),
  disputedBy: roleField.nullable(),
  disputeNote: maybeText,
  answeredAt: z.date().nullable().describe('When it was last confirmed or disputed'),
  recordedBy: roleField.nullable(),
  reversesId: maybeText,
  isReversed: z.boolean(),
  createdAt: z.date(),
});

export const unconfirmedEntryShape = entryShape
  .pick({ id: true, kind: true, amount: true, date: true, mode: true, note: true, paidTo: true })
  .extend({ tenantName: z.string() });

const changeKind = z.enum(Object.keys(CHANGE_KINDS));
const termValues = z.record(z.string(), z.union([z.string(), z.number(), z.null()]));

const changeShape = z.object({
  id: z.string(),
  kind: changeKind,
  terms: termValues,
  before: termValues,
  note: maybeText,
  status: z.enum(Object.keys(CHANGE_LIFECYCLE.states)),
  proposedBy: roleField,
  isFromAgreement: z.boolean(),
  wasMadeAlone: z.boolean(),
  createdAt: z.date(),
  answeredAt: z.date().nullable(),
});

const monthlyTerms = { rent: z.int(), maintenance: z.int(), dueDay: z.int() };

const offerShape = z.object({
  id: z.string(),
  role: roleField,
  ...monthlyTerms,
  current: z
    .object(monthlyTerms)
    .describe('These three today. Beside it, they are the first month’s.'),
  steps: z.array(z.object(monthlyTerms).partial().extend({ from: z.string() })),
  yearlyRise: z.number().nullable(),
  deposit: z.int(),
  startDate: z.string(),
  termMonths: z.int(),
  isMonthToMonth: z.boolean(),
  endDate: z
    .string()
    .describe('Until notice is given from month to month, the end of the last month listed'),
  endAgreedOn: maybeText,
  noticeOn: maybeText,
  isFirstMonthByDay: z.boolean(),
  lockInMonths: z.int(),
  noticeMonths: z.int(),
  version: z.int(),
});

const inListShape = offerShape.extend({
  status: z.enum(Object.keys(TENANCY_LIFECYCLE.states)),
  landlordName: z.string(),
  tenantName: z.string(),
  address: z.string(),
  isOffer: z.boolean().describe('A renewal that the other party has yet to accept'),
  totals: totalsShape,
  nextDue: nextDueShape.nullable(),
  createdAt: z.date(),
});

const sharerShape = z.object({ name: z.string(), share: z.number().nullish() });

const waitingShape = { toConfirm: z.int(), toAnswer: z.int() };

export const tenancySummaryShape = inListShape.extend(waitingShape);

export const tenancyShape = inListShape.extend({
  isCreator: z.boolean(),
  isShared: z.boolean(),
  isParted: z.boolean(),
  isCopy: z.boolean().describe('What its party kept on being removed from another book'),
  sharedAt: z.date().nullable(),
  landlordPan: maybeText,
  coTenants: z.array(sharerShape),
  coOwners: z.array(sharerShape.extend({ pan: z.string().nullish() })),
  noticeBy: roleField.nullable(),
  renewsId: maybeText,
  renewalId: maybeText,
  ownListingId: maybeText,
  upi: upiIdToPayShape.nullable(),
  otherParty: z.object({ name: maybeText, phoneLast4: maybeText }).nullable(),
  invitation: z
    .object({
      status: z.enum(['pending', 'expired', 'declined', 'account_deleted']),
      phoneLast4: maybeText,
      expiresAt: z.date().nullable(),
    })
    .nullable(),
  months: z.array(monthInBookShape),
  entries: z.array(entryShape),
  changes: z.array(changeShape),
  credit: z.int(),
  depositStatement: z.object({
    advance: z.int(),
    deducted: z.int(),
    returned: z.int(),
    usedForRent: z.int(),
    carried: z.int(),
    disputed: z.int(),
    balance: z.int(),
  }),
});

const rentDueShape = nextDueShape.extend({
  tenancyId: z.string(),
  address: z.string(),
  landlordName: z.string(),
});

export const rentAgendaShape = z.object({
  nextDue: rentDueShape.extend({ upi: upiIdToPayShape.nullable() }).nullable(),
  rentsDue: z.array(rentDueShape),
  // An invitation may have reached a wrong number, so it holds no address and nothing of the book.
  invitations: z.array(
    offerShape.extend({ inviterName: maybeText, renewsId: maybeText, expiresAt: z.date() }),
  ),
  proposals: z.array(
    z.object({
      id: z.string(),
      kind: changeKind,
      proposedBy: roleField,
      tenancyId: z.string(),
      address: z.string(),
    }),
  ),
  lettings: z.object({ overdue: z.int(), overdueCount: z.int(), ...waitingShape }),
  counts: z.object({ tenant: z.int(), landlord: z.int() }),
});

export const rentRollShape = z.object({
  totals: totalsShape,
  months: z.array(totalsShape.extend({ month: z.string(), rent: z.int(), owed: z.int() })),
});
