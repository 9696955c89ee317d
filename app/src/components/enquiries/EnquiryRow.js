import { View } from 'react-native';
import { istDate, istTime } from '#domain/basics/time.js';
import { ENQUIRY_LIFECYCLE } from '#domain/enquiries/lifecycle.js';
import { Avatar, Pill, Text, Touchable, useIsTextLarge } from '../kit';
import { EnquiryPreview } from './EnquiryPreview';
import { dayLabel, partyName } from './threadText';

export function EnquiryRow({ enquiry, now, isOpen, onPress }) {
  const { otherParty, listing, activeAt, unreadCount } = enquiry;
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      onPress={onPress}
      aria-current={isOpen ? 'page' : undefined}
      className={`flex-row items-center gap-3 px-4 py-3 ${isOpen ? 'bg-fill' : 'web:hover:bg-white'}`}
    >
      <Avatar name={otherParty.name} size={55} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text
            variant="row"
            weight={unreadCount ? 'bold' : 'semibold'}
            numberOfLines={1}
            className="flex-1"
          >
            {partyName(otherParty)}
          </Text>
          <Text variant="caption" color="muted">
            {istDate(activeAt) === istDate(now) ? istTime(activeAt) : dayLabel(activeAt, now)}
          </Text>
        </View>
        <View className={isTextLarge ? 'gap-1' : 'flex-row items-center justify-between gap-2'}>
          <Text color="label" numberOfLines={1} className="shrink">
            {listing.title}
          </Text>
          <Pill {...ENQUIRY_LIFECYCLE.states[enquiry.status]} />
        </View>
        <EnquiryPreview enquiry={enquiry} />
      </View>
    </Touchable>
  );
}
