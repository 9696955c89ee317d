import { View } from 'react-native';
import { countOf } from '#domain/basics/words.js';
import { FURNISHINGS } from '#domain/listings/kinds.js';
import { areaText } from '#domain/listings/wording.js';
import { useNow } from '../../hooks/useNow';
import { Avatar, Text, useIsTextLarge } from '../kit';
import { availabilityText } from '../shared/listings/wording';

export function KeyFacts({ listing }) {
  const { rooms, furnishing, status } = listing;
  const now = useNow();
  const width = useIsTextLarge() ? 'w-full' : 'w-1/2';
  const facts = [
    { icon: 'bed-outline', label: 'Rooms', value: rooms && countOf(rooms, 'bedroom') },
    { icon: 'maximize', label: 'Area', value: areaText(listing) },
    { icon: 'sofa-outline', label: 'Furnishing', value: FURNISHINGS[furnishing] },
    {
      icon: 'calendar',
      label: 'Available',
      value: status === 'live' && availabilityText(listing, now),
    },
  ].filter(({ value }) => value);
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
