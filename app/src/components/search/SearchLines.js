import { View } from 'react-native';
import { Icon, Text } from '../kit';

/** A search in brief: an icon, then where it looks above what it looks for, each in `lines` or fewer. */
export function SearchLines({ icon, title, detail, lines = 1 }) {
  return (
    <>
      <Icon name={icon} color="forest" />
      <View className="shrink">
        <Text variant="label" numberOfLines={lines}>
          {title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={lines}>
          {detail}
        </Text>
      </View>
    </>
  );
}
