import { refreshWebExport } from '../dev/web-export.js';
import { runCommand } from '../server/process.js';

await runCommand(refreshWebExport);
