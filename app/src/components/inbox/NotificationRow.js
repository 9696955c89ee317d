import { View } from 'react-native';
import { formatAge } from '#domain/basics/time.js';
import { iconOfNotice } from '../../utils/noticeTargets';
import { Avatar, Text, Touchable } from '../kit';

export function NotificationRow({ notification, now, onPress }) {
  const { title, body, createdAt, readAt } = notification;
  return (
    <Touchable onPress={onPress} className="flex-row gap-3 px-4 py-3 web:hover:bg-white">
      <Avatar icon={iconOfNotice(notification)} size={44} />
      <View className="flex-1 gap-0.5">
        <Text variant="row" weight={readAt ? 'medium' : 'bold'}>
          {title}
        </Text>
        <Text color={readAt ? 'muted' : 'label'}>{body}</Text>
        <Text variant="caption" color="muted">
          {formatAge(createdAt, now)}
        </Text>
      </View>
      {!readAt && (
        <View role="img" aria-label="Unread" className="mt-1.5 h-2.5 w-2.5 rounded-full bg-brand" />
      )}
    </Touchable>
  );
}
