import assert from 'node:assert/strict';
import { after } from 'node:test';
import { sql } from 'drizzle-orm';
import {
  USUAL_PROFILE,
  createClient,
  driveLocalServer,
  unusedPhone,
} from '../../dev/drivers/client.js';
import { LOCAL_DEFAULTS, buildLocalServer } from '../../dev/local-server/build.js';
import { setStaff, updateUser, userShape } from '../../server/features/accounts/users.js';
import { signToken } from '../../server/features/auth/guard.js';
import { startSession } from '../../server/features/auth/sessions.js';
import { readConfig } from '../../server/plumbing/config.js';
import { openDatabase } from '../../server/plumbing/db/open.js';
import { ApiError } from '../../server/plumbing/errors.js';
import { createStorage } from './storage.js';
import { nextMorning } from './time.js';

/** A test's database is short-lived and never killed, so it needs no upkeep and no wait for the disk. */
async function openBriefly(config) {
  const database = await openDatabase(config);
  if (!config.databaseUrl) await database.db.execute(sql`set synchronous_commit = off`);
  return { ...database, sweeps: [] };
}

/**
 * Starts the real server on an empty database, until the end of the file or test that asks.
 * @param {{ settings?: Record<string, string>, standIns?: object, embedded?: boolean,
 *   durable?: boolean, timers?: boolean, defer?: (cleanUp: () => Promise<void>) => void }} [options]
 *   `durable` opens the database as production does, and `defer` is for use outside a test. Without
 *   `timers`, timed work runs only when a test moves the clock, so that none can race the test.
 */
export async function startServer(options = {}) {
  const { settings, standIns, embedded, durable, timers, defer = after } = options;
  const storage = await createStorage({ embedded });
  const logLines = [];
  const config = {
    ...readConfig({ LOG_LEVEL: 'info', ...storage.environment, ...settings }, LOCAL_DEFAULTS),
    logStream: { write: (line) => logLines.push(line) },
  };
  const database = await (durable ? openDatabase : openBriefly)(config);
  const app = await buildLocalServer(config, { database, ...standIns });
  const { services } = app;
  if (!standIns?.clock) services.clock.moveTo(nextMorning());
  // The log leaves out error messages, and a failing test needs them.
  app.addHook('onError', async (request, reply, error) => {
    if (!(error instanceof ApiError) && !error.statusCode) console.error(error);
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  if (!timers) await app.sweeps.stop();
  async function close() {
    const closing = app.close();
    app.server.closeAllConnections();
    await closing;
  }
  defer(async () => {
    await close();
    await storage.remove();
  });

  const driver = driveLocalServer(url);
  /** Only a test that names the number goes through the code by SMS, which is slow to do for all. */
  async function signIn({ phone, ...profile } = {}) {
    if (phone) return driver.signIn({ phone, ...profile });
    const signedIn = await startSession(services, unusedPhone());
    const user = await updateUser(services, signedIn.user.id, { ...USUAL_PROFILE, ...profile });
    return {
      ...createClient(url, signToken(app, signedIn)),
      user: JSON.parse(JSON.stringify(userShape.parse(user))),
    };
  }
  async function newStaff() {
    const client = await signIn();
    await setStaff(services, client.user.phoneE164, true);
    return client;
  }
  return { ...driver, signIn, newStaff, close, app, services, db: services.db, logLines };
}

/**
 * Asserts that a `client.request(...)` is refused, and gives the error.
 * @param {{ code?: string, fields?: Record<string, string | RegExp> }} [expected]
 */
export async function assertRefused(request, status, { code, fields = {} } = {}) {
  const response = await request;
  assert.equal(response.status, status, JSON.stringify(response.body));
  const { error } = response.body;
  if (code) assert.equal(error.code, code);
  for (const [name, sentence] of Object.entries(fields)) {
    if (sentence instanceof RegExp) assert.match(error.fields[name] ?? '', sentence);
    else assert.equal(error.fields[name], sentence);
  }
  return error;
}

/** Every item of a list, across all its pages. */
export async function allPages(client, path) {
  const items = [];
  for (let next = path; next;) {
    const page = await client.get(next);
    items.push(...page.items);
    next = page.nextPage && `${path}${path.includes('?') ? '&' : '?'}page=${page.nextPage}`;
  }
  return items;
}

/** The statuses of responses that raced, lowest first. */
export const sortedStatuses = (responses) => responses.map(({ status }) => status).sort();
