import { View } from 'react-native';
import { formatQueueCount } from '#domain/staff/desk.js';
import { Icon, Sideways, Text, Touchable, useIsTextLarge } from '../kit';
import { QUEUES } from './queues';

function QueueTab({ title, count, isSelected, onPress }) {
  const isBehind = count?.overdue > 0;
  const waiting = count ? formatQueueCount(count.waiting) : '–';
  const [restingFill, restingColor] = isBehind ? ['bg-badTint', 'bad'] : ['bg-fill', 'label'];
  const color = isSelected ? 'white' : restingColor;
  return (
    <Touchable
      role="tab"
      label={count ? `${title}, ${waiting} waiting${isBehind ? ', some overdue' : ''}` : title}
      aria-selected={isSelected}
      onPress={onPress}
      className={`grow items-center justify-center rounded-xl px-1.5 py-1 ${isSelected ? 'bg-ink' : restingFill}`}
    >
      <Text variant="caption" weight="medium" color={color}>
        {title}
      </Text>
      <View className="flex-row items-center gap-1">
        {isBehind && <Icon name="clock" size={13} color={color} />}
        <Text variant="label" color={color}>
          {waiting}
        </Text>
      </View>
    </Touchable>
  );
}

const Wrapping = (props) => <View className="flex-row flex-wrap gap-1.5 px-4 pt-1" {...props} />;

/** The tabs wrap, so that no overdue queue is out of sight, unless they would fill the screen. */
export function QueueTabs({ counts, value, onChange }) {
  const Tabs = useIsTextLarge() ? Sideways : Wrapping;
  return (
    <Tabs role="tablist">
      {QUEUES.map(({ name, title }) => (
        <QueueTab
          key={name}
          title={title}
          count={counts[name]}
          isSelected={name === value}
          onPress={() => onChange(name)}
        />
      ))}
    </Tabs>
  );
}
