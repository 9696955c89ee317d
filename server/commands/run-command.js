import { SetupError } from '../plumbing/errors.js';
import { withoutValues } from '../plumbing/masked-errors.js';

function reportOf(error) {
  if (error instanceof SetupError || /^ERR_PARSE_ARGS/.test(error.code) || error.path) {
    return error.message;
  }
  // A failed query quotes its values, which in a restore are a thousand people's rows.
  return error.params ? withoutValues(error) : error;
}

/** Runs a command, turning a fault that its user can mend into one sentence and exit code 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(reportOf(error));
    process.exit(1);
  }
}
