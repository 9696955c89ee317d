import * as z from 'zod';
import { SLOTS, visitHoursSchema } from '#domain/enquiries/visit-hours.js';
import { VISIT } from '#domain/enquiries/visits.js';
import { idParams } from '../../plumbing/http/shapes.js';
import { PROPOSAL_SHAPES } from '../enquiries/shapes.js';
import { OPEN_TO_GUESTS } from '../listings/guests.js';
import { bookSlot } from './booking.js';
import { readHours, setHours } from './hours.js';
import { viewSlots } from './slots.js';

const hoursShape = z.object({
  periods: z.array(z.object({ days: z.array(z.string()), from: z.string(), to: z.string() })),
});

export function visitHoursRoutes(app, services) {
  const hours = { params: idParams, response: { 200: hoursShape } };

  app.get(
    '/listings/:id/visit-hours',
    { schema: { summary: 'The weekly visit hours of one’s own listing, in IST', ...hours } },
    ({ user, params }) => readHours(services, user, params.id),
  );

  app.put(
    '/listings/:id/visit-hours',
    {
      schema: {
        summary: 'Set a listing’s visit hours, or close them with no periods',
        body: visitHoursSchema,
        ...hours,
      },
    },
    ({ user, params, body }) => setHours(services, user, params.id, body),
  );

  app.get(
    '/listings/:id/visit-slots',
    {
      ...OPEN_TO_GUESTS,
      schema: {
        summary: `A listing’s free slots in the next ${SLOTS.daysAhead} days`,
        params: idParams,
        response: {
          200: z.object({
            isOpen: z.boolean().describe('Whether it takes bookings'),
            slots: z.array(z.date()).describe('Empty for a guest'),
          }),
        },
      },
    },
    ({ user, params }) => viewSlots(services, user, params.id),
  );

  app.post(
    '/listings/:id/visits',
    {
      config: { perMinute: 30 },
      schema: {
        summary: 'Book a free slot, which is then a confirmed visit. A repeat gives the same one.',
        params: idParams,
        body: VISIT.schema,
        response: { 200: PROPOSAL_SHAPES.visit, 201: PROPOSAL_SHAPES.visit },
      },
    },
    async ({ user, params, body }, reply) => {
      const { visit, isNew } = await bookSlot(services, user, params.id, body);
      return reply.code(isNew ? 201 : 200).send(visit);
    },
  );
}
