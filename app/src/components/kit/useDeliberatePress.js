import { useLayoutEffect, useRef } from 'react';
import { isSecondTap } from '#domain/input/second-taps.js';

let lastTap;

/** The event's own time, since a busy phone handles it late. Keys and screen readers have no place. */
function tapOf(event) {
  const { pageX: x, pageY: y, timestamp, timeStamp } = event?.nativeEvent ?? {};
  return x || y ? { x, y, at: timestamp ?? timeStamp } : undefined;
}

/**
 * Wraps `onPress` so that it ignores a tap aimed at what was under the finger a moment ago.
 * @param {unknown} meaning Changes whenever the control comes to do something else.
 */
export function useDeliberatePress(onPress, meaning) {
  const changedAt = useRef(0);
  useLayoutEffect(() => {
    changedAt.current = performance.now();
  }, [meaning]);

  return (event) => {
    const tap = tapOf(event);
    if (tap && isSecondTap(tap, lastTap, performance.now() - changedAt.current)) return undefined;
    lastTap = tap;
    return onPress?.(event);
  };
}
