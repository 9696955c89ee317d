import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';

/**
 * An Android build with no Google Maps key crashes on mounting a map. Expo Go ignores our key, and
 * its own map stays blank (expo/expo#49323).
 */
export const hasNativeMap = () =>
  Platform.OS !== 'android' ||
  (Constants.executionEnvironment !== ExecutionEnvironment.StoreClient &&
    Boolean(Constants.expoConfig?.extra?.hasAndroidMapKey));

/** Whether a map has real streets, and not only our sketch of the localities. */
export const useHasStreets = hasNativeMap;
