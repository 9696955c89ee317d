import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { introductionLine } from '#domain/enquiries/introductions.js';
import { selectDraft, selectUnsent } from '../../redux/slices/outboxSlice';
import { CountBadge, Text } from '../kit';

/** A row that has `visitAt` shows that time already, so a visit's step gives only its title. */
function lineOf({ lastMessage: { kind, text }, visitAt }) {
  if (kind === 'visit' && visitAt) return text.split('\n')[0];
  return text.replace('\n', kind === 'text' ? ' ' : ' · ');
}

function usePreview(enquiry) {
  const { id, introduction, lastMessage, otherParty, ownerId, unreadCount } = enquiry;
  const draft = useSelector((state) => selectDraft(state, id));
  const unsent = useSelector((state) => selectUnsent(state, id));
  const color = unreadCount ? 'ink' : 'muted';
  if (unsent.some(({ refusal }) => refusal))
    return { text: 'A message was not sent', color: 'bad' };
  if (unsent.length > 0) return { text: `Sending: ${unsent.at(-1).text}`, color };
  if (draft && !unreadCount) return { text: `Draft: ${draft}`, color: 'forest' };
  if (!lastMessage && otherParty.id === ownerId) return { text: 'Enquiry sent', color };
  if (!lastMessage) return { text: introductionLine(introduction) || 'Is interested', color };
  const text = lineOf(enquiry);
  return { text: lastMessage.fromId === otherParty.id ? text : `You: ${text}`, color };
}

/** A thread's latest words in one line, with how many are unread. */
export function EnquiryPreview({ enquiry }) {
  const { unreadCount } = enquiry;
  const preview = usePreview(enquiry);
  return (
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
  );
}
