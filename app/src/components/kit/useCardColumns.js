import { useWindowDimensions } from 'react-native';
import { WIDTHS } from '../../constants/theme';
import { useRoom } from './room';
import { useWidthClass } from './useWidthClass';

const ROOM_FOR_A_CARD = 320;

/** How many cards stand side by side in a page or a pane that is at most this wide. */
export function useCardColumns(most = WIDTHS.wide) {
  const width = Math.min(useRoom(), most) / useWindowDimensions().fontScale;
  return useWidthClass() === 'phone' ? 1 : Math.max(2, Math.floor(width / ROOM_FOR_A_CARD));
}
