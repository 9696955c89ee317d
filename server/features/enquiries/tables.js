import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';
import { listings } from '../listings/tables.js';

/** Whether a side has something to read. An enquiry that it has never opened counts. */
export const hasUnread = (table, side) =>
  sql`coalesce(${table[`${side}ReadUpTo`]}, -1) < ${table.messageCount}`;

export const enquiries = pgTable(
  'enquiries',
  {
    id: primaryId(),
    listingId: uuid()
      .notNull()
      .references(() => listings.id),
    seekerId: userRef().notNull(),
    ownerId: userRef().notNull(),
    status: text().notNull(),
    /** The `seeker`, `owner` or `system` whose closing still holds. */
    closedBy: text(),
    /** One of `CLOSING_CAUSES`. */
    closedFor: text(),
    /** Also the number of the latest message. */
    messageCount: integer().notNull().default(0),
    seekerReadUpTo: integer().notNull().default(0),
    ownerReadUpTo: integer(),
    /** What the seeker has said of themselves to this owner. */
    introduction: jsonb(),
    sharesPhone: boolean().notNull().default(false),
    /** One of `MARKS`, which the seeker must never see. */
    mark: text(),
    createdAt: instant().notNull(),
    activeAt: instant().notNull(),
    /** The start of the latest confirmed visit that was not cancelled before its end. */
    visitedAt: instant(),
  },
  (table) => [
    uniqueIndex('enquiries_by_listing').on(table.listingId, table.seekerId),
    index('enquiries_in_order').on(table.listingId, table.createdAt, table.id),
    index('enquiries_by_status').on(table.listingId, table.status),
    index('enquiries_marked')
      .on(table.listingId, table.mark)
      .where(sql`${table.mark} is not null`),
    index('enquiries_visited')
      .on(table.listingId, table.activeAt)
      .where(sql`${table.visitedAt} is not null`),
    index('enquiries_received').on(table.ownerId, table.createdAt),
    ...['seeker', 'owner'].flatMap((side) => [
      index(`enquiries_by_${side}`).on(table[`${side}Id`], table.activeAt, table.id),
      index(`enquiries_unread_by_${side}`).on(table[`${side}Id`]).where(hasUnread(table, side)),
    ]),
  ],
);

export const introductions = pgTable('introductions', {
  userId: userRef().primaryKey(),
  household: text(),
  work: text(),
  hasPets: boolean(),
  moveIn: date(),
  sharesPhone: boolean().notNull(),
  /** It goes with each new enquiry. */
  isAutomatic: boolean().notNull(),
});

const enquiryRef = () =>
  uuid()
    .notNull()
    .references(() => enquiries.id);

/** Visits and offers. Which of a thread's stand, and which are superseded, is up to standing.js. */
export const proposals = pgTable(
  'proposals',
  {
    id: primaryId(),
    enquiryId: enquiryRef(),
    kind: text().notNull(),
    fromId: userRef().notNull(),
    /** The thread's other party, so that a person's proposals are found without their threads. */
    toId: userRef(),
    status: text().notNull(),
    startsAt: instant(),
    price: integer(),
    deposit: integer(),
    startDate: date(),
    /** While a visit is proposed or confirmed: the time of its next reminder, or of its lapsing. */
    dueAt: instant(),
  },
  (table) => [
    index('proposals_by_enquiry').on(table.enquiryId),
    uniqueIndex('proposals_standing')
      .on(table.enquiryId, table.kind, table.status)
      .where(sql`${table.status} <> 'superseded'`),
    ...['from', 'to'].map((end) =>
      index(`proposals_in_play_${end}`)
        .on(table[`${end}Id`], table.status)
        .where(sql`${table.status} in ('proposed', 'confirmed', 'accepted')`),
    ),
    index('proposals_due')
      .on(table.dueAt)
      .where(sql`${table.dueAt} is not null`),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    enquiryId: enquiryRef(),
    /** Counts up from 1 in each thread with no gaps, so a client can tell what it has missed. */
    number: integer().notNull(),
    fromId: userRef().notNull(),
    text: text().notNull(),
    /** `text` for what a person typed, or the kind of proposal whose step it records. */
    kind: text().notNull().default('text'),
    /** Chosen by the sender, so that sending again stores nothing new. */
    clientId: uuid(),
    at: instant().notNull(),
  },
  (table) => [
    uniqueIndex('messages_in_order').on(table.enquiryId, table.number),
    uniqueIndex('messages_sent_once').on(table.clientId, table.enquiryId, table.fromId),
  ],
);

export const reveals = pgTable(
  'reveals',
  { seekerId: userRef().notNull(), ownerId: userRef().notNull() },
  (table) => [
    primaryKey({ name: 'reveals_pair', columns: [table.seekerId, table.ownerId] }),
    index('reveals_by_owner').on(table.ownerId),
  ],
);
