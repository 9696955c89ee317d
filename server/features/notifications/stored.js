import { eq, getTableColumns } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.js';
import { notifications } from './tables.js';

const person = alias(users, 'person');

/** Notices with all that their words need, and any `extraColumns`. */
export const selectNotices = (db, extraColumns) =>
  db
    .select({
      ...getTableColumns(notifications),
      ...extraColumns,
      person: { id: person.id, name: person.name, deletedAt: person.deletedAt },
    })
    .from(notifications)
    .leftJoin(person, eq(person.id, notifications.personId));
