import { profileLoaded } from '../slices/sessionSlice';
import { addEndpoints } from './api';

async function keepProfile(arg, { dispatch, queryFulfilled }) {
  const [{ value }] = await Promise.allSettled([queryFulfilled]);
  if (value) dispatch(profileLoaded(value.data));
}

export const accountApi = addEndpoints([], (build) => ({
  sendCode: build.mutation({ query: (data) => ({ method: 'POST', url: '/auth/otp', data }) }),
  verifyCode: build.mutation({ query: (data) => ({ method: 'POST', url: '/auth/verify', data }) }),
  confirmCode: build.mutation({
    query: (data) => ({ method: 'POST', url: '/auth/confirm', data }),
  }),
  profile: build.query({ query: () => '/me', onQueryStarted: keepProfile }),
  changeProfile: build.mutation({
    query: (data) => ({ method: 'PATCH', url: '/me', data }),
    onQueryStarted: keepProfile,
  }),
  settings: build.query({ query: () => '/settings', extraOptions: { keepOffline: 1 } }),
}));

export const {
  useChangeProfileMutation,
  useConfirmCodeMutation,
  useProfileQuery,
  useSendCodeMutation,
  useSettingsQuery,
  useVerifyCodeMutation,
} = accountApi;
