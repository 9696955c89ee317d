import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../../constants/theme';

const LIGHT = [`${colors.white}00`, `${colors.white}B0`, `${colors.white}00`];

// Keyframes run no JavaScript for each frame, which leaves the thread to whatever is loading.
const SWEEP = {
  animationName: {
    from: { transform: [{ translateX: '-100%' }] },
    to: { transform: [{ translateX: '100%' }] },
  },
  animationDuration: 2000,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

function Sweep() {
  if (useReducedMotion()) return null;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, SWEEP]}>
      <LinearGradient
        colors={LIGHT}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={{ flex: 1 }}
      />
    </Animated.View>
  );
}

/** One grey block of a Skeleton, sized by `className`. */
export const Bone = ({ className }) => <View className={`bg-fill ${className}`} />;

/** Content-shaped Bones under a sweep of light. Without children it looks like a list of rows. */
export function Skeleton({ children }) {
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
      <Sweep />
    </View>
  );
}
