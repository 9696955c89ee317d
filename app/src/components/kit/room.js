// Widths are worked out from the window's, not measured, so a page is right in its first frame.
import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** The points across that a page has to itself, once whatever stands beside it has had its share. */
export const Room = createContext(null);

export function useRoom() {
  const { width } = useWindowDimensions();
  return use(Room) ?? width;
}

/** True beside a main pane, which then names the page and says when it is offline. */
export const InSidePane = createContext(false);

/** The points on each side of something centred in `room`, and at most `most` wide. */
export const marginAround = (most, room) => Math.max(0, Math.floor((room - most) / 2));

export const PageMargin = createContext(0);

/** The empty points on each side of the surrounding Screen's column. A phone has none. */
export const usePageMargin = () => use(PageMargin);

/**
 * Styles that take a scroller or a bar out to its page's edges (`outer`), while its content stays in
 * the column (`inner`). The wheel then works from the margins too.
 */
export function useBleed() {
  const margin = usePageMargin();
  return { outer: { marginHorizontal: -margin }, inner: { paddingHorizontal: margin } };
}
