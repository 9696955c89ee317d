import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/theme';
import { BackButton, OfflineBanner, Text, useBleed, useWidthClass } from '../kit';

// Keeps the status bar legible over a dark photo.
const HAZE = [`${colors.white}CC`, `${colors.white}00`];

const FADE = { transitionProperty: 'opacity', transitionDuration: 300 };

/**
 * Buttons that float over a phone's photos and stand above a mosaic. They gain a bar with the title
 * once the photos scroll away.
 */
export function FloatingHeader({ title, isOverPhotos, action }) {
  const { top } = useSafeAreaInsets();
  const { outer, inner } = useBleed();
  const place = useWidthClass() === 'phone' ? 'absolute inset-x-0 top-0' : '';
  return (
    <View className={`z-10 ${place}`} style={{ ...outer, ...inner }}>
      <LinearGradient colors={HAZE} style={{ height: top }} />
      <Animated.View style={[StyleSheet.absoluteFill, FADE, { opacity: isOverPhotos ? 0 : 1 }]}>
        <View className="flex-1 border-b border-line bg-white" />
      </Animated.View>
      <View className="flex-row items-center gap-3 px-4 py-2">
        <BackButton isRaised />
        <Text variant="heading" numberOfLines={1} className="flex-1">
          {isOverPhotos ? '' : title}
        </Text>
        {action}
      </View>
      <OfflineBanner />
    </View>
  );
}
