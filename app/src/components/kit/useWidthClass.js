import { useWindowDimensions } from 'react-native';

/** The least width of each class, in points at the usual text size. */
const LEAST_WIDTH = { tablet: 720, laptop: 1100 };

/**
 * A tablet has its navigation at the side and room for two cards. A laptop has room for two panes.
 * @returns {'phone' | 'tablet' | 'laptop'}
 */
export function useWidthClass() {
  const { width, fontScale } = useWindowDimensions();
  const room = width / fontScale;
  if (room >= LEAST_WIDTH.laptop) return 'laptop';
  return room >= LEAST_WIDTH.tablet ? 'tablet' : 'phone';
}
