import { View } from 'react-native';
import { BAR_TEXT_SCALE } from '../../constants/theme';
import { Text } from './Text';

export function CountBadge({ count, isInBar }) {
  if (!count) return null;
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-bad px-1.5">
      <Text
        variant="caption"
        weight="semibold"
        color="white"
        maxFontSizeMultiplier={isInBar ? BAR_TEXT_SCALE : undefined}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
