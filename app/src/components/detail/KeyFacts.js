import { View } from 'react-native';
import { statedFacts } from '#domain/listings/leading-facts.js';
import { useNow } from '../../hooks/useNow';
import { Avatar, Text, useIsTextLarge, useWidthClass } from '../kit';

export function KeyFacts({ listing }) {
  const shared = useWidthClass() === 'laptop' ? 'w-1/3' : 'w-1/2';
  const width = useIsTextLarge() ? 'w-full' : shared;
  const facts = statedFacts(listing, useNow()).leading;
  if (facts.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-y-4 border-y border-line py-5">
      {facts.map(({ icon, label, value }) => (
        <View key={label} accessible className={`flex-row items-center gap-2.5 pr-1 ${width}`}>
          <Avatar icon={icon} size={42} />
          <View className="flex-1">
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="label">{value}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
