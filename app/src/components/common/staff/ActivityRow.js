import { formatInstant } from '#domain/basics/time.js';
import { Avatar, Row } from '../../kit';

/** One staff action. `namesItem` adds the thing that it was done to. */
export function ActivityRow({ entry, namesItem, onPress }) {
  const { staffName, title, itemName, note, createdAt } = entry;
  // A provider's note is the name that they had, which is news only once it has changed.
  const lines = namesItem ? [itemName, !itemName.endsWith(note) && note] : [note];
  return (
    <Row
      leading={<Avatar name={staffName} size={40} />}
      title={title}
      detail={[...lines, formatInstant(createdAt)].filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
