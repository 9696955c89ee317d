import { View } from 'react-native';
import { formatQueueCount } from '#domain/staff/desk.js';
import { Icon, Sideways, Text, Touchable, useIsTextLarge, useWidthClass } from '../kit';
import { QUEUES } from './queues';

// Four to a row, or six, so that the last row is never left with one.
const LEAST_WIDTHS = { phone: '22%', tablet: '15%', laptop: '15%' };

function QueueTab({ title, count, isSelected, style, onPress }) {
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
      style={style}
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
  const minWidth = LEAST_WIDTHS[useWidthClass()];
  const [Tabs, style] = useIsTextLarge() ? [Sideways] : [Wrapping, { minWidth }];
  return (
    <Tabs role="tablist">
      {QUEUES.map(({ name, title }) => (
        <QueueTab
          key={name}
          title={title}
          count={counts[name]}
          isSelected={name === value}
          style={style}
          onPress={() => onChange(name)}
        />
      ))}
    </Tabs>
  );
}
