import { memo } from 'react';
import { View } from 'react-native';
import { cardCosts, cardFacts, dotted } from '#domain/listings/card-wording.js';
import { FACTS } from '#domain/listings/facts.js';
import { TYPES } from '#domain/listings/kinds.js';
import { Icon, Skeleton, Text, Touchable } from '../../kit';
import { CardBadges } from './CardBadges';
import { CardBones } from './CardBones';
import { CardPhotos } from './CardPhotos';
import { Distances } from './Distances';
import { Freshness } from './Freshness';
import { Price } from './Price';
import { useOpenListing } from './useOpenListing';

const PHOTO = 'aspect-[4/3] web:max-h-[350px]';

const IconFact = ({ icon, text }) => (
  <View className="max-w-full flex-row items-center gap-1.5">
    <Icon name={icon} size={17} color="forest" />
    <Text color="label" className="shrink">
      {text}
    </Text>
  </View>
);

/**
 * A listing at the width of a list, with its own side padding.
 * @param {{ listing: object, badge?: object, drop?: number }} props `badge` is a Pill's props, for a listing that is
 *   off the market.
 */
export const LargeCard = memo(function LargeCard({ listing, badge, drop }) {
  const openListing = useOpenListing();
  const open = () => openListing(listing);
  const costs = dotted(...cardCosts(listing));
  // A card that a phone stored earlier has no count.
  const photoCount = badge ? 1 : (listing.photoCount ?? 1);
  return (
    <View className="mx-4 mb-5 mt-2">
      <CardPhotos
        listing={listing}
        count={photoCount}
        className={`w-full ${PHOTO}`}
        onPress={open}
      />
      <CardBadges listingId={listing.id} badge={badge} drop={drop} />
      <Touchable className="gap-0.5 px-1 pt-3" onPress={open}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Price listing={listing} variant="section" />
          {!badge && listing.confirmedAt && <Freshness confirmedAt={listing.confirmedAt} />}
        </View>
        {costs !== '' && <Text color="label">{costs}</Text>}
        <Text variant="row" numberOfLines={1} className="pt-1">
          {listing.title}
        </Text>
        <Text color="muted">{dotted(TYPES[listing.type], listing.locality, listing.society)}</Text>
        <View className="flex-row flex-wrap gap-x-4 gap-y-1 pt-1.5">
          {Object.entries(cardFacts(listing)).map(([name, text]) => (
            <IconFact key={name} icon={FACTS[name].icon} text={text} />
          ))}
        </View>
        <Distances listing={listing} variant="body" className="pt-1.5" />
      </Touchable>
    </View>
  );
});

export function LargeCardsSkeleton({ columns = 1 }) {
  return (
    <Skeleton>
      <View className="flex-row gap-8">
        {Array.from({ length: columns }, (_, column) => (
          <View key={column} className="flex-1 gap-5">
            <CardBones photoClassName={PHOTO} />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
