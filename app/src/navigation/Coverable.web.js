import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

/**
 * Hides a covered screen from the eye, the keyboard and screen readers, but keeps its layout. Under
 * `display: none` a list finds that its rows have no height, and mounts them all.
 */
export function Coverable({ children }) {
  const hiding = useIsFocused() ? '' : '[content-visibility:hidden]';
  return <View className={`flex-1 ${hiding}`}>{children}</View>;
}
