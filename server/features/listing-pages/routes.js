import * as z from 'zod';
import { PLACE_AS_SEEN, approvedFields, seenCardShape } from '#domain/listings/cards.js';
import { FACTS } from '#domain/listings/facts.js';
import { idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { OPEN_TO_GUESTS, forCaller } from '../listings/guests.js';
import {
  listingShape,
  listingStatus,
  namedListingShape,
  presentListing,
} from '../listings/shapes.js';
import { noteAppView } from '../views/noting.js';
import { countOwnListings, listOwnListings } from './my-listings.js';
import { otherRoomTypes } from './room-types.js';
import { viewListing } from './viewing.js';

const pageShape = namedListingShape.extend({
  ownerId: z.string().nullable().describe('Null for a guest'),
  centre: PLACE_AS_SEEN.centre,
  priceHistory: z
    .array(z.object({ price: z.int(), since: z.coerce.date() }))
    .nullable()
    .describe('Its approved prices since it was listed, oldest first. Null until one changes.'),
});

const roomTypeShape = seenCardShape.extend(approvedFields([FACTS.bedsFree, FACTS.hasOwnBathroom]));

export function listingPageRoutes(app, services) {
  app.get(
    '/listings/:id',
    {
      ...OPEN_TO_GUESTS,
      schema: { summary: 'One listing', params: idParams, response: { 200: pageShape } },
    },
    async (request) => {
      const listing = await viewListing(services, request.user, request.params.id);
      noteAppView(services, request, listing);
      return presentListing(listing);
    },
  );

  app.get(
    '/listings/:id/photos',
    {
      ...OPEN_TO_GUESTS,
      schema: {
        summary: 'All the photos of a listing, whose card carries only the first',
        params: idParams,
        response: { 200: listingShape.pick({ photos: true }) },
      },
    },
    ({ user, params }) => viewListing(services, user, params.id),
  );

  app.get(
    '/listings/:id/room-types',
    {
      ...OPEN_TO_GUESTS,
      schema: {
        summary: "A PG's other live listings, cheapest first",
        params: idParams,
        response: { 200: listOf(roomTypeShape) },
      },
    },
    async ({ user, params }) => ({
      items: await otherRoomTypes(
        forCaller(services, user),
        await viewListing(services, user, params.id),
      ),
      nextPage: null,
    }),
  );
}

export function myListingRoutes(app, services) {
  app.get(
    '/me/listings',
    {
      schema: {
        summary: "The user's own listings, newest first",
        querystring: pageQuery.extend({ status: listingStatus.optional() }),
        response: { 200: listOf(listingShape.extend({ enquiryCount: z.int() })) },
      },
    },
    ({ user, query }) => listOwnListings(services, user, query),
  );

  app.get(
    '/me/listings/counts',
    {
      schema: {
        summary: 'How many listings the user has in each status',
        response: { 200: z.record(listingStatus, z.int()) },
      },
    },
    ({ user }) => countOwnListings(services, user),
  );
}
