import { addEndpoints } from './api';

const visitHoursApi = addEndpoints(['VisitHours'], (build) => ({
  visitHours: build.query({
    query: (listingId) => `/listings/${listingId}/visit-hours`,
    providesTags: ['VisitHours'],
  }),
  visitSlots: build.query({
    query: (listingId) => `/listings/${listingId}/visit-slots`,
    // An owner's invitation to book arrives as a message.
    providesTags: ['VisitHours', 'Enquiry'],
  }),
  setVisitHours: build.mutation({
    query: ({ listingId, ...data }) => ({
      method: 'PUT',
      url: `/listings/${listingId}/visit-hours`,
      data,
    }),
    invalidatesTags: ['VisitHours'],
  }),
  bookSlot: build.mutation({
    query: ({ listingId, ...data }) => ({
      method: 'POST',
      url: `/listings/${listingId}/visits`,
      data,
    }),
    invalidatesTags: ['Enquiry', 'Contacted'],
  }),
}));

export const {
  useBookSlotMutation,
  useSetVisitHoursMutation,
  useVisitHoursQuery,
  useVisitSlotsQuery,
} = visitHoursApi;
