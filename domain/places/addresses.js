import * as field from '../input/fields.js';
import { placedSchema } from './place.js';

export const MAX_SAVED_ADDRESSES = 20;

export const addressSchema = placedSchema({
  label: field.optional(field.text({ missing: 'Name this address', max: 40 })),
});

export const addressTitle = ({ label, locality }) => label ?? locality;
