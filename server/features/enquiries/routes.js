import * as z from 'zod';
import { ENQUIRY_BOXES } from '#domain/enquiries/lifecycle.js';
import * as field from '#domain/input/fields.js';
import { idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { blockOtherParty, unblockOtherParty } from './blocks.js';
import { closeEnquiry } from './closing.js';
import { markEnquiryRead } from './messages.js';
import { boxSummaryShape, enquiryRowShape, enquiryShape } from './shapes.js';
import {
  MOST_CONTACTED,
  contactedBy,
  listEnquiries,
  summariseBoxes,
  viewEnquiry,
} from './views.js';

const ACTIONS = {
  read: {
    act: markEnquiryRead,
    summary: 'Mark a thread read',
    body: z.strictObject({ upTo: z.int32("Give a message's number").min(0).optional() }),
  },
  close: { act: closeEnquiry, summary: 'Close an enquiry' },
  block: { act: blockOtherParty, summary: 'Block the other person' },
  unblock: { act: unblockOtherParty, summary: 'Unblock the other person' },
};

export function enquiryRoutes(app, services) {
  const oneEnquiry = { params: idParams, response: { 200: enquiryShape } };

  app.get(
    '/enquiries',
    {
      schema: {
        summary: 'Enquiries received and sent, the most recently active first',
        querystring: pageQuery.extend({
          box: field.choice(ENQUIRY_BOXES, 'Choose received or sent').optional(),
        }),
        response: { 200: listOf(enquiryRowShape) },
      },
    },
    ({ user, query }) => listEnquiries(services, user, query),
  );

  app.get(
    '/enquiries/summary',
    {
      schema: {
        summary: 'How many threads are unread in each box, and which box was active last',
        response: { 200: boxSummaryShape },
      },
    },
    ({ user }) => summariseBoxes(services, user),
  );

  app.get(
    '/enquiries/contacted',
    {
      schema: {
        summary: `The listings that the user has asked about: the ${MOST_CONTACTED} most recently active`,
        response: { 200: listOf(z.object({ listingId: z.string(), enquiryId: z.string() })) },
      },
    },
    async ({ user }) => ({ items: await contactedBy(services, user), nextPage: null }),
  );

  app.get(
    '/enquiries/:id',
    { schema: { summary: 'An enquiry with its latest messages', ...oneEnquiry } },
    ({ user, params }) => viewEnquiry(services, user, params.id),
  );

  for (const [name, { act, ...schema }] of Object.entries(ACTIONS)) {
    app.post(
      `/enquiries/:id/${name}`,
      { schema: { ...schema, ...oneEnquiry } },
      async ({ user, params, body }) => {
        await act(services, user, params.id, body);
        return viewEnquiry(services, user, params.id);
      },
    );
  }
}
