import { useState } from 'react';
import { Dimensions } from 'react-native';

/** A view's size, and the `onLayout` that measures it. The window's stands in until then. */
export function useSize() {
  const [size, setSize] = useState(() => Dimensions.get('window'));
  // A screen that another covers is laid out with no size on the web.
  const onLayout = ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout);
  return [size, onLayout];
}
