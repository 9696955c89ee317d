import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ENQUIRY_LIFECYCLE } from '#domain/enquiries/lifecycle.js';
import { priceText } from '#domain/listings/wording.js';
import { ABSENCES, absenceOf } from '#domain/shortlist/rules.js';
import { Photo, Pill, Text, Touchable, useIsTextLarge } from '../kit';

const detailOf = (listing) => ABSENCES[absenceOf(listing)]?.label ?? priceText(listing);

/** What a thread is about and, if that leaves room for the messages, how the enquiry stands. */
export function ThreadListing({ enquiry: { listing, status } }) {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      onPress={() => navigation.navigate('ListingDetail', { id: listing.id })}
      className="flex-row items-center gap-3 border-b border-line px-4 pb-2.5 pt-1 web:hover:bg-white"
    >
      {!isTextLarge && <Photo url={listing.photo} className="h-11 w-11 rounded-xl" />}
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {listing.title}
        </Text>
        <View className="flex-row items-center justify-between gap-x-2">
          <Text
            color={listing.status === 'live' ? 'muted' : 'waiting'}
            numberOfLines={1}
            className="shrink"
          >
            {detailOf(listing)}
          </Text>
          {!isTextLarge && <Pill {...ENQUIRY_LIFECYCLE.states[status]} />}
        </View>
      </View>
    </Touchable>
  );
}
