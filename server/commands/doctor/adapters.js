import { randomUUID } from 'node:crypto';
import { isIP } from 'node:net';
import { SECOND } from '#domain/basics/time.js';
import { SMS_TEMPLATES } from '#domain/notices/sms-templates.js';
import { AdapterError } from '../../plumbing/adapter-calls.js';
import { withDeadline } from '../../plumbing/deadline.js';
import { SetupError } from '../../plumbing/errors.js';
import { NO_REFERENCES } from '../../plumbing/gateway.js';
import { loadGateway, loadSms } from '../adapters.js';
import { fault, fine, note } from './findings.js';

const PATIENCE = 10 * SECOND;

const ask = (adapter, method, ...question) =>
  withDeadline(PATIENCE, () => adapter[method](...question)).catch((failure) => {
    const { message } = new AdapterError(failure, []);
    throw new SetupError(
      `${method}() failed with "${message}"; check the adapter's address, key and account.`,
    );
  });

async function trySmsKey(sms, { smsModule }) {
  if (!sms.check) {
    return note(`${smsModule} loads. Give it a check() to have its key tried as well.`);
  }
  await ask(sms, 'check');
  return fine(`${smsModule} loads, and its check() passes.`);
}

function checkTemplates({ templates }) {
  if (!templates) {
    return note('Give the adapter a list of its registered templates to have that checked.');
  }
  const missing = SMS_TEMPLATES.map(({ name }) => name).filter((name) => !templates.includes(name));
  return missing.length > 0
    ? fault(`Register these from chaabi sms-templates, and add them: ${missing.join(', ')}.`)
    : fine(`It has all ${SMS_TEMPLATES.length} templates.`);
}

function checkLinks({ publicUrl }) {
  if (!publicUrl)
    return note('Set PUBLIC_URL, or texts will have no links and the site no sitemap.');
  return isIP(new URL(publicUrl).hostname.replace(/[[\]]/g, ''))
    ? note('Carriers drop a text that links to an IP address; give PUBLIC_URL a domain name.')
    : fine(`Texts link to ${publicUrl}, which your carrier must have whitelisted.`);
}

export async function checkSms(config) {
  const sms = await loadSms(config);
  return [await trySmsKey(sms, config), checkTemplates(sms), checkLinks(config)];
}

/** Asks after a payment that was never made, which tries the key and moves no money. */
async function tryGatewayKey(gateway, { gatewayModule }) {
  const known = { ...NO_REFERENCES, amount: 1, total: 1 };
  return (await ask(gateway, 'status', randomUUID(), known)) === null
    ? fine(`${gatewayModule} loads, and its provider answers.`)
    : fault('status() must give null for a payment that was never made; correct the adapter.');
}

async function checkWebhooks(gateway, { publicUrl = '' }) {
  if (!gateway.readWebhook) {
    return note('The adapter has no readWebhook(), so a chargeback can take a week to show.');
  }
  const unsigned = { body: Buffer.from('{}'), headers: {} };
  return (await ask(gateway, 'readWebhook', unsigned)) === null
    ? fine(`It refuses an unsigned webhook. Have them sent to ${publicUrl}/gateway/webhook.`)
    : fault('readWebhook() must give null for a webhook with no signature; correct the adapter.');
}

const checkCards = ({ collectsCard }) =>
  collectsCard
    ? fine('Cards are typed on the provider’s page, so no number reaches this server.')
    : note('Card numbers pass through this server, which therefore falls under PCI DSS.');

export async function checkGateway(config) {
  const gateway = await loadGateway(config);
  if (!gateway) return [note('GATEWAY_MODULE is not set, so nobody can pay by card.')];
  return [
    await tryGatewayKey(gateway, config),
    await checkWebhooks(gateway, config),
    checkCards(gateway),
  ];
}
