// Each schema takes the field for a phone number. The server passes the full reader of numbers,
// which is too heavy for the app.
import { CRORE } from '../basics/rupees.js';
import { decisionSchema } from '../input/decision.js';
import * as field from '../input/fields.js';
import { placedSchema } from '../places/place.js';
import { CATEGORY_NAMES } from './categories.js';
import { someOf } from './input.js';

const phoneAsTyped = field.text({ missing: 'Enter a mobile number', max: 30 });
const name = field.personName('Enter the provider’s name');

export const providerSchema = (phone = phoneAsTyped) =>
  placedSchema({
    name,
    phone: field.optional(phone),
    trades: someOf(CATEGORY_NAMES, 'Choose at least one trade'),
  });

/** A `providerId` from the list outranks a typed name and number. */
export const assignmentSchema = (phone = phoneAsTyped) =>
  decisionSchema({
    providerName: name,
    providerPhone: field.optional(phone),
    providerId: field.optional(field.id),
  });

export const quoteSchema = (phone) =>
  assignmentSchema(phone).extend({
    quote: field.rupees({ min: 1, max: 10 * CRORE, missing: 'Enter the price' }),
  });
