import { skipToken } from '@reduxjs/toolkit/query/react';
import { marketQuerySchema } from '#domain/estimates/input.js';
import { useMarketViewQuery } from '../../redux/api/estimatesApi';

/** The market view of a stored listing or a form's values, once those say enough for one. */
export function useMarket(listing) {
  const { data: property } = marketQuerySchema.safeParse({ ...listing, listingId: listing.id });
  return useMarketViewQuery(property ?? skipToken).currentData?.market;
}
