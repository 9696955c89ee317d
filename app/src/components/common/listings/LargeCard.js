import { memo } from 'react';
import { View } from 'react-native';
import { KEY_FACTS, factText } from '#domain/listings/facts.js';
import { TYPES } from '#domain/listings/kinds.js';
import { Icon, Skeleton, Text } from '../../kit';
import { CardBones, CardFrame } from './CardFrame';
import { Freshness } from './Freshness';
import { Price } from './Price';

const SIZE = { photoClassName: 'aspect-[4/3] web:max-h-[350px]' };
const FACTS_SHOWN = KEY_FACTS.filter(({ isOnCard }) => isOnCard);

function IconFact({ icon, text }) {
  if (!text) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={17} color="forest" />
      <Text color="label">{text}</Text>
    </View>
  );
}

/**
 * A listing at the width of a list, with its own side padding.
 * @param {{ listing: object, badge?: string | object }} props `badge` is a label, or a Pill's props,
 *   to show in place of "Verified".
 */
export const LargeCard = memo(function LargeCard({ listing, badge }) {
  return (
    <View className="px-4 pb-5 pt-2">
      <CardFrame listing={listing} badge={badge} {...SIZE}>
        <View className="gap-0.5 px-1 pt-3">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Price listing={listing} variant="section" />
            {!badge && listing.confirmedAt && <Freshness confirmedAt={listing.confirmedAt} />}
          </View>
          <Text variant="row" numberOfLines={1}>
            {listing.title}
          </Text>
          <Text color="muted" numberOfLines={1}>
            {TYPES[listing.type]} · {listing.locality}
          </Text>
          <View className="flex-row flex-wrap gap-x-4 gap-y-1 pt-1.5">
            {FACTS_SHOWN.map((fact) => (
              <IconFact key={fact.name} icon={fact.icon} text={factText(fact, listing)} />
            ))}
          </View>
        </View>
      </CardFrame>
    </View>
  );
});

export function LargeCardsSkeleton() {
  return (
    <Skeleton>
      <CardBones {...SIZE} />
    </Skeleton>
  );
}
