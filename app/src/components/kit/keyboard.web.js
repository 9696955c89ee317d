// A browser moves the page for its keyboard by itself. The library would do nothing here, and bring
// Reanimated into the first download.
export { Fragment as KeyboardProvider } from 'react';
export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from 'react-native';
