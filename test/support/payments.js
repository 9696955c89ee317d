import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { CREDIT_CARD } from '../../dev/gateway/cards.js';

export const bankDetails = (fields) => ({
  name: 'Test Landlord',
  accountNo: String(randomInt(1e11, 1e12)),
  ifsc: 'HDFC0001234',
  ...fields,
});

export const addPayee = (client, fields) =>
  client.post('/payees', bankDetails({ category: 'rent', ...fields }));

export const addPayoutAccount = async (client, fields) =>
  (await client.put('/me/payout-account', bankDetails(fields))).account;

export const addUpiId = (client, upiId = `owner${randomInt(1e5, 1e6)}@ybl`) =>
  client.put('/me/upi-id', { upiId });

/** The path, body and headers that pay ₹20,000 by credit card, unless `fields` say otherwise. */
export const paymentCall = (fields, key = randomUUID()) => [
  '/payments',
  { amount: 20_000, card: CREDIT_CARD, ...fields },
  { 'idempotency-key': key },
];

export const tryToPay = (client, ...call) => client.request('POST', ...paymentCall(...call));

/** Starts a payment, to a new payee unless `fields` name a payee or a listing. */
export async function pay(client, fields = {}, key = undefined) {
  const payeeId = fields.payeeId ?? (fields.listingId ? undefined : (await addPayee(client)).id);
  return client.post(...paymentCall({ ...fields, payeeId }, key));
}

/** Waits, without moving the clock, until a payment has settled or failed. */
export async function outcomeOf(client, { id }) {
  for (let tries = 0; tries < 300; tries += 1) {
    const payment = await client.get(`/payments/${id}`);
    if (!['initiated', 'authorized'].includes(payment.status)) return payment;
    await sleep(100);
  }
  throw new Error('The payment is still pending');
}

/** Pays, and moves the clock past the second that the local gateway takes to settle. */
export async function payAndSettle(server, client, fields) {
  const { id } = await pay(client, fields);
  await server.moveClockBy(1500);
  return client.get(`/payments/${id}`);
}

export const paymentsOf = async (client) => (await client.get('/payments')).items;

export const chargesFor = async (server, ...payments) =>
  (await server.nobody.get('/dev/charges')).items.filter(({ paymentId }) =>
    payments.some(({ id }) => id === paymentId),
  );

/** Submits the local gateway's bank page or, with a card, its card page, and follows it back. */
export const answerPage = ({ action }, outcome, card) =>
  fetch(action.url, { method: 'POST', body: new URLSearchParams({ outcome, ...card }) });
