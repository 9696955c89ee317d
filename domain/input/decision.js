import * as z from 'zod';
import * as field from './fields.js';

/** A decision with these fields. One that names a `version` holds only for that version. */
export const decisionSchema = (fields) =>
  z.strictObject({ ...fields, version: field.version.optional() });

export const reasonedDecisionSchema = decisionSchema({ reason: field.reason });
