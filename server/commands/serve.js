import { parseArgs } from 'node:util';
import { loadAdapter } from '../adapters.js';
import { buildServer } from '../build.js';
import { systemClock } from '../clock.js';
import { readConfig } from '../config.js';
import { SetupError } from '../errors.js';
import { openFiles } from '../files.js';
import { GATEWAY_METHODS } from '../payments/gateway.js';
import { listen } from '../listen.js';
import { SMS_SENDER_METHODS } from '../sms.js';
import { openInstallation } from './installation.js';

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
