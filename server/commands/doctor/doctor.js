import { parseArgs } from 'node:util';
import { readConfig } from '../../plumbing/config.js';
import { checkGateway, checkSms } from './adapters.js';
import { fault } from './findings.js';
import { checkProxy } from './proxy.js';
import { checkSettings } from './settings.js';
import { checkDatabase, checkFolders } from './storage.js';

const CHECKS = {
  Settings: checkSettings,
  Database: checkDatabase,
  Folders: checkFolders,
  SMS: checkSms,
  Gateway: checkGateway,
  Proxy: checkProxy,
};

export const doctor = {
  usage: 'doctor',
  summary: 'Check the set-up, and say what to fix',
  async run(args) {
    parseArgs({ args });
    const config = readConfig(process.env);
    const verdicts = [];
    for (const [subject, check] of Object.entries(CHECKS)) {
      const findings = await check(config).catch((error) => [fault(error.message)]);
      for (const { verdict, sentence } of findings) {
        console.log(`${verdict.padEnd(6)}${subject.padEnd(10)}${sentence}`);
        verdicts.push(verdict);
      }
    }
    // An adapter may keep connections open.
    process.exit(verdicts.includes('FIX') ? 1 : 0);
  },
};
