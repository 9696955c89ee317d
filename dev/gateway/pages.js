// The local gateway's side of the web: its pretend bank page and card page, and its webhooks.
import * as z from 'zod';
import { formatRupees } from '#domain/basics/rupees.js';
import { CARD_EXPIRED, cardSchema, hasExpired } from '#domain/payments/card.js';
import { notFound } from '../../server/plumbing/errors.js';
import { html, sendPage } from '../../server/plumbing/http/pages.js';
import { idParams } from '../../server/plumbing/http/shapes.js';
import { pagePath } from './local.js';
import { webhookAbout } from './webhooks.js';

const PRETEND = html`<p>This page stands in for a real one. No money moves.</p>`;

const bankPage = ({ total }) => ({
  title: 'Pretend Bank',
  content: html`<p>Approve a payment of <b>${formatRupees(total)}</b> to Chaabi?</p>
    <form method="post">
      <button name="outcome" value="approve">Approve</button>
      <button name="outcome" value="decline" class="quiet">Decline</button>
    </form>
    ${PRETEND}`,
});

const cardPage = ({ total }, { problem, number, expiry } = {}) => ({
  title: 'Pretend card page',
  content: html`<form method="post" autocomplete="off">
      <label>Card number <input name="number" inputmode="numeric" value="${number}" /></label>
      <label>Expiry <input name="expiry" placeholder="MM/YY" value="${expiry}" /></label>
      <label>CVV <input name="cvv" inputmode="numeric" /></label>
      ${problem && html`<p role="alert">${problem}</p>`}
      <button name="outcome" value="approve">Pay ${formatRupees(total)}</button>
      <button name="outcome" value="decline" class="quiet">Cancel</button>
    </form>
    ${PRETEND}`,
});

const typedCardSchema = z.object(cardSchema.omit({ name: true }).shape);

function readCard(typed, now) {
  const { data: card, error } = typedCardSchema.safeParse(typed);
  if (error) return { problem: error.issues[0].message };
  return hasExpired(card.expiry, now) ? { problem: CARD_EXPIRED } : { card };
}

export const sendWebhook = (app, subject) =>
  app.inject({ method: 'POST', url: '/gateway/webhook', ...webhookAbout(subject) });

/** Open to any caller, since a phone on the same network must reach them. */
export function gatewayPages(app, { gateway, clock }) {
  const page = (schema) => ({
    config: { access: 'public' },
    schema: { hide: true, params: idParams, ...schema },
  });

  function chargeOf(paymentId) {
    const charge = gateway.find(paymentId);
    if (!charge) throw notFound('charge');
    return charge;
  }

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (request, body) => Object.fromEntries(new URLSearchParams(body)),
  );

  app.get(pagePath(':id'), page(), ({ params }, reply) => {
    const charge = chargeOf(params.id);
    if (charge.status !== 'initiated') return reply.redirect(charge.returnUrl, 303);
    return sendPage(reply, charge.needs === 'card' ? cardPage(charge) : bankPage(charge));
  });

  app.post(
    pagePath(':id'),
    page({ body: z.looseObject({ outcome: z.enum(['approve', 'decline']) }) }),
    async ({ params: { id }, body }, reply) => {
      const charge = chargeOf(id);
      const approves = body.outcome === 'approve';
      const isTyped = approves && charge.status === 'initiated' && charge.needs === 'card';
      const { card, problem } = isTyped ? readCard(body, clock.now()) : {};
      if (problem) return sendPage(reply, cardPage(charge, { ...body, problem }));

      gateway.answerPage(id, { approves, card });
      await sendWebhook(app, { paymentId: id });
      return reply.redirect(pagePath(id), 303);
    },
  );
}
