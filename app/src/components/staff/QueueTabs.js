import { View } from 'react-native';
import { formatQueueCount } from '#domain/staff.js';
import { Text, Touchable } from '../kit';
import { QUEUES } from './queues';

function QueueTab({ title, count: { waiting, overdue } = {}, isSelected, onPress }) {
  const unlessSelected = (color) => (isSelected ? 'white' : color);
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className={`grow basis-[30%] items-center justify-center rounded-2xl p-1.5 ${isSelected ? 'bg-ink' : 'bg-fill'}`}
    >
      <Text
        variant="caption"
        weight="semibold"
        color={unlessSelected('label')}
        className="text-center"
      >
        {waiting ? `${title} (${formatQueueCount(waiting)})` : title}
      </Text>
      {overdue > 0 && (
        <Text variant="caption" weight="medium" color={unlessSelected('bad')}>
          {`${formatQueueCount(overdue)} overdue`}
        </Text>
      )}
    </Touchable>
  );
}

/** The tabs wrap and do not scroll, so that no overdue queue is out of sight. */
export function QueueTabs({ counts, value, onChange }) {
  return (
    <View role="tablist" className="flex-row flex-wrap gap-1.5 px-4 pt-1">
      {QUEUES.map(({ name, title }) => (
        <QueueTab
          key={name}
          title={title}
          count={counts[name]}
          isSelected={name === value}
          onPress={() => onChange(name)}
        />
      ))}
    </View>
  );
}
