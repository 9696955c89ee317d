import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { KeyboardProvider, ToastHost } from './src/components/kit';
import { Navigation } from './src/navigation/Navigation';
import { createAppStore } from './src/redux/store';

export default function App() {
  const [{ store, persistor }] = useState(createAppStore);
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>
        <View className="flex-1 overflow-hidden">
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <Navigation />
                <ToastHost />
                <StatusBar style="dark" />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </View>
      </PersistGate>
    </Provider>
  );
}
