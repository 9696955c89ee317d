import * as z from 'zod';
import { WAIT_HOURS } from '#domain/accounts/waiting-changes.js';
import { payoutAccountSchema } from '#domain/payments/payees.js';
import { requireFreshCode } from '../accounts/fresh-code.js';
import { callerOf } from '../auth/callers.js';
import { redeemCode } from '../auth/codes.js';
import { changeShape } from '../waiting-changes/routes.js';
import { setPaymentsPaused } from './payout-accounts.js';
import { payoutsOf, setPayoutAccount } from './payout-changes.js';
import { checkedAccountShape } from './shapes.js';

const payoutsShape = z.object({
  account: checkedAccountShape.nullable(),
  isPaused: z.boolean(),
  change: changeShape.extend({ account: checkedAccountShape }).nullable(),
});

const SWITCHES = {
  pause: { isPaused: true, summary: 'Refuse payments, until resumed or a new account starts' },
  resume: { isPaused: false, summary: 'Take payments again. Needs a fresh code.' },
};

export function payoutAccountRoutes(app, services) {
  const response = { 200: payoutsShape };

  app.get(
    '/me/payout-account',
    { schema: { summary: 'The account at which the user is paid, and any that waits', response } },
    ({ user }) => payoutsOf(services, user),
  );

  app.put(
    '/me/payout-account',
    {
      config: { perMinute: 20 },
      schema: {
        summary: `Add a payout account, or change it after ${WAIT_HOURS} hours. Needs a fresh code.`,
        body: payoutAccountSchema,
        response,
      },
    },
    async (request) => {
      const { user } = request;
      const { code, ...details } = request.body;
      const caller = await callerOf(request);
      if (code) await redeemCode(services, { phoneE164: user.phoneE164, code, caller });
      else requireFreshCode(services, user);
      await setPayoutAccount(services, user, details);
      return payoutsOf(services, user);
    },
  );

  for (const [name, { isPaused, summary }] of Object.entries(SWITCHES)) {
    app.post(`/me/payout-account/${name}`, { schema: { summary, response } }, async ({ user }) => {
      await setPaymentsPaused(services, user, isPaused);
      return payoutsOf(services, user);
    });
  }
}
