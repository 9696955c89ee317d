import { randomUUID } from 'node:crypto';
import { SECOND } from '#domain/basics/time.js';
import { AdapterError } from '../../plumbing/adapter-calls.js';
import { withDeadline } from '../../plumbing/deadline.js';
import { SetupError } from '../../plumbing/errors.js';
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

export async function checkSms(config) {
  const sms = await loadSms(config);
  if (!sms.check) {
    return [note(`${config.smsModule} loads. Give it a check() to have its key tried as well.`)];
  }
  await ask(sms, 'check');
  return [fine(`${config.smsModule} loads, and its check() passes.`)];
}

/** Asks after a payment that was never made, which tries the key and moves no money. */
export async function checkGateway(config) {
  const gateway = await loadGateway(config);
  if (!gateway) return [note('GATEWAY_MODULE is not set, so nobody can pay.')];
  return (await ask(gateway, 'status', randomUUID())) === null
    ? [fine(`${config.gatewayModule} loads, and its provider answers.`)]
    : [fault('status() must give null for a payment that was never made; correct the adapter.')];
}
