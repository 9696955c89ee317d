import { runCommand } from '../server/commands/run-command.js';
import { refreshWebExport } from './expo/web-export.js';

await runCommand(refreshWebExport);
