import { Readable } from 'node:stream';
import * as z from 'zod';
import * as field from '#domain/input/fields.js';
import { inBackground } from '../../plumbing/services.js';
import { requireFreshCode } from '../accounts/fresh-code.js';
import { refuseSoonAfterWeakProof } from '../accounts/weak-proof.js';
import { PARTS, contentsFor } from './contents.js';
import { asJson } from './json.js';
import { asText } from './text.js';

const FORMATS = {
  json: { write: asJson, type: 'application/json', extension: 'json' },
  text: { write: asText, type: 'text/plain', extension: 'txt' },
};

const plain = z.union([z.string(), z.number(), z.boolean(), z.null()]);
const value = z.union([plain, z.array(plain)]);
const record = z.record(z.string(), z.union([value, z.record(z.string(), value)]));

/** This only describes the file. A stream is not trimmed, so each part chooses its own fields. */
const fileShape = z.object({
  exportedAt: z.date(),
  profile: record,
  ...Object.fromEntries(Object.keys(PARTS).map((name) => [name, z.array(record)])),
});

const schema = {
  summary: 'All that is kept about the user, as a file. Needs a fresh code.',
  querystring: z.object({ format: field.choice(FORMATS, 'Choose json or text').default('json') }),
  response: {
    200: {
      description: 'The profile, and a list for each kind of record',
      content: {
        'application/json': { schema: fileShape },
        'text/plain': { schema: z.string() },
      },
    },
  },
};

export function downloadRoutes(app, services) {
  app.get('/me/export', { config: { perMinute: 10 }, schema }, ({ user, query }, reply) => {
    refuseSoonAfterWeakProof(services, user);
    requireFreshCode(services, user);
    const { write, type, extension } = FORMATS[query.format];
    const chunks = write(contentsFor(inBackground(services), user));
    return reply
      .type(`${type}; charset=utf-8`)
      .header('content-disposition', `attachment; filename="chaabi-data.${extension}"`)
      .send(Readable.from(chunks, { objectMode: false }));
  });
}
