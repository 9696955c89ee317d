import { memo } from 'react';
import { View } from 'react-native';
import { cardCosts, cardFacts, dotted, kindAndSize } from '#domain/listings/card-wording.js';
import { distanceText } from '#domain/search/distances.js';
import { landmarkIcon } from '../../../utils/landmarkIcon';
import { Bone, Icon, Photo, Skeleton, Text, Touchable, useIsTextLarge } from '../../kit';
import { DistanceLine, useDistances } from './Distances';
import { Heart } from './Heart';
import { VERIFIED, useMark } from './marks';
import { Price } from './Price';
import { useOpenListing } from './useOpenListing';

const PHOTO = 'h-24 w-24 rounded-[20px]';

const Mark = ({ icon, label, spoken, tone }) => (
  <View
    {...(spoken && { role: 'img', 'aria-label': spoken })}
    className="flex-row items-center gap-1"
  >
    <Icon name={icon} size={13} color={tone} />
    <Text variant="caption" weight="semibold" color={tone}>
      {label}
    </Text>
  </View>
);

/** A listing at a fifth of a phone's list, with its own side padding. */
export const CompactCard = memo(function CompactCard({ listing }) {
  const open = useOpenListing();
  const mark = useMark(listing.id);
  const { places, station } = useDistances(listing);
  const isTextLarge = useIsTextLarge();
  const { gender, sharing, floor, possession } = cardFacts(listing);
  const terms = dotted(sharing, ...cardCosts(listing, { isBrief: true }), possession);
  const line = { numberOfLines: isTextLarge ? undefined : 1 };
  return (
    <View className="px-4 py-1.5">
      <Touchable
        className={isTextLarge ? 'gap-2 pb-3' : 'flex-row items-center gap-3'}
        onPress={() => open(listing)}
      >
        <Photo url={listing.photo} className={PHOTO} />
        <View className={isTextLarge ? '' : 'flex-1'}>
          <View className="pr-8">
            <Price listing={listing} variant="heading" periodVariant="caption" />
          </View>
          <Text weight="medium" {...line}>
            {kindAndSize(listing)}
          </Text>
          <Text variant="caption" color="muted" {...line}>
            {dotted(listing.locality, gender, floor, listing.society)}
          </Text>
          {terms !== '' && (
            <Text variant="caption" color="muted" {...line}>
              {terms}
            </Text>
          )}
          {places.map((place, index) => (
            <DistanceLine key={index} to={place} {...line} />
          ))}
          <View className="flex-row flex-wrap gap-x-3">
            <Mark {...VERIFIED} tone="good" />
            {mark && <Mark {...mark} />}
            {station && (
              <Mark
                icon={landmarkIcon(station)}
                label={distanceText(station.distanceKm)}
                spoken={`${distanceText(station.distanceKm)} from ${station.name}`}
                tone="neutral"
              />
            )}
          </View>
        </View>
      </Touchable>
      <View className="absolute -top-1 right-2">
        <Heart listingId={listing.id} isRaised={false} />
      </View>
    </View>
  );
});

export function CompactCardsSkeleton() {
  return (
    <Skeleton>
      {[1, 2, 3, 4, 5].map((card) => (
        <View key={card} className="flex-row items-center gap-3">
          <Bone className={PHOTO} />
          <View className="flex-1 gap-2.5">
            <Bone className="h-4 w-2/5 rounded-lg" />
            <Bone className="h-3.5 w-4/5 rounded-lg" />
            <Bone className="h-3.5 w-3/5 rounded-lg" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
