import { View } from 'react-native';
import { Text } from './Text';

export function CountBadge({ count }) {
  if (!count) return null;
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-bad px-1.5">
      <Text variant="caption" weight="semibold" color="white" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
