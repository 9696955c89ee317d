import * as z from 'zod';
import { CRORE } from '../basics/rupees.js';
import * as field from '../input/fields.js';
import { placedSchema } from '../places/place.js';
import { CATEGORY_NAMES, INTERIOR_ROOMS } from './categories.js';

export const MAX_BOOKINGS_A_DAY = 50;

/** One or more keys of a `{ value: label }` table, in the table's order. */
export const someOf = (labels, missing) =>
  z
    .array(field.choice(labels, missing), missing)
    .min(1, missing)
    .overwrite((chosen) => Object.keys(labels).filter((key) => chosen.includes(key)));

const NO_SLOT = 'Choose a time';
const slotStart = z.string(NO_SLOT).min(1, NO_SLOT).pipe(field.instant);
const budget = field.rupees({ min: 1_000, max: 10 * CRORE, missing: 'Enter your budget' });
const rooms = someOf(INTERIOR_ROOMS, 'Choose at least one room');

const REQUEST_FIELDS = {
  category: field.choice(CATEGORY_NAMES, 'Choose a service'),
  slotStart,
  notes: field.optional(field.text({ missing: 'Describe the job', max: 1000, multiline: true })),
  listingId: field.optional(field.id),
};

const ONLY_FOR = { rooms: 'interior', listingId: 'property_management' };

function checkFieldsFitCategory(request, context) {
  for (const [name, category] of Object.entries(ONLY_FOR)) {
    if (!request[name] || request.category === category) continue;
    const message = `This is only for ${CATEGORY_NAMES[category].toLowerCase()}`;
    context.addIssue({ code: 'custom', path: [name], message });
  }
}

/** The least that a booking needs. The slot's own rules need the time: see `slotProblem`. */
export const bookingSchema = placedSchema({
  ...REQUEST_FIELDS,
  cityId: field.optional(field.cityId),
  locality: field.optional(field.locality),
  budget: field.optional(budget),
  rooms: field.optional(rooms),
}).superRefine(checkFieldsFitCategory);

/** The form asks for all that staff would otherwise have to ring up for. */
export const bookingFormSchema = (category) =>
  placedSchema({ ...REQUEST_FIELDS, ...(category === 'interior' && { budget, rooms }) });

export const newSlotSchema = z.strictObject({ slotStart });

export const acceptanceSchema = z.strictObject({
  version: field.version,
  slotStart: field.optional(slotStart),
});
