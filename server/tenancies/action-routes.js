import * as field from '#domain/fields.js';
import {
  backlogSchema,
  depositEntrySchema,
  invitationSchema,
  noticeSchema,
  panSchema,
  rentEntrySchema,
} from '#domain/tenancies/input.js';
import { idParams } from '../http/shapes.js';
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
import { getTenancy } from './views.js';

const entryParams = idParams.extend({ entryId: field.id });

/** What a party does to a tenancy. Each answers with the tenancy as it then stands. */
export function actionRoutes(app, services) {
  const action = (method, path, act, { status = 200, ...schema }) =>
    app.route({
      method,
      url: `/tenancies/:id/${path}`,
      schema: { params: idParams, response: { [status]: tenancyShape }, ...schema },
      async handler({ user, params, body }, reply) {
        await act(services, user, { ...body, ...params });
        return reply.code(status).send(await getTenancy(services, user, params.id));
      },
    });

  action('PUT', 'invitation', invite, {
    summary: 'Invite the other party by phone number',
    body: invitationSchema,
  });
  action('DELETE', 'invitation', withdrawInvitation, { summary: 'Withdraw the invitation' });
  action('POST', 'accept', acceptInvitation, { summary: 'Accept an invitation' });
  action('DELETE', 'other-party', removeOtherParty, { summary: 'Remove whoever accepted' });
  action('PUT', 'pan', setPan, { summary: 'Give or clear the landlord’s PAN', body: panSchema });
  action('POST', 'entries', recordRent, {
    summary: 'Record rent paid outside the app, or tax withheld',
    body: rentEntrySchema,
    status: 201,
  });
  action('POST', 'backlog', recordBacklog, {
    summary: 'Record the months before the tenancy was entered as paid',
    body: backlogSchema,
    status: 201,
  });
  action('POST', 'deposit-entries', recordDepositEntry, {
    summary: 'Record a deduction from the deposit, or its return',
    body: depositEntrySchema,
    status: 201,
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
