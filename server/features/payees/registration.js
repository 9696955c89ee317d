import { randomUUID } from 'node:crypto';
import { NO_REASON_GIVEN, unmetNeeds } from '#domain/payments/payee-checks.js';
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

export function detailsHashOf(config, { category, name, accountNo, ifsc, reference, phone, pan }) {
  const typed = [category, name, accountNo, ifsc, reference, ...[phone, pan].filter(Boolean)];
  return keyedHash(config, 'payee details', JSON.stringify(typed));
}

/** The gateway is given a phone and a PAN only if it needs them. */
function identityFor({ payeeNeeds = [] }, details) {
  const problems = unmetNeeds(details, payeeNeeds);
  if (Object.keys(problems).length > 0) throw invalid(problems);
  const ifNeeded = (name) => (payeeNeeds.includes(name) ? details[name] : null);
  return { phone: ifNeeded('phone'), pan: ifNeeded('pan') };
}

/**
 * Hands a payee to the gateway, and gives the row to store, which holds neither the full account
 * number nor the phone or PAN. Call it outside any transaction.
 */
export async function registerPayee(services, user, details) {
  const { config, clock } = services;
  const gateway = requireGateway(services);
  const { category, name, accountNo = null, ifsc = null, reference = null } = details;
  const payee = { id: randomUUID(), category, name, accountNo, ifsc, reference };
  const phone = category === 'payout' ? user.phoneE164 : details.phone;
  const identity = identityFor(gateway, { phone, pan: details.pan });

  const { status, reason, payeeRef } = await withDeadline(GATEWAY_PATIENCE, async () =>
    registrationAnswer.parse(await gateway.registerPayee({ ...payee, ...identity })),
  ).catch((error) => {
    throw unavailable('gateway_silent', 'We could not check this payee. Try again shortly.', error);
  });
  if (status === 'refused') {
    throw invalid({ [accountNo ? 'accountNo' : 'name']: reason || NO_REASON_GIVEN });
  }
  return {
    ...payee,
    userId: user.id,
    accountNo: accountNo && maskAccountNo(accountNo),
    fingerprint: keyedHash(config, 'payee', JSON.stringify(destinationOf(payee))),
    detailsHash: detailsHashOf(config, details),
    gatewayRef: payeeRef ?? null,
    status,
    refusal: null,
    nextCheckAt: status === 'pending' ? clock.now() : null,
    createdAt: clock.now(),
  };
}
