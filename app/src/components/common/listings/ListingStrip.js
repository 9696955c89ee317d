import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { areaText, kindText } from '#domain/listings/wording.js';
import { PendingPart, Photo, Section, Text, Touchable } from '../../kit';
import { ArrowedRow } from './ArrowedRow';
import { CardBadges } from './CardBadges';
import { CardBones } from './CardBones';
import { Price } from './Price';
import { useOpenListing } from './useOpenListing';

const SIZE = { className: 'w-60', photoClassName: 'h-44' };

const SmallCard = memo(function SmallCard({ listing, Note }) {
  const open = useOpenListing();
  return (
    <View className={SIZE.className}>
      <Touchable onPress={() => open(listing)}>
        <Photo url={listing.photo} className={`w-full rounded-[25px] ${SIZE.photoClassName}`} />
        <View className="px-1 pt-2.5">
          <Price listing={listing} variant="heading" />
          <Text weight="medium" numberOfLines={1}>
            {kindText(listing)}
          </Text>
          <Text color="muted" numberOfLines={1}>
            {areaText(listing)} · {listing.locality}
          </Text>
          {Note && <Note listing={listing} />}
        </View>
      </Touchable>
      <CardBadges listingId={listing.id} />
    </View>
  );
});

/**
 * Cards that scroll sideways, out to the screen's edges from inside a page's gutter.
 * @param {{ cards: object[], Note?: import('react').ComponentType<{ listing: object }> }} props
 *   `Note` ends each card.
 */
export function CardRow({ cards, Note }) {
  return (
    <ArrowedRow className="-mx-4" contentContainerClassName="gap-3.5 px-4">
      {cards.map((listing) => (
        <SmallCard key={listing.id} listing={listing} Note={Note} />
      ))}
    </ArrowedRow>
  );
}

const BONES = (
  <View className="flex-row gap-3.5">
    <CardBones {...SIZE} />
  </View>
);

/**
 * A titled, sideways row of cards, or nothing when there are none.
 * @param {{ title: string, query: object, action?: import('react').ReactNode }} props `query` is the
 *   result of a query hook whose data is `{ items }`.
 */
export function ListingStrip({ title, query, action }) {
  // A strip lies low on its page, so its cards wait for what is above.
  const cards = useDeferredValue(query.currentData?.items, null);
  if (query.isUninitialized || cards?.length === 0) return null;
  return (
    <Section title={title} action={action}>
      {cards ? <CardRow cards={cards} /> : <PendingPart name="These" query={query} bones={BONES} />}
    </Section>
  );
}
