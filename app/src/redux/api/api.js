import { createApi } from '@reduxjs/toolkit/query/react';
import { isWithdrawn, request } from './request';

export const api = createApi({
  baseQuery: request,
  keepUnusedDataFor: 300,
  // A screen paints from the cache at once, and refreshes behind it.
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  tagTypes: [
    'Agreement',
    'Booking',
    'Enquiry',
    'Failed',
    'Help',
    'Listing',
    'Loan',
    'MyListings',
    'Notification',
    'Payee',
    'Payment',
    'Search',
    'Shortlist',
    'StaffQueue',
    'Tenancy',
  ],
  endpoints: () => ({}),
});

/** Marks a read that nobody asked for, which counts neither as a view nor as a search. */
export const UNATTENDED = { headers: { Purpose: 'prefetch' } };

/** Repeats each failed read that something still shows. */
export const retryFailedReads = () => api.util.invalidateTags(['Failed']);

const taggingFailure = ({ providesTags = [], ...definition }) => ({
  ...definition,
  providesTags: (data, error) =>
    error && !isWithdrawn(error) ? [...providesTags, 'Failed'] : providesTags,
});

const builderOf = (build) => ({
  ...build,
  query: (definition) => build.query(taggingFailure(definition)),
  infiniteQuery: (definition) => build.infiniteQuery(taggingFailure(definition)),
});

/**
 * Adds a feature's endpoints, with any cache tags that no other feature uses. A read gives its
 * `providesTags` as a list.
 */
export const addEndpoints = (addTagTypes, endpoints) =>
  api
    .enhanceEndpoints({ addTagTypes })
    .injectEndpoints({ endpoints: (build) => endpoints(builderOf(build)) });

/**
 * An endpoint for one of the server's `{ items, nextPage }` lists.
 * @param {{ query: (arg: any) => { url: string, params?: object } }} definition
 */
export const pagedList = (build, { query, infiniteQueryOptions, ...definition }) =>
  build.infiniteQuery({
    ...definition,
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: (page) => page.nextPage,
      ...infiniteQueryOptions,
    },
    query({ queryArg, pageParam }) {
      const { url, params } = query(queryArg);
      return { url, params: { ...params, page: pageParam || undefined } };
    },
  });

/** The items of every loaded page of a `pagedList`. */
export const itemsOf = (data) => data?.pages.flatMap((page) => page.items) ?? [];
