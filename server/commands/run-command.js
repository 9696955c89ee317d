import { SetupError } from '../plumbing/errors.js';

/** Runs a command, turning a fault that its user can mend into one sentence and exit code 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    const isMendable =
      error instanceof SetupError || error.code?.startsWith('ERR_PARSE_ARGS') || error.path;
    console.error(isMendable ? error.message : error);
    process.exit(1);
  }
}
