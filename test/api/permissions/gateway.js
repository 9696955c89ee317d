import { CARD_WITH_BANK_STEP } from '../../../dev/gateway/cards.js';
import { webhookAbout } from '../../../dev/gateway/webhooks.js';
import { pay } from '../../support/payments.js';
import { everyone } from '../../support/permission-rows.js';

const awaitingBank = async (owner) => (await pay(owner, { card: CARD_WITH_BANK_STEP })).id;

const pageUnder =
  (folder) =>
  async ({ owner }) => ({ path: `${folder}/${await awaitingBank(owner)}` });

export default [
  { route: 'GET /gateway/open/:id', expect: everyone(303), prepare: pageUnder('/gateway/open') },
  { route: 'GET /gateway/return/:id', expect: everyone(), prepare: pageUnder('/gateway/return') },
  {
    route: 'POST /gateway/return/:id',
    expect: everyone(303),
    prepare: pageUnder('/gateway/return'),
  },
  {
    route: 'POST /gateway/webhook',
    expect: everyone(),
    prepare: async ({ owner }) => webhookAbout({ paymentId: await awaitingBank(owner) }),
  },
];
