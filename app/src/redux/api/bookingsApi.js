import { addEndpoints, pagedList } from './api';
import { keyedPost } from './keyedPost';

const providesTags = ['Booking'];
const invalidatesTags = ['Booking', 'StaffQueue'];

const actionUnder = (path) => ({
  query: ({ id, action, ...data }) => ({ method: 'POST', url: `${path}/${id}/${action}`, data }),
  invalidatesTags,
});

const bookingsApi = addEndpoints([], (build) => ({
  bookings: pagedList(build, {
    query: () => ({ url: '/bookings' }),
    providesTags,
    extraOptions: { keepOffline: 1 },
  }),
  booking: build.query({
    query: (id) => `/bookings/${id}`,
    providesTags,
    extraOptions: { keepOffline: 10 },
  }),
  requestBooking: build.mutation({
    query: (data) => keyedPost('/bookings', data),
    invalidatesTags,
  }),
  actOnBooking: build.mutation(actionUnder('/bookings')),
  bookingQueue: pagedList(build, {
    query: ({ queue, ...params }) => ({ url: `/staff/${queue}`, params }),
    providesTags: invalidatesTags,
  }),
  staffBooking: build.query({ query: (id) => `/staff/bookings/${id}`, providesTags }),
  handleBooking: build.mutation(actionUnder('/staff/bookings')),
}));

export const {
  useActOnBookingMutation,
  useBookingQuery,
  useBookingQueueInfiniteQuery,
  useBookingsInfiniteQuery,
  useHandleBookingMutation,
  useRequestBookingMutation,
  useStaffBookingQuery,
} = bookingsApi;
