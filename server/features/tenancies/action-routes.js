import * as field from '#domain/input/fields.js';
import {
  backlogSchema,
  depositEntrySchema,
  invitationSchema,
  noticeSchema,
  panSchema,
  rentEntrySchema,
} from '#domain/tenancies/input.js';
import { idParams } from '../../plumbing/http/shapes.js';
import { creating } from '../idempotency/creating.js';
import { removeOtherParty } from './departures.js';
import { giveNotice, withdrawNotice } from './ending.js';
import {
  confirmEntry,
  recordBacklog,
  recordDepositEntry,
  recordRent,
  reverseEntry,
} from './entries.js';
import { acceptInvitation, invite, withdrawInvitation } from './invitations.js';
import { tenancyShape } from './shapes.js';
import { setPan } from './starting.js';
import { tenancies } from './tables.js';
import { getTenancy } from './views.js';

const entryParams = idParams.extend({ entryId: field.id });

/** For `creating`, on a route that makes a tenancy or adds to one. */
export const answersWithTenancy = (services) => ({
  table: tenancies,
  shape: tenancyShape,
  present: ({ id }, { user }) => getTenancy(services, user, id),
});

/** What a party does to a tenancy. Each answers with the tenancy as it then stands. */
export function actionRoutes(app, services) {
  const answer = answersWithTenancy(services);

  async function perform(services, act, { user, params, body }) {
    await act(services, user, { ...body, ...params });
    return { id: params.id };
  }

  const action = (method, path, act, schema) =>
    app.route({
      method,
      url: `/tenancies/:id/${path}`,
      schema: { params: idParams, response: { 200: tenancyShape }, ...schema },
      handler: async (request) => answer.present(await perform(services, act, request), request),
    });

  const recording = (path, act, schema) =>
    app.post(
      `/tenancies/:id/${path}`,
      creating(services, {
        ...answer,
        schema: { params: idParams, ...schema },
        create: (services, request) => perform(services, act, request),
      }),
    );

  action('PUT', 'invitation', invite, {
    summary: 'Invite the other party by phone number',
    body: invitationSchema,
  });
  action('DELETE', 'invitation', withdrawInvitation, { summary: 'Withdraw the invitation' });
  action('POST', 'accept', acceptInvitation, { summary: 'Accept an invitation' });
  action('DELETE', 'other-party', removeOtherParty, { summary: 'Remove whoever accepted' });
  action('PUT', 'pan', setPan, { summary: 'Give or clear the landlord’s PAN', body: panSchema });
  recording('entries', recordRent, {
    summary: 'Record rent paid outside the app, or tax withheld',
    body: rentEntrySchema,
  });
  recording('backlog', recordBacklog, {
    summary: 'Record the months before the tenancy was entered as paid',
    body: backlogSchema,
  });
  recording('deposit-entries', recordDepositEntry, {
    summary: 'Record a deduction from the deposit, or its return',
    body: depositEntrySchema,
  });
  action('POST', 'entries/:entryId/confirm', confirmEntry, {
    summary: 'As the landlord, confirm what the tenant recorded',
    params: entryParams,
  });
  action('POST', 'entries/:entryId/reverse', reverseEntry, {
    summary: 'Take an entry back, by adding its opposite',
    params: entryParams,
  });
  action('POST', 'notice', giveNotice, { summary: 'Give notice', body: noticeSchema });
  action('DELETE', 'notice', withdrawNotice, { summary: 'Withdraw one’s own notice' });
}
