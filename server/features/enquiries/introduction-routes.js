import * as z from 'zod';
import { introductionSchema, savedIntroductionSchema } from '#domain/enquiries/introductions.js';
import { idParams } from '../../plumbing/http/shapes.js';
import {
  deleteIntroduction,
  introduceIn,
  saveIntroduction,
  savedIntroductionOf,
  withdrawIntroductionIn,
} from './introductions.js';
import { enquiryShape, introductionShape } from './shapes.js';
import { viewEnquiry } from './views.js';

const savedShape = z.object({
  introduction: introductionShape
    .extend({
      sharesPhone: z.boolean(),
      isAutomatic: z.boolean().describe('It goes with each new enquiry'),
    })
    .nullable(),
});

export function introductionRoutes(app, services) {
  const saved = { response: { 200: savedShape } };
  const sent = { params: idParams, response: { 200: enquiryShape } };

  app.get(
    '/me/introduction',
    { schema: { summary: "The user's introduction to owners", ...saved } },
    async ({ user }) => ({ introduction: await savedIntroductionOf(services, user) }),
  );

  app.put(
    '/me/introduction',
    {
      schema: {
        summary:
          'Save the introduction. Turning sharesPhone off hides the number from every owner.',
        body: savedIntroductionSchema,
        ...saved,
      },
    },
    async ({ user, body }) => ({ introduction: await saveIntroduction(services, user, body) }),
  );

  app.delete(
    '/me/introduction',
    {
      schema: { summary: 'Delete the introduction, and withdraw it from every enquiry', ...saved },
    },
    async ({ user }) => {
      await deleteIntroduction(services, user);
      return { introduction: null };
    },
  );

  app.put(
    '/enquiries/:id/introduction',
    {
      schema: {
        summary: 'Add an introduction to an enquiry, or replace it',
        body: introductionSchema,
        ...sent,
      },
    },
    async ({ user, params, body }) => {
      await introduceIn(services, user, params.id, body);
      return viewEnquiry(services, user, params.id);
    },
  );

  app.delete(
    '/enquiries/:id/introduction',
    { schema: { summary: "Withdraw an enquiry's introduction and number", ...sent } },
    async ({ user, params }) => {
      await withdrawIntroductionIn(services, user, params.id);
      return viewEnquiry(services, user, params.id);
    },
  );
}
