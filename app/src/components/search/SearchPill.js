import { View } from 'react-native';
import { shadows } from '../../constants/theme';
import { Icon, Text, Touchable } from '../kit';

/** Looks like a search box, and opens the page that has one. */
export function SearchPill({ title, detail, onPress }) {
  return (
    <Touchable
      label={`Choose a locality. ${title}, ${detail}`}
      onPress={onPress}
      style={shadows.floating}
      className="min-h-[52px] flex-1 flex-row items-center gap-3 rounded-full bg-white px-4 py-1"
    >
      <Icon name="search" color="forest" />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}
