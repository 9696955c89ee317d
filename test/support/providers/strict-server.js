import { randomBytes } from 'node:crypto';
import Fastify from 'fastify';
import { ZodError } from 'zod';

export const newId = (prefix) => `${prefix}_${randomBytes(7).toString('hex')}`;

/** A provider's considered "no", as opposed to a request that it could not read. */
export const refusal = (code, message, statusCode = 422) =>
  Object.assign(new Error(message), { code, statusCode });

/**
 * A provider on a free port, whose `/v1/` routes need its key. `complaints` lists each request that
 * broke its rules, so that a test sees one even if the adapter hid the error.
 */
export async function startStrictServer(addRoutes) {
  const app = Fastify({ forceCloseConnections: true });
  const key = newId('key');
  const complaints = [];

  app.addHook('onRequest', async ({ url, headers }) => {
    if (url.startsWith('/v1/') && headers.authorization !== `Bearer ${key}`) {
      throw refusal('bad_key', 'Authentication failed', 401);
    }
  });
  app.setErrorHandler((error, { method, url }, reply) => {
    const statusCode = error instanceof ZodError ? 400 : (error.statusCode ?? 500);
    if ([400, 500].includes(statusCode)) complaints.push(`${method} ${url}: ${error.message}`);
    reply.code(statusCode).send({ error: { code: error.code, message: error.message } });
  });
  addRoutes(app);

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, key, complaints, stop: () => app.close() };
}
