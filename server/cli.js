#!/usr/bin/env node
import { backup, restore } from './commands/backup-and-restore.js';
import { doctor } from './commands/doctor/doctor.js';
import { runCommand } from './commands/run-command.js';
import { serve } from './commands/serve.js';
import { smsTemplates } from './commands/sms-templates.js';
import { staff } from './commands/staff.js';
import { SetupError } from './plumbing/errors.js';

const COMMANDS = { serve, staff, backup, restore, doctor, 'sms-templates': smsTemplates };

const HELP = `Usage: chaabi <command>

${Object.values(COMMANDS)
  .map(({ usage, summary }) => `  ${usage.padEnd(32)}${summary}`)
  .join('\n')}

Settings are environment variables: PORT, HOST, DATA_DIR, DATABASE_URL, SECRET,
SMS_MODULE, GATEWAY_MODULE and the others in docs/operating.md.`;

await runCommand(async () => {
  const words = process.argv.slice(2);
  const [name, ...args] = words;
  if (!name || words.includes('--help') || words.includes('-h')) return console.log(HELP);
  if (!Object.hasOwn(COMMANDS, name)) {
    throw new SetupError(`There is no command "${name}"; see chaabi --help.`);
  }
  await COMMANDS[name].run(args);
});
