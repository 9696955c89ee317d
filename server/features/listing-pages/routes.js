import * as z from 'zod';
import { idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import {
  listingShape,
  listingStatus,
  namedListingShape,
  presentListing,
} from '../listings/shapes.js';
import { countOwnListings, listOwnListings } from './my-listings.js';
import { viewListing } from './viewing.js';

export function listingPageRoutes(app, services) {
  app.get(
    '/listings/:id',
    { schema: { summary: 'One listing', params: idParams, response: { 200: namedListingShape } } },
    async ({ user, params }) => presentListing(await viewListing(services, user, params.id)),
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
