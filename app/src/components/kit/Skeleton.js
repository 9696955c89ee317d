import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../constants/theme';

const SWEEP = [`${colors.white}00`, `${colors.white}B0`, `${colors.white}00`];

/** One grey block of a Skeleton, sized by `className`. */
export const Bone = ({ className }) => <View className={`bg-fill ${className}`} />;

/** Content-shaped Bones under a sweep of light. Without children it looks like a list of rows. */
export function Skeleton({ children }) {
  const { width } = useWindowDimensions();
  const progress = useSharedValue(-1);
  useEffect(() => progress.set(withRepeat(withTiming(1, { duration: 2000 }), -1)), [progress]);
  const sweep = useAnimatedStyle(() => ({ transform: [{ translateX: progress.get() * width }] }));
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-5 overflow-hidden p-4">
      {children ??
        [1, 2, 3, 4, 5].map((row) => (
          <View key={row} className="flex-row items-center gap-4">
            <Bone className="h-16 w-16 rounded-2xl" />
            <View className="flex-1 gap-2.5">
              <Bone className="h-4 w-3/4 rounded-lg" />
              <Bone className="h-3 w-1/2 rounded-lg" />
            </View>
          </View>
        ))}
      <Animated.View style={[StyleSheet.absoluteFill, sweep]}>
        <LinearGradient
          colors={SWEEP}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={{ flex: 1 }}
        />
      </Animated.View>
    </View>
  );
}
