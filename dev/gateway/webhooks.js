import { createHmac } from 'node:crypto';

const SIGNATURE = 'x-local-signature';

const signatureOf = (body) => createHmac('sha256', 'local gateway').update(body).digest('hex');

/** The local gateway's webhook about a payment or a payee, to be sent as JSON. */
export const webhookAbout = (subject) => ({
  body: subject,
  headers: { [SIGNATURE]: signatureOf(JSON.stringify(subject)) },
});

export const readWebhook = async ({ body, headers }) =>
  headers[SIGNATURE] === signatureOf(body) ? JSON.parse(body) : null;
