import * as z from 'zod';
import { codeField } from '#domain/accounts/accounts.js';
import { countryOfPhone, phoneField } from '#domain/input/phone.js';
import { invalid } from '../../plumbing/errors.js';
import { emptyShape } from '../../plumbing/http/shapes.js';
import { addressKey } from '../../plumbing/limits/request-rates.js';
import { userShape } from '../accounts/users.js';
import { redeemCode, sendCode } from './codes.js';
import { signToken } from './guard.js';
import { signOut, startSession } from './sessions.js';

export function authRoutes(app, services) {
  app.post(
    '/auth/otp',
    {
      config: { access: 'public', perMinute: 120 },
      schema: {
        summary: 'Text a one-time code',
        body: z.strictObject({ phone: phoneField }),
        response: { 200: z.object({ phoneE164: z.string() }) },
      },
    },
    async ({ body: { phone } }) => {
      if (!services.config.phoneCountries.includes(countryOfPhone(phone))) {
        throw invalid({ phone: 'We cannot send codes to that country' });
      }
      await sendCode(services, phone);
      return { phoneE164: phone };
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'public', perMinute: 300 },
      schema: {
        summary: 'Exchange a code for a token',
        body: z.strictObject({ phone: phoneField, code: codeField }),
        response: { 200: z.object({ token: z.string(), user: userShape }) },
      },
    },
    async (request) => {
      const { phone: phoneE164, code } = request.body;
      await redeemCode(services, {
        phoneE164,
        code,
        address: addressKey(services.config, request),
      });
      const { user, session } = await startSession(services, phoneE164);
      return { token: signToken(app, { user, session }), user };
    },
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session', response: { 200: emptyShape } } },
    async ({ user }) => {
      await signOut(services, user);
      return {};
    },
  );
}
