import * as z from 'zod';
import {
  ENQUIRY_FILTERS,
  MOST_COUNTED,
  SKIP_REASONS,
  markingSchema,
  refusalSchema,
  replyToSeveralSchema,
} from '#domain/enquiries/choosing.js';
import * as field from '#domain/input/fields.js';
import { emptyShape, idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { enquiryRowShape, fitShape, listingShape } from '../enquiries/shapes.js';
import { listListingEnquiries, summariseListingEnquiries } from './list.js';
import { markEnquiries } from './marks.js';
import { declineSeveral, replyToSeveral } from './replies.js';

const rowShape = enquiryRowShape.extend({
  fit: fitShape,
  visitAt: z.date().nullable().describe('When its confirmed visit starts'),
  hasAcceptedOffer: z.boolean(),
});

const summaryShape = z.object({
  listing: listingShape.extend({
    welcomes: z.array(z.string()).nullish(),
    amenities: z.array(z.string()).nullish(),
    availableFrom: z.string().nullish(),
  }),
  counts: z.record(z.enum(Object.keys(ENQUIRY_FILTERS)), z.int()),
});

const outcomeShape = z.object({
  sent: z.array(z.string()).describe('Those who have the words, from this request or a former try'),
  skipped: z.array(z.object({ id: z.string(), reason: z.enum(Object.keys(SKIP_REASONS)) })),
});

const TO_SEVERAL = {
  reply: {
    act: replyToSeveral,
    summary: 'Send one message to several enquiries, once to each for a clientId',
    body: replyToSeveralSchema,
  },
  decline: {
    act: declineSeveral,
    summary: 'Send a last message to several enquiries, and close them',
    body: refusalSchema,
  },
};

export function listingEnquiryRoutes(app, services) {
  app.get(
    '/listings/:id/enquiries',
    {
      schema: {
        summary: "The enquiries about the owner's listing, the newest first, and how each fits",
        params: idParams,
        querystring: pageQuery.extend({
          filter: field.choice(ENQUIRY_FILTERS, 'Choose a filter from the list').default('all'),
        }),
        response: { 200: listOf(rowShape) },
      },
    },
    ({ user, params, query }) => listListingEnquiries(services, user, params.id, query),
  );

  app.get(
    '/listings/:id/enquiries/summary',
    {
      schema: {
        summary: `The listing's terms, and how many enquiries each filter holds, up to ${MOST_COUNTED}`,
        params: idParams,
        response: { 200: summaryShape },
      },
    },
    ({ user, params }) => summariseListingEnquiries(services, user, params.id),
  );

  app.post(
    '/listings/:id/enquiries/mark',
    {
      schema: {
        summary: 'Mark enquiries, for the owner alone to see',
        params: idParams,
        body: markingSchema,
        response: { 200: emptyShape },
      },
    },
    async ({ user, params, body }) => {
      await markEnquiries(services, user, params.id, body);
      return {};
    },
  );

  for (const [name, { act, ...schema }] of Object.entries(TO_SEVERAL)) {
    app.post(
      `/listings/:id/enquiries/${name}`,
      {
        config: { perMinute: 20 },
        schema: { ...schema, params: idParams, response: { 200: outcomeShape } },
      },
      ({ user, params, body }) => act(services, user, params.id, body),
    );
  }
}
