import { eq, ne } from 'drizzle-orm';
import { payees, upiIds } from '../../payees/tables.js';
import { listReceived, listSent } from '../../payments/queries.js';
import { paymentShape } from '../../payments/shapes.js';
import { payments } from '../../payments/tables.js';
import { rewardBalances, rewardEntries } from '../../rewards/tables.js';
import { eachPage, only, ownRows } from './reading.js';

const BANK_ACCOUNT = [
  'id',
  'name',
  'accountNo',
  'ifsc',
  'status',
  'refusal',
  'createdAt',
  'removedAt',
];

export const MONEY_PARTS = {
  payoutAccounts: ownRows(payees.userId, only(...BANK_ACCOUNT, 'isPaused'), {
    where: eq(payees.category, 'payout'),
  }),
  upiIds: ownRows(upiIds.userId, only('upiId', 'createdAt', 'removedAt')),
  payees: ownRows(payees.userId, only(...BANK_ACCOUNT, 'category', 'reference'), {
    where: ne(payees.category, 'payout'),
  }),
  paymentsMade: {
    follows: [payments.userId],
    read: (services, user) =>
      eachPage(
        (query) => listSent(services, user, query),
        (payment) => paymentShape.parse(payment),
      ),
  },
  paymentsReceived: {
    follows: [payments.recipientId],
    read: (services, user) => eachPage((query) => listReceived(services, user, query)),
  },
  cashbackBalance: ownRows(rewardBalances.userId, only('points'), {
    by: { userId: rewardBalances.userId },
  }),
  cashbackHistory: ownRows(rewardEntries.userId, only('kind', 'points', 'paymentId', 'createdAt'), {
    by: { position: rewardEntries.position },
  }),
};
