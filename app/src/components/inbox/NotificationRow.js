import { View } from 'react-native';
import { formatAge } from '#domain/time.js';
import { iconOfNotice } from '../../utils/noticeSubjects';
import { Avatar, Text, Touchable } from '../kit';

export function NotificationRow({ notification, now, onPress }) {
  const { title, body, createdAt, readAt } = notification;
  const age = formatAge(createdAt, now);
  return (
    <Touchable
      label={[title, !readAt && 'unread', body, age].filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row gap-3 px-4 py-3"
    >
      <Avatar icon={iconOfNotice(notification)} size={44} />
      <View className="flex-1 gap-0.5">
        <Text variant="row" weight={readAt ? 'medium' : 'bold'}>
          {title}
        </Text>
        <Text color={readAt ? 'muted' : 'label'}>{body}</Text>
        <Text variant="caption" color="muted">
          {age}
        </Text>
      </View>
      <View className={`mt-1.5 h-2.5 w-2.5 rounded-full ${readAt ? '' : 'bg-brand'}`} />
    </Touchable>
  );
}
