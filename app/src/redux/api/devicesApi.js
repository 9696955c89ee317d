import { addEndpoints, pagedList } from './api';

const devicesApi = addEndpoints(['Device'], (build) => ({
  devices: pagedList(build, {
    query: () => ({ url: '/me/sessions' }),
    // A new device brings a notice.
    providesTags: ['Device', 'Notification'],
  }),
  signOutDevice: build.mutation({
    query: (id) => ({ method: 'DELETE', url: `/me/sessions/${id}` }),
    invalidatesTags: ['Device'],
  }),
  signOutOthers: build.mutation({
    query: () => ({ method: 'POST', url: '/auth/sign-out-others' }),
    invalidatesTags: ['Device'],
  }),
}));

export const { useDevicesInfiniteQuery, useSignOutDeviceMutation, useSignOutOthersMutation } =
  devicesApi;
