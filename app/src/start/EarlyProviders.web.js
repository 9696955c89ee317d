import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { api } from '../redux/api/api';
import { connectionSlice } from '../redux/slices/connectionSlice';

/** Enough to ask for a code and to know when the network is gone. Nothing in it is stored. */
const createEarlyStore = () =>
  configureStore({
    reducer: combineSlices(api, connectionSlice),
    middleware: (defaults) => defaults().concat(api.middleware),
  });

/** What the kit needs around it, until the whole app brings its own. */
export function EarlyProviders({ children }) {
  const [store] = useState(createEarlyStore);
  return (
    <Provider store={store}>
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </Provider>
  );
}
