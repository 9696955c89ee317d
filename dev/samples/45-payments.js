import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, later } from '#domain/basics/time.js';
import { paymentRequestSchema } from '#domain/payments/request.js';
import { pay } from '../../server/features/checkout/attempts.js';
import { setPayoutAccount } from '../../server/features/payees/payout-changes.js';
import { savePayee } from '../../server/features/payees/saved-payees.js';
import { setUpiId } from '../../server/features/payees/upi-ids.js';
import {
  recheckPayments,
  reconcilePayments,
} from '../../server/features/payments/reconciliation.js';
import { refundPayment } from '../../server/features/payments/refunds.js';
import { CARD_WITH_BANK_STEP, CREDIT_CARD, DEBIT_CARD } from '../gateway/cards.js';
import { createLocalGateway } from '../gateway/local.js';
import { SLOW_ACCOUNTS, localPayees } from '../gateway/payees.js';

const CALLER = { origin: 'http://127.0.0.1', ip: '127.0.0.1', userAgent: 'Samples' };

const PAYEES = [
  { category: 'education', name: 'Sample Public School', reference: 'SPS-2041' },
  {
    category: 'maintenance',
    name: 'Sample Residents’ Association',
    accountNo: '30012345678',
    ifsc: 'SBIN0001234',
    reference: 'Flat B-402',
  },
  { category: 'rent', name: 'Sample Landlord', accountNo: '000401234521', ifsc: 'ICIC0001234' },
];

async function add(present, { seeker, owner, owners, staff, ownerListings }) {
  let now = later(present.clock.now(), -70 * DAY);
  const clock = { now: () => now };
  const services = {
    ...present,
    clock,
    gateway: createLocalGateway(present.config.dataDir, clock),
  };

  async function payDaysAgo(days, { payer = seeker, gateway = services.gateway, ...fields }) {
    now = later(present.clock.now(), -days * DAY);
    const request = paymentRequestSchema.parse({ card: CREDIT_CARD, ...fields });
    const { id } = await pay({ ...services, gateway }, payer, randomUUID(), request, CALLER);
    now = later(now, MINUTE);
    await reconcilePayments(services);
    return id;
  }

  const [school, society, landlord] = await Promise.all(
    PAYEES.map(async (payee) => ({ payeeId: (await savePayee(services, seeker, payee)).id })),
  );
  await setPayoutAccount(services, owner, {
    name: owner.name,
    accountNo: '50100123456789',
    ifsc: 'HDFC0001234',
  });
  // No bank has this handle, so nobody trying the samples can send real money to it.
  await setUpiId(services, owner, 'sample.owner@samplebank');

  await payDaysAgo(64, { ...landlord, amount: 24_000 });
  await payDaysAgo(48, { ...school, amount: 38_500 });
  await payDaysAgo(34, { ...landlord, amount: 24_000, cashbackUsed: 312 });
  await payDaysAgo(21, { ...society, amount: 3200, card: DEBIT_CARD });
  await payDaysAgo(20, { ...society, amount: 3200 });
  await refundPayment(
    services,
    staff,
    await payDaysAgo(19, { ...society, amount: 3200 }),
    'Paid twice',
  );

  // One is charged back, and another is left at the bank's page.
  services.gateway.chargeBack(await payDaysAgo(12, { ...school, amount: 6400 }));
  await payDaysAgo(4, { ...landlord, amount: 24_000, card: CARD_WITH_BANK_STEP });
  now = later(now, HOUR);
  await reconcilePayments(services);
  await recheckPayments(services);

  await payDaysAgo(3, { ...landlord, amount: 24_000 });
  await payDaysAgo(1, {
    listingId: ownerListings[0].id,
    category: 'token_deposit',
    amount: 10_000,
  });

  // The gateway keeps no record of this one, so it stays in the staff's queue.
  const [payer] = owners;
  await payDaysAgo(2, {
    payer,
    gateway: {
      ...services.gateway,
      charge: async () => ({ gatewayRef: 'local_unrecorded', status: 'authorized' }),
    },
    payeeId: (await savePayee(services, payer, PAYEES[1])).id,
    amount: 4750,
  });

  // The bank gets to this payee tomorrow.
  const slowBank = localPayees({ now: () => later(present.clock.now(), DAY) });
  await savePayee({ ...present, gateway: slowBank }, seeker, {
    category: 'maintenance',
    name: 'Sample Owners’ Society',
    accountNo: SLOW_ACCOUNTS.accepted,
    ifsc: 'SBIN0001234',
  });

  // The second account waits, and so is in the staff's view of changes.
  const account = { name: payer.name, ifsc: 'SBIN0001234' };
  await setPayoutAccount(services, payer, { ...account, accountNo: '30011112222' });
  await setPayoutAccount(present, payer, { ...account, accountNo: '30033334444' });
}

export default { label: 'payments', add };
