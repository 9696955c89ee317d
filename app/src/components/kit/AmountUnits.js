import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TITLES = { months: 'Months', thousand: 'Thousand', lakh: 'Lakh', crore: 'Crore' };

/**
 * Keys for the units that a number pad lacks. They are slimmer than chips, to fit half a row.
 * @param {{ choices: import('#domain/input/amount-units.js').UnitChoice[], onPick: (rupees: number) => void }} props
 */
export function AmountUnits({ choices, onPick }) {
  if (choices.length === 0) return null;
  return (
    <View role="group" aria-label="Units" className="-my-1.5 flex-row flex-wrap gap-x-0.5">
      {choices.map(({ unit, rupees }) => (
        <Touchable
          key={unit}
          label={TITLES[unit]}
          className="max-w-28 grow justify-center"
          onPress={() => onPick(rupees)}
        >
          <View className="items-center rounded-lg bg-mint px-1 py-2">
            <Text variant="caption" weight="medium" color="forest">
              {TITLES[unit]}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
