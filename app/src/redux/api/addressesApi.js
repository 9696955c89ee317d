import { MAX_SAVED_ADDRESSES } from '#domain/places/addresses.js';
import { addEndpoints } from './api';
import { removing, saving } from './collection';

const PATH = '/me/addresses';

const addressesApi = addEndpoints(['Address'], (build) => ({
  addresses: build.query({
    query: () => ({ url: PATH, params: { limit: MAX_SAVED_ADDRESSES } }),
    providesTags: ['Address'],
    extraOptions: { keepOffline: 1 },
  }),
  saveAddress: build.mutation(saving(PATH, 'Address')),
  removeAddress: build.mutation(removing(PATH, 'Address')),
}));

export const { useAddressesQuery, useRemoveAddressMutation, useSaveAddressMutation } = addressesApi;
