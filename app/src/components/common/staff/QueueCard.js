import { View } from 'react-native';
import { formatAge } from '#domain/basics/time.js';
import { colors } from '../../../constants/theme';
import { useNow } from '../../../hooks/useNow';
import { Avatar, Card, Icon, Photo, Pill, Text, useIsTextLarge } from '../../kit';
import { ClaimPill } from './ClaimPill';

const CURRENT = { borderColor: colors.forest, backgroundColor: colors.mint };

/**
 * One item of a staff queue, with the list's side padding.
 * @param {object} props
 * @param {string} props.id The item's, to show who is working on it.
 * @param {string} props.since When it joined the queue.
 * @param {string} [props.photo] A stored photo's path, to lead with. Or give an `icon`.
 * @param {boolean} [props.isNarrow] For a side pane, where the one that is open `isCurrent`.
 * @param {import('react').ReactNode} [props.children] More Pills.
 */
export function QueueCard({
  id,
  title,
  detail,
  since,
  isOverdue,
  isOwn,
  isNarrow,
  isCurrent,
  photo,
  icon,
  onPress,
  children,
}) {
  const age = formatAge(since, useNow());
  const showsPhoto = !useIsTextLarge() && !isNarrow && Boolean(photo);
  return (
    <View className={isNarrow ? 'px-2 py-1' : 'px-4 py-1.5'}>
      <Card isOutlined aria-current={isCurrent} style={isCurrent && CURRENT} onPress={onPress}>
        <View className="flex-row items-center gap-3">
          {showsPhoto && <Photo url={photo} className="h-14 w-14 rounded-2xl" />}
          {Boolean(icon) && <Avatar icon={icon} />}
          <View className="flex-1">
            <Text variant={isNarrow ? 'label' : 'row'} weight="semibold" numberOfLines={2}>
              {title}
            </Text>
            <Text color="muted" numberOfLines={3}>
              {detail}
            </Text>
          </View>
          {onPress && !isNarrow && <Icon name="chevron-right" color="outline" />}
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Pill icon="clock" label={age} />
          {isOverdue && <Pill tone="bad" label="Overdue" />}
          <ClaimPill itemId={id} />
          {children}
        </View>
        {isOwn && (
          <Text variant="caption" color="muted">
            This is yours, so a colleague must handle it.
          </Text>
        )}
      </Card>
    </View>
  );
}
