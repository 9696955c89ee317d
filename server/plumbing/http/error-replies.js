import { STATUS_CODES } from 'node:http';
import { ApiError, notFound, tooLarge, unavailable } from '../errors.js';
import { newRequestId } from './logging.js';

// Socket and disk faults, and PostgreSQL's classes for a lost connection (08), exhausted
// resources (53) and a shutdown (57P).
const OUTAGE_CODE =
  /^(ECONN(REFUSED|RESET)|E(HOST|NET)UNREACH|EPIPE|ETIMEDOUT|ENOSPC|EDQUOT|ENOENT|ENOTDIR|EACCES|EROFS|EIO|ESTALE|08...|53...|57P..)$/;
// node-postgres gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when|Client has encountered a conn)/;

// Closing on a sender in mid-request would wipe out the answer before it is read.
const LINGER_MS = 2000;

const isOutage = (error) =>
  error instanceof Error &&
  (OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message) || isOutage(error.cause));

function asApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return tooLarge('This request is too large');
  if (error.statusCode === 404) return notFound();
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(400, 'unreadable_request', 'This request could not be read');
  }
  if (isOutage(error)) {
    return unavailable('unavailable', 'Chaabi cannot do that right now. Try again shortly.');
  }
  return new ApiError(500, 'server_error', 'Something went wrong on our side. Try again.');
}

/**
 * Logs a failure that is ours, and sets the reply's status and headers.
 * @returns {ApiError} What the caller may be told.
 */
export function beginErrorReply(error, request, reply) {
  const told = asApiError(error);
  const { status, retryAfterMs } = told;
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (retryAfterMs) reply.header('retry-after', Math.ceil(retryAfterMs / 1000));
  // An address that cannot be decoded is refused before any hook has run.
  reply.code(status).header('x-request-id', request.id);
  return told;
}

export function replyWithError(error, request, reply) {
  const { code, message, fields } = beginErrorReply(error, request, reply);
  reply.type('application/json').send({ error: { code, message, fields } });
}

/**
 * Answers what Node could not parse as HTTP, and so never became a request.
 * @this {import('fastify').FastifyInstance}
 */
export function replyToBrokenHttp(error, socket) {
  setTimeout(() => socket.destroy(), LINGER_MS).unref();
  if (!socket.writable) return;
  const statusCode = error.code === 'HPE_HEADER_OVERFLOW' ? 413 : 400;
  const { status, code, message, fields } = asApiError({ statusCode });
  const body = JSON.stringify({ error: { code, message, fields } });
  const reqId = newRequestId();
  this.log.info({ reqId, status, code: error.code }, 'unreadable request');
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'connection: close',
    `x-request-id: ${reqId}`,
    'content-type: application/json',
    `content-length: ${Buffer.byteLength(body)}`,
  ];
  socket.end([...head, '', body].join('\r\n'));
}

/** Gives every failure the one shape `{ error: { code, message, fields } }`. */
export function shapeErrors(app) {
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) => replyWithError(notFound(), request, reply));
  // Node would answer an unknown Expect header with an empty 417. HTTP lets us ignore it.
  app.server.on('checkExpectation', app.routing);
}
