import { useWindowDimensions } from 'react-native';
import { useWidthClass } from './useWidthClass';

const USUAL_COLUMNS = { phone: 1, tablet: 2, laptop: 3 };
const MONITOR_WIDTH = 1800;

/** How many large cards fit side by side on a page that has the full width. */
export function useCardColumns() {
  const { width, fontScale } = useWindowDimensions();
  return USUAL_COLUMNS[useWidthClass()] + (width / fontScale >= MONITOR_WIDTH ? 1 : 0);
}
