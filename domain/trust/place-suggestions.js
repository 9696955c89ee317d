import * as z from 'zod';
import * as field from '../input/fields.js';
import { changedFields } from '../listings/changes.js';

export const suggestedPlaceSchema = z.strictObject({
  locality: field.locality,
  lat: field.latitude,
  lng: field.longitude,
});

export const takesSuggestions = ({ status }) =>
  ['pending_verification', 'live', 'rejected'].includes(status);

const PLACE = ['cityId', 'locality', 'address', 'lat', 'lng'];

/** A suggestion is about the place as staff saw it, so any change to that ends it. */
export const hasOtherPlace = (before, after) =>
  changedFields(before, after).some((name) => PLACE.includes(name));
