import { randomBytes } from 'node:crypto';
import path from 'node:path';
import sms from '../../../dev/stand-ins/no-sms.js';
import { buildServer } from '../../../server/assembly/build.js';
import { openInstallation } from '../../../server/commands/installation.js';
import { users } from '../../../server/features/accounts/tables.js';
import { signToken } from '../../../server/features/auth/guard.js';
import { startSession } from '../../../server/features/auth/sessions.js';
import { sessions } from '../../../server/features/auth/tables.js';
import { systemClock as clock } from '../../../server/plumbing/clock.js';
import { readConfig } from '../../../server/plumbing/config.js';
import { openFiles } from '../../../server/plumbing/files.js';
import { transaction } from '../../../server/plumbing/services.js';
import { startProgram } from './programs.js';

const SECRET = randomBytes(32).toString('hex');

const near = (file) => path.join(import.meta.dirname, file);

const startNode = (bench, command, source, settings) =>
  startProgram(bench, [process.execPath, ...command], (port) => ({
    NODE_OPTIONS: process.env.NODE_OPTIONS,
    PORT: port,
    DATABASE_URL: source.url,
    SECRET,
    SMS_MODULE: near('../../../dev/stand-ins/no-sms.js'),
    ...settings,
  }));

/** Runs `chaabi serve` with its default settings, a log line for each request among them. */
export const startChaabi = (bench, source) =>
  startNode(bench, [near('../../../server/cli.js'), 'serve'], source);

export const startRivalServer = (bench, source, meilisearch) =>
  startNode(bench, [near('rival-server.js')], source, { MEILISEARCH_URL: meilisearch.url });

export async function assembleServer(environment) {
  const { database, config } = await openInstallation(readConfig(environment));
  return buildServer({ database, config, sms, clock, files: openFiles(config.dataDir) });
}

/** A first start reads every stored listing again, which would take a core from the timed turns. */
export async function finishDueWork({ url }) {
  const app = await assembleServer({ DATABASE_URL: url, SECRET });
  await app.sweeps.runAll().finally(() => app.close());
}

/** @returns {Promise<Map<string, string>>} An Authorization header for each user's id. */
export async function signEveryoneIn({ url }) {
  const app = await assembleServer({ DATABASE_URL: url, SECRET });
  const headers = new Map();
  await transaction(app.services, async (services) => {
    await services.db.delete(sessions);
    for (const { id, phoneE164 } of await services.db.select().from(users)) {
      headers.set(id, `Bearer ${signToken(app, await startSession(services, phoneE164))}`);
    }
  }).finally(() => app.close());
  return headers;
}
