import { View } from 'react-native';
import { istTime } from '#domain/basics/time.js';
import { shadows } from '../../constants/theme';
import { Icon, Text, useIsTextLarge } from '../kit';

/** A message's time and, on one's own, a tick that doubles once it is read. */
export function Stamp({ at, isOwn, isRead, color }) {
  return (
    <View className="flex-row items-center gap-1 self-end">
      <Text variant="caption" color={color}>
        {istTime(at)}
      </Text>
      {isOwn && (
        <View accessible role="img" aria-label={isRead ? 'Read' : 'Sent'}>
          <Icon name={isRead ? 'check-all' : 'check'} size={15} color={color} />
        </View>
      )}
    </View>
  );
}

/** Typed words: dark on the right when one's own. `children` go beneath them. */
export function Bubble({ text, isOwn, children }) {
  const width = useIsTextLarge() ? 'max-w-[92%]' : 'max-w-[75%]';
  return (
    <View
      className={`${width} rounded-3xl px-3.5 py-2 ${isOwn ? 'self-end rounded-br-lg bg-charcoal' : 'self-start rounded-bl-lg bg-white'}`}
      style={shadows.card}
    >
      <Text selectable variant="input" color={isOwn ? 'white' : 'ink'}>
        {text}
      </Text>
      {children}
    </View>
  );
}
