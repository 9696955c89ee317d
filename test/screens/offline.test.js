import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { screen, waitFor } from '@testing-library/react-native';
import { api } from '../../app/src/redux/api/api.js';
import { searchApi } from '../../app/src/redux/api/searchApi.js';
import { shortlistApi } from '../../app/src/redux/api/shortlistApi.js';
import { beginSession } from '../../app/src/redux/session.js';
import { checkConnection, selectIsOnline } from '../../app/src/redux/slices/connectionSlice.js';
import { copySaved, offlineCopiesSlice } from '../../app/src/redux/slices/offlineCopiesSlice.js';
import { createAppStore } from '../../app/src/redux/store.js';
import { http } from '../../app/src/services/http.js';
import { unusedPhone } from '../../dev/drivers/client.js';
import { fill, launch, press, relaunch, sees, server } from './support/phone.js';

const ANDROID_LIMITS = { value: 2_000_000, total: 6_000_000 };

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

const cutNetwork = (isSpared = () => false) =>
  http.interceptors.request.use((call) =>
    isSpared(call) ? call : Promise.reject(new Error('Network Error')),
  );
const restoreNetwork = () => http.interceptors.request.clear();
const phoneReports = (isConnected) => NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

afterEach(restoreNetwork);

test('a form survives whatever the phone says of its network, and our server decides the banner', async () => {
  const phone = unusedPhone();
  await launch(server.nobody);
  await fill('Mobile number', phone);
  await press('Send code');
  await fill('Code', '04');
  for (const isConnected of [false, null, true]) expect(await phoneReports(isConnected)).toBe(true);
  expect(screen.queryByText("You're offline")).toBeNull();

  cutNetwork();
  await phoneReports(true);
  await sees("You're offline");
  restoreNetwork();
  await waitFor(() => expect(screen.queryAllByText("You're offline").length).toBe(0));
  expect(screen.getByDisplayValue('04')).toBeTruthy();
});

test('a check that hung on the old network does not overrule a later one', async () => {
  const { store } = createAppStore();
  let timeOut;
  const hanging = new Promise((resolve, reject) => (timeOut = reject));
  jest.spyOn(http, 'get').mockReturnValueOnce(hanging);
  const earlier = store.dispatch(checkConnection());
  await store.dispatch(checkConnection());
  timeOut(new Error('Timed out'));
  await earlier;
  expect(selectIsOnline(store.getState())).toBe(true);
});

test('after 300 searches and a last-moment heart, the shortlist opens offline within Android’s limits', async () => {
  const [listingId] = await server.addListings([{ title: 'Hearted as the signal went' }]);
  await AsyncStorage.clear();
  const { store, persistor } = createAppStore();
  const endpoints = { ...searchApi.endpoints, ...shortlistApi.endpoints };
  const call = (name, arg) => store.dispatch(endpoints[name].initiate(arg)).unwrap();
  await store.dispatch(beginSession(await server.signIn()));
  await call('shortlist');
  for (let priceMax = 30_000; priceMax < 30_300; priceMax += 1) {
    await call('search', { cityId: 'bangalore', purpose: 'rent', priceMax });
  }
  cutNetwork(({ method }) => method === 'put');
  await call('setShortlisted', { listingId, isShortlisted: true });
  await waitFor(() => expect(selectIsOnline(store.getState())).toBe(false));
  await persistor.flush();
  store.dispatch(api.util.resetApiState());

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const sizes = stored.map(([, value]) => Buffer.byteLength(value));
  expect(stored.length).toBeLessThan(40);
  expect(Math.max(...sizes)).toBeLessThan(ANDROID_LIMITS.value);
  expect(sum(sizes)).toBeLessThan(ANDROID_LIMITS.total);

  relaunch('shortlist');
  await sees("You're offline");
  await sees('Hearted as the signal went');
});

test('even the largest searches cannot push the shortlist out', () => {
  const saved = (endpointName, key, keep) => copySaved({ endpointName, key, keep, bytes: 600_000 });
  const searches = Array.from({ length: 300 }, (_, index) => saved('search', index, 30));
  const copies = [saved('shortlist', 'mine', 1), ...searches].reduce(
    offlineCopiesSlice.reducer,
    [],
  );
  expect(copies.map(({ key }) => key)).toEqual([299, 298, 297, 296, 'mine']);
});
