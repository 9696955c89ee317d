import { View } from 'react-native';
import { formatRupees, rupeesInWords } from '#domain/rupees.js';
import { Text } from '../kit';

export function BigAmount({ amount }) {
  return (
    <View className="items-center">
      <Text variant="display" maxFontSizeMultiplier={1.3}>
        {formatRupees(amount)}
      </Text>
      <Text color="muted" className="text-center">
        {rupeesInWords(amount)}
      </Text>
    </View>
  );
}
