import { View } from 'react-native';
import { Icon, Text, Touchable } from '../kit';

/**
 * Searches that the server has counted, a line to tap for each.
 * @param {{ offers: { text: string, search: object }[], icon: string }} props
 */
export function OtherSearches({ offers, icon, onChoose }) {
  return (
    <View className="gap-1.5">
      {offers.map(({ text, search }) => (
        <Touchable
          key={text}
          label={text}
          className="flex-row items-center gap-3 rounded-xl bg-mint px-3.5 py-2"
          onPress={() => onChoose(search)}
        >
          <Icon name={icon} size={18} color="forest" />
          <Text variant="label" className="flex-1">
            {text}
          </Text>
          <Icon name="chevron-right" size={18} color="forest" />
        </Touchable>
      ))}
    </View>
  );
}
