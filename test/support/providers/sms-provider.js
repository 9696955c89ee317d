// An SMS provider that, like an Indian carrier, is given a template's id and never any words.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import { requireDeliverable } from '../../../dev/stand-ins/carrier.js';
import { newId, refusal, startStrictServer } from './strict-server.js';

const messageSchema = z.strictObject({
  template_id: z.string(),
  mobile: z.string().regex(/^91[6-9]\d{9}$/),
  variables: z.array(z.string()),
});

/**
 * @param {{ name: string, text: string }[]} templates As `chaabi sms-templates --json` prints them.
 * @param {string} idsFile Where to write the id that each is registered under, for the adapter.
 */
export async function startSmsProvider(templates, idsFile) {
  const registered = new Map(templates.map((template) => [newId('dlt'), template]));
  const ids = [...registered].map(([id, { name }]) => [name, id]);
  writeFileSync(idsFile, JSON.stringify(Object.fromEntries(ids)));
  const delivered = [];

  function deliver({ template_id, mobile, variables: values }) {
    if (!registered.has(template_id)) throw refusal('bad_template', 'No such template', 400);
    const { name: template, text: blank } = registered.get(template_id);
    const unused = [...values];
    const text = blank.replaceAll('{#var#}', () => unused.shift());
    requireDeliverable({ text, template, values });
    delivered.push({ to: `+${mobile}`, template, text });
    return { id: newId('sms') };
  }

  const server = await startStrictServer((app) => {
    app.get('/v1/account', async () => ({}));
    app.post('/v1/messages', async ({ body }) => deliver(messageSchema.parse(body)));
  });

  const settings = {
    SMS_MODULE: path.join(import.meta.dirname, 'sms-adapter.js'),
    TEXTS_URL: server.url,
    TEXTS_KEY: server.key,
    TEXTS_TEMPLATE_IDS: idsFile,
  };
  return { ...server, settings, delivered };
}
