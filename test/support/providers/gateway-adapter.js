// A whole PaymentGateway, for the provider in card-provider.js. It keeps nothing between calls.
import { createHmac, timingSafeEqual } from 'node:crypto';

const { CARDS_URL, CARDS_KEY, CARDS_WEBHOOK_SECRET, CARDS_OWN_PAGE } = process.env;

const PAYEE_STATUSES = { in_review: 'pending', active: 'registered', rejected: 'refused' };
const OUTCOMES = {
  created: { status: 'initiated' },
  paid: { status: 'settled' },
  declined: { status: 'failed', reason: 'Your bank declined this payment' },
  expired: { status: 'failed', reason: 'The time to finish this payment ran out' },
  refunded: { status: 'refunded' },
  charged_back: { status: 'refunded', isChargeback: true },
};

const paise = (rupees) => rupees * 100;
const mobile = (phone) => phone.replace('+91', '');
const instant = (seconds) => seconds && new Date(seconds * 1000);

/** Only a 422 is the provider's decision. Any other failure leaves us not knowing, so it throws. */
async function call(path, body) {
  const response = await fetch(`${CARDS_URL}/v1${path}`, {
    headers: { authorization: `Bearer ${CARDS_KEY}`, 'content-type': 'application/json' },
    ...(body && { method: 'POST', body: JSON.stringify(body) }),
  });
  if (response.ok || response.status === 422) return response.json();
  throw new Error(`The provider answered ${response.status}`);
}

const registrationOf = ({ id, state, remark }) => ({
  status: PAYEE_STATUSES[state],
  payeeRef: id,
  reason: remark,
});

const outcomeOf = (order) => ({
  ...OUTCOMES[order.state],
  gatewayRef: order.id,
  action: { url: order.redirect_url, expiresAt: instant(order.expires_at) },
  arrivesAt: instant(order.settles_at),
  card: { last4: order.last4 },
});

function cardOf({ number, expiry, cvv }) {
  const [month, year] = expiry.split('/').map(Number);
  return { number, cvv, expiry_month: month, expiry_year: 2000 + year };
}

const findOrder = async (paymentId, { gatewayRef }) =>
  gatewayRef ? call(`/orders/${gatewayRef}`) : (await call(`/orders?receipt=${paymentId}`))[0];

export default {
  collectsCard: Boolean(CARDS_OWN_PAGE),
  payeeNeeds: ['phone', 'pan'],

  async registerPayee({ name, phone, pan, accountNo, ifsc }) {
    if (!accountNo) return { status: 'refused', reason: 'Add the institution’s bank account' };
    const vendor = { name, phone: mobile(phone), pan, account_number: accountNo, ifsc };
    return registrationOf(await call('/vendors', vendor));
  },

  payeeStatus: async (payeeId, { payeeRef }) => registrationOf(await call(`/vendors/${payeeRef}`)),

  async charge(payeeId, amount, { paymentId, total, card, payeeRef, payer, returnUrl, expiresAt }) {
    const order = await call('/orders', {
      receipt: paymentId,
      amount: paise(total),
      split: { vendor_id: payeeRef, amount: paise(amount) },
      customer: { name: payer.name, phone: mobile(payer.phone), ip: payer.ip },
      card: card ? cardOf(card) : undefined,
      return_url: returnUrl,
      start_by: Math.floor(expiresAt / 1000),
    });
    return order.error ? { status: 'failed', reason: order.error.message } : outcomeOf(order);
  },

  async status(paymentId, known) {
    const order = await findOrder(paymentId, known);
    return order ? outcomeOf(order) : null;
  },

  async refund(paymentId, known) {
    const order = await findOrder(paymentId, known);
    if (!order) return { status: 'refused', reason: 'The provider has no such payment' };
    const { id, state, error } = known.refundRef
      ? await call(`/refunds/${known.refundRef}`)
      : await call(`/orders/${order.id}/refunds`, { amount: paise(known.total) });
    if (error) return { status: 'refused', reason: error.message };
    return { status: state === 'processed' ? 'refunded' : 'pending', refundRef: id };
  },

  async readWebhook({ body, headers }) {
    const expected = createHmac('sha256', CARDS_WEBHOOK_SECRET).update(body).digest();
    const given = Buffer.from(headers['x-signature'] ?? '', 'hex');
    if (given.length !== expected.length || !timingSafeEqual(given, expected)) return null;
    const { id } = JSON.parse(body);
    return id.startsWith('vendor_') ? { payeeRef: id } : { gatewayRef: id };
  },
};
