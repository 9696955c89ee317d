import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { findLandmark } from '#domain/places/landmarks.js';
import { setMapKey } from './support/maps.js';
import { fill, launch, press, sees, server } from './support/phone.js';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: {} },
}));

const STATION = findLandmark('bangalore', 'Indiranagar metro');

async function stored() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('the phone’s map circles a place, which signing out takes off the phone', async () => {
  setMapKey(true);
  await launch(await server.signIn({ cityId: 'bangalore' }), 'near');
  await fill('Place', 'indiranagar metro');
  await press(STATION.name);
  await press('2 km');
  await press('Show results');
  await press('Show map');

  const { center, radius } = (await screen.findByTestId('circle')).props;
  expect([center, radius]).toEqual([{ latitude: STATION.lat, longitude: STATION.lng }, 2000]);
  const marked = screen.getAllByTestId('marker').map(({ props }) => props.accessibilityLabel);
  expect(marked.filter((name) => name === STATION.name)).toHaveLength(1);
  expect(marked).toContain(findLandmark('bangalore', 'Halasuru metro').name);

  const place = `${STATION.lat},${STATION.lng}`;
  await waitFor(async () => expect(await stored()).toContain(place));
  await press('Profile');
  await press('Sign out');
  await press('Yes, sign out');
  await sees('Send code');
  await waitFor(async () => expect(await stored()).not.toContain(place));
});
