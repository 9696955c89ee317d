import { CHANGE_WAIT } from '#domain/accounts/waiting-changes.js';
import { unusedPhone } from '../../dev/drivers/client.js';
import { suspensions } from '../../server/features/accounts/tables.js';
import { phoneKey } from '../../server/features/accounts/users.js';
import { addPayoutAccount, addUpiId, bankDetails } from './payments.js';

export async function codeFor(server, phone) {
  await server.nobody.post('/auth/otp', { phone });
  return server.codeSentTo(phone);
}

/** The body of `POST /me/number`, with the code that was texted to the new number. */
export async function newNumber(server, { phone = unusedPhone(), ...fields } = {}) {
  return { phone, code: await codeFor(server, phone), ...fields };
}

/** For each kind, starts a client's change and gives it. */
export const ASK_FOR = {
  async payout_account(server, client, fields) {
    if (!(await client.get('/me/payout-account')).account) await addPayoutAccount(client);
    return (await client.put('/me/payout-account', bankDetails(fields))).change;
  },
  async upi_id(server, client) {
    if (!(await client.get('/me/upi-id')).upiId) await addUpiId(client);
    return (await addUpiId(client)).change;
  },
  async number(server, client, fields) {
    const body = await newNumber(server, { isOldNumberLost: true, ...fields });
    return (await client.post('/me/number', body)).change;
  },
};

export const waitOutChanges = (server) => server.moveClockBy(CHANGE_WAIT);

/** The link in the latest text that has one, its key, and its path in the API. */
export async function stopLinkTo(server, { user }) {
  await server.app.sweeps.runAll();
  const [url, key] = /\S+\/stop\?k=(\w+)/.exec((await server.smsTo(user.phoneE164)).join(' '));
  return { url, key, path: `/stop-links/${key}` };
}

/** Suspends a number and nothing else, so that its sessions can still be used to look. */
export const suspendNumber = ({ db, services: { config, clock } }, phone) =>
  db.insert(suspensions).values({ phoneKey: phoneKey(config, phone), createdAt: clock.now() });
