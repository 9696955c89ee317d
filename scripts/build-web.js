import { refreshWebExport } from '../dev/web-export.js';
import { runCommand } from '../server/run-command.js';

await runCommand(refreshWebExport);
