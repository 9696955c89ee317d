import * as z from 'zod';
import { codeField } from '#domain/accounts/accounts.js';
import { WAIT_HOURS } from '#domain/accounts/waiting-changes.js';
import { phoneField } from '#domain/input/phone.js';
import { userShape, withTypedName } from '../accounts/users.js';
import { callerOf } from '../auth/callers.js';
import { changeShape } from '../waiting-changes/routes.js';
import { changeNumber } from './number-changes.js';

export function numberRoutes(app, services) {
  app.post(
    '/me/number',
    {
      config: { perMinute: 20 },
      schema: {
        summary: 'Move the account to another number. Needs a fresh code, or else waits.',
        body: z.strictObject({
          phone: phoneField,
          code: codeField.describe('The one that POST /auth/otp sent to the new number'),
          isOldNumberLost: z
            .boolean('Send true or false')
            .default(false)
            .describe(`Waits ${WAIT_HOURS} hours in place of a fresh code`),
        }),
        response: { 200: z.object({ user: userShape, change: changeShape.nullable() }) },
      },
    },
    async (request) => {
      const caller = await callerOf(request);
      const { user, change } = await changeNumber(services, request.user, request.body, caller);
      return { user: withTypedName(user), change };
    },
  );
}
