import { useWindowDimensions } from 'react-native';

// At the usual text size, two tiles need this much to keep "Maintenance" whole.
const ROOM_FOR_TWO_COLUMNS = 305;

/** Whether the phone's text setting is so large, for its width, that columns must become one. */
export function useIsTextLarge() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOM_FOR_TWO_COLUMNS;
}
