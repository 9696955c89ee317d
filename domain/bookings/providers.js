import * as field from '../input/fields.js';
import { placedSchema } from '../places/place.js';
import { CATEGORY_NAMES } from './categories.js';
import { providerNameField, someOf } from './input.js';

const phoneAsTyped = field.text({ missing: 'Enter a mobile number', max: 30 });

/** @param phone The server passes the full reader of numbers, which is too heavy for the app. */
export const providerSchema = (phone = phoneAsTyped) =>
  placedSchema({
    name: providerNameField,
    phone: field.optional(phone),
    trades: someOf(CATEGORY_NAMES, 'Choose at least one trade'),
  });
