import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Magnifies its content around a pinch, and settles back when the fingers lift. */
export function Pinchable({ children }) {
  const scale = useSharedValue(1);
  const focus = useSharedValue([0, 0, 0]);
  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => focus.set([focalX, focalY, 0]))
    .onUpdate((event) => scale.set(Math.max(1, event.scale)))
    .onFinalize(() => scale.set(withTiming(1)));
  const magnified = useAnimatedStyle(() => ({
    transformOrigin: focus.get(),
    transform: [{ scale: scale.get() }],
  }));
  return (
    <GestureDetector gesture={pinch}>
      <Animated.View style={{ flex: 1 }}>
        <Animated.View style={[{ flex: 1, pointerEvents: 'none' }, magnified]}>
          {children}
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}
