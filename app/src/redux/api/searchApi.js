import { MAX_RECENT_SEARCHES } from '#domain/search/for-you.js';
import { UNATTENDED, addEndpoints, pagedList } from './api';

const STRIP_LENGTH = 10;
const providesTags = ['Search'];

export const searchApi = addEndpoints([], (build) => ({
  search: pagedList(build, {
    query: (params) => ({ url: '/listings', params }),
    providesTags,
    // Other orders and fruitless searches take room too, and must not push a recent search out.
    extraOptions: { keepOffline: 5 * MAX_RECENT_SEARCHES },
  }),
  /** The first few results, for a sideways row. */
  highlights: build.query({
    query: (params) => ({
      url: '/listings',
      params: { ...params, limit: STRIP_LENGTH },
      ...UNATTENDED,
    }),
    providesTags,
    extraOptions: { keepOffline: 3 },
  }),
  count: build.query({ query: (params) => ({ url: '/listings/count', params }), providesTags }),
  prices: build.query({ query: (params) => ({ url: '/listings/prices', params }), providesTags }),
  waysOut: build.query({
    query: (params) => ({ url: '/listings/ways-out', params }),
    providesTags,
  }),
  nextDoor: build.query({
    query: (params) => ({ url: '/listings/next-door', params }),
    providesTags,
  }),
  pins: build.query({
    query: (params) => ({ url: '/listings/pins', params }),
    providesTags,
    // A map seldom returns to exactly the same area.
    keepUnusedDataFor: 10,
  }),
  cardPhotos: build.query({ query: (id) => `/listings/${id}/photos`, providesTags }),
  roomTypes: build.query({ query: (id) => `/listings/${id}/room-types`, providesTags }),
  similar: build.query({ query: (id) => `/listings/${id}/similar`, providesTags }),
  nearby: build.query({
    query: (id) => `/listings/${id}/nearby`,
    providesTags,
    extraOptions: { keepOffline: 20 },
  }),
}));

export const {
  useCardPhotosQuery,
  useCountQuery,
  useHighlightsQuery,
  useNearbyQuery,
  useNextDoorQuery,
  usePinsQuery,
  usePricesQuery,
  useRoomTypesQuery,
  useSearchInfiniteQuery,
  useSimilarQuery,
  useWaysOutQuery,
} = searchApi;
