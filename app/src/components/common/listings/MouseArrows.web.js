import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../kit';

/** A mouse cannot swipe, so one that is over a card's photos gets arrows to turn `scroller`. */
export function MouseArrows({ scroller, index, count, className, children }) {
  const [isHovered, setIsHovered] = useState(false);

  function turn(step) {
    const { clientWidth } = scroller.current.getScrollableNode();
    scroller.current.scrollTo({ x: (index + step) * clientWidth });
  }

  const arrow = { isRaised: true, isRepeatable: true, tabIndex: -1 };
  return (
    <View
      className={className}
      onPointerEnter={({ nativeEvent }) => setIsHovered(nativeEvent.pointerType === 'mouse')}
      onPointerLeave={() => setIsHovered(false)}
    >
      {children}
      {isHovered && index > 0 && (
        <View className="absolute left-2.5 top-1/2 -mt-5">
          <IconButton
            {...arrow}
            icon="chevron-left"
            label="Previous photo"
            onPress={() => turn(-1)}
          />
        </View>
      )}
      {isHovered && index < count - 1 && (
        <View className="absolute right-2.5 top-1/2 -mt-5">
          <IconButton {...arrow} icon="chevron-right" label="Next photo" onPress={() => turn(1)} />
        </View>
      )}
    </View>
  );
}
