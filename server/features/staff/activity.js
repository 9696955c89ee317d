import { eq, getTableColumns } from 'drizzle-orm';
import * as z from 'zod';
import * as field from '#domain/input/fields.js';
import { describeAction } from '#domain/notices/staff-actions.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { users } from '../accounts/tables.js';
import { staffActions } from './tables.js';

const entryShape = z.object({
  id: z.string(),
  staffId: z.string(),
  staffName: z.string().nullable(),
  kind: z.string(),
  title: z.string(),
  action: z.string(),
  itemKind: z.string(),
  itemId: z.string(),
  note: z.string().nullable(),
  createdAt: z.date(),
});

async function listActivity({ db }, { itemId, ...paging }) {
  const { items, nextPage } = await pageOf(
    db
      .select({ ...getTableColumns(staffActions), staffName: users.name })
      .from(staffActions)
      .innerJoin(users, eq(users.id, staffActions.staffId)),
    { where: itemId && eq(staffActions.itemId, itemId), by: { position: staffActions.position } },
    paging,
  );
  return { items: items.map((entry) => ({ ...entry, ...describeAction(entry) })), nextPage };
}

/** Notes are free text about a person, so they go with that person's account. Who did what stays. */
export const eraseNotesAbout = ({ db }, { user }) =>
  db
    .update(staffActions)
    .set({ ownerId: null, values: null })
    .where(eq(staffActions.ownerId, user.id));

export function activityRoutes(app, services) {
  app.get(
    '/staff/activity',
    {
      schema: {
        summary: 'Who did what, newest first',
        querystring: pageQuery.extend({ itemId: field.id.optional() }),
        response: { 200: listOf(entryShape) },
      },
    },
    ({ query }) => listActivity(services, query),
  );
}
