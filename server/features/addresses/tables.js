import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';
import { placeColumns } from './place.js';

export const addresses = pgTable(
  'addresses',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    label: text(),
    ...placeColumns(),
    createdAt: instant().notNull(),
  },
  (table) => [index('addresses_by_user').on(table.userId, table.createdAt, table.id)],
);
