import { eq } from 'drizzle-orm';
import * as z from 'zod';
import { PAYING_ON_THE_WEB } from '#domain/payments/lifecycle.js';
import { html, sendForeignPage, sendPage } from '../../plumbing/http/pages.js';
import { keepRawBodies } from '../../plumbing/http/raw-bodies.js';
import { idParams } from '../../plumbing/http/shapes.js';
import { isSameSecret } from '../../plumbing/secret.js';
import { handOverKey, handOverPath, isOpen, returnPath } from './actions.js';
import { checkCharge } from './charges.js';
import { tryAsking } from './reconciliation.js';
import { payments } from './tables.js';

const handOverPage = ({ url, fields }) => ({
  title: 'Opening the payment page',
  content: html`<form method="post" action="${url}">
    ${Object.entries(fields).map(
      ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
    )}
    <button>Continue</button>
  </form>`,
  // A field named "submit" would hide the form's own method.
  script: 'HTMLFormElement.prototype.submit.call(document.forms[0])',
  postsElsewhere: true,
});

/** It names no result, since anyone may open it. The payer may have gone on in the app or on the web. */
const returnPage = (id) => ({
  title: 'Go back to Chaabi',
  content: html`<p>Chaabi shows how your payment ended. You can close this page.</p>
    <a id="app" class="button" href="chaabi://payments/${id}">Open the app</a>
    <a id="web" class="button quiet" href="/app/payments/${id}">Continue in this browser</a>`,
  script: `location.replace(document.getElementById(sessionStorage.getItem('${PAYING_ON_THE_WEB}') ? 'web' : 'app').href)`,
});

export function actionRoutes(app, services) {
  const page = (schema) => ({
    config: { access: 'public', perMinute: 600 },
    schema: { hide: true, params: idParams, ...schema },
  });
  const withKey = { querystring: z.object({ key: z.string().default('') }) };
  const rowOf = async (id) =>
    (await services.db.select().from(payments).where(eq(payments.id, id)))[0];
  keepRawBodies(app);

  app.get(handOverPath(':id'), page(withKey), async ({ params: { id }, query }, reply) => {
    const isPayer = isSameSecret(query.key, handOverKey(services.config, id));
    const action = isPayer && (await rowOf(id))?.action;
    if (!isOpen(action, services.clock.now())) return reply.redirect(returnPath(id), 303);
    if (action.html) return sendForeignPage(reply, action.html);
    return action.fields ? sendPage(reply, handOverPage(action)) : reply.redirect(action.url, 303);
  });

  // Asked before the page is sent, so that the payer does not come back to the step they just finished.
  app.get(returnPath(':id'), page(), async ({ params: { id }, log }, reply) => {
    const payment = await rowOf(id);
    if (services.gateway && payment?.action) {
      await tryAsking({ ...services, log }, payment, checkCharge);
    }
    return sendPage(reply, returnPage(id));
  });

  // What a provider posts here has been through the payer's browser, so none of it is read.
  app.post(returnPath(':id'), page(), ({ params }, reply) =>
    reply.redirect(returnPath(params.id), 303),
  );
}
