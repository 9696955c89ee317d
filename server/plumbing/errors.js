import { formatDuration } from '#domain/basics/time.js';

/** A refusal that the caller is meant to read. Anything else thrown in a route is a 500. */
export class ApiError extends Error {
  /**
   * @param {number} status
   * @param {string} code What clients branch on.
   * @param {string} message A sentence for the user.
   * @param {{ fields?: Record<string, string>, retryAfterMs?: number, cause?: unknown }} [details]
   */
  constructor(status, code, message, { fields = {}, retryAfterMs, cause } = {}) {
    super(message, { cause });
    Object.assign(this, { status, code, fields, retryAfterMs });
  }
}

/** A fault that the operator can mend. Commands print its sentence and no stack. */
export class SetupError extends Error {}

/** Another process holds the embedded database. */
export class FolderInUse extends SetupError {}

export const invalid = (fields) =>
  new ApiError(400, 'invalid_input', Object.values(fields)[0], { fields });

export const signInFor = (code, message) => new ApiError(401, code, message);

export const notSignedIn = () => signInFor('not_signed_in', 'Sign in to continue');

export const notAllowed = (message = 'Not allowed', code = 'not_allowed') =>
  new ApiError(403, code, message);

export const notFound = (noun = 'page') =>
  new ApiError(404, 'not_found', `We could not find that ${noun}`);

export const conflict = (code, message) => new ApiError(409, code, message);

export const tooLarge = (message, fields) => new ApiError(413, 'too_large', message, { fields });

export const limitReached = (code, message, retryAfterMs) =>
  new ApiError(429, code, message, { retryAfterMs });

/** A 429 whose sentence ends with how long to wait. */
export const tryLater = (code, cause, waitMs) =>
  limitReached(code, `${cause}. Try again in ${formatDuration(waitMs)}.`, waitMs);

export const unavailable = (code, message, cause) => new ApiError(503, code, message, { cause });
