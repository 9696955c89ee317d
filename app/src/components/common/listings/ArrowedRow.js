import { useRef, useState } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { IconButton, useWidthClass } from '../../kit';

// What was cut off at the edge comes wholly into view.
const SHARE_TURNED = 0.75;

const Arrow = ({ side, ...props }) => (
  <View className={`absolute top-16 ${side}`}>
    <IconButton isRaised isRepeatable tabIndex={-1} {...props} />
  </View>
);

/**
 * A row that scrolls sideways. A mouse cannot swipe, so a wide screen has an arrow towards whatever
 * is out of sight, and a narrow browser a scroll bar. Takes ScrollView's props.
 */
export function ArrowedRow({ className, ...scrollProps }) {
  const scroller = useRef(null);
  const extent = useRef({ x: 0, width: 0, length: 0 });
  const [hasBefore, setHasBefore] = useState(false);
  const [hasAfter, setHasAfter] = useState(false);
  const hasArrows = useWidthClass() !== 'phone';

  function note(change) {
    const { x, width, length } = Object.assign(extent.current, change);
    setHasBefore(x > 1);
    setHasAfter(x + width < length - 1);
  }

  function turn(step) {
    const { x, width } = extent.current;
    scroller.current.scrollTo({ x: x + step * width * SHARE_TURNED });
  }

  return (
    <View className={className}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={Platform.OS === 'web' && !hasArrows}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => note({ x: nativeEvent.contentOffset.x })}
        onLayout={({ nativeEvent }) => note({ width: nativeEvent.layout.width })}
        onContentSizeChange={(length) => note({ length })}
        {...scrollProps}
      />
      {hasArrows && hasBefore && (
        <Arrow side="left-2" icon="chevron-left" label="Scroll back" onPress={() => turn(-1)} />
      )}
      {hasArrows && hasAfter && (
        <Arrow side="right-2" icon="chevron-right" label="Scroll on" onPress={() => turn(1)} />
      )}
    </View>
  );
}
