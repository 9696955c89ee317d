import * as z from 'zod';
import { listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { listRewards } from './ledger.js';

const entryShape = z.object({
  id: z.string(),
  userId: z.string(),
  paymentId: z.string(),
  kind: z.enum(['earn', 'reverse', 'spend', 'restore']),
  points: z.int(),
  createdAt: z.date(),
});

export function rewardRoutes(app, services) {
  app.get(
    '/rewards',
    {
      schema: {
        summary: 'The cashback balance and its entries, newest first',
        querystring: pageQuery,
        response: { 200: listOf(entryShape).extend({ balance: z.int() }) },
      },
    },
    ({ user, query }) => listRewards(services, user, query),
  );
}
