import { parseArgs } from 'node:util';
import { buildServer } from '../assembly/build.js';
import { systemClock } from '../plumbing/clock.js';
import { readConfig } from '../plumbing/config.js';
import { SetupError } from '../plumbing/errors.js';
import { openFiles } from '../plumbing/files.js';
import { GATEWAY_METHODS } from '../plumbing/gateway.js';
import { SMS_SENDER_METHODS } from '../plumbing/sms.js';
import { loadAdapter } from './adapters.js';
import { openInstallation } from './installation.js';
import { listen } from './listen.js';

export const serve = {
  usage: 'serve',
  summary: 'Run the server',
  async run(args) {
    parseArgs({ args });
    const settings = readConfig(process.env);
    if (!settings.smsModule) {
      throw new SetupError('Set SMS_MODULE to the module that sends sign-in codes.');
    }
    const sms = await loadAdapter('SMS_MODULE', settings.smsModule, SMS_SENDER_METHODS);
    const gateway =
      settings.gatewayModule &&
      (await loadAdapter('GATEWAY_MODULE', settings.gatewayModule, GATEWAY_METHODS));
    const { database, config } = await openInstallation(settings);
    const files = openFiles(config.dataDir);
    const app = await buildServer({ database, files, sms, gateway, clock: systemClock, config });
    await listen(app, config);
  },
};
