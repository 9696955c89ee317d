import { CATEGORY_NAMES } from './bookings/categories.js';
import { providerNameField, someOf } from './bookings/input.js';
import * as field from './fields.js';
import { placedSchema } from './places.js';

const phoneAsTyped = field.text({ missing: 'Enter a mobile number', max: 30 });

/** @param phone The server passes the full reader of numbers, which is too heavy for the app. */
export const providerSchema = (phone = phoneAsTyped) =>
  placedSchema({
    name: providerNameField,
    phone: field.optional(phone),
    trades: someOf(CATEGORY_NAMES, 'Choose at least one trade'),
  });
