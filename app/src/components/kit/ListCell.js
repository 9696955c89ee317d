import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A FlashList row that drops a measurement which arrives after the row has gone or moved. FlashList
 * would throw "not enough layouts" if the list had shrunk meanwhile. This can go with the fix for
 * https://github.com/Shopify/flash-list/issues/2291.
 */
export function ListCell({ index, onLayout, ...viewProps }) {
  const shownIndex = useRef(null);
  useLayoutEffect(() => {
    shownIndex.current = index;
    return () => void (shownIndex.current = null);
  }, [index]);
  return (
    <View {...viewProps} onLayout={(event) => shownIndex.current === index && onLayout(event)} />
  );
}
