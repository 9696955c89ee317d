import { AdapterError } from './adapter-calls.js';
import { maskQuoted, maskRecognisable } from './masking.js';

function maskedMessage(error) {
  if (error instanceof AdapterError) return error.message;
  // A failed query's message lists its values unquoted. Its cause says what went wrong.
  if (error.params) return undefined;
  return maskRecognisable(maskQuoted(String(error.message)));
}

/** What went wrong and where, without the names, numbers or cards that an error may quote. */
export function withoutValues(error) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    message: maskedMessage(error),
    code: error.code,
    path: error.path,
    constraint: error.constraint,
    query: error.query,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm),
    cause: error.cause && withoutValues(error.cause),
  };
}
