import { View } from 'react-native';
import { formatRupeesShort } from '#domain/basics/rupees.js';
import { groupDigits } from '#domain/basics/words.js';
import { shadows } from '../../constants/theme';
import { Icon, Text } from '../kit';

function lookOf(count, isChosen) {
  if (count)
    return `min-h-10 min-w-10 border-[3px] border-white px-2 ${isChosen ? 'bg-ink' : 'bg-brand'}`;
  return `border px-2.5 py-1.5 ${isChosen ? 'border-ink bg-ink' : 'border-disabled bg-white'}`;
}

/** A price tag, or a cluster's count. The padding holds its shadow and widens its target. */
export function MarkerFace({ group: { price, count }, icon, isChosen, isPartial }) {
  return (
    <View className="p-2">
      <View
        className={`flex-row items-center justify-center gap-1 rounded-full ${lookOf(count, isChosen)}`}
        style={shadows.floating}
      >
        {icon && <Icon name={icon} size={14} color="white" />}
        <Text
          variant={count ? 'label' : 'caption'}
          weight="bold"
          color={count || isChosen ? 'white' : 'ink'}
        >
          {count ? groupDigits(count) + (isPartial ? '+' : '') : formatRupeesShort(price)}
        </Text>
      </View>
    </View>
  );
}

export const PositionFace = () => (
  <View className="rounded-full bg-info/15 p-3">
    <View className="h-5 w-5 rounded-full border-[3px] border-white bg-info" />
  </View>
);
