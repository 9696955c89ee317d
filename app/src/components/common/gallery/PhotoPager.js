import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

/** How far a finger moves before a press becomes a swipe. */
export const SWIPE_START = 10;

/** Leaves vertical drags to the page. */
function claimSidewaysDrags(gesture) {
  gesture.activeOffsetX([-SWIPE_START, SWIPE_START]).failOffsetY([-12, 12]).maxPointers(1);
  gesture.config.touchAction = 'pan-y';
}

/** Photos to swipe through, filling their parent. Only the neighbours of `index` are loaded. */
export function PhotoPager({ photos, index, onIndexChange, renderPhoto }) {
  const carousel = useRef(null);
  const [size, setSize] = useState(null);
  // A carousel is slow to mount, so a still photo comes first.
  const canSwipe = useDeferredValue(size !== null && photos.length > 1);

  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index) {
      carousel.current?.scrollTo({ index, animated: false });
    }
  }, [index]);

  function measure({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    setSize({ width, height });
  }

  return (
    <View className="flex-1" onLayout={measure}>
      {canSwipe ? (
        <Carousel
          key={size.width}
          ref={carousel}
          data={photos}
          loop={false}
          defaultIndex={index}
          renderWindowSize={3}
          style={size}
          onConfigurePanGesture={claimSidewaysDrags}
          onSnapToItem={onIndexChange}
          renderItem={({ item, index: position }) => (
            <View className="flex-1">{renderPhoto(item, position)}</View>
          )}
        />
      ) : (
        renderPhoto(photos[index], index)
      )}
    </View>
  );
}
