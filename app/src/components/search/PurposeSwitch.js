import { View } from 'react-native';
import { PURPOSES } from '#domain/listings/kinds.js';
import { Text, Touchable } from '../kit';

export function PurposeSwitch({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Purpose" className="flex-row self-start">
      <View className="absolute inset-x-0 inset-y-1 rounded-full bg-fill" />
      {Object.keys(PURPOSES).map((purpose) => {
        const isChosen = purpose === value;
        return (
          <Touchable
            key={purpose}
            role="radio"
            aria-checked={isChosen}
            onPress={() => isChosen || onChange(purpose)}
            className="py-1"
          >
            <View className={`rounded-full px-4 py-2 ${isChosen ? 'bg-pine' : 'bg-fill'}`}>
              <Text variant="label" color={isChosen ? 'white' : 'label'}>
                For {purpose}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
