import { parseArgs } from 'node:util';
import { SetupError } from '../../server/plumbing/errors.js';

/** Reads `--name value` for each field of a zod object. */
export function readFlags(schema) {
  const flags = Object.keys(schema.shape).map((name) => [name, { type: 'string' }]);
  const { data, error } = schema.safeParse(
    parseArgs({ options: Object.fromEntries(flags) }).values,
  );
  if (error) throw new SetupError(`--${error.issues[0].path[0]}: ${error.issues[0].message}.`);
  return data;
}
