import { getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { PAGES, TABS } from './routes';

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** A phone is handed the web app's addresses, and those of shared listings. */
const screenPathOf = (path) => path.replace(/^\/app\//, '/').replace(/^\/p\//, '/listings/');

export const linking = {
  // The system hands over web links only for the host that the build names.
  prefixes: [createURL('/'), 'https://*'],
  getStateFromPath: (path, config) =>
    getStateFromPath(Platform.OS === 'web' ? path : screenPathOf(path), config),
  config: {
    // On the web the API has the root, and the app lives beneath it.
    ...(Platform.OS === 'web' && { path: 'app' }),
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(PAGES) },
  },
};
