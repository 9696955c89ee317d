import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  if (useIsOnline()) return null;
  return (
    <View
      role="alert"
      className="mb-1.5 flex-row items-center justify-center gap-2 bg-charcoal px-4 py-1.5"
    >
      <Icon name="wifi-off" size={14} color="white" />
      <Text variant="label" color="white">
        You&apos;re offline
      </Text>
    </View>
  );
}
