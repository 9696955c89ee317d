import { useState } from 'react';
import { Dimensions } from 'react-native';

/** A view's size, and the `onLayout` that measures it. The window's stands in until then. */
export function useSize() {
  const [size, setSize] = useState(() => Dimensions.get('window'));
  return [size, ({ nativeEvent }) => setSize(nativeEvent.layout)];
}
