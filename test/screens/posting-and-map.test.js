import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { findLocality } from '#domain/localities.js';
import { ZOOM, degreesAcross } from '../../app/src/components/common/map/viewport/views.js';
import { groupsIn, indexPins } from '../../app/src/components/search-map/clusters.js';
import { record } from './support/image-manipulator.js';
import { dragSketch, moveMap, setMapKey } from './support/maps.js';
import { control, fill, launch, press, relaunch, sees, server } from './support/phone.js';

jest.mock('expo-image-manipulator', () => require('./support/image-manipulator.js'));
jest.mock('expo-file-system', () => require('./support/image-manipulator.js'));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: {} },
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const WHITEFIELD = findLocality('bangalore', 'Whitefield');

beforeEach(() => {
  setMapKey(true);
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'denied' });
});

const onlyListingOf = async (owner, status) => {
  const { items } = await owner.get(`/me/listings?status=${status}`);
  expect(items).toHaveLength(1);
  return owner.get(`/listings/${items[0].id}`);
};

async function startPosting(type, locality = 'whitefield') {
  const owner = await server.signIn();
  await launch(owner, 'post');
  await press(type);
  await press('Next');
  await fill('Locality', locality);
  await fill('Address', '14 Palm Grove');
  return owner;
}

async function goOnToPhotos() {
  await press('Next');
  await fill('Area', '900');
  await fill('Monthly rent', '25');
  await press('Thousand');
  await press('Next');
}

test('with no permission, twenty very large photos are resized one at a time, and the corrupt one is named', async () => {
  const owner = await startPosting('Shop');
  await moveMap({ lat: 12.975, lng: 77.745 });
  await goOnToPhotos();
  const assets = Array.from({ length: 20 }, () => ({ uri: 'picked://6000x8000', fileName: null }));
  assets[6] = { uri: 'picked://corrupt', fileName: 'IMG_0007.jpg' };
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ assets });
  await press('Add photos');
  await sees('Could not read IMG_0007.jpg');
  await screen.findByLabelText('Photo 19', {}, { timeout: 60_000 });
  await press('Submit');
  await sees('Sent for verification');

  const listing = await onlyListingOf(owner, 'pending_verification');
  expect(listing).toMatchObject({ title: 'Shop in Whitefield', price: 25_000, lng: 77.745 });
  expect(listing.isPublic).toBe(true);
  expect(listing.photos).toHaveLength(19);
  expect(record).toMatchObject({ mostOpen: 1, open: 0 });
  expect(record.saves.at(-1)).toMatchObject({ width: 1200, height: 1600, format: 'jpeg' });
  expect(record.saves.at(-1).bytes).toBeLessThanOrEqual(500_000);
});

test('refusing location or photos is explained, and the way forward is offered', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  ImagePicker.launchImageLibraryAsync.mockRejectedValueOnce(new Error('Cannot load the image'));
  await startPosting('Office');
  await press('Use my location');
  await sees(/^Your location is off or not allowed. Pick the locality/);
  await goOnToPhotos();
  await press('Add photos');
  await sees(/^A listing needs photos to be verified/);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
});

test('the form and the picked photos survive the app being killed behind the picker', async () => {
  const owner = await startPosting('Plot');
  await goOnToPhotos();
  ImagePicker.launchImageLibraryAsync.mockReturnValueOnce(new Promise(() => {}));
  fireEvent.press(await control('Add photos'));
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('persist:chaabi')).toMatch(/step\\":3/),
  );
  screen.unmount();

  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({
    assets: [{ uri: 'picked://800x600' }],
  });
  relaunch('post');
  await control('Photo 1, Cover');
  await press('Save draft');
  await sees('Draft saved');
  expect(await onlyListingOf(owner, 'draft')).toMatchObject({
    type: 'plot',
    address: '14 Palm Grove',
    lat: WHITEFIELD.lat,
    areaSqft: 900,
    photos: [expect.any(String)],
  });
  expect(record.saves.at(-1)).toMatchObject({ width: 800, height: 600 });
});

test('after the app is killed mid-post, Home leads back to the listing until it is saved', async () => {
  await startPosting('Plot');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('persist:chaabi')).toMatch('14 Palm Grove'),
  );
  screen.unmount();

  relaunch('');
  await sees('Plot in Whitefield is not submitted yet. Step 2 of 4.');
  await press(/^Continue posting/);
  expect(await screen.findByDisplayValue('14 Palm Grove')).toBeOnTheScreen();
  await press('Save draft');
  await sees('Draft saved');
  expect(screen.queryByText('Continue posting', { includeHiddenElements: true })).toBeNull();
});

test('passing the map on the way to a new title leaves a listing live and otherwise as it was', async () => {
  const owner = await server.signIn();
  const id = await server.addListing(owner, { deposit: 90_000, amenities: ['lift'] });
  const { version, updatedAt, ...before } = await owner.get(`/listings/${id}`);
  await launch(owner, `post?id=${id}`);
  await press('Next');
  await screen.findByTestId('map');
  await press('Next');
  await fill('Title', 'Corner flat');
  await press('Save changes');
  await sees('Changes saved');
  expect(await owner.get(`/listings/${id}`)).toMatchObject({ ...before, title: 'Corner flat' });
});

if (Platform.OS === 'android') {
  test('without a map key, a property is pinned by dragging the sketch', async () => {
    setMapKey(false);
    const owner = await startPosting('Shop');
    await screen.findByLabelText('Map beneath the pin');
    dragSketch(-60, 0);
    expect(screen.queryByTestId('map')).toBeNull();
    await press('Save draft');
    await sees('Draft saved');
    const { lat, lng } = await onlyListingOf(owner, 'draft');
    expect(lat).toBeCloseTo(WHITEFIELD.lat, 4);
    expect(lng - WHITEFIELD.lng).toBeCloseTo(degreesAcross(60, ZOOM.locality), 4);
  });
}

// Each preset has a tower of its own, out of town, since both share one server.
const TOWER = { lat: Platform.OS === 'ios' ? 28.05 : 28.1, lng: 77.3 };
const SEARCH = 'search?cityId=faridabad&purpose=rent';

test('the map goes to the user, lists a tower, and finds new pins when moved', async () => {
  const apart = { ...TOWER, lng: 77.5 };
  const places = [TOWER, TOWER, TOWER, apart];
  await server.addListings(
    places.map((place, index) => ({ ...place, cityId: 'faridabad', price: 21_000 + index })),
  );
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: TOWER.lat, longitude: TOWER.lng },
  });
  await launch(await server.signIn({ cityId: 'faridabad' }), SEARCH);
  await press('Show map');
  await screen.findByTestId('map');
  await press('Near me');
  await control('You are here');
  await press('3 properties');
  await sees(/₹21,002/);

  await moveMap(apart);
  await control('₹21,003');
  expect(screen.queryByLabelText('3 properties')).toBeNull();

  await press('Profile');
  await sees('Name and email');
  const hiddenMaps = screen.queryAllByTestId('map', { includeHiddenElements: true });
  expect(hiddenMaps).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  await press('Search');
  await control('₹21,003');
});

test('however much a screen shows, there are at most 150 markers, and they hold every pin', () => {
  const pins = Array.from({ length: 2000 }, (_, id) => ({
    id,
    lat: 12.8 + (id % 40) / 100,
    lng: 77.4 + Math.floor(id / 40) / 100,
  }));
  const index = indexPins(pins);
  for (let zoom = 0; zoom <= 21; zoom += 1) {
    const groups = groupsIn(index, [77, 12, 78, 14], zoom);
    expect(groups.length).toBeLessThanOrEqual(150);
    expect(groups.reduce((total, { count = 1 }) => total + count, 0)).toBe(pins.length);
  }
});

if (Platform.OS === 'android') {
  test('in Expo Go, whose map is blank, a listing and the results are on the sketch', async () => {
    setMapKey(true, { isInExpoGo: true });
    const [id] = await server.addListings([
      { lat: 28.15, lng: 77.1, cityId: 'faridabad', price: 23_456 },
    ]);
    await launch(await server.signIn({ cityId: 'faridabad' }), `listings/${id}`);
    await screen.findByLabelText('Map of the location');
    await press('Back');
    await press(/^Search$/);
    await press('Show map');
    await press('₹23,456');
    await control('Close');
    expect(screen.queryByTestId('map', { includeHiddenElements: true })).toBeNull();
  });
}
