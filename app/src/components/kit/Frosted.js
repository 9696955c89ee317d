import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';

// Blurring is costly on cheap Android phones, so there a denser white stands in.
const canBlur = Platform.OS !== 'android';

/** A frosted-glass box for bars that content scrolls beneath. */
export function Frosted({ children, ...props }) {
  return (
    <View {...props}>
      {canBlur && <BlurView intensity={80} tint="light" style={StyleSheet.absoluteFill} />}
      <View className={`absolute inset-0 ${canBlur ? 'bg-white/80' : 'bg-white/95'}`} />
      {children}
    </View>
  );
}
