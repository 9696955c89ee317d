#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { refreshWebExport } from '../scripts/expo/web-export.js';
import { runCommand } from '../server/commands/run-command.js';
import { readConfig } from '../server/plumbing/config.js';
import { LOCAL_DEFAULTS } from './local-server/build.js';
import { runLocally } from './local-server/run.js';

const HELP = `Usage: chaabi-local [--empty] [--api-only] [--card-page]

Runs Chaabi on this machine with a pretend SMS sender and card gateway.

  --empty      Add no sample content
  --api-only   Do not build the web app
  --card-page  Take cards on the gateway's own page, not in the app

It reads PORT, HOST, DATA_DIR (${LOCAL_DEFAULTS.DATA_DIR}) and DATABASE_URL.`;

const flag = { type: 'boolean' };

await runCommand(async () => {
  const { values: flags } = parseArgs({
    options: { empty: flag, 'api-only': flag, 'card-page': flag, help: { ...flag, short: 'h' } },
  });
  if (flags.help) return console.log(HELP);
  const config = readConfig(process.env, LOCAL_DEFAULTS);
  if (!flags['api-only']) await refreshWebExport();
  await runLocally(config, { withSamples: !flags.empty, collectsCard: flags['card-page'] });
});
