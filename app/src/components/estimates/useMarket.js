import { skipToken } from '@reduxjs/toolkit/query/react';
import { marketQuerySchema } from '#domain/estimates/input.js';
import { useMarketViewQuery } from '../../redux/api/estimatesApi';

/** `{ market, comparedBy }` for a stored listing or a form's values, once those say enough. */
export function useMarket(listing) {
  const { data: property } = marketQuerySchema.safeParse({ ...listing, listingId: listing.id });
  return useMarketViewQuery(property ?? skipToken).currentData;
}
