// A card aggregator of our own invention, with the habits that Indian ones share: paise, its own
// ids, vendors under review, a redirect for every card, slow refunds and signed webhooks.
import { createHmac } from 'node:crypto';
import path from 'node:path';
import * as z from 'zod';
import { DAY, MINUTE, SECOND } from '#domain/basics/time.js';
import { DEBIT_CARD } from '../../../dev/gateway/cards.js';
import { newId, refusal, startStrictServer } from './strict-server.js';

const paise = z.int().min(100);
const mobile = z.string().regex(/^[6-9]\d{9}$/);
const secondsIn = (milliseconds) => Math.floor((Date.now() + milliseconds) / SECOND);

const vendorSchema = z.strictObject({
  name: z.string().min(1),
  phone: mobile,
  pan: z.string().regex(/^[A-Z]{5}\d{4}[A-Z]$/),
  account_number: z.string().regex(/^\d{9,18}$/),
  ifsc: z.string().length(11),
});

const cardSchema = z.strictObject({
  number: z.string().regex(/^\d{15,19}$/),
  expiry_month: z.int().min(1).max(12),
  expiry_year: z.int().min(2000),
  cvv: z.string().regex(/^\d{3,4}$/),
});

const orderSchema = z.strictObject({
  receipt: z.string().max(40),
  amount: paise,
  split: z.strictObject({ vendor_id: z.string(), amount: paise }),
  customer: z.strictObject({ name: z.string().min(1), phone: mobile, ip: z.ipv4().or(z.ipv6()) }),
  card: cardSchema.optional(),
  return_url: z.url(),
  start_by: z.int(),
});

/** What payers, banks and the provider's staff can do to an order: its state before, and after. */
const MOVES = {
  approve: ['created', 'paid'],
  decline: ['created', 'declined'],
  expire: ['created', 'expired'],
  approveLate: ['expired', 'paid'],
  refund: ['paid', 'refunded'],
  chargeBack: ['paid', 'charged_back'],
};

function found(thing) {
  if (!thing) throw refusal('not_found', 'No such id', 404);
  return thing;
}

/**
 * Its `webhooks` are signed and kept, for a test to deliver when and how it likes.
 * @param {{ reviewsItself?: boolean }} [options] Accepts a vendor when it is first asked about.
 */
export async function startCardProvider({ reviewsItself } = {}) {
  const [vendors, orders, refunds] = [new Map(), new Map(), new Map()];
  const secret = newId('secret');
  const webhooks = [];

  function change(entity, changes) {
    Object.assign(entity, changes);
    // Spaced as JSON.stringify would not, so that only the raw body matches its signature.
    const body = JSON.stringify({ id: entity.id, state: entity.state }, null, 1);
    const signature = createHmac('sha256', secret).update(body).digest('hex');
    const headers = { 'content-type': 'application/json', 'x-signature': signature };
    webhooks.push({ about: entity.id, body, headers });
    return entity;
  }

  function move(orderId, name) {
    const order = found(orders.get(orderId));
    const [from, state] = MOVES[name];
    if (order.state !== from) throw refusal('wrong_state', `This order is ${order.state}`);
    return change(order, { state, ...(state === 'paid' && { settles_at: secondsIn(DAY) }) });
  }

  const review = (vendorId, remark) =>
    change(vendors.get(vendorId), { state: remark ? 'rejected' : 'active', remark });

  const orderFor = (receipt) => [...orders.values()].find((order) => order.receipt === receipt);

  function createOrder({ card, start_by, ...order }) {
    if (vendors.get(order.split.vendor_id)?.state !== 'active' || orderFor(order.receipt)) {
      throw refusal('bad_order', 'Its vendor is not active, or its receipt has been used', 400);
    }
    if (start_by < secondsIn(0)) throw refusal('too_late', 'The bank was not reached in time');
    if (card?.number === DEBIT_CARD.number) throw refusal('card_type', 'Use a credit card');
    const id = newId('order');
    orders.set(id, { ...order, id, last4: card?.number.slice(-4) ?? '1111' });
    const page = { redirect_url: `${server.url}/pay/${id}`, expires_at: secondsIn(15 * MINUTE) };
    return change(orders.get(id), { ...page, state: 'created' });
  }

  function startRefund(order, { amount }) {
    if (order.refund_id) return refunds.get(order.refund_id);
    if (order.state !== 'paid') throw refusal('not_paid', 'This order holds no money');
    if (amount !== order.amount) throw refusal('bad_amount', 'Refund the whole amount', 400);
    order.refund_id = newId('refund');
    refunds.set(order.refund_id, { id: order.refund_id, order_id: order.id, state: 'pending' });
    return refunds.get(order.refund_id);
  }

  function finishRefund(refund) {
    if (refund.state === 'pending') move(refund.order_id, 'refund');
    return Object.assign(refund, { state: 'processed' });
  }

  const server = await startStrictServer((app) => {
    app.post('/v1/vendors', async ({ body }) => {
      const id = newId('vendor');
      vendors.set(id, { ...vendorSchema.parse(body), id, state: 'in_review' });
      return vendors.get(id);
    });
    app.get('/v1/vendors/:id', async ({ params: { id } }) => {
      if (reviewsItself) review(id);
      return found(vendors.get(id));
    });
    app.post('/v1/orders', async ({ body }) => createOrder(orderSchema.parse(body)));
    app.get('/v1/orders', async ({ query }) => [orderFor(query.receipt)].filter(Boolean));
    app.get('/v1/orders/:id', async ({ params }) => found(orders.get(params.id)));
    app.post('/v1/orders/:id/refunds', async ({ params, body }) =>
      startRefund(found(orders.get(params.id)), body),
    );
    app.get('/v1/refunds/:id', async ({ params }) => finishRefund(found(refunds.get(params.id))));

    // Whatever happened, the way back says that all is well.
    app.post('/pay/:id', async ({ params, body }, reply) =>
      reply.redirect(`${move(params.id, body.outcome).return_url}?status=success`, 303),
    );
    app.post('/sandbox/:id/:move', async ({ params }) => move(params.id, params.move));
    app.get('/sandbox/:id/webhook', async ({ params }) =>
      webhooks.findLast(({ about }) => about === params.id),
    );
  });

  const settings = {
    GATEWAY_MODULE: path.join(import.meta.dirname, 'gateway-adapter.js'),
    CARDS_URL: server.url,
    CARDS_KEY: server.key,
    CARDS_WEBHOOK_SECRET: secret,
  };
  return { ...server, settings, vendors, webhooks, orderFor, move, review };
}
