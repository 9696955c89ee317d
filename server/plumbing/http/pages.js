// HTML that the server writes itself, and the few small pages of a payment.
import { createHash } from 'node:crypto';
import escapeHtml from 'escape-html';

class Markup extends String {}

const markupOf = (value) =>
  [value]
    .flat()
    .filter((part) => (part ?? false) !== false)
    .map((part) => (part instanceof Markup ? part : escapeHtml(part)))
    .join('');

/**
 * A template whose values stay text, unless they are themselves made by `html`. A value that is
 * missing or false leaves nothing.
 */
export const html = (strings, ...values) =>
  new Markup(String.raw({ raw: strings }, ...values.map(markupOf)));

/** Markup of our own, such as a style sheet. It must hold no value from outside. */
export const ownMarkup = (text) => new Markup(text);

/** Data for programs to read. No text within it can end its element. */
export function linkedData(data) {
  const json = JSON.stringify(data).replaceAll('<', '\\u003c').replaceAll('>', '\\u003e');
  return new Markup(`<script type="application/ld+json">${json}</script>`);
}

const STYLE = ownMarkup(`<style>
body { margin: 0; color: #111827; font: 16px/1.5 Inter, system-ui, sans-serif; }
main { max-width: 26rem; margin: auto; padding: 48px 16px; }
h1 { font-size: 25px; line-height: 1.25; }
label, input, button, .button { display: block; box-sizing: border-box; width: 100%; font: inherit; }
label { margin: 16px 0; font-weight: 600; }
input { margin-top: 4px; padding: 12px; border: 1px solid #6b7280; border-radius: 12px; font-weight: 400; }
button, .button { margin: 12px 0; padding: 13px; border: 0; border-radius: 12px; background: #0a8763;
  color: #fff; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
.quiet { background: #f3f4f6; color: #111827; }
[role=alert] { color: #b91c1c; }
</style>`);

const hashOf = (script) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`;

/** @param {string[]} policy The directives of its content security policy. */
export const sendHtml = (reply, policy, text) =>
  reply
    .header('content-security-policy', [...policy, "frame-ancestors 'none'"].join('; '))
    .type('text/html; charset=utf-8')
    .send(text);

/**
 * @param {{ title: string, content: Markup, script?: string, postsElsewhere?: boolean }} page
 *   `script` is run as it is, so it must hold no value from outside.
 */
export function sendPage(reply, { title, content, script, postsElsewhere }) {
  const policy = [
    "default-src 'none'; img-src data:; style-src 'unsafe-inline'; base-uri 'none'",
    ...(script ? [`script-src ${hashOf(script)}`] : []),
    ...(postsElsewhere ? [] : ["form-action 'self'"]),
  ];
  // Providers check which site a form came from.
  if (postsElsewhere) reply.header('referrer-policy', 'strict-origin');
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        ${script && new Markup(`<script>${script}</script>`)}
      </body>
    </html>`;
  return sendHtml(reply, policy, String(page));
}

/** Sends a page that someone else wrote. It runs with no origin, and so apart from the web app's storage. */
export function sendForeignPage(reply, text) {
  // A browser refuses a sandboxed page that has the first of these, and warns of the second.
  reply.raw.removeHeader('cross-origin-opener-policy');
  reply.raw.removeHeader('origin-agent-cluster');
  return sendHtml(reply, ['sandbox allow-forms allow-scripts'], text);
}
