import * as field from './fields.js';
import { placedSchema } from './places.js';

export const MAX_SAVED_ADDRESSES = 20;

export const addressSchema = placedSchema({
  label: field.optional(field.text({ missing: 'Name this address', max: 40 })),
});

export const addressTitle = ({ label, locality }) => label ?? locality;
