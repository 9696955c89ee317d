import { addEndpoints, pagedList } from './api';

export const {
  useLinkedNotificationsQuery,
  useNotificationQuery,
  useNotificationsInfiniteQuery,
  useReadAllNotificationsMutation,
  useReadNotificationMutation,
  useUnreadNotificationsQuery,
} = addEndpoints([], (build) => ({
  notifications: pagedList(build, {
    query: () => ({ url: '/notifications' }),
    providesTags: ['Notification'],
    extraOptions: { keepOffline: 1 },
  }),
  notification: build.query({
    query: (id) => `/notifications/${id}`,
    extraOptions: { keepOffline: 5 },
  }),
  linkedNotifications: build.query({
    query: (key) => ({ url: '/notifications', params: { key } }),
  }),
  unreadNotifications: build.query({
    query: () => '/notifications/unread',
    providesTags: ['Notification'],
  }),
  readNotification: build.mutation({
    query: (id) => ({ method: 'POST', url: `/notifications/${id}/read` }),
    invalidatesTags: ['Notification'],
  }),
  readAllNotifications: build.mutation({
    query: () => ({ method: 'POST', url: '/notifications/read' }),
    invalidatesTags: ['Notification'],
  }),
}));
