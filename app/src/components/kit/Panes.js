import { View } from 'react-native';
import { InSidePane, Room, useRoom } from './room';
import { useWidthClass } from './useWidthClass';

/**
 * On a laptop, a `side` pane, such as a list, to the left of the Screen that is its child. The pane
 * that a narrower window shows `alone` stays mounted at every width, with whatever was typed in it.
 * @param {{ side: import('react').ReactNode, sideWidth?: number, alone?: 'side' | 'main' }} props
 */
export function Panes({ side, sideWidth = 400, alone = 'main', children }) {
  const room = useRoom();
  const showsBoth = useWidthClass() === 'laptop';
  return (
    <View className="flex-1 flex-row">
      {(showsBoth || alone === 'side') && (
        <View
          className={showsBoth ? 'border-r border-line' : ''}
          style={showsBoth ? { width: sideWidth } : { flex: 1 }}
        >
          <InSidePane value={showsBoth}>
            <Room value={showsBoth ? sideWidth : room}>{side}</Room>
          </InSidePane>
        </View>
      )}
      {(showsBoth || alone === 'main') && (
        <View className="flex-1">
          <Room value={showsBoth ? room - sideWidth : room}>{children}</Room>
        </View>
      )}
    </View>
  );
}
