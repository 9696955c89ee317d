import * as z from 'zod';
import { takesWriteId } from '#domain/basics/writes.js';
import { conflict } from '../../plumbing/errors.js';
import {
  abandonWrite,
  beginWrite,
  findFinishedWrite,
  finishWrite,
  hashOf,
  writeId,
} from './recent-writes.js';

/**
 * A route's `config.secretAnswer`, for an answer that holds a secret and so may not be stored.
 * @typedef {object} SecretAnswer
 * @property {(answer: object) => unknown} keep What to store in its place.
 * @property {(kept: any, request: object) => unknown} rebuild Makes the answer again from that.
 * @property {number} [lifetime]
 */

const HEADER = {
  'write-id': writeId
    .optional()
    .describe('A repeat with the same id gets the first answer, and does nothing more'),
};

/** Lets every write be sent again under its `Write-Id`. Reads get none of these hooks. */
export function acceptWriteIds(app, services) {
  async function answerIfRepeated(request, reply) {
    const { user, method, url, body, headers, routeOptions } = request;
    if (!headers['write-id']) return undefined;
    const requestHash = hashOf(services, method, url, body);
    // Someone who has not signed in is known only by what they sent, so a wrong code finds nothing.
    const idHash = hashOf(services, user?.id ?? requestHash, headers['write-id']);

    while (!(await beginWrite(services, { idHash, requestHash, userId: user?.id }))) {
      const earlier = await findFinishedWrite(services, idHash);
      if (!earlier) continue;
      if (earlier.requestHash !== requestHash) {
        throw conflict('write_id_reused', 'That Write-Id belongs to another request');
      }
      const { secretAnswer } = routeOptions.config;
      const answer = secretAnswer
        ? await secretAnswer.rebuild(JSON.parse(earlier.answer), request)
        : earlier.answer;
      return reply.code(earlier.status).type('application/json').send(answer);
    }
    request.writeIdHash = idHash;
    return undefined;
  }

  async function noteOutcome({ writeIdHash, routeOptions, log }, { statusCode: status }, json) {
    if (!writeIdHash) return;
    const { keep, lifetime } = routeOptions.config.secretAnswer ?? {};
    try {
      if (status >= 400) return void (await abandonWrite(services, writeIdHash));
      const answer = keep ? JSON.stringify(keep(JSON.parse(json))) : json;
      await finishWrite(services, writeIdHash, { status, answer, lifetime });
    } catch (error) {
      // The write itself has ended, and its caller must still hear how.
      log.error({ err: error }, 'could not note the outcome of a write');
    }
  }

  app.decorateRequest('writeIdHash', null);
  app.addHook('onRoute', (route) => {
    if (!takesWriteId(route)) return;
    const { schema, preHandler = [], onSend = [] } = route;
    Object.assign(route, {
      schema: { ...schema, headers: (schema?.headers ?? z.object()).extend(HEADER) },
      preHandler: [answerIfRepeated, preHandler].flat(),
      onSend: [onSend, noteOutcome].flat(),
    });
  });
}
