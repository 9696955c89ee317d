import { View } from 'react-native';
import { Text } from '../kit';

/** @param {{ figures: Record<string, string> }} props The sums that matter most, by their labels. */
export function Totals({ figures }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.entries(figures).map(([label, figure]) => (
        <View key={label} accessible className="grow gap-0.5 rounded-2xl bg-mint px-3 py-3">
          <Text variant="caption" weight="medium" color="forest">
            {label}
          </Text>
          <Text variant="cardTitle" color="pine">
            {figure}
          </Text>
        </View>
      ))}
    </View>
  );
}
