import { View } from 'react-native';
import { formatRupees, rupeesInWords } from '#domain/basics/rupees.js';
import { Figure, Text } from '../kit';

export function BigAmount({ amount }) {
  return (
    <View className="items-center">
      <Figure>{formatRupees(amount)}</Figure>
      <Text color="muted" className="text-center">
        {rupeesInWords(amount)}
      </Text>
    </View>
  );
}
