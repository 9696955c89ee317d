import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { istDate, istTime } from '#domain/basics/time.js';
import { ENQUIRY_LIFECYCLE } from '#domain/enquiries/lifecycle.js';
import { selectDraft, selectUnsent } from '../../redux/slices/outboxSlice';
import { Avatar, CountBadge, Pill, Text, Touchable, useIsTextLarge } from '../kit';
import { dayLabel, partyName } from './threadText';

function usePreview({ id, lastMessage, otherParty, ownerId, unreadCount }) {
  const draft = useSelector((state) => selectDraft(state, id));
  const unsent = useSelector((state) => selectUnsent(state, id));
  const color = unreadCount ? 'ink' : 'muted';
  if (unsent.some(({ refusal }) => refusal))
    return { text: 'A message was not sent', color: 'bad' };
  if (unsent.length > 0) return { text: `Sending: ${unsent.at(-1).text}`, color };
  if (draft && !unreadCount) return { text: `Draft: ${draft}`, color: 'forest' };
  if (!lastMessage)
    return { text: otherParty.id === ownerId ? 'Enquiry sent' : 'Is interested', color };
  const text = lastMessage.text.replace('\n', lastMessage.kind === 'text' ? ' ' : ' · ');
  return { text: lastMessage.fromId === otherParty.id ? text : `You: ${text}`, color };
}

export function EnquiryRow({ enquiry, now, isOpen, onPress }) {
  const { otherParty, listing, activeAt, unreadCount } = enquiry;
  const preview = usePreview(enquiry);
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
        <View className="flex-row items-center gap-2 pt-0.5">
          <Text
            color={preview.color}
            weight={unreadCount ? 'semibold' : 'regular'}
            numberOfLines={1}
            className="flex-1"
          >
            {preview.text}
          </Text>
          {unreadCount > 0 && (
            <View role="img" aria-label={`${unreadCount} unread`}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}
