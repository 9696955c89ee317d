import { randomUUID } from 'node:crypto';
import {
  addPayee,
  addPayoutAccount,
  bankDetails,
  pay,
  payAndSettle,
  paymentCall,
} from '../../support/payments.js';
import { ownerOnly, signedIn, staffOnly } from '../../support/permission-rows.js';

const ownPayee = async ({ owner }) => ({ path: `/payees/${(await addPayee(owner)).id}` });
const withPayoutAccount = async ({ owner }) => void (await addPayoutAccount(owner));

export default [
  {
    route: 'POST /payees',
    expect: signedIn(201),
    prepare: () => ({ body: bankDetails({ category: 'rent' }) }),
  },
  { route: 'GET /payees', expect: signedIn() },
  { route: 'GET /payees/:id', expect: ownerOnly(), prepare: ownPayee },
  { route: 'DELETE /payees/:id', expect: ownerOnly(), prepare: ownPayee },
  { route: 'GET /banks/:code', expect: signedIn(), prepare: () => ({ path: '/banks/HDFC' }) },
  { route: 'GET /me/payout-account', expect: signedIn() },
  {
    route: 'PUT /me/payout-account',
    expect: signedIn(),
    spendsCaller: true,
    prepare: () => ({ body: bankDetails() }),
  },
  { route: 'POST /me/payout-account/pause', expect: ownerOnly(), prepare: withPayoutAccount },
  {
    route: 'POST /me/payout-account/resume',
    expect: ownerOnly(),
    spendsCaller: true,
    prepare: withPayoutAccount,
  },
  { route: 'GET /me/upi-id', expect: signedIn() },
  {
    route: 'PUT /me/upi-id',
    expect: signedIn(),
    spendsCaller: true,
    prepare: () => ({ body: { upiId: 'owner@ybl' } }),
  },
  { route: 'DELETE /me/upi-id', expect: signedIn() },
  { route: 'GET /me/received', expect: signedIn() },
  {
    route: 'GET /listings/:id/payee',
    expect: { ...signedIn(), owner: 403 },
    prepare: async ({ server, owner }) => ({
      path: `/listings/${await server.addListing(owner)}/payee`,
    }),
  },
  {
    route: 'POST /payments',
    expect: ownerOnly(201),
    async prepare({ owner }) {
      const [, body, headers] = paymentCall({ payeeId: (await addPayee(owner)).id });
      return { body, headers };
    },
  },
  {
    route: 'GET /payment-attempts',
    expect: ownerOnly(),
    async prepare({ owner }) {
      const key = randomUUID();
      await pay(owner, {}, key);
      return { path: `/payment-attempts?key=${key}` };
    },
  },
  {
    route: 'POST /payment-attempts/close',
    expect: signedIn(),
    prepare: () => ({ body: { key: randomUUID() } }),
  },
  { route: 'GET /payments', expect: signedIn() },
  {
    route: 'GET /payments/:id',
    expect: ownerOnly(),
    prepare: async ({ owner }) => ({ path: `/payments/${(await pay(owner)).id}` }),
  },
  {
    route: 'GET /payments/:id/receipt',
    expect: ownerOnly(),
    prepare: async ({ server, owner }) => ({
      path: `/payments/${(await payAndSettle(server, owner)).id}/receipt`,
    }),
  },
  { route: 'GET /rewards', expect: signedIn() },
  { route: 'GET /staff/payments', expect: staffOnly() },
  {
    route: 'GET /staff/payments/:id',
    expect: staffOnly(),
    prepare: async ({ owner }) => ({ path: `/staff/payments/${(await pay(owner)).id}` }),
  },
  {
    route: 'POST /staff/payments/:id/refund',
    expect: staffOnly(),
    prepare: async ({ server, owner }) => ({
      path: `/staff/payments/${(await payAndSettle(server, owner)).id}/refund`,
      body: { reason: 'Paid twice' },
    }),
  },
];
