import { View } from 'react-native';
import { formatRupeesShort } from '#domain/basics/rupees.js';
import { countOf } from '#domain/basics/words.js';
import { cardFacts, dotted } from '#domain/listings/card-wording.js';
import { useRoomTypesQuery } from '../../redux/api/searchApi';
import { useOpenListing } from '../common/listings/useOpenListing';
import { Icon, PendingPart, Row, Section, Text } from '../kit';

const bedsText = (beds) => (beds === 0 ? 'No bed free' : countOf(beds, 'bed free', 'beds free'));

function RoomType({ card, listing }) {
  const open = useOpenListing();
  const { gender, sharing, areaSqft } = cardFacts(card);
  return (
    <Row
      title={sharing ?? card.title}
      detail={dotted(
        card.gender !== listing.gender && gender,
        card.bedsFree !== null && bedsText(card.bedsFree),
        card.hasOwnBathroom ? 'Attached bathroom' : areaSqft,
      )}
      trailing={
        <View className="flex-row items-center gap-2">
          <View className="items-end">
            <Text variant="heading">{formatRupeesShort(card.price)}</Text>
            <Text variant="caption" color="muted">
              per person
            </Text>
          </View>
          <Icon name="chevron-right" color="outline" />
        </View>
      }
      onPress={() => open(card)}
    />
  );
}

/** A PG's other listings. It may have none, so nothing holds their place while they load. */
export function RoomTypes({ listing }) {
  const query = useRoomTypesQuery(listing.id);
  const cards = query.currentData?.items;
  if (!cards && query.isError) return <PendingPart name="Other room types" query={query} />;
  if (!cards?.length) return null;
  return (
    <Section title="Other rooms in this PG">
      <View className="rounded-[20px] border border-line px-4 py-1">
        {cards.map((card) => (
          <RoomType key={card.id} {...{ card, listing }} />
        ))}
      </View>
    </Section>
  );
}
