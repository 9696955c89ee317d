import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// On a crowded machine a test can miss its deadline. More than a few failures are not that.
const MOST_FILES = 2;

/**
 * Runs tests, and gives the exit code. With SECOND_TRY set, a few files that fail run once more,
 * alone, and are named if they then pass.
 *
 * @param {(report: string, files?: string[]) => Promise<number>} run Runs those files, or else all.
 * @param {(report: string) => string[]} failedIn Reads the report that `run` has written.
 */
export async function runWithSecondTry(run, failedIn) {
  const scratch = mkdtempSync(path.join(tmpdir(), 'chaabi-runner-'));
  const report = path.join(scratch, 'report');
  try {
    const exitCode = await run(report);
    if (exitCode === 0 || !process.env.SECOND_TRY) return exitCode;
    const failed = failedIn(report);
    if (failed.length === 0 || failed.length > MOST_FILES) return exitCode;
    if ((await run(report, failed)) !== 0) return exitCode;
    console.warn(`\nThese passed only at a second try:\n${failed.join('\n')}`);
    return 0;
  } finally {
    rmSync(scratch, { recursive: true });
  }
}
