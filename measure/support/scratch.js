import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startPostgres } from '../../dev/drivers/postgres.js';
import { LOCAL_DEFAULTS, buildLocalServer } from '../../dev/local-server/build.js';
import { readConfig } from '../../server/plumbing/config.js';

/**
 * Gives `work` the settings of an empty installation, which is removed afterwards.
 * @param {Record<string, string>} [postgresSettings] With these, it has a PostgreSQL of its own.
 */
export async function withScratchInstallation(work, postgresSettings) {
  const postgres = postgresSettings && (await startPostgres(postgresSettings));
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'chaabi-scratch-'));
  try {
    return await work({ DATA_DIR, DATABASE_URL: postgres?.url ?? '' });
  } finally {
    postgres?.remove();
    rmSync(DATA_DIR, { recursive: true });
  }
}

/** The same, for `work` that takes a local server's services. */
export const withScratchServices = (work, postgresSettings) =>
  withScratchInstallation(async (environment) => {
    const app = await buildLocalServer(readConfig(environment, LOCAL_DEFAULTS));
    return work(app.services).finally(() => app.close());
  }, postgresSettings);
