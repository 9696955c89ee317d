import { View } from 'react-native';
import { useWidthClass } from '../kit';

const GRID = 'grid grid-cols-[repeat(auto-fit,minmax(340px,1fr))] gap-3 empty:hidden';

/** Shares a laptop's width among however many cards its children turn out to draw. */
export function SideBySide({ children }) {
  return <View className={useWidthClass() === 'laptop' ? GRID : 'contents'}>{children}</View>;
}
