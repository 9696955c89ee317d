import * as z from 'zod';
import { SIGN_IN, codeField, codeSchema } from '#domain/accounts/accounts.js';
import { deviceNameField, deviceTokensField } from '#domain/accounts/device-fields.js';
import { proofSchema } from '#domain/accounts/dormancy.js';
import { countryOfPhone, phoneField } from '#domain/input/phone.js';
import { invalid } from '../../plumbing/errors.js';
import { announce } from '../../plumbing/events.js';
import { emptyShape } from '../../plumbing/http/shapes.js';
import { userShape, withTypedName } from '../accounts/users.js';
import { callerOf } from './callers.js';
import { redeemCode, sendCode } from './codes.js';
import { deviceOf, deviceTokenOf } from './devices.js';
import { signToken } from './guard.js';
import { confirmSession, signOut, startSession } from './sessions.js';

/** @type {import('../idempotency/write-id-hooks.js').SecretAnswer} */
const WITHOUT_THE_NUMBER = {
  lifetime: SIGN_IN.codeLifetime,
  keep: () => null,
  rebuild: (kept, { body }) => ({ phoneE164: body.phone }),
};

/** Keeps what the token says but not its signature. A session that has since ended stays so. */
const withoutTheToken = (app) => ({
  lifetime: SIGN_IN.codeLifetime,
  keep: ({ token }) => app.jwt.decode(token),
  async rebuild(claims) {
    const token = app.jwt.sign(claims);
    const user = withTypedName(await app.userOfToken(token));
    return { token, user, deviceToken: deviceTokenOf(app.services.config, user.deviceId) };
  },
});

const signInSchema = z
  .strictObject({
    phone: phoneField,
    code: codeField,
    deviceTokens: deviceTokensField,
    deviceName: deviceNameField,
    proof: proofSchema.optional().describe('After a 409 `dormant_account`, to claim the account'),
    startAfresh: z.boolean('Send true or false').optional().describe('Or else, to set it aside'),
  })
  .refine(({ proof, startAfresh }) => !(proof && startAfresh), {
    path: ['startAfresh'],
    error: 'Give a proof or start afresh, not both',
  });

export function authRoutes(app, services) {
  app.post(
    '/auth/otp',
    {
      config: { access: 'public', perMinute: 600, secretAnswer: WITHOUT_THE_NUMBER },
      schema: {
        summary: 'Text a one-time code',
        body: z.strictObject({ phone: phoneField, deviceTokens: deviceTokensField }),
        response: { 200: z.object({ phoneE164: z.string() }) },
      },
    },
    async (request) => {
      const { phone } = request.body;
      if (!services.config.phoneCountries.includes(countryOfPhone(phone))) {
        throw invalid({ phone: 'We cannot send codes to that country' });
      }
      await sendCode(services, { phoneE164: phone, caller: await callerOf(request) });
      return { phoneE164: phone };
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'public', perMinute: 1200, secretAnswer: withoutTheToken(app) },
      schema: {
        summary: 'Exchange a code for a token',
        body: signInSchema,
        response: {
          200: z.object({ token: z.string(), user: userShape, deviceToken: z.string() }),
        },
      },
    },
    async (request) => {
      const { phone: phoneE164, code, proof, startAfresh } = request.body;
      const attempt = { phoneE164, code, caller: await callerOf(request) };
      await redeemCode(services, attempt, { keep: true });
      await announce(services, 'signingIn', { phoneE164, answer: { proof, startAfresh } });
      await redeemCode(services, attempt);
      const { user, session } = await startSession(services, phoneE164, deviceOf(request));
      return {
        token: signToken(app, { user, session }),
        user: withTypedName(user),
        deviceToken: deviceTokenOf(services.config, session.deviceId),
      };
    },
  );

  app.post(
    '/auth/confirm',
    {
      schema: {
        summary: 'Give a code from POST /auth/otp, for the calls that need a fresh one',
        body: codeSchema,
        response: { 200: emptyShape },
      },
    },
    async (request) => {
      const { user, body } = request;
      const caller = await callerOf(request);
      await redeemCode(services, { phoneE164: user.phoneE164, code: body.code, caller });
      await confirmSession(services, user);
      return {};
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
