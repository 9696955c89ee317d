import * as z from 'zod';
import { CHANGE_KINDS, CHANGE_STATUSES } from '#domain/accounts/waiting-changes.js';
import { idParams } from '../../plumbing/http/shapes.js';
import { changeOfLink } from './links.js';
import { stopByLink, stopOwnChange } from './stopping.js';
import { isWaitingFor } from './store.js';
import { waitingChanges } from './tables.js';

/** A link may be forwarded, or read on a lost phone, so it says nothing of whose change it is. */
const linkedShape = z.object({
  kind: z.enum(Object.keys(CHANGE_KINDS)),
  status: z.enum(CHANGE_STATUSES),
  dueAt: z.date().nullable(),
});

export const changeShape = linkedShape.extend({
  id: z.string(),
  last4: z.string(),
  createdAt: z.date(),
});

export function ownChangeRoutes(app, services) {
  app.get(
    '/me/changes',
    {
      schema: {
        summary: 'The changes that are waiting: one of each kind at most',
        response: { 200: z.object({ changes: z.array(changeShape) }) },
      },
    },
    async ({ user }) => ({
      changes: await services.db
        .select()
        .from(waitingChanges)
        .where(isWaitingFor({ userId: user.id }))
        .orderBy(waitingChanges.dueAt),
    }),
  );

  app.post(
    '/me/changes/:id/stop',
    {
      schema: {
        summary: 'Stop a waiting change',
        params: idParams,
        response: { 200: changeShape },
      },
    },
    ({ user, params }) => stopOwnChange(services, user, params.id),
  );
}

export function stopLinkRoutes(app, services) {
  const params = z.object({ key: z.string().regex(/^[a-z]+$/, 'Open the whole link in the text') });
  const byLink = (summary) => ({
    config: { access: 'public', perMinute: 300 },
    schema: { summary, params, response: { 200: linkedShape } },
  });

  app.get('/stop-links/:key', byLink('The change that a text’s link can stop'), ({ params }) =>
    changeOfLink(services, params.key),
  );

  app.post('/stop-links/:key/stop', byLink('Stop a change from its text’s link'), ({ params }) =>
    stopByLink(services, params.key),
  );
}
