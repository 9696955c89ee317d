import { eq, or } from 'drizzle-orm';
import * as z from 'zod';
import * as field from '#domain/input/fields.js';
import { withDeadline } from '../../plumbing/deadline.js';
import { invalid, notFound, unavailable } from '../../plumbing/errors.js';
import { announce } from '../../plumbing/events.js';
import { GATEWAY_PATIENCE, webhookAnswer } from '../../plumbing/gateway.js';
import { keepRawBodies } from '../../plumbing/http/raw-bodies.js';
import { payments } from './tables.js';

/** A provider also reports on orders that other programs made, under ids of any form. */
const ourId = (id) => field.id.safeParse(id).data ?? null;

async function subjectOf({ gateway }, webhook) {
  if (!gateway?.readWebhook) throw notFound();
  const subject = await withDeadline(GATEWAY_PATIENCE, async () =>
    webhookAnswer.parse(await gateway.readWebhook(webhook)),
  ).catch((error) => {
    throw unavailable('gateway_silent', 'This webhook could not be read. Send it again.', error);
  });
  if (!subject) throw invalid({ body: 'The signature does not match' });
  return subject;
}

/** It only makes a question due, so a webhook that is late, repeated or out of order does no harm. */
async function receiveWebhook(services, webhook) {
  const { db, clock } = services;
  const subject = await subjectOf(services, webhook);
  const [paymentId, payeeId] = [subject.paymentId, subject.payeeId].map(ourId);
  const { gatewayRef, payeeRef = null } = subject;

  const isSubject = or(
    paymentId ? eq(payments.id, paymentId) : undefined,
    gatewayRef ? eq(payments.gatewayRef, gatewayRef) : undefined,
  );
  if (isSubject) await db.update(payments).set({ checkAt: clock.now() }).where(isSubject);
  if (payeeId || payeeRef) await announce(services, 'payeeQueried', { payeeId, payeeRef });
}

export function webhookRoutes(app, services) {
  keepRawBodies(app);

  app.post(
    '/gateway/webhook',
    {
      config: { access: 'public', isCountedInBatches: true },
      schema: {
        summary: 'News from the card provider, which its adapter checks',
        response: { 200: z.object({}) },
      },
    },
    async ({ rawBody, headers, log }) => {
      await receiveWebhook({ ...services, log }, { body: rawBody ?? Buffer.alloc(0), headers });
      return {};
    },
  );
}
