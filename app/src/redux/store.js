import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { forgetPhotos } from '../services/photoCache';
import { forgetCard } from '../services/seenCards';
import { forgetSharedFiles } from '../services/sharing';
import { forgetToken } from '../services/token';
import { forgetWrites } from '../services/writeIds';
import { api } from './api/api';
import { keepOfflineCopies } from './offlineCopies';
import { absentListingsSlice } from './slices/absentListingsSlice';
import { browsingSlice } from './slices/browsingSlice';
import { connectionChanged, connectionSlice } from './slices/connectionSlice';
import { guestSlice } from './slices/guestSlice';
import { offlineCopiesSlice } from './slices/offlineCopiesSlice';
import { outboxSlice } from './slices/outboxSlice';
import { paymentAttemptSlice } from './slices/paymentAttemptSlice';
import { postingSlice } from './slices/postingSlice';
import { recentSearchesSlice } from './slices/recentSearchesSlice';
import { sessionSlice, signedIn, signedOut } from './slices/sessionSlice';
import { upiPaymentSlice } from './slices/upiPaymentSlice';

const PERSISTED_SLICES = [
  sessionSlice,
  guestSlice,
  offlineCopiesSlice,
  absentListingsSlice,
  recentSearchesSlice,
  browsingSlice,
  postingSlice,
  outboxSlice,
  paymentAttemptSlice,
  upiPaymentSlice,
];

const slices = combineSlices(api, connectionSlice, ...PERSISTED_SLICES);

/** Signing in or out forgets everything not named here, so a slice added later cannot be missed. */
function forgetOnNewPerson(state, action) {
  if (signedOut.match(action)) return slices({ connection: state.connection }, action);
  if (signedIn.match(action))
    return slices({ connection: state.connection, guest: state.guest }, action);
  return slices(state, action);
}

export function createAppStore() {
  const listeners = createListenerMiddleware();
  const whitelist = PERSISTED_SLICES.map((slice) => slice.name);
  const extraArgument = { flushStorage: () => persistor.flush() };
  const store = configureStore({
    reducer: persistReducer(
      { key: 'chaabi', version: 1, storage: AsyncStorage, whitelist },
      forgetOnNewPerson,
    ),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(listeners.middleware, api.middleware),
  });

  keepOfflineCopies(listeners);
  listeners.startListening({
    actionCreator: signedOut,
    async effect() {
      const forgetting = Promise.allSettled([forgetToken(), forgetPhotos()]);
      forgetSharedFiles();
      forgetWrites();
      await forgetting;
    },
  });
  listeners.startListening({
    matcher: isAnyOf(signedIn, signedOut),
    effect() {
      store.dispatch(api.util.resetApiState());
      forgetCard();
    },
  });
  listeners.startListening({
    actionCreator: connectionChanged,
    effect({ payload: isOnline }) {
      store.dispatch(api.internalActions[isOnline ? 'onOnline' : 'onOffline']());
    },
  });

  const persistor = persistStore(store);
  return { store, persistor };
}
