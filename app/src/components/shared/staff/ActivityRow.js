import { formatInstant } from '#domain/basics/time.js';
import { Avatar, Row } from '../../kit';

/** One staff action. `namesItem` adds the thing that it was done to. */
export function ActivityRow({ entry, namesItem, onPress }) {
  const { staffName, title, itemName, note, createdAt } = entry;
  return (
    <Row
      leading={<Avatar name={staffName} size={40} />}
      title={title}
      detail={[namesItem && itemName, note, formatInstant(createdAt)].filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
