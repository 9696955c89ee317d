import 'react-native-gesture-handler/jestSetup';
import { readFileSync } from 'node:fs';
import { configure } from '@testing-library/react-native';
import { NativeModules, ReactNativeVersion } from 'react-native';
import 'react-native-worklets';

configure({ asyncUtilTimeout: 120_000 });

// React records a stack for each element that it makes, and Jest asks for 100 frames of each.
Error.stackTraceLimit = 8;

// The mocks draw a frame every millisecond, and record every reading of the clock.
const FRAME_MS = 32;
globalThis.performance.now = Date.now;
globalThis.requestAnimationFrame = (draw) => setTimeout(() => draw(Date.now()), FRAME_MS);

// Told that this is version 1000, libraries would take other paths than they do on a phone.
NativeModules.PlatformConstants.getConstants = () => ({ reactNativeVersion: ReactNativeVersion });

/** Like the phone's own networking, reads a `{ uri, name, type }` part from the disk. */
class PhoneFormData extends globalThis.nodeNetworking.FormData {
  append(name, value, ...rest) {
    if (!value.uri) return super.append(name, value, ...rest);
    const bytes = readFileSync(value.uri.replace('file://', ''));
    return super.append(name, new Blob([bytes], { type: value.type }), value.name);
  }
}
Object.assign(globalThis, globalThis.nodeNetworking, { FormData: PhoneFormData });

// Answers from the real server arrive between a test's steps, where no act() can wrap them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => require('./bottom-sheet.js'));
jest.mock('expo-secure-store', () => require('./secure-store.js'));
jest.mock('react-native-maps', () => require('./maps.js'));
jest.mock('@react-native-community/datetimepicker', () => require('./date-picker.js'));
jest.mock('react-native-webview', () => require('./webview.js'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  createURL: (path) => `chaabi:/${path}`,
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(100),
  };
});
