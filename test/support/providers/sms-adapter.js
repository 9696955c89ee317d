// A whole SmsSender, for the provider in sms-provider.js.
import { readFileSync } from 'node:fs';

const { TEXTS_URL, TEXTS_KEY, TEXTS_TEMPLATE_IDS } = process.env;

const idsByName = JSON.parse(readFileSync(TEXTS_TEMPLATE_IDS, 'utf8'));

async function call(path, body) {
  const response = await fetch(`${TEXTS_URL}/v1${path}`, {
    headers: { authorization: `Bearer ${TEXTS_KEY}`, 'content-type': 'application/json' },
    ...(body && { method: 'POST', body: JSON.stringify(body) }),
  });
  if (!response.ok) throw new Error(`The provider answered ${response.status}`);
}

export default {
  templates: Object.keys(idsByName),
  check: () => call('/account'),
  send: ({ to, template, values }) =>
    call('/messages', { template_id: idsByName[template], mobile: to.slice(1), variables: values }),
};
