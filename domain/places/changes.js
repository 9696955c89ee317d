import * as z from 'zod';
import { placeValues, placedSchema, withFullPlace } from './place.js';

/** A place changes as a whole, since a street makes no sense under another city or pin. */
export const PLACE_PARTS = Object.keys(placeValues({}));

const placeSchema = placedSchema({});

const changesPlace = (changes) => PLACE_PARTS.some((name) => name in changes);

function checkPlaceIsWhole(changes, context) {
  if (!changesPlace(changes)) return;
  const { error } = placeSchema.safeParse(placeValues(changes));
  for (const { path, message } of error?.issues ?? []) {
    context.addIssue({ code: 'custom', path, message });
  }
}

/** Any of the fields of a `placedSchema`, with all of the place or none of it. */
export const placedChangesSchema = ({ shape }) =>
  z.strictObject(shape).partial().superRefine(checkPlaceIsWhole);

export const withChangedPlace = (changes) =>
  changesPlace(changes) ? withFullPlace(changes) : changes;
