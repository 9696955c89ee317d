import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Circle } from 'react-native-svg';
import { distanceKm } from '#domain/basics/geo.js';
import { findLandmark } from '#domain/places/landmarks.js';
import { SketchMap } from '../../app/src/components/common/map/sketch/SketchMap.js';
import { withRoomForNames } from '../../app/src/components/common/map/viewport/names.js';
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
  await press(/^(Show .* for rent|No matches)/);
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

test('on the sketch, a circle reaches exactly as far as its distance', () => {
  const other = findLandmark('bangalore', 'Halasuru metro');
  const km = distanceKm(STATION, other);
  const circles = [STATION, other].map(({ lat, lng }) => ({ lat, lng, km }));
  const view = { lat: STATION.lat, lng: STATION.lng, zoom: 14 };
  render(<SketchMap cityId="bangalore" {...{ view, circles }} />, {
    wrapper: GestureHandlerRootView,
  });
  const [one, two] = screen.UNSAFE_getAllByType(Circle).map(({ props }) => props);
  expect(Math.hypot(one.cx - two.cx, one.cy - two.cy)).toBeCloseTo(one.r, 0);
});

test('of stations whose names would collide, one is named until the map is closer', () => {
  const beside = { name: 'The next stop', lat: STATION.lat, lng: STATION.lng + 0.006 };
  const both = [STATION, beside];
  expect(withRoomForNames(both, [], 14)).toEqual([STATION]);
  expect(withRoomForNames([beside, STATION], [], 14)).toEqual([STATION]);
  expect(withRoomForNames(both, [], 15)).toEqual(both);
  expect(withRoomForNames([STATION], [beside], 14)).toEqual([]);
});
