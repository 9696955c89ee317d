import { createRequire } from 'node:module';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { PAYEE_NEEDS } from '#domain/payments/payee-checks.js';
import { SetupError } from '../plumbing/errors.js';
import { GATEWAY_METHODS } from '../plumbing/gateway.js';
import { SMS_SENDER_METHODS } from '../plumbing/sms.js';

/**
 * Loads the operator's adapter: the default export of a file or an installed package.
 * @param {string} setting The setting that names it, for messages.
 * @param {string} specifier `./sms.js`, an absolute path or a package name.
 * @param {string[]} methods What the interface requires.
 */
export async function loadAdapter(setting, specifier, methods) {
  let adapter;
  try {
    const file = createRequire(process.cwd() + path.sep).resolve(specifier);
    adapter = (await import(pathToFileURL(file))).default;
  } catch (error) {
    throw new SetupError(`${setting} could not be loaded: ${error.message.split('\n')[0]}.`);
  }
  const missing = methods.filter((method) => typeof adapter?.[method] !== 'function');
  if (missing.length > 0) {
    throw new SetupError(`The default export of ${setting} lacks ${missing.join('(), ')}().`);
  }
  return adapter;
}

export async function loadSms({ smsModule }) {
  if (!smsModule) throw new SetupError('Set SMS_MODULE to the module that sends sign-in codes.');
  return loadAdapter('SMS_MODULE', smsModule, SMS_SENDER_METHODS);
}

export async function loadGateway({ gatewayModule }) {
  if (!gatewayModule) return undefined;
  const gateway = await loadAdapter('GATEWAY_MODULE', gatewayModule, GATEWAY_METHODS);
  const { payeeNeeds = [] } = gateway;
  if (!Array.isArray(payeeNeeds) || !payeeNeeds.every((name) => PAYEE_NEEDS.includes(name))) {
    throw new SetupError(
      `GATEWAY_MODULE's payeeNeeds must be a list of ${PAYEE_NEEDS.join(' or ')}.`,
    );
  }
  return gateway;
}
