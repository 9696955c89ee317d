import { DEVICE_NAME } from '../../services/deviceName';
import { deviceTokens } from '../../services/token';
import { profileLoaded } from '../slices/sessionSlice';
import { addEndpoints } from './api';

async function keepProfile(arg, { dispatch, queryFulfilled }) {
  const [{ value }] = await Promise.allSettled([queryFulfilled]);
  if (value) dispatch(profileLoaded(value.data));
}

const postAsThisDevice = (url, more) => ({
  async queryFn(given, queryApi, extraOptions, request) {
    const data = { ...given, ...more, deviceTokens: await deviceTokens.read() };
    return request({ method: 'POST', url, data });
  },
});

export const accountApi = addEndpoints(['Profile'], (build) => ({
  sendCode: build.mutation(postAsThisDevice('/auth/otp')),
  verifyCode: build.mutation(postAsThisDevice('/auth/verify', { deviceName: DEVICE_NAME })),
  confirmCode: build.mutation({
    query: (data) => ({ method: 'POST', url: '/auth/confirm', data }),
  }),
  profile: build.query({
    query: () => '/me',
    providesTags: ['Profile'],
    onQueryStarted: keepProfile,
  }),
  changeProfile: build.mutation({
    query: (data) => ({ method: 'PATCH', url: '/me', data }),
    onQueryStarted: keepProfile,
  }),
  operator: build.query({ query: () => '/operator' }),
  settings: build.query({ query: () => '/settings', extraOptions: { keepOffline: 1 } }),
}));

export const {
  useChangeProfileMutation,
  useConfirmCodeMutation,
  useProfileQuery,
  useSendCodeMutation,
  useOperatorQuery,
  useSettingsQuery,
  useVerifyCodeMutation,
} = accountApi;
