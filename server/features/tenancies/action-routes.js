import * as field from '#domain/input/fields.js';
import { changeSchema } from '#domain/tenancies/change-input.js';
import {
  acceptanceSchema,
  backlogSchema,
  chargeSchema,
  depositEntrySchema,
  disputeSchema,
  invitationSchema,
  noticeSchema,
  panSchema,
  rentEntrySchema,
} from '#domain/tenancies/input.js';
import { sharersSchema } from '#domain/tenancies/shares.js';
import { idParams } from '../../plumbing/http/shapes.js';
import { creating } from '../idempotency/creating.js';
import { confirmEntry, disputeEntry, reverseEntry } from './answers.js';
import { answerChange, proposeChange } from './changes.js';
import { recordBacklog, recordCharge, recordDepositEntry, recordRent } from './entries.js';
import { acceptInvitation, invite, withdrawInvitation } from './invitations.js';
import { giveNotice, withdrawNotice } from './notice.js';
import { setPan, setSharers } from './receipt-names.js';
import { removeOtherParty } from './removal.js';
import { tenancyShape } from './shapes.js';
import { tenancies } from './tables.js';
import { getTenancy } from './views.js';

const entryParams = idParams.extend({ entryId: field.id });
const changeParams = idParams.extend({ changeId: field.id });

const ANSWERS_TO_CHANGES = {
  accept: 'Accept the other party’s proposal',
  decline: 'Decline the other party’s proposal',
  withdraw: 'Withdraw one’s own proposal',
};

/** For `creating`, on a route that makes a tenancy or adds to one. */
export const answersWithTenancy = (services) => ({
  table: tenancies,
  shape: tenancyShape,
  present: ({ id }, { user }) => getTenancy(services, user, id),
});

/** What a party does to a tenancy. Each answers with the tenancy as it then stands. */
export function actionRoutes(app, services) {
  const answer = answersWithTenancy(services);

  /** An act that deletes its tenancy gives the one to answer with instead. */
  async function perform(services, act, { user, params, body }) {
    const instead = await act(services, user, { ...body, ...params });
    return { id: instead?.id ?? params.id };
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
  action('POST', 'accept', acceptInvitation, {
    summary: 'Accept an invitation',
    body: acceptanceSchema,
  });
  action('DELETE', 'other-party', removeOtherParty, { summary: 'Remove whoever accepted' });
  action('PUT', 'pan', setPan, { summary: 'Give or clear the landlord’s PAN', body: panSchema });
  action('PUT', 'sharers', setSharers, {
    summary: 'Name the co-tenants or joint owners for receipts',
    body: sharersSchema,
  });
  recording('entries', recordRent, {
    summary:
      'Record a payment outside the app, tax withheld, rent taken from the deposit or a waiver',
    body: rentEntrySchema,
  });
  recording('charges', recordCharge, {
    summary: 'Add a bill to a month',
    body: chargeSchema,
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
    summary: 'Confirm what the tenant recorded, or end one’s own dispute',
    params: entryParams,
  });
  action('POST', 'entries/:entryId/dispute', disputeEntry, {
    summary: 'Dispute what the other party recorded',
    params: entryParams,
    body: disputeSchema,
  });
  action('POST', 'entries/:entryId/reverse', reverseEntry, {
    summary: 'Take an entry back, by adding its opposite',
    params: entryParams,
  });
  recording('changes', proposeChange, {
    summary: 'Propose a change to the terms. In a book kept alone it applies at once.',
    body: changeSchema,
  });
  for (const [move, summary] of Object.entries(ANSWERS_TO_CHANGES)) {
    action('POST', `changes/:changeId/${move}`, answerChange(move), {
      summary,
      params: changeParams,
    });
  }
  action('POST', 'notice', giveNotice, { summary: 'Give notice', body: noticeSchema });
  action('DELETE', 'notice', withdrawNotice, { summary: 'Withdraw one’s own notice' });
}
