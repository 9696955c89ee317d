import { addEndpoints } from './api';

export const { useWaitingQuery } = addEndpoints(['EnquiryList'], (build) => ({
  waiting: build.query({
    query: () => '/me/waiting',
    providesTags: ['Enquiry', 'EnquiryList', 'MyListings', 'Agreement', 'Tenancy'],
    extraOptions: { keepOffline: 1 },
  }),
}));
