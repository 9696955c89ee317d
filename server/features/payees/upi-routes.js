import * as z from 'zod';
import { WAIT_HOURS } from '#domain/accounts/waiting-changes.js';
import { upiIdSchema } from '#domain/payments/upi.js';
import { requireFreshCode } from '../accounts/fresh-code.js';
import { changeShape } from '../waiting-changes/routes.js';
import { removeUpiId, setUpiId, upiIdsOf } from './upi-ids.js';

const PATH = '/me/upi-id';

const response = {
  200: z.object({
    upiId: z.string().nullable(),
    change: changeShape.extend({ upiId: z.string() }).nullable(),
  }),
};

export function upiIdRoutes(app, services) {
  app.get(
    PATH,
    { schema: { summary: 'The UPI ID that the user’s tenants see, and any that waits', response } },
    ({ user }) => upiIdsOf(services, user),
  );

  app.put(
    PATH,
    {
      config: { perMinute: 20 },
      schema: {
        summary: `Add a UPI ID, or change it after ${WAIT_HOURS} hours. Needs a fresh code.`,
        body: upiIdSchema,
        response,
      },
    },
    async ({ user, body }) => {
      requireFreshCode(services, user);
      await setUpiId(services, user, body.upiId);
      return upiIdsOf(services, user);
    },
  );

  app.delete(
    PATH,
    { schema: { summary: 'Stop showing the UPI ID at once, and tell the tenants', response } },
    async ({ user }) => {
      await removeUpiId(services, user);
      return upiIdsOf(services, user);
    },
  );
}
