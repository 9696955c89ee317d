import * as z from 'zod';
import { enquirySchema } from '#domain/enquiries/messages.js';
import { idParams } from '../../plumbing/http/shapes.js';
import { openEnquiry } from './opening.js';
import { revealPhone } from './reveals.js';
import { enquiryShape } from './shapes.js';
import { viewEnquiry } from './views.js';

export function contactRoutes(app, services) {
  app.post(
    '/listings/:id/enquiries',
    {
      schema: {
        summary: 'Open an enquiry, or return to the one already made',
        params: idParams,
        body: enquirySchema,
        response: { 200: enquiryShape, 201: enquiryShape },
      },
    },
    async ({ user, params, body }, reply) => {
      const { id, isNew } = await openEnquiry(services, user, params.id, body);
      reply.code(isNew ? 201 : 200);
      return viewEnquiry(services, user, id);
    },
  );

  app.post(
    '/listings/:id/reveal-phone',
    {
      schema: {
        summary: "Reveal the owner's number, after an enquiry",
        params: idParams,
        response: { 200: z.object({ phoneE164: z.string(), remainingToday: z.int() }) },
      },
    },
    ({ user, params }) => revealPhone(services, user, params.id),
  );
}
