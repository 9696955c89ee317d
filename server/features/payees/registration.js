import { randomUUID } from 'node:crypto';
import { maskAccountNo } from '#domain/payments/payees.js';
import { withDeadline } from '../../plumbing/deadline.js';
import { invalid, unavailable } from '../../plumbing/errors.js';
import { GATEWAY_PATIENCE, registrationAnswer, requireGateway } from '../../plumbing/gateway.js';
import { keyedHash } from '../../plumbing/secret.js';

const folded = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{P}]/gu, '');

// A bank finds an account by its number alone, whichever of its branches the IFSC names.
const destinationOf = ({ category, name, reference, ifsc, accountNo }) =>
  category === 'education' ? [folded(name), folded(reference)] : [ifsc.slice(0, 4), accountNo];

export const detailsHashOf = (config, { category, name, accountNo, ifsc, reference }) =>
  keyedHash(config, 'payee details', JSON.stringify([category, name, accountNo, ifsc, reference]));

/**
 * Hands a payee to the gateway, and gives the row to store, which no longer holds the full account
 * number. Call it outside any transaction.
 */
export async function registerPayee(services, user, details) {
  const { config, clock } = services;
  const gateway = requireGateway(services);
  const { category, name, accountNo = null, ifsc = null, reference = null } = details;
  const payee = { id: randomUUID(), category, name, accountNo, ifsc, reference };

  const { status, reason } = await withDeadline(GATEWAY_PATIENCE, async () =>
    registrationAnswer.parse(await gateway.registerPayee({ ...payee })),
  ).catch((error) => {
    throw unavailable('gateway_silent', 'We could not check this payee. Try again shortly.', error);
  });
  if (status === 'refused') {
    throw invalid({ [accountNo ? 'accountNo' : 'name']: reason || 'This payee cannot be paid' });
  }
  return {
    ...payee,
    userId: user.id,
    accountNo: accountNo && maskAccountNo(accountNo),
    fingerprint: keyedHash(config, 'payee', JSON.stringify(destinationOf(payee))),
    detailsHash: detailsHashOf(config, payee),
    createdAt: clock.now(),
  };
}
