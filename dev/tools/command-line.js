import { parseArgs } from 'node:util';
import { runCommand } from '../../server/commands/run-command.js';
import { SetupError } from '../../server/plumbing/errors.js';

/**
 * Runs a command that answers `--help`, or a missing file, with its usage.
 * @param {{ usage: string, options: object, takesFile?: boolean }} syntax `options` as in parseArgs.
 * @param {(flags: object, file?: string) => Promise<unknown>} run
 */
export const runWithUsage = ({ usage, options, takesFile }, run) =>
  runCommand(() => {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: { ...options, help: { type: 'boolean', short: 'h' } },
    });
    if (values.help) return console.log(usage);
    if (positionals.length !== (takesFile ? 1 : 0)) throw new SetupError(usage);
    return run(values, positionals[0]);
  });

/** Says whether a target was met. A missed one makes the command exit with 1. */
export function reportTarget(summary, isMet) {
  console.log(`${summary}: ${isMet ? 'met' : 'MISSED'}`);
  if (!isMet) process.exitCode = 1;
}
