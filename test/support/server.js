import assert from 'node:assert/strict';
import { after } from 'node:test';
import { driveLocalServer } from '../../dev/client.js';
import { LOCAL_DEFAULTS, buildLocalServer } from '../../dev/local-server.js';
import { setStaff } from '../../server/accounts/users.js';
import { readConfig } from '../../server/config.js';
import { ApiError } from '../../server/errors.js';
import { createStorage } from './storage.js';

/**
 * Starts the real server on an empty database, until the end of the file or test that asks.
 * @param {{ settings?: Record<string, string>, standIns?: object, embedded?: boolean,
 *   defer?: (cleanUp: () => Promise<void>) => void }} [options] `defer` is for use outside a test.
 */
export async function startServer({ settings, standIns, embedded, defer = after } = {}) {
  const storage = await createStorage({ embedded });
  const logLines = [];
  const config = {
    ...readConfig({ LOG_LEVEL: 'info', ...storage.environment, ...settings }, LOCAL_DEFAULTS),
    logStream: { write: (line) => logLines.push(line) },
  };
  const app = await buildLocalServer(config, standIns);
  // The log leaves out error messages, and a failing test needs them.
  app.addHook('onError', async (request, reply, error) => {
    if (!(error instanceof ApiError) && !error.statusCode) console.error(error);
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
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
  const { services } = app;
  async function newStaff() {
    const client = await driver.signIn();
    await setStaff(services, client.user.phoneE164, true);
    return client;
  }
  return { ...driver, newStaff, close, app, services, db: services.db, logLines };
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
