import * as z from 'zod';
import { MINUTE } from '#domain/basics/time.js';
import * as field from '#domain/input/fields.js';
import { phoneField } from '#domain/input/phone.js';
import { invalid, notAllowed, notFound } from '../../server/plumbing/errors.js';
import { idParams } from '../../server/plumbing/http/shapes.js';
import { gatewayPages, sendWebhook } from '../gateway/pages.js';
import { MAX_ROWS_PER_LOAD, loadListings } from '../loader/listings.js';
import { keepInUse } from '../logins/in-use.js';
import { STAFF_ACCOUNTS } from '../logins/people.js';
import { isDirectCaller } from './direct-callers.js';

const STAFF_PHONES = STAFF_ACCOUNTS.map(({ phoneE164 }) => phoneE164);

const local = (schema) => ({ config: { access: 'public' }, schema: { ...schema, hide: true } });

function controlRoutes(app, services) {
  const { clock, gateway, sms } = services;

  app.addHook('onRequest', async (request) => {
    if (!isDirectCaller(request)) throw notAllowed();
  });

  app.get('/dev/sms', local({ querystring: z.object({ phone: phoneField }) }), ({ query }) => ({
    items: sms.messagesTo(query.phone),
  }));

  app.get('/dev/charges', local({}), () => ({ items: gateway.charges() }));

  app.post('/dev/charges/:id/reverse', local({ params: idParams }), async ({ params: { id } }) => {
    if (!gateway.chargeBack(id)) throw notFound('charge');
    await sendWebhook(app, { paymentId: id });
    await app.sweeps.runAll();
    return {};
  });

  app.post(
    '/dev/clock',
    local({ body: z.strictObject({ now: field.instant }) }),
    async ({ body }) => {
      // The clock runs on, so an instant that has only just passed is not a mistake.
      if (clock.now() - new Date(body.now) > MINUTE) {
        throw invalid({ now: 'The clock only moves forward' });
      }
      clock.moveTo(body.now);
      await keepInUse(services, STAFF_PHONES);
      await app.sweeps.runAll();
      return { now: clock.now() };
    },
  );

  app.post(
    '/dev/in-use',
    local({ body: z.strictObject({ phone: phoneField }) }),
    async ({ body }) => {
      await keepInUse(services, [body.phone]);
      return {};
    },
  );

  app.post(
    '/dev/listings',
    {
      ...local({
        body: z.strictObject({ items: z.array(z.looseObject({})).max(MAX_ROWS_PER_LOAD) }),
      }),
      bodyLimit: 32 * 1024 * 1024,
    },
    ({ body }) => loadListings(services, body.items),
  );
}

export async function devRoutes(app, services) {
  for (const routes of [controlRoutes, gatewayPages]) {
    await app.register(async (scope) => routes(scope, services));
  }
}
