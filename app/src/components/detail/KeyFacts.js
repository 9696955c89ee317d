import { View } from 'react-native';
import { KEY_FACTS, factLabel, factText } from '#domain/listings/facts.js';
import { useNow } from '../../hooks/useNow';
import { Avatar, Text, useIsTextLarge } from '../kit';

export function KeyFacts({ listing }) {
  const now = useNow();
  const width = useIsTextLarge() ? 'w-full' : 'w-1/2';
  const facts = KEY_FACTS.filter((fact) => listing.status === 'live' || !fact.isOnlyWhileLive)
    .map((fact) => ({
      icon: fact.icon,
      label: factLabel(fact, listing),
      value: factText(fact, listing, now),
    }))
    .filter(({ value }) => value);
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
