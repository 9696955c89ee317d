import { useRef, useState } from 'react';

// So that the line at the foot of one windowful is at the head of the next.
const OVERLAP = 48;

/**
 * Follows how far a reviewer has scrolled through words that may be longer than their window.
 * Spread `scrollProps` on the ScrollView, and `wordsProps` on its first child.
 * @returns {{ isRead: boolean, hasMore: boolean, readOn: () => void }} Until the words have been
 *   measured, neither `isRead` nor `hasMore` holds.
 */
export function useReading() {
  const scroller = useRef(null);
  const [windowHeight, setWindowHeight] = useState(0);
  const [wordsHeight, setWordsHeight] = useState(0);
  const [furthest, setFurthest] = useState(0);
  const isMeasured = windowHeight > 0 && wordsHeight > 0;
  const hasMore = isMeasured && Math.ceil(furthest + windowHeight) < wordsHeight;
  return {
    isRead: isMeasured && !hasMore,
    hasMore,
    readOn: () =>
      scroller.current.scrollTo({ y: furthest + windowHeight - OVERLAP, animated: false }),
    scrollProps: {
      ref: scroller,
      scrollEventThrottle: 100,
      onLayout: ({ nativeEvent }) => setWindowHeight(nativeEvent.layout.height),
      onScroll: ({ nativeEvent }) => setFurthest(Math.max(furthest, nativeEvent.contentOffset.y)),
    },
    wordsProps: { onLayout: ({ nativeEvent }) => setWordsHeight(nativeEvent.layout.height) },
  };
}
