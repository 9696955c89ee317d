import { View } from 'react-native';
import { Icon, Text } from '../kit';

/** A search in brief, for a row: an icon, then where it looks above what it looks for. */
export function SearchLines({ icon, title, detail, detailLines = 1 }) {
  return (
    <>
      <Icon name={icon} color="forest" />
      <View className="shrink">
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={detailLines}>
          {detail}
        </Text>
      </View>
    </>
  );
}
